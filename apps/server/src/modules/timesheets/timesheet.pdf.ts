import { sumTimesheetTotals } from "@tidyshift/domain/rules/timesheet";
import type { TimesheetTotals } from "@tidyshift/domain/schemas/timesheets";
import {
  drawHeader,
  drawHeading,
  drawKeyFigures,
  drawParagraph,
} from "../../rendering/pdf-blocks";
import {
  renderPdf,
  type PdfDocument,
  type PdfSection,
} from "../../rendering/pdf-document";
import { TEXT_STYLES } from "../../rendering/pdf-theme";
import { formatHours, formatPeriod } from "../../rendering/report-format";
import {
  TOTAL_FIELDS,
  type ExportedTimesheet,
  type TimesheetExport,
} from "./timesheet-export";
import {
  drawDayTable,
  drawEntryTable,
  drawSummaryTable,
} from "./timesheet-tables.pdf";

function buildFootnote({
  company,
  localization: { t },
}: TimesheetExport): string {
  const nightTimes = [company.nightStartTime, company.nightEndTime].map(
    (time) => time.slice(0, "HH:mm".length),
  );
  return [
    company.breaksCountAsWork
      ? t("timesheet.footnote.breaksIncluded")
      : t("timesheet.footnote.breaksExcluded"),
    t("timesheet.footnote.night", { times: nightTimes.join("–") }),
    t("timesheet.footnote.travel", { minutes: company.maxTravelMinutes }),
    t("timesheet.footnote.rounding"),
  ].join(" ");
}

function buildSection(
  timesheetExport: TimesheetExport,
  title: string,
  totals: TimesheetTotals,
  drawTables: (document: PdfDocument) => Promise<void>,
): PdfSection {
  const { company, localization, range, createdAt } = timesheetExport;
  const { t, formatDate } = localization;
  const period = formatPeriod(localization, range);
  const createdOn = t("timesheet.createdOn", {
    date: formatDate(createdAt, "dayMonthYear"),
  });
  return {
    footerText: `${title} · ${period} · ${createdOn}`,
    async draw(document) {
      drawHeader(document, {
        overline: company.name,
        title,
        subtitle: `${t("timesheet.title")} · ${period}`,
      });
      drawKeyFigures(
        document,
        TOTAL_FIELDS.map(({ field, titleKey }) => ({
          label: t(titleKey),
          value: `${formatHours(totals[field])} h`,
        })),
      );
      await drawTables(document);
      drawParagraph(
        document,
        buildFootnote(timesheetExport),
        TEXT_STYLES.caption,
      );
    },
  };
}

function buildMemberSection(
  timesheetExport: TimesheetExport,
  timesheet: ExportedTimesheet,
): PdfSection {
  const { localization } = timesheetExport;
  const { t } = localization;
  const { entriesAwaitingReview, months, days, voidedEntries } = timesheet;

  async function drawTables(document: PdfDocument): Promise<void> {
    if (entriesAwaitingReview.length > 0) {
      drawHeading(document, t("timesheet.awaitingReview"));
      await drawEntryTable(document, localization, entriesAwaitingReview);
    }
    if (months.length > 1) {
      const rows = months.map((month) => ({
        label: formatPeriod(localization, month),
        totals: month,
      }));
      drawHeading(document, t("timesheet.months"));
      await drawSummaryTable(document, localization, "", rows);
    }
    drawHeading(document, t("timesheet.days"));
    if (days.length > 0) {
      await drawDayTable(document, localization, timesheet);
    } else {
      drawParagraph(document, t("timesheet.empty"));
    }
    if (voidedEntries.length > 0) {
      drawHeading(document, t("timesheet.voidedEntries"));
      await drawEntryTable(document, localization, voidedEntries);
    }
  }

  return buildSection(
    timesheetExport,
    timesheet.memberName,
    timesheet.totals,
    drawTables,
  );
}

function buildTeamSection(timesheetExport: TimesheetExport): PdfSection {
  const { localization, summaries } = timesheetExport;
  const { t } = localization;
  const rows = summaries.map(({ memberName, awaitingReviewCount, totals }) => ({
    label:
      awaitingReviewCount > 0
        ? `${memberName} · ${t("timesheet.awaitingReview")} (${awaitingReviewCount})`
        : memberName,
    totals,
  }));
  const totals = sumTimesheetTotals(rows.map((row) => row.totals));
  return buildSection(
    timesheetExport,
    t("timesheet.team"),
    totals,
    (document) =>
      drawSummaryTable(document, localization, t("report.member"), [
        ...rows,
        { label: t("report.total"), totals, variant: "total" },
      ]),
  );
}

function* generateSections(
  timesheetExport: TimesheetExport,
): Generator<PdfSection> {
  if (timesheetExport.memberName === null) {
    yield buildTeamSection(timesheetExport);
  }
  for (const timesheet of timesheetExport.readTimesheets()) {
    yield buildMemberSection(timesheetExport, timesheet);
  }
}

export function renderTimesheetPdf(
  timesheetExport: TimesheetExport,
): Promise<Buffer> {
  const { company, localization, memberName, range, createdAt } =
    timesheetExport;
  const { t, language } = localization;
  const title = [
    t("timesheet.title"),
    formatPeriod(localization, range),
    memberName ?? t("timesheet.team"),
  ].join(" · ");
  return renderPdf(
    { title, author: company.name, language, createdAt },
    generateSections(timesheetExport),
  );
}
