import { sql } from "kysely";
import type { Transaction } from "../../db/database";
import type { Actor } from "../../http/context";
import type { CompanyRow } from "./companies.repository";

interface CompanyAccess {
  company: CompanyRow;
  actor: Actor;
}

async function findMemberAccess(
  transaction: Transaction,
  companyId: string,
  userId: string,
): Promise<CompanyAccess | undefined> {
  const row = await transaction
    .selectFrom("company")
    .innerJoin("member", "member.companyId", "company.id")
    .selectAll("company")
    .select([
      "member.id as memberId",
      "member.name as memberName",
      "member.role",
      "member.financeAccess",
      "member.deactivatedAt",
    ])
    .where("company.id", "=", companyId)
    .where("company.deletedAt", "is", null)
    .where("member.authUserId", "=", userId)
    .executeTakeFirst();
  if (row === undefined) {
    return undefined;
  }
  const {
    memberId,
    memberName,
    role,
    financeAccess,
    deactivatedAt,
    ...company
  } = row;
  return {
    company,
    actor: { role, memberId, name: memberName, financeAccess, deactivatedAt },
  };
}

async function findPortalAccess(
  transaction: Transaction,
  companyId: string,
  userId: string,
): Promise<CompanyAccess | undefined> {
  const row = await transaction
    .selectFrom("company")
    .innerJoin("client", "client.companyId", "company.id")
    .selectAll("company")
    .select(
      sql<string[]>`array_agg(client.id ORDER BY client.sort_name)`.as(
        "clientIds",
      ),
    )
    .where("company.id", "=", companyId)
    .where("company.deletedAt", "is", null)
    .where("client.portalUserId", "=", userId)
    .groupBy("company.id")
    .executeTakeFirst();
  if (row === undefined) {
    return undefined;
  }
  const { clientIds, ...company } = row;
  return {
    company,
    actor: { role: "client", clientIds, financeAccess: false },
  };
}

/** Within one company a user is a member or a portal contact, never both. */
export async function findCompanyAccess(
  transaction: Transaction,
  companyId: string,
  userId: string,
): Promise<CompanyAccess | undefined> {
  return (
    (await findMemberAccess(transaction, companyId, userId)) ??
    findPortalAccess(transaction, companyId, userId)
  );
}

/** Returns what `email` already identifies in the current company. */
export async function findEmailUsage(
  transaction: Transaction,
  email: string,
): Promise<{ isMember: boolean; isPortalContact: boolean }> {
  return transaction
    .selectNoFrom([
      sql<boolean>`EXISTS (SELECT FROM member WHERE email = ${email})`.as(
        "isMember",
      ),
      sql<boolean>`EXISTS (SELECT FROM client WHERE contact_email = ${email} AND portal_enabled)`.as(
        "isPortalContact",
      ),
    ])
    .executeTakeFirstOrThrow();
}
