import { sql } from "kysely";
import type { Database, Transaction } from "../../db/database";

/** Returns the id of a deleted company that is due, and hides it from other processes until `claimedUntil`. */
export async function claimDeletedCompany(
  database: Database,
  now: Date,
  claimedUntil: Date,
): Promise<string | undefined> {
  const company = await database
    .updateTable("company")
    .set({ purgeDueAt: claimedUntil })
    .where("id", "=", (query) =>
      query
        .selectFrom("company")
        .select("id")
        .where("deletedAt", "is not", null)
        .where("purgeDueAt", "<=", now)
        .orderBy("purgeDueAt")
        .limit(1)
        .forNoKeyUpdate()
        .skipLocked(),
    )
    .returning("id")
    .executeTakeFirst();
  return company?.id;
}

export async function releaseDeletedCompany(
  database: Database,
  companyId: string,
  now: Date,
): Promise<void> {
  await database
    .updateTable("company")
    .set({ purgeDueAt: now })
    .where("id", "=", companyId)
    .execute();
}

/** Lists the company's users who are neither a member, active or not, nor a portal contact of an existing company. */
export async function listExclusiveUserIds(
  transaction: Transaction,
  companyId: string,
): Promise<string[]> {
  const { rows } = await sql<{ userId: string }>`
    WITH membership AS NOT MATERIALIZED (
      SELECT company_id, auth_user_id AS user_id FROM member
      UNION ALL
      SELECT company_id, portal_user_id FROM client
    )
    SELECT DISTINCT user_id FROM membership
    WHERE company_id = ${companyId} AND user_id IS NOT NULL AND NOT EXISTS (
      SELECT FROM membership AS other JOIN company ON company.id = other.company_id
      WHERE other.user_id = membership.user_id AND company.deleted_at IS NULL
    )`.execute(transaction);
  return rows.map(({ userId }) => userId);
}

/** Lists every table with a company_id, each before the tables that it references. */
export async function listCompanyTables(database: Database): Promise<string[]> {
  const { rows } = await sql<{ tableName: string }>`
    WITH RECURSIVE dependent_table (table_id, depth) AS (
      SELECT 'company'::regclass::oid, 0
      UNION
      SELECT conrelid, depth + 1 FROM dependent_table
      JOIN pg_constraint ON confrelid = table_id AND conrelid <> confrelid
    )
    SELECT relname AS table_name FROM dependent_table
    JOIN pg_class ON pg_class.oid = table_id
    JOIN pg_attribute ON attrelid = table_id AND attname = 'company_id'
    GROUP BY relname
    ORDER BY max(depth) DESC, relname`.execute(database);
  return rows.map(({ tableName }) => tableName);
}

/** Returns the number of deleted rows. */
export async function deleteRowBatch(
  database: Database,
  tableName: string,
  companyId: string,
  maxRowCount: number,
): Promise<number> {
  const table = sql.table(tableName);
  const { numAffectedRows } = await sql`
    DELETE FROM ${table} WHERE ctid = ANY(ARRAY(
      SELECT ctid FROM ${table} WHERE company_id = ${companyId} LIMIT ${maxRowCount}
    ))`.execute(database);
  return Number(numAffectedRows);
}

export async function deleteCompanyRow(
  database: Database,
  companyId: string,
): Promise<void> {
  await database.deleteFrom("company").where("id", "=", companyId).execute();
}
