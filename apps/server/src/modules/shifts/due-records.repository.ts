import { AUTO_CLOSE_AFTER_SECONDS } from "@tidyshift/domain/rules/auto-close";
import { LATE_AFTER_SECONDS } from "@tidyshift/domain/rules/clock-in-window";
import { addSeconds } from "@tidyshift/domain/rules/instants";
import { sql, type RawBuilder, type Updateable } from "kysely";
import { isAnyOf } from "../../db/conditions";
import type { Database, Transaction } from "../../db/database";
import type { Shift } from "../../db/schema.generated";
import { selectShiftCleaners, type ShiftCleanerRow } from "./shift-cleaners";

export interface DueRecords {
  companyId: string;
  ids: string[];
}

interface ClaimedShift {
  id: string;
  siteName: string;
  startAt: Date;
  cleaners: ShiftCleanerRow[];
}

export function isLateCheckDue(now: Date): RawBuilder<boolean> {
  return sql`(
    shift.status = 'scheduled' AND shift.late_checked_at IS NULL
    AND shift.start_at <= ${addSeconds(now, -LATE_AFTER_SECONDS)} AND shift.end_at > ${now}
  )`;
}

/** The condition on start_at is implied by the one on end_at; it bounds the index scan. */
export function isNewlyMissed(now: Date): RawBuilder<boolean> {
  return sql`(shift.status = 'scheduled' AND shift.start_at < ${now} AND shift.end_at <= ${now})`;
}

export function listDueShifts(
  database: Database,
  isDue: RawBuilder<boolean>,
): Promise<DueRecords[]> {
  return database
    .selectFrom("shift")
    .select([
      "companyId",
      sql<string[]>`array_agg(id ORDER BY start_at)`.as("ids"),
    ])
    .where(isDue)
    .groupBy("companyId")
    .execute();
}

/**
 * Applies `changes` to those of `shiftIds` that are still due, and returns them. A shift that a request or
 * another process has locked is left for the next run.
 */
export function claimDueShifts(
  transaction: Transaction,
  shiftIds: string[],
  isDue: RawBuilder<boolean>,
  changes: Updateable<Shift>,
): Promise<ClaimedShift[]> {
  return transaction
    .with("due", (query) =>
      query
        .selectFrom("shift")
        .select("id")
        .where(isAnyOf("id", shiftIds))
        .where(isDue)
        .forNoKeyUpdate()
        .skipLocked(),
    )
    .updateTable("shift")
    .from(["due", "site"])
    .set(changes)
    .whereRef("shift.id", "=", "due.id")
    .whereRef("site.id", "=", "shift.siteId")
    .returning([
      "shift.id",
      "shift.startAt",
      "site.name as siteName",
      selectShiftCleaners().as("cleaners"),
    ])
    .execute();
}

export function listStaleEntries(
  database: Database,
  now: Date,
): Promise<DueRecords[]> {
  return database
    .selectFrom("timeEntry")
    .innerJoin("shift", "shift.id", "timeEntry.shiftId")
    .select([
      "timeEntry.companyId",
      sql<string[]>`array_agg(time_entry.id)`.as("ids"),
    ])
    .where("timeEntry.clockOutAt", "is", null)
    .where(
      "timeEntry.clockInAt",
      "<=",
      addSeconds(now, -AUTO_CLOSE_AFTER_SECONDS),
    )
    .where("shift.endAt", "<=", now)
    .groupBy("timeEntry.companyId")
    .execute();
}
