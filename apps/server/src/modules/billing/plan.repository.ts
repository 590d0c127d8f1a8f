import { sql } from "kysely";
import type { Database } from "../../db/database";

/** Returns undefined if the company is deleted. */
export async function reservePlanVersion(
  database: Database,
  companyId: string,
): Promise<number | undefined> {
  const company = await database
    .updateTable("company")
    .set((builder) => ({
      planRequestedVersion: builder("planRequestedVersion", "+", 1),
    }))
    .where("id", "=", companyId)
    .where("deletedAt", "is", null)
    .returning("planRequestedVersion")
    .executeTakeFirst();
  return company?.planRequestedVersion;
}

/** Lists the companies whose trial or paid period has ended while their status says that it is running. */
export function listCompaniesWithElapsedPlan(
  database: Database,
  now: Date,
): Promise<{ id: string }[]> {
  return database
    .selectFrom("company")
    .select("id")
    .where("deletedAt", "is", null)
    .where("planStatus", "in", ["trial", "active"])
    .where(
      sql`coalesce(plan_renews_at, plan_ends_at, CASE WHEN plan_status = 'trial' THEN trial_ends_at END)`,
      "<=",
      now,
    )
    .execute();
}

export function listCompaniesWithInactivePlan(
  database: Database,
): Promise<{ id: string }[]> {
  return database
    .selectFrom("company")
    .select("id")
    .where("deletedAt", "is", null)
    .where("planStatus", "!=", "active")
    .execute();
}
