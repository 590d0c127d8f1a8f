import type { TimeEntryBreak } from "@tidyshift/domain/schemas/time-entries";
import type { Insertable, Selectable } from "kysely";
import { isAnyOf } from "../../db/conditions";
import type { Transaction } from "../../db/database";
import type { TimeEntryChange } from "../../db/schema.generated";

interface BreakColumns {
  previousBreaks: TimeEntryBreak[];
  breaks: TimeEntryBreak[];
}

export interface TimeEntryChangeRow
  extends Omit<Selectable<TimeEntryChange>, keyof BreakColumns>, BreakColumns {
  editorName: string;
  editorFirstName: string;
}

export function listTimeEntryChanges(
  transaction: Transaction,
  timeEntryIds: string[],
): Promise<TimeEntryChangeRow[]> {
  return transaction
    .selectFrom("timeEntryChange")
    .innerJoin("member", "member.id", "timeEntryChange.changedBy")
    .selectAll("timeEntryChange")
    .select([
      "member.name as editorName",
      "member.firstName as editorFirstName",
    ])
    .where(isAnyOf("timeEntryChange.timeEntryId", timeEntryIds))
    .orderBy("timeEntryChange.id")
    .$narrowType<BreakColumns>()
    .execute();
}

export async function insertTimeEntryChange(
  transaction: Transaction,
  change: Insertable<TimeEntryChange>,
): Promise<void> {
  await transaction.insertInto("timeEntryChange").values(change).execute();
}
