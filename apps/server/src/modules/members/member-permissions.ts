import type { MemberRole } from "@tidyshift/domain/schemas/members";
import { lockKey } from "../../db/locks";
import { ApiError, requireRecord } from "../../http/api-error";
import { MANAGING_ROLES, requireRole } from "../../http/authorization";
import type { Actor, RequestContext } from "../../http/context";
import { lockInvite } from "../invites/invites.repository";
import {
  listJoinedOwnerIds,
  lockMembers,
  type MemberRow,
} from "./members.repository";

/** Managers manage cleaners. Any other role, and finance access, take an owner. */
export function requireAuthorityOver(
  actor: Actor,
  {
    role = "cleaner",
    financeAccess = false,
  }: { role?: MemberRole; financeAccess?: boolean },
): void {
  requireRole(
    actor,
    role === "cleaner" && !financeAccess ? MANAGING_ROLES : ["owner"],
  );
}

/** Owners always have finance access and cleaners never; `isGranted` decides for a manager. */
export function resolveFinanceAccess(
  role: MemberRole,
  isGranted = false,
): boolean {
  return role === "manager" ? isGranted : role === "owner";
}

/** Locks a member for a change, and throws unless the actor may manage them. */
export async function lockManagedMember(
  { transaction, actor }: RequestContext,
  memberId: string,
): Promise<MemberRow> {
  await lockInvite(transaction, { type: "member", id: memberId });
  const [row] = await lockMembers(transaction, [memberId]);
  const member = requireRecord(row, "member", memberId);
  requireAuthorityOver(actor, member);
  return member;
}

/**
 * Call this before `member` loses their role or access.
 * An owner who has not joined does not count, because their address may be mistyped.
 */
export async function requireRemainingOwner(
  { transaction, company }: RequestContext,
  member: MemberRow,
): Promise<void> {
  if (member.role !== "owner") {
    return;
  }
  // Without the lock, two owners who remove each other concurrently would each count the other.
  await lockKey(transaction, `owners:${company.id}`);
  const ownerIds = await listJoinedOwnerIds(transaction);
  if (ownerIds.every((ownerId) => ownerId === member.id)) {
    throw new ApiError(
      "last_owner",
      `Member ${member.id} is the only active owner who has joined`,
    );
  }
}
