import type { Page, SearchQuery } from "@tidyshift/domain/schemas/pagination";
import type {
  PortalDamageReport,
  PortalDamageReportQuery,
  PortalSite,
  PortalVisitDetail,
  PortalVisitPage,
  PortalVisitQuery,
} from "@tidyshift/domain/schemas/portal";
import type { Transaction } from "../../db/database";
import { mapPage } from "../../db/pagination";
import { requireRecord } from "../../http/api-error";
import { MANAGING_ROLES, requireRole } from "../../http/authorization";
import type { Actor, RequestContext } from "../../http/context";
import { findDamageReport } from "../damage-reports/damage-reports.repository";
import {
  findClientDamageReportPage,
  listVisitDamageReports,
} from "./portal-damage-reports.repository";
import { findNextVisit, findPortalSitePage } from "./portal-sites.repository";
import {
  toPlannedVisit,
  toPortalDamageReport,
  toPortalSite,
  toPortalVisit,
} from "./portal.mapper";
import { findVisit, findVisitPage } from "./visits.repository";

/** The ids of the clients whose records may be read. */
type ClientScope = string[] | "all";

/** Owners and managers may read a single record of any client, to pass it on. */
function requireClientScope(actor: Actor): ClientScope {
  if (actor.role === "client") {
    return actor.clientIds;
  }
  requireRole(actor, MANAGING_ROLES);
  return "all";
}

function isInScope(clientId: string, scope: ClientScope): boolean {
  return scope === "all" || scope.includes(clientId);
}

export async function listPortalSites(
  context: RequestContext,
  query: SearchQuery,
): Promise<Page<PortalSite>> {
  const { actor } = context;
  requireRole(actor, ["client"]);
  return mapPage(
    await findPortalSitePage(context, actor.clientIds, query),
    toPortalSite,
  );
}

export async function listPortalVisits(
  context: RequestContext,
  query: PortalVisitQuery,
): Promise<PortalVisitPage> {
  const { transaction, actor } = context;
  requireRole(actor, ["client"]);

  const page = await findVisitPage(transaction, actor.clientIds, query);
  const nextVisit = await findNextVisit(context, actor.clientIds, query.siteId);
  return {
    ...mapPage(page, toPortalVisit),
    nextVisit: nextVisit && toPlannedVisit(nextVisit),
  };
}

export async function findPortalVisit(
  transaction: Transaction,
  shiftId: string,
  scope: ClientScope,
): Promise<PortalVisitDetail | undefined> {
  const visit = await findVisit(transaction, shiftId);
  if (visit === undefined || !isInScope(visit.clientId, scope)) {
    return undefined;
  }
  const damageReports = await listVisitDamageReports(transaction, visit);
  return {
    ...toPortalVisit(visit),
    damageReports: damageReports.map(toPortalDamageReport),
  };
}

export async function getPortalVisit(
  { transaction, actor }: RequestContext,
  shiftId: string,
): Promise<PortalVisitDetail> {
  const scope = requireClientScope(actor);
  return requireRecord(
    await findPortalVisit(transaction, shiftId, scope),
    "visit",
    shiftId,
  );
}

export async function listPortalDamageReports(
  { transaction, actor }: RequestContext,
  query: PortalDamageReportQuery,
): Promise<Page<PortalDamageReport>> {
  requireRole(actor, ["client"]);
  return mapPage(
    await findClientDamageReportPage(transaction, actor.clientIds, query),
    toPortalDamageReport,
  );
}

export async function findPortalDamageReport(
  transaction: Transaction,
  damageReportId: string,
  scope: ClientScope,
): Promise<PortalDamageReport | undefined> {
  const report = await findDamageReport(transaction, damageReportId);
  return report && isInScope(report.clientId, scope)
    ? toPortalDamageReport(report)
    : undefined;
}

export async function getPortalDamageReport(
  { transaction, actor }: RequestContext,
  damageReportId: string,
): Promise<PortalDamageReport> {
  const scope = requireClientScope(actor);
  return requireRecord(
    await findPortalDamageReport(transaction, damageReportId, scope),
    "damage report",
    damageReportId,
  );
}
