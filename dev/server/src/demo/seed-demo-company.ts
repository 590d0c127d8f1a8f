import {
  addDays,
  toInstant,
  toLocalDate,
} from "@tidyshift/domain/rules/calendar";
import { createFakeClock } from "@tidyshift/fakes/fake-clock";
import type { Database, Transaction } from "@tidyshift/server/db/database";
import type { Dependencies } from "@tidyshift/server/dependencies";
import { planCurrentShifts } from "./current-shifts";
import { DEMO_COMPANY_ID, runSteps, type SeedContext } from "./seed-context";
import {
  DEMO_TIMEZONE,
  planDirectoryEdits,
  seedDirectory,
} from "./seed-directory";
import { seedSeries } from "./seed-series";
import { planVisits } from "./visit-steps";

// Covers 12 whole weeks before the current one, on any weekday.
const DEFAULT_HISTORY_DAYS = 90;
// Checklists and finish photos for the whole history would more than double the seed's duration.
const MAX_PROOF_OF_SERVICE_DAYS = 14;

export async function hasDemoCompany(database: Database): Promise<boolean> {
  const company = await database
    .selectFrom("company")
    .select("id")
    .where("id", "=", DEMO_COMPANY_ID)
    .executeTakeFirst();
  return company !== undefined;
}

/** Otherwise the server would deliver the notifications of the whole history at its first start. */
async function markNotificationsSent(transaction: Transaction): Promise<void> {
  await transaction
    .updateTable("notification")
    .set((builder) => ({
      deliveryStatus: "sent",
      sentAt: builder.ref("createdAt"),
      nextAttemptAt: null,
    }))
    .where("companyId", "=", DEMO_COMPANY_ID)
    .execute();
}

/**
 * Replays the demo company's history up to the time of `clock` through the server's services.
 * It is one transaction, so a failed or interrupted run leaves no rows behind.
 */
export async function seedDemoCompany(
  {
    database,
    photoStore,
    clock,
  }: Pick<Dependencies, "database" | "photoStore" | "clock">,
  { historyDays = DEFAULT_HISTORY_DAYS }: { historyDays?: number } = {},
): Promise<void> {
  const now = clock.now();
  const today = toLocalDate(now, DEMO_TIMEZONE);
  const proofDays = Math.min(historyDays, MAX_PROOF_OF_SERVICE_DAYS);
  const proofStartTime = toInstant(
    addDays(today, -proofDays),
    "00:00",
    DEMO_TIMEZONE,
  );
  const signUpTime = toInstant(
    addDays(today, -historyDays - 1),
    "10:00",
    DEMO_TIMEZONE,
  );

  await database.transaction().execute(async (transaction) => {
    const seed: SeedContext = {
      transaction,
      photoStore,
      clock: createFakeClock(signUpTime),
      contextsByEmail: new Map(),
      idsByRecord: new Map(),
      imagesByPhotoName: new Map(),
    };
    await seedDirectory(seed);
    const occurrences = await seedSeries(seed, today, historyDays);
    const schedule = planCurrentShifts(seed, occurrences, now);
    const steps = [
      ...planDirectoryEdits(seed, proofStartTime, now),
      ...schedule.steps,
      ...planVisits(seed, schedule.attendedShifts, proofStartTime, now),
    ];
    await runSteps(seed, steps, now);
    await markNotificationsSent(transaction);
  });
}
