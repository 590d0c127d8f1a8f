import Papa from "papaparse";
import { z } from "zod";
import type { AddressFields, SkippedLine } from "./address-record";

const CSV_DELIMITERS = [",", ";", "\t", "|"];
const REQUIRED_COLUMNS = ["lon", "lat", "number", "street"];
const USED_COLUMNS = [
  ...REQUIRED_COLUMNS,
  "city",
  "district",
  "region",
  "postcode",
];

const featureSchema = z.object({
  properties: z.record(z.string(), z.unknown()),
  geometry: z.object({ coordinates: z.array(z.unknown()) }).nullable(),
});

export type ParsedLine = { fields: AddressFields } | SkippedLine;

export interface CsvHeader {
  delimiter: string;
  columns: string[];
}

/** Returns null if the quotes are unbalanced. Parsing by line keeps a stray quote from consuming later rows. */
function splitCsvLine(line: string, delimiter: string): string[] | null {
  const { data, errors } = Papa.parse<string[]>(line, {
    delimiter,
    newline: "\n",
  });
  return errors.length > 0 ? null : (data[0] ?? []);
}

/** Returns null unless `line` names the required columns. */
export function parseCsvHeader(line: string): CsvHeader | null {
  const headers = CSV_DELIMITERS.map((delimiter) => ({
    delimiter,
    columns: (splitCsvLine(line, delimiter) ?? []).map((column) =>
      column.trim().toLowerCase(),
    ),
  }));
  const header = headers.find(({ columns }) =>
    REQUIRED_COLUMNS.every((column) => columns.includes(column)),
  );
  return header ?? null;
}

export function parseCsvLine(
  line: string,
  { delimiter, columns }: CsvHeader,
): ParsedLine {
  const values = splitCsvLine(line, delimiter);
  if (!values) {
    return { skipReason: "quotes are unbalanced" };
  }
  // An unquoted delimiter shifts values into other columns, and a truncated line ends inside a value.
  const isTruncated = columns
    .slice(values.length)
    .some((column) => USED_COLUMNS.includes(column));
  if (values.length > columns.length || isTruncated) {
    return { skipReason: `value count is not the header's ${columns.length}` };
  }
  return {
    fields: Object.fromEntries(
      columns.map((column, index) => [column, values[index]]),
    ),
  };
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

export function parseGeoJsonLine(line: string): ParsedLine {
  // GDAL writes a FeatureCollection as one feature per line, each followed by a comma.
  const json = parseJson(line.trim().replace(/,$/, ""));
  const { data: feature } = featureSchema.safeParse(json);
  if (!feature) {
    return { skipReason: "not a GeoJSON feature or a row below a CSV header" };
  }
  const [lon, lat] = feature.geometry?.coordinates ?? [];
  const properties = Object.entries(feature.properties).map(
    ([name, value]) => [name.toLowerCase(), value] as const,
  );
  return { fields: { ...Object.fromEntries(properties), lon, lat } };
}
