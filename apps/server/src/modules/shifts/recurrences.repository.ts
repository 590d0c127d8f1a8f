import type { RecurrenceRule } from "@tidyshift/domain/schemas/recurrence";
import {
  sql,
  type Insertable,
  type NotNull,
  type RawBuilder,
  type Updateable,
} from "kysely";
import type { Transaction } from "../../db/database";
import type { Recurrence } from "../../db/schema.generated";

/** Builds a subquery for the rule of the row named `shift`. */
export function selectRecurrenceRule(): RawBuilder<RecurrenceRule | null> {
  return sql`(
    SELECT json_build_object(
      'weekdays', weekdays, 'intervalWeeks', interval_weeks,
      'startDate', start_date, 'untilDate', least(until_date, canceled_from - 1),
      'startTime', to_char(start_time, 'HH24:MI'), 'endTime', to_char(end_time, 'HH24:MI')
    )
    FROM recurrence WHERE recurrence.id = shift.recurrence_id
  )`;
}

/** Returns undefined unless the shift exists and repeats. */
export function findShiftRecurrence(
  transaction: Transaction,
  shiftId: string,
): Promise<{ id: string; rule: RecurrenceRule } | undefined> {
  return transaction
    .selectFrom("shift")
    .select(["recurrenceId as id", selectRecurrenceRule().as("rule")])
    .where("shift.id", "=", shiftId)
    .where("recurrenceId", "is not", null)
    .$narrowType<{ id: NotNull; rule: NotNull }>()
    .executeTakeFirst();
}

export async function insertRecurrences(
  transaction: Transaction,
  recurrences: Insertable<Recurrence>[],
): Promise<void> {
  if (recurrences.length > 0) {
    await transaction.insertInto("recurrence").values(recurrences).execute();
  }
}

export async function updateRecurrenceRow(
  transaction: Transaction,
  recurrenceId: string,
  changes: Updateable<Recurrence>,
): Promise<void> {
  await transaction
    .updateTable("recurrence")
    .set(changes)
    .where("id", "=", recurrenceId)
    .execute();
}

export async function cancelRecurrenceFrom(
  transaction: Transaction,
  recurrenceId: string,
  firstCanceledDate: string,
): Promise<void> {
  await transaction
    .updateTable("recurrence")
    .set({ canceledFrom: sql`least(canceled_from, ${firstCanceledDate})` })
    .where("id", "=", recurrenceId)
    .execute();
}

export async function restoreRecurrenceUntil(
  transaction: Transaction,
  recurrenceId: string,
  lastRestoredDate: string,
): Promise<void> {
  await transaction
    .updateTable("recurrence")
    .set({
      canceledFrom: null,
      untilDate: sql`greatest(until_date, ${lastRestoredDate})`,
    })
    .where("id", "=", recurrenceId)
    .execute();
}
