import { sql } from "kysely";
import type { Transaction } from "../../db/database";
import { isInvalidParameterValue } from "../../db/database-errors";
import { createFieldError } from "../../http/api-error";

/** Queries convert times with PostgreSQL's time zone data, which can lack a name that JavaScript knows. */
export async function requireKnownTimezone(
  transaction: Transaction,
  timezone: string,
): Promise<void> {
  try {
    await sql`SELECT now() AT TIME ZONE ${timezone}`.execute(transaction);
  } catch (error) {
    throw isInvalidParameterValue(error)
      ? createFieldError("timezone", "invalid_timezone")
      : error;
  }
}
