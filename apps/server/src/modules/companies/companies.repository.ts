import type { Insertable, Selectable, Updateable } from "kysely";
import type { Transaction } from "../../db/database";
import type { Company } from "../../db/schema.generated";

export type CompanyRow = Selectable<Company>;

export function findCompany(
  transaction: Transaction,
  companyId: string,
): Promise<CompanyRow | undefined> {
  return transaction
    .selectFrom("company")
    .selectAll()
    .where("id", "=", companyId)
    .where("deletedAt", "is", null)
    .executeTakeFirst();
}

export function insertCompany(
  transaction: Transaction,
  company: Insertable<Company>,
): Promise<CompanyRow> {
  return transaction
    .insertInto("company")
    .values(company)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function lockCompany(
  transaction: Transaction,
  companyId: string,
): Promise<CompanyRow> {
  return transaction
    .selectFrom("company")
    .selectAll()
    .where("id", "=", companyId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
}

export function updateCompanyRow(
  transaction: Transaction,
  companyId: string,
  changes: Updateable<Company>,
): Promise<CompanyRow> {
  return transaction
    .updateTable("company")
    .set(changes)
    .where("id", "=", companyId)
    .returningAll()
    .executeTakeFirstOrThrow();
}
