import { setImmediate } from "node:timers/promises";
import { MAX_EXPORT_ROWS } from "@tidyshift/domain/limits";
import { toInterval, type DateRange } from "@tidyshift/domain/rules/calendar";
import type { DocumentFormat } from "@tidyshift/domain/schemas/reports";
import type { Timesheet } from "@tidyshift/domain/schemas/timesheets";
import { ApiError } from "../../http/api-error";
import { MANAGING_ROLES, requireRole } from "../../http/authorization";
import type { MemberActor, RequestContext } from "../../http/context";
import type { DownloadFile } from "../../http/file-response";
import { createLocalization } from "../../rendering/localization";
import type {
  ExportedDay,
  ExportedTimesheet,
  TimesheetExport,
  TimesheetWithoutDays,
} from "./timesheet-export";
import { loadHistories, loadTimesheetBatches } from "./timesheet-loading";
import { renderTimesheetPdf } from "./timesheet.pdf";
import { renderTimesheetXlsx } from "./timesheet.xlsx";
import { toTimesheet } from "./timesheets.mapper";
import { hasMoreEntriesThan, listTeam } from "./timesheets.repository";
import { getTimesheet } from "./timesheets.service";

function serializeDays(days: ExportedDay[]): Buffer {
  const exportedDays = days.map((day): ExportedDay => ({
    ...day,
    segments: day.segments.map((segment) => {
      const { siteName, history } = segment.entry;
      return { ...segment, entry: { siteName, history } };
    }),
  }));
  return Buffer.from(JSON.stringify(exportedDays));
}

async function buildExport(
  { company, now }: RequestContext,
  { memberName, range }: Pick<TimesheetExport, "memberName" | "range">,
  timesheets: Timesheet[] | AsyncIterable<Timesheet>,
): Promise<TimesheetExport> {
  // Buffers lie outside the JavaScript heap, which grows to several times its live data during rendering.
  const records: {
    summary: TimesheetWithoutDays;
    serializedDays: Buffer;
  }[] = [];
  for await (const { days, ...summary } of timesheets) {
    records.push({ summary, serializedDays: serializeDays(days) });
    await setImmediate();
  }

  function* readTimesheets(): Generator<ExportedTimesheet> {
    for (const { summary, serializedDays } of records) {
      const days = JSON.parse(serializedDays.toString()) as ExportedDay[];
      yield { ...summary, days };
    }
  }

  const localization = createLocalization(company.defaultLanguage, company);
  return {
    readTimesheets,
    summaries: records.map(({ summary }) => summary),
    memberName,
    range,
    company,
    localization,
    createdAt: now,
  };
}

export async function loadMemberExport(
  context: RequestContext,
  memberId: string,
  range: DateRange,
): Promise<TimesheetExport> {
  const timesheet = await getTimesheet(context, memberId, range);
  return buildExport(context, { memberName: timesheet.memberName, range }, [
    timesheet,
  ]);
}

/** Leaves out the members who have neither an entry nor an absence in `range`. */
async function* loadTeamTimesheets(
  context: RequestContext,
  actor: MemberActor,
  range: DateRange,
): AsyncGenerator<Timesheet> {
  const { transaction, company } = context;
  const { start } = toInterval(range, company.timezone);
  const team = await listTeam(transaction, start);
  for await (const batch of loadTimesheetBatches(context, team, range)) {
    const getHistory = await loadHistories(transaction, actor, batch);
    for (const timesheet of batch) {
      if (timesheet.entryRows.length > 0 || timesheet.days.length > 0) {
        yield toTimesheet(timesheet, getHistory);
      }
    }
  }
}

export async function loadTeamExport(
  context: RequestContext,
  range: DateRange,
): Promise<TimesheetExport> {
  const { transaction, company, actor } = context;
  requireRole(actor, MANAGING_ROLES);

  const interval = toInterval(range, company.timezone);
  if (await hasMoreEntriesThan(transaction, interval, MAX_EXPORT_ROWS)) {
    throw new ApiError(
      "export_too_large",
      `An export holds at most ${MAX_EXPORT_ROWS} time entries, and ${range.from} to ${range.to} has more`,
      { maxRowCount: MAX_EXPORT_ROWS },
    );
  }

  const timesheets = loadTeamTimesheets(context, actor, range);
  return buildExport(context, { memberName: null, range }, timesheets);
}

export async function renderTimesheetExport(
  timesheetExport: TimesheetExport,
  format: DocumentFormat,
): Promise<DownloadFile> {
  const {
    memberName,
    range,
    localization: { t },
  } = timesheetExport;
  const renderContent =
    format === "pdf" ? renderTimesheetPdf : renderTimesheetXlsx;
  return {
    baseName: `${t("timesheet.title")} ${range.from} ${range.to} ${memberName ?? t("timesheet.team")}`,
    format,
    content: await renderContent(timesheetExport),
  };
}
