import { parseTypedAmount } from "@tidyshift/domain/rules/money";
import { parsePhone } from "@tidyshift/domain/rules/phone";
import {
  latitudeSchema,
  longitudeSchema,
} from "@tidyshift/domain/schemas/fields";
import { isValidPhoneNumber as isMobileNumber } from "libphonenumber-js/mobile";
import type { SourceCell } from "../file/source-sheet";
import type { CellResult } from "./cell-parser";
import { collapseSpaces } from "./text-cells";

const DECIMAL_DEGREES = /^'?([+-]?\d{1,3}(?:\.\d+)?) ?°? ?([NSEW]?)$/;

/** A numeric cell is rounded to cents, as a spreadsheet displays the result of a formula. */
export function parseAmountCell(
  cell: SourceCell,
  locale: string,
): CellResult<string> {
  const text =
    typeof cell === "number"
      ? cell.toLocaleString("en", {
          useGrouping: false,
          maximumFractionDigits: 2,
        })
      : cell;
  const result = parseTypedAmount(text, locale);
  return "rule" in result ? { code: result.rule } : { value: result.amount };
}

export function parseCoordinateCell(
  cell: SourceCell,
  axis: "latitude" | "longitude",
): CellResult<number> {
  const text = collapseSpaces(cell)
    .replace(",", ".")
    .replace(/[−–]/, "-")
    .toUpperCase();
  const [, degrees, hemisphere = ""] = DECIMAL_DEGREES.exec(text) ?? [];
  const value = /[SW]/.test(hemisphere)
    ? -Math.abs(Number(degrees))
    : Number(degrees);
  const isValid =
    axis === "latitude"
      ? "NS".includes(hemisphere) && latitudeSchema.safeParse(value).success
      : "EW".includes(hemisphere) && longitudeSchema.safeParse(value).success;
  return isValid ? { value } : { code: "invalid_coordinate" };
}

/**
 * A spreadsheet drops the leading plus sign or zero of a number that it takes for a numeric value. Germany has
 * a landline for almost any digits, so a long number is national only if it is mobile or not valid otherwise.
 */
export function parsePhoneCell(
  cell: SourceCell,
  country: string | null,
): CellResult<string> {
  const text = collapseSpaces(cell);
  const national = parsePhone(text, country);
  const international = /^\d{11,}$/.test(text)
    ? parsePhone(`+${text}`, null)
    : null;
  const value =
    national !== null && isMobileNumber(national)
      ? national
      : (international ?? national);
  return value === null ? { code: "invalid_phone" } : { value };
}
