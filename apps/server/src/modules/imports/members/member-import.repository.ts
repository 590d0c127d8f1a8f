import { toLocalDate } from "@tidyshift/domain/rules/calendar";
import type { Insertable } from "kysely";
import { splitIntoBatches } from "../../../batches";
import type { Transaction } from "../../../db/database";
import type { Member } from "../../../db/schema.generated";
import type { CompanyContext } from "../../../http/context";
import { buildInvite } from "../../invites/invites.service";
import type { MemberDetailRow } from "../../members/members.repository";
import { selectRateOn } from "../../rates/rates.repository";

export type ExistingMember = Pick<
  MemberDetailRow,
  | "id"
  | "name"
  | "firstName"
  | "email"
  | "phone"
  | "role"
  | "deactivatedAt"
  | "hourlyCost"
>;

export function listExistingMembers({
  transaction,
  company,
  now,
}: CompanyContext): Promise<ExistingMember[]> {
  const today = toLocalDate(now, company.timezone);
  return transaction
    .selectFrom("member")
    .select([
      "id",
      "name",
      "firstName",
      "email",
      "phone",
      "role",
      "deactivatedAt",
    ])
    .select(selectRateOn("memberCost", "member.id", today).as("hourlyCost"))
    .execute();
}

export async function listPortalEmails(
  transaction: Transaction,
): Promise<string[]> {
  const clients = await transaction
    .selectFrom("client")
    .select("contactEmail")
    .where("portalEnabled", "=", true)
    .execute();
  return clients.map(({ contactEmail }) => contactEmail);
}

export async function insertMembersWithDeferredInvites(
  { transaction, now }: CompanyContext,
  members: Insertable<Member>[],
): Promise<void> {
  for (const batch of splitIntoBatches(members)) {
    await transaction.insertInto("member").values(batch).execute();
    await transaction
      .insertInto("invite")
      .values(
        batch.map(({ id, email }) => ({
          ...buildInvite({ type: "member", id }, email, now),
          isDeferred: true,
        })),
      )
      .execute();
  }
}
