import { sql } from "kysely";
import type { Transaction } from "./database";

/**
 * Serializes the transactions that lock the same `key`, for work that has no row to lock yet.
 * A create locks its client-generated id, so that a concurrent repeat finds the first one's row.
 */
export async function lockKey(
  transaction: Transaction,
  key: string,
): Promise<void> {
  await sql`SELECT pg_advisory_xact_lock(hashtextextended(${key}, 0))`.execute(
    transaction,
  );
}
