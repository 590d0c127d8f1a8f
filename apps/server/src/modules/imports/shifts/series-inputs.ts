import { groupBy } from "@tidyshift/domain/rules/aggregates";
import { mapInBatches } from "../../../batches";
import type { RequestContext } from "../../../http/context";
import type { PlannedSite } from "../../shifts/planned-shift";
import type { CellResult } from "../cells/cell-parser";
import { createDateParser, inferDateOrder } from "../cells/date-cells";
import { toMatchKey } from "../cells/text-cells";
import { parseTimeCell } from "../cells/time-cells";
import { createWeekdayParser } from "../cells/weekday-cells";
import type { RowReader } from "../file/row-reader";
import type { ParseOptions } from "../import-plan";
import {
  listExistingMembers,
  type ExistingMember,
} from "../members/member-import.repository";
import {
  listExistingSites,
  type ExistingSite,
} from "../sites/site-import.repository";
import { preferUnarchived } from "../sites/site-matches";
import { createCleanerParser } from "./cleaner-lookup";

/** An undefined value is an empty or invalid cell. */
interface SeriesTimes {
  row: RowReader;
  weekdays?: number[];
  startTime?: string;
  endTime?: string;
  fromDate?: string;
  untilDate?: string;
}

export interface SeriesInput extends SeriesTimes {
  site: PlannedSite;
  weekdays: number[];
  startTime: string;
  cleaners?: ExistingMember[];
}

export async function readSeriesTimes(
  rows: RowReader[],
  { language, dateOrder }: ParseOptions,
): Promise<SeriesTimes[]> {
  const dateCells = new Set(
    rows.flatMap((row) => [row.getCell("from"), row.getCell("until")]),
  );
  const parseDate = createDateParser(
    dateOrder ?? inferDateOrder([...dateCells], language),
  );
  const parseWeekdays = await createWeekdayParser(
    rows.map((row) => row.getCell("weekdays")),
    language,
  );

  return mapInBatches(rows, (row) => {
    const fromDate = row.readOptional("from", parseDate);
    const untilDate = row.readOptional("until", parseDate);
    if (fromDate && untilDate && untilDate < fromDate) {
      row.reportError("until", "end_before_start");
    }
    return {
      row,
      weekdays: row.readRequired("weekdays", parseWeekdays),
      startTime: row.readRequired("start", parseTimeCell),
      endTime: row.readOptional("end", parseTimeCell),
      fromDate,
      untilDate,
    };
  });
}

/** `clientName` is empty unless the file has a Client column. */
function selectSite(
  sitesWithName: ExistingSite[],
  clientName: string,
): CellResult<PlannedSite> {
  const clientKey = toMatchKey(clientName);
  const [site, otherSite] = preferUnarchived(
    sitesWithName.filter(
      (candidate) =>
        clientKey === "" || toMatchKey(candidate.clientName) === clientKey,
    ),
  );
  if (site === undefined) {
    return { code: "unknown_site" };
  }
  if (otherSite) {
    return { code: "ambiguous_site" };
  }
  return site.archived ? { code: "site_archived" } : { value: site };
}

/** Finds each row's site and cleaners. Omits the rows that have an error. */
export async function resolveSeriesInputs(
  context: RequestContext,
  seriesTimes: SeriesTimes[],
): Promise<SeriesInput[]> {
  const sitesByName = groupBy(await listExistingSites(context), ({ name }) =>
    toMatchKey(name),
  );
  const parseCleaners = createCleanerParser(await listExistingMembers(context));

  return mapInBatches(seriesTimes, (times) => {
    const { row, weekdays, startTime } = times;
    const site = row.readRequired("site", (cell) =>
      selectSite(
        sitesByName.get(toMatchKey(String(cell))) ?? [],
        String(row.getCell("client")),
      ),
    );
    const cleaners = row.readOptional("cleaners", parseCleaners);
    return site && weekdays && startTime && row.errors.length === 0
      ? { ...times, site, cleaners, weekdays, startTime }
      : undefined;
  });
}
