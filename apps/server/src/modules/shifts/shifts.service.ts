import { toInterval } from "@tidyshift/domain/rules/calendar";
import type { Interval } from "@tidyshift/domain/rules/instants";
import { deriveShiftState } from "@tidyshift/domain/rules/shift-status";
import { MEMBER_ROLES } from "@tidyshift/domain/schemas/members";
import type { Page } from "@tidyshift/domain/schemas/pagination";
import type {
  CreateShiftInput,
  Shift,
  ShiftOverlapDetails,
  ShiftQuery,
} from "@tidyshift/domain/schemas/shifts";
import type { Transaction } from "../../db/database";
import { lockKey } from "../../db/locks";
import { mapPage } from "../../db/pagination";
import { ApiError, requireRecord } from "../../http/api-error";
import { MANAGING_ROLES, requireRole } from "../../http/authorization";
import type { RequestContext } from "../../http/context";
import { recordActivityEvent } from "../activity/activity-events.service";
import { lockMembers } from "../members/members.repository";
import { findVisibleSite } from "../sites/sites.repository";
import { listMemberEntriesOfShifts } from "../time-entries/time-entries.repository";
import {
  findOverlappingAssignment,
  insertAssignments,
} from "./assignments.repository";
import { toShift } from "./shifts.mapper";
import { findShift, findShiftPage, insertShifts } from "./shifts.repository";

export async function listShifts(
  { transaction, company, actor }: RequestContext,
  query: ShiftQuery,
): Promise<Page<Shift>> {
  requireRole(actor, MEMBER_ROLES);

  const page = await findShiftPage(transaction, {
    startingIn: toInterval(query, company.timezone),
    siteId: query.siteId,
    memberId: actor.role === "cleaner" ? actor.memberId : query.cleanerId,
    limit: query.limit,
    cursor: query.cursor,
  });
  const ownTimeEntries = await listMemberEntriesOfShifts(
    transaction,
    actor.memberId,
    page.items.map(({ id }) => id),
  );
  return mapPage(page, (shift) => toShift(shift, actor, ownTimeEntries));
}

export async function getShift(
  { transaction, actor }: RequestContext,
  shiftId: string,
): Promise<Shift> {
  requireRole(actor, MEMBER_ROLES);

  const shift = await findShift(
    transaction,
    shiftId,
    actor.role === "cleaner" ? actor.memberId : undefined,
  );
  const ownTimeEntries = await listMemberEntriesOfShifts(
    transaction,
    actor.memberId,
    [shiftId],
  );
  return toShift(requireRecord(shift, "shift", shiftId), actor, ownTimeEntries);
}

async function lockActiveMembers(
  transaction: Transaction,
  memberIds: string[],
): Promise<void> {
  const members = await lockMembers(transaction, memberIds);
  for (const memberId of memberIds) {
    const member = requireRecord(
      members.find(({ id }) => id === memberId),
      "member",
      memberId,
    );
    if (member.deactivatedAt !== null) {
      throw new ApiError(
        "member_inactive",
        `cleanerIds contains the deactivated member ${memberId}`,
      );
    }
  }
}

async function requireNoOverlap(
  transaction: Transaction,
  memberIds: string[],
  interval: Interval,
): Promise<void> {
  const overlap = await findOverlappingAssignment(
    transaction,
    memberIds,
    interval,
  );
  if (overlap === undefined) {
    return;
  }
  const details: ShiftOverlapDetails = {
    memberId: overlap.memberId,
    memberName: overlap.memberName,
    shiftId: overlap.shiftId,
    siteName: overlap.siteName,
    start: overlap.startAt.toISOString(),
    end: overlap.endAt.toISOString(),
  };
  throw new ApiError(
    "shift_overlap",
    `${details.memberName} already has shift ${details.shiftId} from ${details.start} to ${details.end}`,
    details,
  );
}

export async function createShift(
  context: RequestContext,
  input: CreateShiftInput,
): Promise<Shift> {
  const { transaction, actor, now } = context;
  requireRole(actor, MANAGING_ROLES);

  await lockKey(transaction, input.id);
  if (await findShift(transaction, input.id)) {
    return getShift(context, input.id);
  }

  const site = requireRecord(
    await findVisibleSite(context, input.siteId),
    "site",
    input.siteId,
  );
  if (site.archived) {
    throw new ApiError("site_archived", `Site ${site.id} is archived`);
  }
  const start = new Date(input.start);
  const end = new Date(input.end);
  await lockActiveMembers(transaction, input.cleanerIds);
  await requireNoOverlap(transaction, input.cleanerIds, { start, end });

  const { status } = deriveShiftState({ end, isCanceled: false }, [], now);
  await insertShifts(transaction, [
    {
      id: input.id,
      siteId: site.id,
      clientId: site.clientId,
      startAt: start,
      endAt: end,
      status,
      createdAt: now,
    },
  ]);
  await insertAssignments(
    transaction,
    input.cleanerIds.map((memberId) => ({
      shiftId: input.id,
      memberId,
      startAt: start,
      endAt: end,
      assignedAt: now,
    })),
  );
  await recordActivityEvent(context, {
    action: "shift.created",
    entityId: input.id,
    details: { siteName: site.name, shiftStart: start.toISOString() },
  });
  return getShift(context, input.id);
}
