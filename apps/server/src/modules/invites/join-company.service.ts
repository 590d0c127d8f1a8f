import { enterCompanyScope, type Transaction } from "../../db/database";
import type { UserContext } from "../../http/context";
import { recordJoinEvent } from "../activity/activity-events.service";
import { updateClientRow } from "../clients/clients.repository";
import { updateMemberRow } from "../members/members.repository";
import type { Recipient } from "../notifications/notification-types";
import { deleteInvite, type InviteRow } from "./invites.repository";

async function completeJoin(
  transaction: Transaction,
  invitee: Recipient,
  name: string,
  now: Date,
): Promise<void> {
  await deleteInvite(transaction, invitee);
  await recordJoinEvent(transaction, invitee, name, now);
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
