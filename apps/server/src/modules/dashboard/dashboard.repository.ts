import { LATE_AFTER_SECONDS } from "@tidyshift/domain/rules/clock-in-window";
import { addSeconds, type Interval } from "@tidyshift/domain/rules/instants";
import type {
  DayProgress,
  DayRevenue,
  SetupProgress,
} from "@tidyshift/domain/schemas/dashboard";
import { sql, type RawBuilder, type SelectQueryBuilder } from "kysely";
import type { Transaction } from "../../db/database";
import type { DB } from "../../db/schema.generated";
import { selectRatePeriods } from "../rates/rates.repository";
import { isStartingIn } from "../shifts/shift-conditions";

export function getSetupProgress(
  transaction: Transaction,
): Promise<SetupProgress> {
  return transaction
    .selectNoFrom([
      sql<boolean>`EXISTS (SELECT FROM site)`.as("hasSite"),
      sql<boolean>`EXISTS (SELECT FROM member WHERE role = 'cleaner')`.as(
        "hasTeam",
      ),
      // Unlike EXISTS, min() always reads the company's index instead of scanning other companies' shifts.
      sql<boolean>`(SELECT min(start_at) FROM shift) IS NOT NULL`.as(
        "hasShift",
      ),
    ])
    .executeTakeFirstOrThrow();
}

function selectDayShifts(
  transaction: Transaction,
  day: Interval,
): SelectQueryBuilder<DB, "shift", object> {
  return transaction
    .selectFrom("shift")
    .where(isStartingIn("shift", day))
    .where("isCanceled", "=", false);
}

function countWhere(condition: RawBuilder<unknown>): RawBuilder<number> {
  return sql`count(*) FILTER (WHERE ${condition})::int`;
}

export function getDayProgress(
  transaction: Transaction,
  day: Interval,
  now: Date,
): Promise<DayProgress> {
  const isOverdue = sql`start_at < ${addSeconds(now, -LATE_AFTER_SECONDS)}`;
  return selectDayShifts(transaction, day)
    .select([
      sql<number>`count(*)::int`.as("totalCount"),
      countWhere(sql`status = 'completed'`).as("completedCount"),
      countWhere(sql`status = 'in_progress'`).as("inProgressCount"),
      countWhere(sql`status = 'missed'`).as("missedCount"),
      countWhere(sql`status = 'scheduled' AND ${isOverdue}`).as("lateCount"),
      countWhere(sql`status = 'scheduled' AND NOT ${isOverdue}`).as(
        "scheduledCount",
      ),
    ])
    .executeTakeFirstOrThrow();
}

/** `day` is the interval of the local `date`. */
export function getDayRevenue(
  transaction: Transaction,
  day: Interval,
  date: string,
): Promise<DayRevenue> {
  return selectDayShifts(transaction, day)
    .leftJoin(selectRatePeriods("sitePrice").as("price"), (join) =>
      join
        .onRef("price.recordId", "=", "shift.siteId")
        .on("price.validFrom", "<=", date)
        .on("price.validUntil", ">", date),
    )
    .select([
      sql<string>`coalesce(sum(price.amount) FILTER (WHERE status = 'completed'), 0.00)`.as(
        "completed",
      ),
      sql<string>`coalesce(sum(price.amount), 0.00)`.as("planned"),
      countWhere(sql`price.amount IS NULL`).as("missingPriceCount"),
    ])
    .executeTakeFirstOrThrow();
}
