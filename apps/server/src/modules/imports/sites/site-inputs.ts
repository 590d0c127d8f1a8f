import type { Coordinates } from "@tidyshift/domain/schemas/fields";
import type { Geocoder } from "../../../ports/geocoder";
import { parseAmountCell, parseCoordinateCell } from "../cells/number-cells";
import {
  parseEmailCell,
  parseLongTextCell,
  parseNameCell,
} from "../cells/text-cells";
import type { RowReader } from "../file/row-reader";
import type { ParseOptions } from "../import-plan";
import { readAddress } from "./site-address";

/** Leaves most of the connection pool to other requests. */
const GEOCODING_CONCURRENCY = 4;

/** An undefined value is an empty cell. */
export interface SiteInput {
  row: RowReader;
  clientName: string;
  name: string;
  contactEmail?: string;
  address?: string;
  coordinates?: Coordinates;
  pricePerVisit?: string;
  instructions?: string;
  accessNotes?: string;
}

function readCoordinates(row: RowReader): Coordinates | undefined {
  if (row.getCell("latitude") === "" && row.getCell("longitude") === "") {
    return undefined;
  }
  const lat = row.readRequired("latitude", (cell) =>
    parseCoordinateCell(cell, "latitude"),
  );
  const lng = row.readRequired("longitude", (cell) =>
    parseCoordinateCell(cell, "longitude"),
  );
  // Other programs export an unknown position as 0, 0.
  return lat === undefined || lng === undefined || (lat === 0 && lng === 0)
    ? undefined
    : { lat, lng };
}

/** Returns undefined if the row identifies no site. */
export function readSiteInput(
  row: RowReader,
  { locale, country }: ParseOptions,
): SiteInput | undefined {
  const clientName = row.readRequired("client", parseNameCell);
  const name = row.readRequired("site", parseNameCell);
  const values = {
    contactEmail: row.readOptional("contactEmail", parseEmailCell),
    address: readAddress(row, country),
    coordinates: readCoordinates(row),
    pricePerVisit: row.readOptional("pricePerVisit", (cell) =>
      parseAmountCell(cell, locale),
    ),
    instructions: row.readOptional("instructions", parseLongTextCell),
    accessNotes: row.readOptional("accessNotes", parseLongTextCell),
  };
  return clientName && name ? { row, clientName, name, ...values } : undefined;
}

/** Returns the sure matches, by address, for the inputs without coordinates. */
export async function geocodeAddresses(
  geocoder: Geocoder,
  inputs: SiteInput[],
): Promise<Map<string, Coordinates>> {
  const matches = new Map<string, Coordinates>();
  // The concurrent loops share this iterator, so each address is taken once.
  const addresses = new Set(
    inputs.flatMap(({ address, coordinates }) =>
      address && !coordinates ? address : [],
    ),
  ).values();

  async function geocodeRemaining(): Promise<void> {
    for (const address of addresses) {
      const { match } = await geocoder.geocode(address);
      if (match) {
        matches.set(address, match);
      }
    }
  }

  await Promise.all(
    Array.from({ length: GEOCODING_CONCURRENCY }, geocodeRemaining),
  );
  return matches;
}
