import { getAccuracyMeters } from "@tidyshift/domain/rules/accuracy";
import { resolveDamageTime } from "@tidyshift/domain/rules/damage-time";
import { addSeconds } from "@tidyshift/domain/rules/instants";
import type {
  CreateDamageReportInput,
  DamageReport,
} from "@tidyshift/domain/schemas/damage-reports";
import { MEMBER_ROLES } from "@tidyshift/domain/schemas/members";
import type { Transaction } from "../../db/database";
import { lockKey } from "../../db/locks";
import { createNotFoundError, requireRecord } from "../../http/api-error";
import { requireActiveAt, requireRole } from "../../http/authorization";
import type { MemberActor, RequestContext } from "../../http/context";
import { recordActivityEvent } from "../activity/activity-events.service";
import { findClient } from "../clients/clients.repository";
import { queueNotifications } from "../notifications/notification-queue";
import { listManagerRecipients } from "../notifications/notifications.repository";
import { attachPhotos } from "../photos/photos.service";
import { findAssignment } from "../shifts/assignments.repository";
import { findShift, type ShiftRow } from "../shifts/shifts.repository";
import { CLEANER_ACCESS_AFTER_SHIFT_SECONDS } from "../sites/site-visibility";
import {
  findDamageReport,
  findSiteClientId,
  hasAssignmentAtSite,
  insertDamageReport,
} from "./damage-reports.repository";
import { getDamageReport } from "./damage-reports.service";

/** A cleaner may name any shift that they were ever assigned to. */
async function findReportedShift(
  transaction: Transaction,
  actor: MemberActor,
  { shiftId, siteId }: CreateDamageReportInput,
): Promise<ShiftRow | undefined> {
  if (!shiftId) {
    return undefined;
  }
  if (actor.role === "cleaner") {
    requireRecord(
      await findAssignment(transaction, shiftId, actor.memberId),
      "shift",
      shiftId,
    );
  }
  const shift = requireRecord(
    await findShift(transaction, shiftId),
    "shift",
    shiftId,
  );
  if (shift.siteId !== siteId && !shift.previousSiteIds.includes(siteId)) {
    throw createNotFoundError("shift of this site", shiftId);
  }
  return shift;
}

/** Access is judged at `occurredAt`, so that a report that was queued for days is not lost. */
async function requireSiteAccessAt(
  transaction: Transaction,
  actor: MemberActor,
  siteId: string,
  occurredAt: Date,
): Promise<void> {
  const endingAfter = addSeconds(
    occurredAt,
    -CLEANER_ACCESS_AFTER_SHIFT_SECONDS,
  );
  if (
    actor.role === "cleaner" &&
    !(await hasAssignmentAtSite(
      transaction,
      actor.memberId,
      siteId,
      endingAfter,
    ))
  ) {
    throw createNotFoundError("site", siteId);
  }
}

async function queueDamageNotices(
  context: RequestContext,
  damageReport: DamageReport,
  clientId: string,
): Promise<void> {
  const managers = await listManagerRecipients(context.transaction);
  const recipients = managers.filter(
    ({ id }) => id !== damageReport.reportedBy,
  );
  const client = await findClient(context.transaction, clientId);
  if (client?.portalEnabled) {
    recipients.push({ type: "client", id: clientId });
  }
  await queueNotifications(context, recipients, {
    kind: "damage_reported",
    payload: {
      damageReportId: damageReport.id,
      shiftId: damageReport.shiftId,
      siteName: damageReport.site.name,
      description: damageReport.description,
      severity: damageReport.severity,
      occurredAt: damageReport.occurredAt,
      reporterFirstName: damageReport.reporterFirstName,
    },
  });
}

export async function createDamageReport(
  context: RequestContext,
  input: CreateDamageReportInput,
): Promise<DamageReport> {
  const { transaction, actor, now } = context;
  requireRole(actor, MEMBER_ROLES);

  const {
    id,
    siteId,
    position,
    occurredAt,
    sentAt = now,
    offlineQueued = false,
  } = input;
  await lockKey(transaction, id);
  if (
    (await findDamageReport(transaction, id))?.reportedBy === actor.memberId
  ) {
    return getDamageReport(context, id);
  }

  const eventTime = resolveDamageTime(
    { occurredAt, sentAt, offlineQueued },
    now,
  );
  requireActiveAt(context, eventTime);
  const siteClientId = requireRecord(
    await findSiteClientId(transaction, siteId),
    "site",
    siteId,
  );
  const reportedShift = await findReportedShift(transaction, actor, input);
  if (reportedShift === undefined) {
    await requireSiteAccessAt(transaction, actor, siteId, eventTime.at);
  }

  // If the shift has since moved to another site, the report stays with the site that was damaged.
  const shift = reportedShift?.siteId === siteId ? reportedShift : undefined;
  const clientId = shift?.clientId ?? siteClientId;
  await insertDamageReport(transaction, {
    id,
    siteId,
    clientId,
    shiftId: shift?.id,
    reportedBy: actor.memberId,
    description: input.description,
    severity: input.severity,
    lat: position?.lat,
    lng: position?.lng,
    accuracyMeters: getAccuracyMeters(position),
    offlineQueued: eventTime.isQueued,
    occurredAt: eventTime.at,
    createdAt: now,
  });
  await attachPhotos(context, { damageReportId: id }, input.photoIds);

  const damageReport = await getDamageReport(context, id);
  await recordActivityEvent(context, {
    action: "damage_report.created",
    entityId: id,
    details: { siteName: damageReport.site.name },
  });
  await queueDamageNotices(context, damageReport, clientId);
  return damageReport;
}
