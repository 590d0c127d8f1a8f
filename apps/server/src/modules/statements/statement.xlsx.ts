import type { StatementTotals } from "@tidyshift/domain/schemas/statements";
import { createLocalTimeFormatter } from "../../rendering/report-format";
import {
  createSheet,
  type Sheet,
  type SheetColumn,
} from "../../rendering/spreadsheet";
import { renderXlsx } from "../../rendering/spreadsheet-xlsx";
import type { StatementExport } from "./statement-export";

type FigureColumn = SheetColumn<
  Pick<StatementTotals, "durationSeconds" | "amount">
>;

function buildFigureColumns({
  localization: { t },
  company,
  hasAmounts,
}: StatementExport): FigureColumn[] {
  const amountColumn: FigureColumn = {
    title: `${t("statement.amount")} (${company.currency})`,
    type: "money",
    getValue: (row) => row.amount,
  };
  return [
    {
      title: `${t("statement.duration")} (h)`,
      type: "hours",
      getValue: (row) => row.durationSeconds,
    },
    ...(hasAmounts ? [amountColumn] : []),
  ];
}

function buildOverviewSheet(statementExport: StatementExport): Sheet {
  const { t } = statementExport.localization;
  const { statement, hasAmounts } = statementExport;
  const rows = [
    ...statement.sites.map(({ name, address, totals }) => ({
      name,
      address,
      ...totals,
    })),
    { name: t("report.total"), address: "", ...statement.totals },
  ];
  const unpricedColumn: SheetColumn<StatementTotals> = {
    title: t("report.unpricedVisits"),
    type: "integer",
    getValue: (row) => row.unpricedVisitCount,
  };
  return createSheet(t("report.overview"), rows, [
    { title: t("report.site"), type: "text", getValue: (row) => row.name },
    {
      title: t("statement.address"),
      type: "text",
      getValue: (row) => row.address,
    },
    {
      title: t("report.visits"),
      type: "integer",
      getValue: (row) => row.visitCount,
    },
    ...buildFigureColumns(statementExport),
    ...(hasAmounts ? [unpricedColumn] : []),
  ]);
}

function buildVisitSheet(statementExport: StatementExport): Sheet {
  const { t } = statementExport.localization;
  const formatTime = createLocalTimeFormatter(statementExport.company.timezone);
  const rows = statementExport.statement.sites.flatMap(({ name, visits }) =>
    visits.map((visit) => ({ name, ...visit })),
  );
  return createSheet(t("report.visits"), rows, [
    { title: t("report.site"), type: "text", getValue: (row) => row.name },
    { title: t("report.date"), type: "date", getValue: (row) => row.date },
    {
      title: t("report.start"),
      type: "time",
      getValue: (row) => formatTime(row.arrivedAt),
    },
    {
      title: t("report.end"),
      type: "time",
      getValue: (row) => formatTime(row.finishedAt),
    },
    ...buildFigureColumns(statementExport),
  ]);
}

export function renderStatementXlsx(
  statementExport: StatementExport,
): Promise<Buffer> {
  return renderXlsx([
    buildOverviewSheet(statementExport),
    buildVisitSheet(statementExport),
  ]);
}
