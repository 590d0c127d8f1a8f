// An amount is a decimal string such as "80.00". It never passes through floating point.
import { moneySchema } from "../schemas/fields";

type TypedAmountResult =
  { amount: string } | { rule: "invalid_amount" | "ambiguous_amount" };

const CURRENCY_AFFIX =
  /^([€$£]|eur|chf|gbp|usd)|([€$£]|eur(os?)?|chf|gbp|usd)$/i;
/** A decimal mark with up to two digits, or with the dash of "80,-". */
const FRACTION_SUFFIX = /[.,](?:(\d{0,2})|[-–])$/;
const GROUPED_INTEGER = /^[1-9]\d{0,2}([.,'’ ])\d{3}(\1\d{3})*$/;
const SINGLE_SEPARATOR = /^[1-9]\d{0,2}([.,])\d{3}$/;

/** Gives equal amounts the same text: "080.5" becomes "80.50". */
export function normalizeAmount(amount: string): string {
  const [integerDigits = "", fractionDigits = ""] = amount.split(".");
  return `${integerDigits.replace(/^0+/, "") || "0"}.${fractionDigits.padEnd(2, "0")}`;
}

function isGroupSeparator(separator: string, locale: string): boolean {
  return new Intl.NumberFormat(locale).format(1_000_000).includes(separator);
}

/**
 * Reads an amount as a user of `locale` types it. Before one or two digits, a comma and a point are both
 * decimal marks, because a keypad may offer only one. "1.250" is ambiguous unless `locale` groups with a point.
 */
export function parseTypedAmount(
  text: string,
  locale: string,
): TypedAmountResult {
  const numberText = text
    .trim()
    .replace(CURRENCY_AFFIX, "")
    .trim()
    .replace(/\s/g, " ");
  if (!/\d/.test(numberText)) {
    return { rule: "invalid_amount" };
  }

  const separator = SINGLE_SEPARATOR.exec(numberText)?.[1];
  if (separator !== undefined && !isGroupSeparator(separator, locale)) {
    return { rule: "ambiguous_amount" };
  }

  const fractionDigits = FRACTION_SUFFIX.exec(numberText)?.[1] ?? "";
  const integerText = numberText.replace(FRACTION_SUFFIX, "");
  if (!/^\d*$/.test(integerText) && !GROUPED_INTEGER.test(integerText)) {
    return { rule: "invalid_amount" };
  }

  const decimalMark = numberText[integerText.length];
  if (decimalMark !== undefined && integerText.includes(decimalMark)) {
    return { rule: "ambiguous_amount" };
  }

  const amount = normalizeAmount(
    `${integerText.replace(/\D/g, "")}.${fractionDigits}`,
  );
  return moneySchema.safeParse(amount).success
    ? { amount }
    : { rule: "invalid_amount" };
}
