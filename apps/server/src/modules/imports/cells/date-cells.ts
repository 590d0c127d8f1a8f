import { LANGUAGES, type Language } from "@tidyshift/domain/languages";
import { MAX_NAME_LENGTH } from "@tidyshift/domain/limits";
import { addDays } from "@tidyshift/domain/rules/calendar";
import { localDateSchema } from "@tidyshift/domain/schemas/fields";
import type { DateOrder } from "@tidyshift/domain/schemas/imports";
import type { SourceCell } from "../file/source-sheet";
import type { CellParser, CellResult } from "./cell-parser";
import { toMatchKey } from "./text-cells";

/** A date in a cell without a date format is a count of days since this one. */
const SPREADSHEET_EPOCH_DATE = "1899-12-30";
const TIME_SUFFIX = /[ t]\d{1,2}:\d{2}.*$/;

/** With points, as in 1.2.2027, the day is always first. */
const ORDER_DEPENDENT_DATE = /^\D*(\d{1,2}) ?[/ -] ?(\d{1,2}) ?[/ -] ?\d{2,4}$/;

interface MonthName {
  name: string;
  month: number;
}

function toDateText(cell: SourceCell): string {
  return toMatchKey(String(cell)).replace(TIME_SUFFIX, "");
}

/** Includes the form that follows a day, which Croatian declines. */
function listMonthNames(): MonthName[] {
  const formats = LANGUAGES.flatMap((language) => [
    new Intl.DateTimeFormat(language, { month: "long" }),
    new Intl.DateTimeFormat(language, { month: "long", day: "numeric" }),
  ]);
  return formats.flatMap((format) =>
    Array.from({ length: 12 }, (_, index) => {
      const parts = format.formatToParts(new Date(2000, index, 15));
      const name = parts.find(({ type }) => type === "month")?.value ?? "";
      return { name: toMatchKey(name), month: index + 1 };
    }),
  );
}

/** Takes the last word that names one month, since a weekday such as the French "mar." comes before it. */
function findNamedMonth(
  text: string,
  monthNames: MonthName[],
): number | undefined {
  const monthsByWord = (text.match(/\p{L}{3,}/gu) ?? []).map((word) => [
    ...new Set(
      monthNames
        .filter(({ name }) => name.startsWith(word))
        .map(({ month }) => month),
    ),
  ]);
  return monthsByWord.findLast((months) => months.length === 1)?.[0];
}

function buildDate(
  year: string,
  month: string,
  day: string,
): CellResult<string> {
  const fullYear = year.length === 2 ? `20${year}` : year;
  const value = `${fullYear}-${month.padStart(2, "0")}-${day.padStart(2, "0")}`;
  return localDateSchema.safeParse(value).success
    ? { value }
    : { code: "invalid_date" };
}

/** Returns the order of a date such as 13/01/2027, which has only one reading. */
function findEvidentOrder(text: string): DateOrder | undefined {
  const [, first, second] = ORDER_DEPENDENT_DATE.exec(text) ?? [];
  if (Number(first) > 12) {
    return "dayFirst";
  }
  return Number(second) > 12 ? "monthFirst" : undefined;
}

/** The file's other dates decide, or else the language. English has no default, because both orders are in use. */
export function inferDateOrder(
  cells: SourceCell[],
  language: Language,
): DateOrder | undefined {
  const orders = new Set(
    cells.flatMap((cell) => findEvidentOrder(toDateText(cell)) ?? []),
  );
  if (orders.size === 0) {
    return language === "en" ? undefined : "dayFirst";
  }
  return orders.size === 1 ? [...orders][0] : undefined;
}

function parseNumericDate(
  text: string,
  [first = "", second = "", third = ""]: string[],
  fileOrder: DateOrder | undefined,
): CellResult<string> {
  if (first.length === 4) {
    return buildDate(first, second, third);
  }
  const dependsOnOrder =
    ORDER_DEPENDENT_DATE.test(text) && Number(first) !== Number(second);
  const order = dependsOnOrder
    ? (findEvidentOrder(text) ?? fileOrder)
    : "dayFirst";
  if (order === undefined) {
    return { code: "ambiguous_date" };
  }
  return order === "dayFirst"
    ? buildDate(third, second, first)
    : buildDate(third, first, second);
}

/** The parser returns "YYYY-MM-DD". */
export function createDateParser(
  fileOrder: DateOrder | undefined,
): CellParser<string> {
  const monthNames = listMonthNames();

  return (cell) => {
    const text = toDateText(cell);
    if (/^\d{5}$/.test(text)) {
      return parseNumericDate(
        text,
        addDays(SPREADSHEET_EPOCH_DATE, Number(text)).split("-"),
        fileOrder,
      );
    }
    if (/^\d{8}$/.test(text)) {
      return buildDate(text.slice(0, 4), text.slice(4, 6), text.slice(6));
    }

    const numbers = text.match(/\d+/g) ?? [];
    if (numbers.length === 3) {
      return parseNumericDate(text, numbers, fileOrder);
    }
    if (numbers.length !== 2 || text.length > MAX_NAME_LENGTH) {
      return { code: "invalid_date" };
    }
    const month = String(findNamedMonth(text, monthNames) ?? "");
    const [first = "", second = ""] = numbers;
    return first.length === 4
      ? buildDate(first, month, second)
      : buildDate(second, month, first);
  };
}
