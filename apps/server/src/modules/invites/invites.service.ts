import {
  INVITE_CODE_ALPHABET,
  INVITE_CODE_LENGTH,
} from "@tidyshift/domain/rules/invite-code";
import { getInviteExpiry } from "@tidyshift/domain/rules/invite-state";
import type { Insertable } from "kysely";
import { randomInt } from "node:crypto";
import { enterCompanyScope, type Transaction } from "../../db/database";
import type { Invite } from "../../db/schema.generated";
import type { CompanyContext, UserContext } from "../../http/context";
import { recordJoinEvent } from "../activity/activity-events.service";
import { hashSecret, type AuthKeys } from "../auth/auth-keys";
import { updateClientRow } from "../clients/clients.repository";
import { updateMemberRow } from "../members/members.repository";
import { queueNotifications } from "../notifications/notification-queue";
import type { Recipient } from "../notifications/notification-types";
import {
  deleteInvite,
  insertInvite,
  setInviteCodeHash,
  type InviteRow,
} from "./invites.repository";

export function buildInvite(
  invitee: Recipient,
  email: string,
  now: Date,
): Insertable<Invite> {
  return {
    [`${invitee.type}Id`]: invitee.id,
    email,
    createdAt: now,
    expiresAt: getInviteExpiry(now),
  };
}

/** Like `sendInvite`, but sends no email. The invitee can still join by signing in with `email`. */
export async function deferInvite(
  { transaction, now }: CompanyContext,
  invitee: Recipient,
  email: string,
): Promise<void> {
  await deleteInvite(transaction, invitee);
  await insertInvite(transaction, {
    ...buildInvite(invitee, email, now),
    isDeferred: true,
  });
}

/** Voids the invitee's earlier invite and queues an email with a new code. */
export async function sendInvite(
  context: CompanyContext,
  invitee: Recipient,
  email: string,
): Promise<void> {
  await deleteInvite(context.transaction, invitee);
  const inviteId = await insertInvite(
    context.transaction,
    buildInvite(invitee, email, context.now),
  );
  await queueNotifications(context, [invitee], {
    kind: "invite",
    payload: { inviteId },
  });
}

/** Generates the invite's code and stores its hash. Returns null if the invite has been voided. */
export async function issueInviteCode(
  transaction: Transaction,
  authKeys: AuthKeys,
  inviteId: string,
): Promise<string | null> {
  const characters = Array.from(
    { length: INVITE_CODE_LENGTH },
    () => INVITE_CODE_ALPHABET[randomInt(INVITE_CODE_ALPHABET.length)],
  );
  const inviteCode = characters.join("");
  const isLive = await setInviteCodeHash(
    transaction,
    inviteId,
    hashSecret(authKeys, inviteCode),
  );
  return isLive ? inviteCode : null;
}

/** Links the user to the invited member or client. The transaction stays in that company's scope afterwards. */
export async function joinCompany(
  { transaction, now, user }: Omit<UserContext, "sessionId">,
  invite: InviteRow,
): Promise<void> {
  await enterCompanyScope(transaction, invite.companyId);

  if (invite.memberId !== null) {
    const member = await updateMemberRow(transaction, invite.memberId, {
      authUserId: user.id,
      joinedAt: now,
      language: user.language,
    });
    await completeJoin(
      transaction,
      { type: "member", id: member.id },
      member.name,
      now,
    );
  }
  if (invite.clientId !== null) {
    const client = await updateClientRow(transaction, invite.clientId, {
      portalUserId: user.id,
      language: user.language,
    });
    await completeJoin(
      transaction,
      { type: "client", id: client.id },
      client.name,
      now,
    );
  }
}

async function completeJoin(
  transaction: Transaction,
  invitee: Recipient,
  name: string,
  now: Date,
): Promise<void> {
  await deleteInvite(transaction, invitee);
  await recordJoinEvent(transaction, invitee, name, now);
}
