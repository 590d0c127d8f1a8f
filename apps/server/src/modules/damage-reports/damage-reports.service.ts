import type {
  DamageReport,
  DamageReportPage,
  DamageReportQuery,
  DamageStatus,
} from "@tidyshift/domain/schemas/damage-reports";
import { MEMBER_ROLES } from "@tidyshift/domain/schemas/members";
import { mapPage } from "../../db/pagination";
import { createNotFoundError } from "../../http/api-error";
import { MANAGING_ROLES, requireRole } from "../../http/authorization";
import type { RequestContext } from "../../http/context";
import { recordActivityEvent } from "../activity/activity-events.service";
import { toDamageReport } from "./damage-reports.mapper";
import {
  countDamageReportsByStatus,
  findDamageReport,
  findDamageReportPage,
  updateDamageStatus,
} from "./damage-reports.repository";

export async function listDamageReports(
  { transaction, actor }: RequestContext,
  query: DamageReportQuery,
): Promise<DamageReportPage> {
  requireRole(actor, MEMBER_ROLES);

  const criteria = {
    ...query,
    reportedBy: actor.role === "cleaner" ? actor.memberId : undefined,
  };
  const page = await findDamageReportPage(transaction, criteria);
  return {
    ...mapPage(page, toDamageReport),
    counts: await countDamageReportsByStatus(transaction, criteria),
  };
}

export async function getDamageReport(
  { transaction, actor }: RequestContext,
  damageReportId: string,
): Promise<DamageReport> {
  requireRole(actor, MEMBER_ROLES);

  const row = await findDamageReport(transaction, damageReportId);
  if (!row || (actor.role === "cleaner" && row.reportedBy !== actor.memberId)) {
    throw createNotFoundError("damage report", damageReportId);
  }
  return toDamageReport(row);
}

export async function setDamageStatus(
  context: RequestContext,
  damageReportId: string,
  status: DamageStatus,
): Promise<DamageReport> {
  requireRole(context.actor, MANAGING_ROLES);

  const isChanged = await updateDamageStatus(
    context.transaction,
    damageReportId,
    status,
  );
  const damageReport = await getDamageReport(context, damageReportId);
  if (isChanged) {
    await recordActivityEvent(context, {
      action:
        status === "resolved"
          ? "damage_report.resolved"
          : "damage_report.reopened",
      entityId: damageReportId,
      details: { siteName: damageReport.site.name },
    });
  }
  return damageReport;
}
