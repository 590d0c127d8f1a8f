import type {
  AbsencePeriod,
  CleanerSchedule,
  ScheduleBlock,
  SiteSchedule,
} from "@tidyshift/domain/schemas/schedule";

export type ScheduleGrouping = "cleaner" | "site";

/** A row of the week view, or a column of the day view. */
export interface ScheduleRow {
  id: string;
  kind: ScheduleGrouping | "unassigned";
  name: string;
  shortName: string;
  blocks: ScheduleBlock[];
  plannedSeconds?: number;
  weeklyLimitSeconds?: number | null;
  absences?: AbsencePeriod[];
  /** What a new shift in this row starts with. Absent if the row can take no new shift. */
  newShiftParams?: { cleanerId: string } | { siteId: string };
}

export function toCleanerRow(cleaner: CleanerSchedule): ScheduleRow {
  return {
    ...cleaner,
    kind: "cleaner",
    shortName: cleaner.firstName,
    newShiftParams: cleaner.active ? { cleanerId: cleaner.id } : undefined,
  };
}

export function toSiteRow(site: SiteSchedule): ScheduleRow {
  return {
    ...site,
    kind: "site",
    shortName: site.name,
    newShiftParams: site.archived ? undefined : { siteId: site.id },
  };
}

export function toUnassignedRow(
  name: string,
  blocks: ScheduleBlock[],
): ScheduleRow {
  return {
    id: "unassigned",
    kind: "unassigned",
    name,
    shortName: name,
    blocks,
  };
}

export function findRowAbsence(
  { absences }: ScheduleRow,
  date: string,
): AbsencePeriod | undefined {
  return absences?.find(({ from, to }) => from <= date && date <= to);
}
