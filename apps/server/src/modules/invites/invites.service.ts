import { addSeconds, DAY_SECONDS } from "@tidyshift/domain/rules/instants";
import {
  INVITE_CODE_ALPHABET,
  INVITE_CODE_LENGTH,
} from "@tidyshift/domain/rules/invite-code";
import { getInviteExpiry } from "@tidyshift/domain/rules/invite-state";
import type { Insertable } from "kysely";
import { randomInt } from "node:crypto";
import type { Transaction } from "../../db/database";
import type { Invite } from "../../db/schema.generated";
import { ApiError } from "../../http/api-error";
import type { CompanyContext } from "../../http/context";
import { hashSecret, type AuthKeys } from "../auth/auth-keys";
import { queueIndividualNotifications } from "../notifications/notification-queue";
import type { Recipient } from "../notifications/notification-types";
import {
  countInviteEmails,
  deleteInvite,
  insertInvite,
  setInviteCodeHash,
  updateInvites,
} from "./invites.repository";

const MAX_INVITE_EMAILS_PER_DAY = 5;

export interface AddressedInvite {
  inviteId: string;
  invitee: Recipient;
  email: string;
}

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

function queueInviteEmails(
  context: CompanyContext,
  invites: AddressedInvite[],
): Promise<void> {
  return queueIndividualNotifications(
    context,
    invites.map(({ inviteId, invitee, email }) => ({
      recipient: invitee,
      message: { kind: "invite", payload: { inviteId, email } },
    })),
  );
}

/** Voids the invitee's earlier invite and queues an email with a new code. The caller has locked or just inserted the invitee. */
export async function sendInvite(
  context: CompanyContext,
  invitee: Recipient,
  email: string,
): Promise<void> {
  const { transaction, now } = context;
  const emailCount = await countInviteEmails(
    transaction,
    invitee,
    email,
    addSeconds(now, -DAY_SECONDS),
  );
  if (emailCount >= MAX_INVITE_EMAILS_PER_DAY) {
    throw new ApiError(
      "too_many_invites",
      `The limit is ${MAX_INVITE_EMAILS_PER_DAY} invites per ${invitee.type} and email in 24 hours`,
    );
  }

  await deleteInvite(transaction, invitee);
  const inviteId = await insertInvite(
    transaction,
    buildInvite(invitee, email, now),
  );
  await queueInviteEmails(context, [{ inviteId, invitee, email }]);
}

/** Emails deferred `invites`, whose lifetime starts now. */
export async function releaseInvites(
  context: CompanyContext,
  invites: AddressedInvite[],
): Promise<void> {
  const { transaction, now } = context;
  await updateInvites(
    transaction,
    invites.map(({ inviteId }) => inviteId),
    { isDeferred: false, createdAt: now, expiresAt: getInviteExpiry(now) },
  );
  await queueInviteEmails(context, invites);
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
