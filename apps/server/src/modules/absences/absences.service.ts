// Writes take `lockSchedule`, so that no absence appears between a substitute's check and their assignment.
import type {
  Absence,
  AbsenceQuery,
  CreateAbsenceInput,
  UpdateAbsenceInput,
} from "@tidyshift/domain/schemas/absences";
import type {
  ActivityAction,
  ChangedValue,
} from "@tidyshift/domain/schemas/activity-details";
import { MEMBER_ROLES } from "@tidyshift/domain/schemas/members";
import type { Page } from "@tidyshift/domain/schemas/pagination";
import { mapPage } from "../../db/pagination";
import { requireRecord } from "../../http/api-error";
import { MANAGING_ROLES, requireRole } from "../../http/authorization";
import type { RequestContext } from "../../http/context";
import {
  listChanges,
  recordChanges,
} from "../activity/activity-events.service";
import { queueNotifications } from "../notifications/notification-queue";
import { listManagerRecipients } from "../notifications/notifications.repository";
import { lockSchedule } from "../shifts/schedule-lock";
import {
  requireActiveMember,
  requireRecentStart,
  requireValidPeriod,
} from "./absence-validation";
import { toAbsence } from "./absences.mapper";
import {
  deleteAbsenceRow,
  findAbsence,
  findAbsencePage,
  insertAbsence,
  updateAbsenceRow,
} from "./absences.repository";

const LOGGED_FIELDS = ["absenceKind", "from", "to"] as const;

function toLoggedValues(
  absence: Absence | undefined,
): Record<(typeof LOGGED_FIELDS)[number], ChangedValue> {
  return {
    absenceKind: absence?.kind ?? null,
    from: absence?.from ?? null,
    to: absence?.to ?? null,
  };
}

function recordAbsenceActivity(
  context: RequestContext,
  action: ActivityAction,
  { id, memberName }: Absence,
  { before, after }: { before?: Absence; after?: Absence },
): Promise<void> {
  const changes = listChanges(
    toLoggedValues(before),
    toLoggedValues(after),
    LOGGED_FIELDS,
  );
  return recordChanges(context, action, { id, name: memberName }, changes);
}

async function queueSickNotice(
  context: RequestContext,
  {
    id: absenceId,
    memberId,
    memberName,
    from,
    to,
    uncoveredShiftCount,
  }: Absence,
): Promise<void> {
  const managers = await listManagerRecipients(context.transaction);
  await queueNotifications(
    context,
    managers.filter(({ id }) => id !== memberId),
    {
      kind: "sick_reported",
      payload: { absenceId, memberName, from, to, uncoveredShiftCount },
    },
  );
}

export async function listAbsences(
  context: RequestContext,
  query: AbsenceQuery,
): Promise<Page<Absence>> {
  const { actor } = context;
  requireRole(actor, MEMBER_ROLES);

  const memberId = actor.role === "cleaner" ? actor.memberId : query.memberId;
  const page = await findAbsencePage(context, { ...query, memberId });
  return mapPage(page, toAbsence);
}

export async function getAbsence(
  context: RequestContext,
  absenceId: string,
): Promise<Absence> {
  const { actor } = context;
  requireRole(actor, MEMBER_ROLES);

  const row = await findAbsence(context, absenceId);
  const isVisible =
    actor.role !== "cleaner" || row?.memberId === actor.memberId;
  return toAbsence(
    requireRecord(isVisible ? row : undefined, "absence", absenceId),
  );
}

export async function createAbsence(
  context: RequestContext,
  input: CreateAbsenceInput,
): Promise<Absence> {
  const { transaction, actor, now } = context;
  requireRole(actor, MEMBER_ROLES);
  const isSickReport =
    input.memberId === actor.memberId && input.kind === "sick";
  if (!isSickReport) {
    requireRole(actor, MANAGING_ROLES);
  }

  await lockSchedule(context);
  if (await findAbsence(context, input.id)) {
    return getAbsence(context, input.id);
  }
  if (actor.role === "cleaner") {
    requireRecentStart(context, input.from);
  }
  await requireActiveMember(transaction, input.memberId);
  await requireValidPeriod(transaction, input);

  await insertAbsence(transaction, {
    id: input.id,
    memberId: input.memberId,
    kind: input.kind,
    fromDate: input.from,
    toDate: input.to,
    createdAt: now,
  });
  const absence = await getAbsence(context, input.id);
  await recordAbsenceActivity(context, "absence.created", absence, {
    after: absence,
  });
  if (isSickReport) {
    await queueSickNotice(context, absence);
  }
  return absence;
}

export async function updateAbsence(
  context: RequestContext,
  absenceId: string,
  input: UpdateAbsenceInput,
): Promise<Absence> {
  requireRole(context.actor, MANAGING_ROLES);

  await lockSchedule(context);
  const before = await getAbsence(context, absenceId);
  const after = { ...before, ...input };
  await requireValidPeriod(context.transaction, after);

  await updateAbsenceRow(context.transaction, absenceId, {
    kind: after.kind,
    fromDate: after.from,
    toDate: after.to,
  });
  await recordAbsenceActivity(context, "absence.updated", after, {
    before,
    after,
  });
  return getAbsence(context, absenceId);
}

/** Shifts that went to a substitute stay with the substitute. */
export async function deleteAbsence(
  context: RequestContext,
  absenceId: string,
): Promise<void> {
  requireRole(context.actor, MANAGING_ROLES);

  await lockSchedule(context);
  const absence = await getAbsence(context, absenceId);
  await deleteAbsenceRow(context.transaction, absenceId);
  await recordAbsenceActivity(context, "absence.deleted", absence, {
    before: absence,
  });
}
