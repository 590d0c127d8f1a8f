import type { Language } from "@tidyshift/domain/languages";
import type { MemberRole } from "@tidyshift/domain/schemas/members";
import type { Insertable } from "kysely";
import type { Database, Transaction } from "../../db/database";
import type { UserAccount } from "../../db/schema.generated";
import type { User } from "../../http/context";
import type { CompanyRow } from "../companies/companies.repository";

export interface MemberCompanyRow extends CompanyRow {
  memberId: string;
  memberName: string;
  firstName: string;
  role: MemberRole;
  financeAccess: boolean;
}

export interface PortalCompanyRow extends CompanyRow {
  clientName: string;
}

export function findUserByEmail(
  database: Database,
  email: string,
): Promise<User | undefined> {
  return database
    .selectFrom("userAccount")
    .select(["id", "email", "language"])
    .where("email", "=", email)
    .executeTakeFirst();
}

export function findOrCreateUser(
  transaction: Transaction,
  user: Insertable<UserAccount>,
): Promise<User> {
  return (
    transaction
      .insertInto("userAccount")
      .values(user)
      // DO NOTHING would return no row for an existing user.
      .onConflict((conflict) =>
        conflict.column("email").doUpdateSet({ email: user.email }),
      )
      .returning(["id", "email", "language"])
      .executeTakeFirstOrThrow()
  );
}

/** Notifications are addressed to members and clients, so their language follows the user's. */
export async function updateUserLanguage(
  transaction: Transaction,
  userId: string,
  language: Language,
): Promise<void> {
  await transaction
    .updateTable("userAccount")
    .set({ language })
    .where("id", "=", userId)
    .execute();
  await transaction
    .updateTable("member")
    .set({ language })
    .where("authUserId", "=", userId)
    .execute();
  await transaction
    .updateTable("client")
    .set({ language })
    .where("portalUserId", "=", userId)
    .execute();
}

export function listMemberCompanies(
  transaction: Transaction,
  userId: string,
): Promise<MemberCompanyRow[]> {
  return transaction
    .selectFrom("member")
    .innerJoin("company", "company.id", "member.companyId")
    .selectAll("company")
    .select([
      "member.id as memberId",
      "member.name as memberName",
      "member.firstName",
      "member.role",
      "member.financeAccess",
    ])
    .where("member.authUserId", "=", userId)
    .where("member.deactivatedAt", "is", null)
    .where("company.deletedAt", "is", null)
    .orderBy("member.joinedAt", "desc")
    .orderBy("company.id")
    .execute();
}

/** One row per company, even if the user is the contact of several of its clients. */
export function listPortalCompanies(
  transaction: Transaction,
  userId: string,
): Promise<PortalCompanyRow[]> {
  return transaction
    .selectFrom("client")
    .innerJoin("company", "company.id", "client.companyId")
    .distinctOn("company.id")
    .selectAll("company")
    .select("client.name as clientName")
    .where("client.portalUserId", "=", userId)
    .where("company.deletedAt", "is", null)
    .orderBy("company.id")
    .orderBy("client.sortName")
    .execute();
}
