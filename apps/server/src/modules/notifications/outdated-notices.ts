import { toLocalDate } from "@tidyshift/domain/rules/calendar";
import type { CompanyContext } from "../../http/context";
import { findMember } from "../members/members.repository";
import { findAssignment } from "../shifts/assignments.repository";
import { findShift } from "../shifts/shifts.repository";
import type {
  LateClockInPayload,
  NoticeMessage,
  ShiftChangedPayload,
  ShiftNoticePayload,
} from "./notification-types";

type DeliveryContext = Omit<CompanyContext, "actor">;

async function isLateNoticeOutdated(
  { transaction }: DeliveryContext,
  { shiftId, start }: LateClockInPayload,
): Promise<boolean> {
  const shift = await findShift(transaction, shiftId);
  return shift?.status !== "scheduled" || shift.startAt.toISOString() !== start;
}

/** A later change has a notice of its own, and retries do not keep the order of the two. */
async function isShiftNoticeOutdated(
  { transaction, now }: DeliveryContext,
  memberId: string,
  notice: ShiftNoticePayload & Partial<ShiftChangedPayload>,
): Promise<boolean> {
  // The payload identifies only the first of several shifts.
  if (notice.shiftCount > 1) {
    return false;
  }
  if (new Date(notice.end) <= now) {
    return true;
  }

  const assignment = await findAssignment(
    transaction,
    notice.shiftId,
    memberId,
  );
  const isExpected =
    assignment?.unassignedAt === null && !assignment.isCanceled;
  if (notice.change === "canceled" || notice.change === "unassigned") {
    return isExpected;
  }
  return (
    !isExpected ||
    assignment.startAt.toISOString() !== notice.start ||
    assignment.endAt.toISOString() !== notice.end
  );
}

/** True if the notice is no longer correct, of use or meant for its recipient. */
export async function isNoticeOutdated(
  context: DeliveryContext,
  recipientId: string,
  { kind, payload }: NoticeMessage,
): Promise<boolean> {
  if (kind === "shift_assigned" || kind === "shift_changed") {
    return isShiftNoticeOutdated(context, recipientId, payload);
  }
  // The other kinds go to no cleaner, so this recipient has been demoted since.
  const member = await findMember(context.transaction, recipientId);
  if (member?.role === "cleaner") {
    return true;
  }
  switch (kind) {
    case "late_clock_in":
      return isLateNoticeOutdated(context, payload);
    case "sick_reported":
      return payload.to < toLocalDate(context.now, context.company.timezone);
    case "cleaning_finished":
    case "damage_reported":
      return false;
  }
}
