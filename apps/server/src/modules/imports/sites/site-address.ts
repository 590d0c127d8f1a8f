import { containsWords, parseNameCell } from "../cells/text-cells";
import type { RowReader } from "../file/row-reader";

const NUMBER_FIRST_COUNTRIES = ["FR", "GB", "IE", "LU", "US"];
const ZERO_PADDED_POSTCODE_COUNTRIES = ["DE", "ES", "FR", "IT", "US"];
const PADDED_POSTCODE_LENGTH = 5;

/** Includes a leading house number. The name may contain a city's, as in "Via Roma". */
const STREET_NAME = /^(\d\w*\W*)?[^\d,\n]*/;

/** A numeric cell has lost the leading zeros that postcodes can have in `country`. */
function readPostcode(row: RowReader, country: string | null): string {
  const cell = row.getCell("postcode");
  return typeof cell === "number" &&
    ZERO_PADDED_POSTCODE_COUNTRIES.includes(country ?? "")
    ? String(cell).padStart(PADDED_POSTCODE_LENGTH, "0")
    : String(cell);
}

function addHouseNumber(
  address: string,
  houseNumber: string,
  country: string | null,
): string {
  const [street = "", ...otherParts] = address.split(",");
  const isIncluded =
    street.startsWith(`${houseNumber} `) || street.endsWith(` ${houseNumber}`);
  if (houseNumber === "" || isIncluded) {
    return address;
  }
  const numberedStreet = NUMBER_FIRST_COUNTRIES.includes(country ?? "")
    ? `${houseNumber} ${street}`
    : `${street} ${houseNumber}`;
  return [numberedStreet, ...otherParts].join(",");
}

/** Adds the house number, postcode and city of their own columns, unless the address has them. */
export function readAddress(
  row: RowReader,
  country: string | null,
): string | undefined {
  return row.readOptional("address", (cell) => {
    const street = addHouseNumber(
      String(cell),
      String(row.getCell("houseNumber")),
      country,
    );
    const remainder = street.replace(STREET_NAME, "");
    const locality = [readPostcode(row, country), String(row.getCell("city"))]
      .filter((part) => part !== "" && !containsWords(remainder, part))
      .join(" ");
    return parseNameCell(locality === "" ? street : `${street}, ${locality}`);
  });
}
