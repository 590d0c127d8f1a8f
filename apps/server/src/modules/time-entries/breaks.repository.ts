import type { TimeEntryBreak } from "@tidyshift/domain/schemas/time-entries";
import { sql, type AliasedRawBuilder, type Insertable } from "kysely";
import type { Transaction } from "../../db/database";
import type { DB } from "../../db/schema.generated";

export interface BreakRow extends TimeEntryBreak {
  isEndConfirmed: boolean;
}

/** Builds a subquery for the stored breaks of the outer query's time entry, oldest first. */
export function selectBreaks(): AliasedRawBuilder<BreakRow[], "breaks"> {
  return sql<BreakRow[]>`(
    SELECT coalesce(
      json_agg(
        json_build_object('id', id, 'startAt', start_at, 'endAt', end_at, 'isEndConfirmed', is_end_confirmed)
        ORDER BY start_at, end_at
      ),
      '[]'
    )
    FROM time_entry_break WHERE time_entry_id = time_entry.id
  )`.as("breaks");
}

export async function listBreaks(
  transaction: Transaction,
  timeEntryId: string,
): Promise<BreakRow[]> {
  const { breaks } = await transaction
    .selectFrom("timeEntry")
    .select(selectBreaks())
    .where("id", "=", timeEntryId)
    .executeTakeFirstOrThrow();
  return breaks;
}

export async function insertBreaks(
  transaction: Transaction,
  breaks: Insertable<DB["timeEntryBreak"]>[],
): Promise<void> {
  if (breaks.length > 0) {
    await transaction.insertInto("timeEntryBreak").values(breaks).execute();
  }
}

export async function replaceBreaks(
  transaction: Transaction,
  timeEntryId: string,
  breaks: TimeEntryBreak[],
): Promise<void> {
  await transaction
    .deleteFrom("timeEntryBreak")
    .where("timeEntryId", "=", timeEntryId)
    .execute();
  await insertBreaks(
    transaction,
    breaks.map(({ id, startAt, endAt }) => ({
      id,
      timeEntryId,
      startAt,
      endAt,
      isEndConfirmed: endAt !== null,
    })),
  );
}

export async function confirmBreakEnd(
  transaction: Transaction,
  breakId: string,
  endAt: Date,
): Promise<void> {
  await transaction
    .updateTable("timeEntryBreak")
    .set({ endAt, isEndConfirmed: true })
    .where("id", "=", breakId)
    .execute();
}

/** Ends the break that is running at `endAt`, if any. The phone's end event can still shorten it. */
export async function inferBreakEnd(
  transaction: Transaction,
  timeEntryId: string,
  endAt: Date,
): Promise<void> {
  await transaction
    .updateTable("timeEntryBreak")
    .set({ endAt })
    .where("timeEntryId", "=", timeEntryId)
    .where("endAt", "is", null)
    .where("startAt", "<=", endAt)
    .execute();
}
