import type { Language } from "@tidyshift/domain/languages";
import type { DateRange } from "@tidyshift/domain/rules/calendar";
import type {
  AnalyticsExportQuery,
  MemberAnalytics,
  SiteAnalytics,
} from "@tidyshift/domain/schemas/analytics";
import { MANAGING_ROLES, requireRole } from "../../http/authorization";
import type { RequestContext } from "../../http/context";
import type { DownloadFile } from "../../http/file-response";
import { getTranslator, type Translate } from "../../rendering/localization";
import {
  createSheet,
  type Sheet,
  type SheetColumn,
} from "../../rendering/spreadsheet";
import { renderCsv } from "../../rendering/spreadsheet-csv";
import { renderXlsx } from "../../rendering/spreadsheet-xlsx";
import { listFiguresByName } from "./analytics-lists.repository";
import { toMemberAnalytics, toSiteAnalytics } from "./analytics.mapper";
import { selectMemberFigures, selectSiteFigures } from "./analytics.repository";

interface AnalyticsExport {
  sheet: Sheet;
  language: Language;
}

async function loadMemberSheet(
  { transaction, company, actor }: RequestContext,
  range: DateRange,
  t: Translate,
): Promise<Sheet> {
  const rows = await listFiguresByName(
    transaction,
    selectMemberFigures(company, range),
  );
  const members = rows.map((row) => toMemberAnalytics(actor, row));
  const financeColumns: SheetColumn<MemberAnalytics>[] = [
    {
      title: `${t("analytics.cost")} (${company.currency})`,
      type: "money",
      getValue: (row) => row.cost,
    },
    {
      title: t("analytics.uncostedHours"),
      type: "hours",
      getValue: (row) => row.uncostedSeconds,
    },
  ];
  return createSheet(t("analytics.members"), members, [
    { title: t("report.member"), type: "text", getValue: (row) => row.name },
    {
      title: t("analytics.shifts"),
      type: "integer",
      getValue: (row) => row.shiftCount,
    },
    {
      title: `${t("report.worked")} (h)`,
      type: "hours",
      getValue: (row) => row.workedSeconds,
    },
    ...(actor.financeAccess ? financeColumns : []),
  ]);
}

async function loadSiteSheet(
  { transaction, company, actor }: RequestContext,
  range: DateRange,
  t: Translate,
): Promise<Sheet> {
  const rows = await listFiguresByName(
    transaction,
    selectSiteFigures(company, range),
  );
  const sites = rows.map((row) => toSiteAnalytics(actor, row));
  const financeColumns: SheetColumn<SiteAnalytics>[] = [
    {
      title: `${t("analytics.revenue")} (${company.currency})`,
      type: "money",
      getValue: (row) => row.revenue,
    },
    {
      title: `${t("analytics.cost")} (${company.currency})`,
      type: "money",
      getValue: (row) => row.cost,
    },
    {
      title: `${t("analytics.margin")} (${company.currency})`,
      type: "money",
      getValue: (row) => row.margin,
    },
    {
      title: t("report.unpricedVisits"),
      type: "integer",
      getValue: (row) => row.unpricedVisitCount,
    },
    {
      title: t("analytics.uncostedHours"),
      type: "hours",
      getValue: (row) => row.uncostedSeconds,
    },
  ];
  return createSheet(t("report.sites"), sites, [
    { title: t("report.site"), type: "text", getValue: (row) => row.name },
    {
      title: t("analytics.client"),
      type: "text",
      getValue: (row) => row.clientName,
    },
    {
      title: t("report.visits"),
      type: "integer",
      getValue: (row) => row.visitCount,
    },
    {
      title: `${t("report.worked")} (h)`,
      type: "hours",
      getValue: (row) => row.workedSeconds,
    },
    {
      title: `${t("analytics.averageDuration")} (h)`,
      type: "hours",
      getValue: (row) => row.averageDurationSeconds,
    },
    {
      title: `${t("analytics.plannedDuration")} (h)`,
      type: "hours",
      getValue: (row) => row.averagePlannedSeconds,
    },
    ...(actor.financeAccess ? financeColumns : []),
  ]);
}

export async function loadAnalyticsExport(
  context: RequestContext,
  query: AnalyticsExportQuery,
): Promise<AnalyticsExport> {
  requireRole(context.actor, MANAGING_ROLES);
  const language = query.language ?? context.company.defaultLanguage;
  const loadSheet = query.table === "sites" ? loadSiteSheet : loadMemberSheet;
  return {
    sheet: await loadSheet(context, query, getTranslator(language)),
    language,
  };
}

export async function renderAnalyticsExport(
  { sheet, language }: AnalyticsExport,
  { from, to, format }: AnalyticsExportQuery,
): Promise<DownloadFile> {
  return {
    baseName: `${sheet.name} ${from} ${to}`,
    format,
    content:
      format === "csv" ? renderCsv(sheet, language) : await renderXlsx([sheet]),
  };
}
