import { getEnclosingRange } from "@tidyshift/domain/rules/calendar";
import { groupBy } from "@tidyshift/domain/rules/aggregates";
import type { DocumentFormat } from "@tidyshift/domain/schemas/reports";
import type { Statement } from "@tidyshift/domain/schemas/statements";
import { requireRecord } from "../../http/api-error";
import { MANAGING_ROLES, requireRole } from "../../http/authorization";
import type { RequestContext } from "../../http/context";
import type { DownloadFile } from "../../http/file-response";
import { createLocalization } from "../../rendering/localization";
import type { StatementExport } from "./statement-export";
import { renderStatementPdf } from "./statement.pdf";
import { renderStatementXlsx } from "./statement.xlsx";
import { toStatementTotals, toStatementVisit } from "./statements.mapper";
import {
  findStatementClient,
  listClientVisits,
  listSitesByName,
} from "./statements.repository";

/** `month` is "YYYY-MM". */
export async function getStatement(
  context: RequestContext,
  clientId: string,
  month: string,
): Promise<Statement> {
  const { transaction, actor } = context;
  requireRole(actor, MANAGING_ROLES);

  const client = requireRecord(
    await findStatementClient(transaction, clientId),
    "client",
    clientId,
  );
  const range = getEnclosingRange(`${month}-01`, "month");
  const visits = await listClientVisits(context, clientId, range);
  const visitsBySiteId = groupBy(visits, (visit) => visit.siteId);
  const sites = await listSitesByName(transaction, [...visitsBySiteId.keys()]);
  return {
    clientId,
    clientName: client.name,
    language: client.language,
    from: range.from,
    to: range.to,
    totals: toStatementTotals(actor, visits),
    sites: sites.map(({ id, name, address }) => {
      const siteVisits = visitsBySiteId.get(id) ?? [];
      return {
        siteId: id,
        name,
        address,
        totals: toStatementTotals(actor, siteVisits),
        visits: siteVisits.map((visit) => toStatementVisit(actor, visit)),
      };
    }),
  };
}

export async function loadStatementExport(
  context: RequestContext,
  clientId: string,
  month: string,
): Promise<StatementExport> {
  const statement = await getStatement(context, clientId, month);
  return {
    statement,
    hasAmounts: context.actor.financeAccess,
    company: context.company,
    localization: createLocalization(statement.language, context.company),
    createdAt: context.now,
  };
}

export async function renderStatementExport(
  statementExport: StatementExport,
  format: DocumentFormat,
): Promise<DownloadFile> {
  const { statement, localization } = statementExport;
  const month = statement.from.slice(0, "YYYY-MM".length);
  const renderContent =
    format === "pdf" ? renderStatementPdf : renderStatementXlsx;
  return {
    baseName: `${localization.t("statement.title")} ${month} ${statement.clientName}`,
    format,
    content: await renderContent(statementExport),
  };
}
