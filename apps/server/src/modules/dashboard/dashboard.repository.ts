import type { SetupProgress } from "@tidyshift/domain/schemas/dashboard";
import { sql } from "kysely";
import type { Transaction } from "../../db/database";

export function getSetupProgress(
  transaction: Transaction,
): Promise<SetupProgress> {
  return transaction
    .selectNoFrom([
      sql<boolean>`EXISTS (SELECT FROM site)`.as("hasSite"),
      sql<boolean>`EXISTS (SELECT FROM member WHERE role <> 'owner')`.as(
        "hasTeam",
      ),
      // Unlike EXISTS, min() always reads the company's index instead of scanning other companies' shifts.
      sql<boolean>`(SELECT min(start_at) FROM shift) IS NOT NULL`.as(
        "hasShift",
      ),
    ])
    .executeTakeFirstOrThrow();
}
