import { truncateToSeconds } from "@tidyshift/domain/rules/instants";
import type {
  CreateTimeEntryInput,
  TimeEntryDetail,
} from "@tidyshift/domain/schemas/attendance";
import { requireRecord } from "../../http/api-error";
import { MANAGING_ROLES, requireRole } from "../../http/authorization";
import type { RequestContext } from "../../http/context";
import { lockMembers } from "../members/members.repository";
import { recomputeShiftStatus } from "../shifts/shift-status.service";
import { lockShifts } from "../shifts/shifts.repository";
import { getTimeEntry } from "./attendance.service";
import { findTimeEntry, insertTimeEntry } from "./time-entries.repository";
import { recordTimeEntryChange } from "./time-entry-history";
import {
  requireNoOverlappingEntry,
  requireValidEntryTimes,
} from "./time-entry-validation";

/** The member need not be assigned or active, so that a substitute's or a former employee's work can be recorded. */
export async function createManualEntry(
  context: RequestContext,
  input: CreateTimeEntryInput,
): Promise<TimeEntryDetail> {
  const { transaction, actor, now } = context;
  requireRole(actor, MANAGING_ROLES);

  const [lockedMember] = await lockMembers(transaction, [input.memberId]);
  const member = requireRecord(lockedMember, "member", input.memberId);
  if (await findTimeEntry(transaction, input.id)) {
    return getTimeEntry(context, input.id);
  }
  const [lockedShift] = await lockShifts(transaction, [input.shiftId]);
  const shift = requireRecord(lockedShift, "shift", input.shiftId);

  const entryInterval = {
    id: input.id,
    memberId: member.id,
    clockInAt: truncateToSeconds(input.clockInAt),
    clockOutAt: truncateToSeconds(input.clockOutAt),
  };
  requireValidEntryTimes({ ...entryInterval, breaks: [] }, now);
  await requireNoOverlappingEntry(transaction, entryInterval);

  const timeEntry = await insertTimeEntry(transaction, {
    ...entryInterval,
    shiftId: shift.id,
    status: "accepted",
    flags: ["manual"],
    clockOutSource: "manager",
    editedBy: actor.memberId,
    editReason: input.editReason,
    reviewedAt: now,
    createdAt: now,
  });
  await recordTimeEntryChange(
    context,
    { timeEntry, shift, memberName: member.name },
    { before: null, changedBy: actor.memberId, reason: input.editReason },
  );
  await recomputeShiftStatus(context, shift);
  return getTimeEntry(context, input.id);
}
