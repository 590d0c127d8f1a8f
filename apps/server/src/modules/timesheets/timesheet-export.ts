import type { DateRange } from "@tidyshift/domain/rules/calendar";
import type {
  Timesheet,
  TimesheetDay,
  TimesheetEntry,
  TimesheetTotals,
} from "@tidyshift/domain/schemas/timesheets";
import type { Localization } from "../../rendering/localization";
import type { CompanyRow } from "../companies/companies.repository";

export type TimesheetWithoutDays = Omit<Timesheet, "days">;

interface ExportedSegment extends TimesheetTotals {
  start: string;
  end: string;
  entry: ExportedEntry;
}

/** What the documents show of a counted entry, besides its times. */
export type ExportedEntry = Pick<TimesheetEntry, "siteName" | "history">;

export interface ExportedDay extends Omit<TimesheetDay, "segments"> {
  segments: ExportedSegment[];
}

export interface ExportedTimesheet extends TimesheetWithoutDays {
  days: ExportedDay[];
}

/** Everything that rendering needs, so that it can run after the transaction has ended. */
export interface TimesheetExport {
  /** Parses one timesheet at a time. Each call starts again with the first. */
  readTimesheets: () => Iterable<ExportedTimesheet>;
  summaries: TimesheetWithoutDays[];
  /** Null in an export of the whole team. */
  memberName: string | null;
  range: DateRange;
  company: CompanyRow;
  localization: Localization;
  createdAt: Date;
}

/** The hour columns of every exported table, in order. */
export const TOTAL_FIELDS = [
  { field: "workedSeconds", titleKey: "report.worked" },
  { field: "breakSeconds", titleKey: "timesheet.breaks" },
  { field: "nightSeconds", titleKey: "timesheet.night" },
  { field: "sundaySeconds", titleKey: "timesheet.sunday" },
  { field: "travelSeconds", titleKey: "timesheet.travel" },
] as const;
