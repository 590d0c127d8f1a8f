import type {
  MemberAnalytics,
  SiteAnalytics,
} from "@tidyshift/domain/schemas/analytics";
import { selectFinanceFields } from "../../http/authorization";
import type { Actor } from "../../http/context";
import type { MemberFiguresRow, SiteFiguresRow } from "./analytics.repository";

export function toMemberAnalytics(
  actor: Actor,
  row: MemberFiguresRow,
): MemberAnalytics {
  return {
    memberId: row.id,
    name: row.name,
    firstName: row.firstName,
    active: row.active,
    shiftCount: row.shiftCount,
    workedSeconds: row.workedSeconds,
    ...selectFinanceFields(actor, {
      cost: row.cost,
      uncostedSeconds: row.uncostedSeconds,
    }),
  };
}

export function toSiteAnalytics(
  actor: Actor,
  row: SiteFiguresRow,
): SiteAnalytics {
  return {
    siteId: row.id,
    name: row.name,
    clientName: row.clientName,
    archived: row.archived,
    visitCount: row.visitCount,
    workedSeconds: row.workedSeconds,
    averageDurationSeconds: row.averageDurationSeconds,
    averagePlannedSeconds: row.averagePlannedSeconds,
    ...selectFinanceFields(actor, {
      revenue: row.revenue,
      unpricedVisitCount: row.unpricedVisitCount,
      cost: row.cost,
      uncostedSeconds: row.uncostedSeconds,
      margin: row.margin,
      isLossMaking: Number(row.margin) < 0 && row.unpricedVisitCount === 0,
    }),
  };
}
