import type { Member } from "@tidyshift/domain/schemas/members";
import { ApiError } from "../../http/api-error";
import { MANAGING_ROLES, requireRole } from "../../http/authorization";
import type { RequestContext } from "../../http/context";
import { recordActivityEvent } from "../activity/activity-events.service";
import { deleteInvite } from "../invites/invites.repository";
import { sendInvite } from "../invites/invites.service";
import { unassignFromFutureShifts } from "../shifts/future-shifts.service";
import { lockSchedule } from "../shifts/schedule-lock";
import { lockManagedMember, requireRemainingOwner } from "./member-permissions";
import { updateMemberRow } from "./members.repository";
import { getMember } from "./members.service";

export async function deactivateMember(
  context: RequestContext,
  memberId: string,
): Promise<Member> {
  const { transaction, actor, now } = context;
  requireRole(actor, MANAGING_ROLES);

  await lockSchedule(context);
  const member = await lockManagedMember(context, memberId);
  if (member.deactivatedAt !== null) {
    return getMember(context, memberId);
  }
  await requireRemainingOwner(context, member);

  await updateMemberRow(transaction, memberId, { deactivatedAt: now });
  await deleteInvite(transaction, { type: "member", id: memberId });
  await recordActivityEvent(context, {
    action: "member.deactivated",
    entityId: memberId,
    details: { name: member.name },
  });
  await unassignFromFutureShifts(context, memberId);
  return getMember(context, memberId);
}

/** The member's former shifts stay unassigned. */
export async function reactivateMember(
  context: RequestContext,
  memberId: string,
): Promise<Member> {
  const { transaction, actor } = context;
  requireRole(actor, MANAGING_ROLES);

  const member = await lockManagedMember(context, memberId);
  if (member.deactivatedAt === null) {
    return getMember(context, memberId);
  }

  await updateMemberRow(transaction, memberId, { deactivatedAt: null });
  await recordActivityEvent(context, {
    action: "member.reactivated",
    entityId: memberId,
    details: { name: member.name },
  });
  if (member.authUserId === null) {
    await sendInvite(context, { type: "member", id: memberId }, member.email);
  }
  return getMember(context, memberId);
}

export async function inviteMember(
  context: RequestContext,
  memberId: string,
): Promise<Member> {
  requireRole(context.actor, MANAGING_ROLES);

  const member = await lockManagedMember(context, memberId);
  if (member.deactivatedAt !== null) {
    throw new ApiError("member_inactive", `Member ${memberId} is deactivated`);
  }
  if (member.authUserId !== null) {
    throw new ApiError("already_joined", `Member ${memberId} has joined`);
  }

  await sendInvite(context, { type: "member", id: memberId }, member.email);
  await recordActivityEvent(context, {
    action: "member.invited",
    entityId: memberId,
    details: { name: member.name },
  });
  return getMember(context, memberId);
}
