import type { Page } from "@tidyshift/domain/schemas/pagination";
import type { PortalDamageReportQuery } from "@tidyshift/domain/schemas/portal";
import type { Transaction } from "../../db/database";
import { fetchPage, sortByTime } from "../../db/pagination";
import {
  selectDamageReports,
  type DamageReportRow,
} from "../damage-reports/damage-reports.repository";
import type { VisitRow } from "./visits.repository";

export function findClientDamageReportPage(
  transaction: Transaction,
  clientIds: string[],
  query: PortalDamageReportQuery,
): Promise<Page<DamageReportRow>> {
  let reports = selectDamageReports(transaction).where(
    "clientId",
    "in",
    clientIds,
  );
  if (query.siteId !== undefined) {
    reports = reports.where("siteId", "=", query.siteId);
  }
  if (query.status !== undefined) {
    reports = reports.where("status", "=", query.status);
  }
  return fetchPage(
    reports,
    sortByTime("damageReport", "occurredAt", "desc"),
    query,
  );
}

export function listVisitDamageReports(
  transaction: Transaction,
  visit: VisitRow,
): Promise<DamageReportRow[]> {
  return selectDamageReports(transaction)
    .where("shiftId", "=", visit.id)
    .where("clientId", "=", visit.clientId)
    .orderBy("occurredAt")
    .execute();
}
