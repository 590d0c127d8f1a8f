import type { Language } from "@tidyshift/domain/languages";
import {
  sql,
  type Insertable,
  type RawBuilder,
  type SelectQueryBuilder,
  type Updateable,
} from "kysely";
import { isAnyOf } from "../../db/conditions";
import type { Database, Transaction } from "../../db/database";
import type { DB, Invite } from "../../db/schema.generated";
import type { Recipient } from "../notifications/notification-types";

export interface InviteRow {
  id: string;
  companyId: string;
  companyName: string;
  memberId: string | null;
  clientId: string | null;
  email: string;
  language: Language;
}

function selectInvites(
  database: Database,
): SelectQueryBuilder<DB, "invite", InviteRow> {
  return database
    .selectFrom("invite")
    .select([
      "invite.id",
      "invite.companyId",
      "invite.memberId",
      "invite.clientId",
      "invite.email",
    ])
    .select([
      sql<string>`(SELECT name FROM company WHERE id = invite.company_id)`.as(
        "companyName",
      ),
      sql<Language>`coalesce(
        (SELECT language FROM member WHERE id = invite.member_id),
        (SELECT language FROM client WHERE id = invite.client_id)
      )`.as("language"),
    ])
    .where(
      "invite.companyId",
      "in",
      database
        .selectFrom("company")
        .select("id")
        .where("deletedAt", "is", null),
    );
}

export function findLiveInvite(
  database: Database,
  codeHash: string,
  now: Date,
): Promise<InviteRow | undefined> {
  return selectInvites(database)
    .where("invite.codeHash", "=", codeHash)
    .where("invite.expiresAt", ">", now)
    .executeTakeFirst();
}

/** Includes expired invites: expiry ends the code, while the address stays invited. */
export function lockInvitesOfEmail(
  transaction: Transaction,
  email: string,
): Promise<InviteRow[]> {
  return selectInvites(transaction)
    .where("invite.email", "=", email)
    .orderBy("invite.id")
    .forUpdate()
    .execute();
}

/** Call this before locking the member or client: a sign-in locks the invite first too. */
export async function lockInvite(
  transaction: Transaction,
  invitee: Recipient,
): Promise<void> {
  await transaction
    .selectFrom("invite")
    .select("id")
    .where(`${invitee.type}Id`, "=", invitee.id)
    .forUpdate()
    .execute();
}

/** Builds a subquery for the time at which the open invite of the outer query's member or client was sent. */
export function selectInvitedAt(
  inviteeType: Recipient["type"],
): RawBuilder<Date | null> {
  const inviteeIdColumn = sql.ref(`invite.${inviteeType}Id`);
  return sql`(SELECT invite.created_at FROM invite WHERE ${inviteeIdColumn} = ${sql.table(inviteeType)}.id AND NOT invite.is_deferred)`;
}

/** Counts the invite emails for `invitee` at `email` that were queued after `createdAfter`. */
export async function countInviteEmails(
  transaction: Transaction,
  invitee: Recipient,
  email: string,
  createdAfter: Date,
): Promise<number> {
  const { emailCount } = await transaction
    .selectFrom("notification")
    .select(sql<number>`count(*)::integer`.as("emailCount"))
    .where("kind", "=", sql.lit("invite"))
    .where("recipientId", "=", invitee.id)
    .where("createdAt", ">", createdAfter)
    .where(sql`payload ->> 'email'`, "=", email)
    .executeTakeFirstOrThrow();
  return emailCount;
}

export async function insertInvite(
  transaction: Transaction,
  invite: Insertable<Invite>,
): Promise<string> {
  const { id } = await transaction
    .insertInto("invite")
    .values(invite)
    .returning("id")
    .executeTakeFirstOrThrow();
  return id;
}

export async function updateInvites(
  transaction: Transaction,
  inviteIds: string[],
  changes: Updateable<Invite>,
): Promise<void> {
  await transaction
    .updateTable("invite")
    .set(changes)
    .where(isAnyOf("id", inviteIds))
    .execute();
}

export async function deleteInvite(
  transaction: Transaction,
  invitee: Recipient,
): Promise<void> {
  await transaction
    .deleteFrom("invite")
    .where(`${invitee.type}Id`, "=", invitee.id)
    .execute();
}

/** Returns false if the invite has been voided. */
export async function setInviteCodeHash(
  transaction: Transaction,
  inviteId: string,
  codeHash: string,
): Promise<boolean> {
  const { numUpdatedRows } = await transaction
    .updateTable("invite")
    .set({ codeHash })
    .where("id", "=", inviteId)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}
