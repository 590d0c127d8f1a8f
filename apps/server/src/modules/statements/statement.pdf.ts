import type {
  StatementSite,
  StatementTotals,
} from "@tidyshift/domain/schemas/statements";
import { formatDuration } from "@tidyshift/locales/formatters";
import {
  drawHeader,
  drawHeading,
  drawKeyFigures,
  drawParagraph,
} from "../../rendering/pdf-blocks";
import { renderPdf, type PdfDocument } from "../../rendering/pdf-document";
import type { TableColumn } from "../../rendering/pdf-cells";
import { drawTable, type TableRow } from "../../rendering/pdf-table";
import { TEXT_STYLES } from "../../rendering/pdf-theme";
import { formatHours, formatPeriod } from "../../rendering/report-format";
import type { StatementExport } from "./statement-export";

const FIGURE_COLUMN = { width: 64, align: "right" } as const;
const AMOUNT_COLUMN = { width: 96, align: "right" } as const;

function formatAmount(
  { localization }: StatementExport,
  amount: StatementTotals["amount"],
): string {
  return amount ? localization.formatMoney(amount) : "–";
}

/** Every table ends with the duration and, under finance access, the amount. */
function buildLastColumns({
  localization: { t },
  hasAmounts,
}: StatementExport): TableColumn[] {
  return [
    { title: t("statement.duration"), ...FIGURE_COLUMN },
    ...(hasAmounts ? [{ title: t("statement.amount"), ...AMOUNT_COLUMN }] : []),
  ];
}

function buildLastCells(
  statementExport: StatementExport,
  {
    durationSeconds,
    amount,
  }: Pick<StatementTotals, "durationSeconds" | "amount">,
): string[] {
  return [
    formatHours(durationSeconds),
    ...(statementExport.hasAmounts
      ? [formatAmount(statementExport, amount)]
      : []),
  ];
}

function drawTotals(
  document: PdfDocument,
  statementExport: StatementExport,
): void {
  const { t, formatNumber } = statementExport.localization;
  const { totals, sites } = statementExport.statement;
  const amountFigure = {
    label: t("statement.amount"),
    value: formatAmount(statementExport, totals.amount),
  };
  drawKeyFigures(document, [
    ...(statementExport.hasAmounts ? [amountFigure] : []),
    { label: t("report.visits"), value: formatNumber(totals.visitCount) },
    {
      label: t("statement.duration"),
      value: formatDuration(totals.durationSeconds),
    },
    { label: t("report.sites"), value: formatNumber(sites.length) },
  ]);
  if (totals.unpricedVisitCount) {
    drawParagraph(
      document,
      t("statement.unpricedVisits", { count: totals.unpricedVisitCount }),
      {
        ...TEXT_STYLES.body,
        color: "warning",
      },
    );
  }
}

async function drawSiteOverview(
  document: PdfDocument,
  statementExport: StatementExport,
): Promise<void> {
  const { t, formatNumber } = statementExport.localization;
  const { statement } = statementExport;

  function buildCells(label: string, totals: StatementTotals): string[] {
    return [
      label,
      formatNumber(totals.visitCount),
      ...buildLastCells(statementExport, totals),
    ];
  }

  drawHeading(document, t("report.overview"));
  await drawTable(
    document,
    [
      { title: t("report.site") },
      { title: t("report.visits"), ...FIGURE_COLUMN },
      ...buildLastColumns(statementExport),
    ],
    [
      ...statement.sites.map(({ name, totals }) => ({
        cells: buildCells(name, totals),
      })),
      {
        cells: buildCells(t("report.total"), statement.totals),
        variant: "total",
      },
    ],
  );
}

async function drawSiteVisits(
  document: PdfDocument,
  statementExport: StatementExport,
  site: StatementSite,
): Promise<void> {
  const { t, formatLocalDate, formatTime } = statementExport.localization;
  const visitRows = site.visits.map((visit): TableRow => ({
    cells: [
      formatLocalDate(visit.date, "long"),
      formatTime(visit.arrivedAt),
      formatTime(visit.finishedAt),
      ...buildLastCells(statementExport, visit),
    ],
  }));
  const totalRow: TableRow = {
    cells: [
      t("statement.visitCount", { count: site.totals.visitCount }),
      "",
      "",
      ...buildLastCells(statementExport, site.totals),
    ],
    variant: "subtotal",
  };

  drawHeading(document, site.name);
  drawParagraph(document, site.address, TEXT_STYLES.label);
  await drawTable(
    document,
    [
      { title: t("report.date") },
      { title: t("report.start"), ...FIGURE_COLUMN },
      { title: t("report.end"), ...FIGURE_COLUMN },
      ...buildLastColumns(statementExport),
    ],
    [...visitRows, totalRow],
  );
}

export function renderStatementPdf(
  statementExport: StatementExport,
): Promise<Buffer> {
  const { statement, company, localization, createdAt } = statementExport;
  const { t, language } = localization;
  const period = formatPeriod(localization, statement);
  const title = `${t("statement.title")} · ${period} · ${statement.clientName}`;

  async function drawStatement(document: PdfDocument): Promise<void> {
    drawHeader(document, {
      overline: company.name,
      title: statement.clientName,
      subtitle: `${t("statement.title")} · ${period}`,
    });
    drawTotals(document, statementExport);
    if (statement.sites.length === 0) {
      drawParagraph(document, t("statement.empty"));
      return;
    }
    if (statement.sites.length > 1) {
      await drawSiteOverview(document, statementExport);
    }
    for (const site of statement.sites) {
      await drawSiteVisits(document, statementExport, site);
    }
    drawParagraph(document, t("statement.footnote"), TEXT_STYLES.caption);
  }

  return renderPdf({ title, author: company.name, language, createdAt }, [
    { footerText: title, draw: drawStatement },
  ]);
}
