import { INVITE_LIFETIME_DAYS } from "../limits";
import type { InviteState } from "../schemas/invites";
import { addSeconds, DAY_SECONDS } from "./instants";

export function getInviteExpiry(invitedAt: Date): Date {
  return addSeconds(invitedAt, INVITE_LIFETIME_DAYS * DAY_SECONDS);
}

/** `userId` is null until the invitee joins. `invitedAt` is null without an open invite. */
export function getInviteState(
  userId: string | null,
  invitedAt: Date | null,
  now: Date,
): InviteState {
  if (userId !== null) {
    return { inviteStatus: "joined", invitedAt: null };
  }
  if (invitedAt === null) {
    return { inviteStatus: "none", invitedAt: null };
  }
  return {
    inviteStatus: getInviteExpiry(invitedAt) > now ? "invited" : "expired",
    invitedAt: invitedAt.toISOString(),
  };
}
