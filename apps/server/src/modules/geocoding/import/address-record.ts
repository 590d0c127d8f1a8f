import {
  coordinatesSchema,
  type Coordinates,
} from "@tidyshift/domain/schemas/fields";

const MAX_FIELD_LENGTH = 200;

export interface AddressRecord extends Coordinates {
  number: string;
  street: string;
  city: string;
  district: string;
  region: string;
  postcode: string;
}

/** The values of one line, by lower-case OpenAddresses column name. */
export type AddressFields = Record<string, unknown>;

export interface SkippedLine {
  skipReason: string;
}

function parseText(value: unknown): string {
  if (typeof value !== "string" && typeof value !== "number") {
    return "";
  }
  const text = String(value)
    .replace(/[\s\p{Cc}]+/gu, " ")
    .trim()
    .normalize();
  return /^(null|#?n\/a|nan|\\N|-)$/i.test(text) ? "" : text;
}

/** Sources that store house numbers and postcodes as floats export them as "12.0". */
function parseCode(value: unknown): string {
  return parseText(value).replace(/^(\d+)\.0+$/, "$1");
}

function parseDegrees(value: unknown): number {
  const text = parseText(value).replace(",", ".").replace("−", "-");
  return text === "" ? NaN : Number(text);
}

function findSkipReason(record: AddressRecord): string | null {
  const { lat, lng, ...textFields } = record;
  const texts = Object.values(textFields);
  if (texts.some((text) => /[\ufffd\p{Cs}]/u.test(text))) {
    return "text is not valid UTF-8";
  }
  if (texts.some((text) => text.length > MAX_FIELD_LENGTH)) {
    return `a value is longer than ${MAX_FIELD_LENGTH} characters`;
  }
  // Sources write 0,0 for an unknown position.
  if (!coordinatesSchema.safeParse(record).success || (!lat && !lng)) {
    return "LON and LAT are not a position in decimal degrees";
  }
  if (!/[\p{L}\d]/u.test(record.street)) {
    return "STREET is empty";
  }
  if (record.number === "") {
    return "NUMBER is empty";
  }
  if (record.city === "" && record.postcode === "") {
    return "CITY and POSTCODE are empty; pass --city";
  }
  return null;
}

export function parseAddressRecord(
  fields: AddressFields,
  defaultCity?: string,
): AddressRecord | SkippedLine {
  const record = {
    lat: parseDegrees(fields.lat),
    lng: parseDegrees(fields.lon),
    number: parseCode(fields.number),
    street: parseText(fields.street),
    city: parseText(fields.city) || parseText(defaultCity),
    district: parseText(fields.district),
    region: parseText(fields.region),
    postcode: parseCode(fields.postcode),
  };
  const skipReason = findSkipReason(record);
  return skipReason === null ? record : { skipReason };
}
