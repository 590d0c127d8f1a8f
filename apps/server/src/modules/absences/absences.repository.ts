import type { DateRange } from "@tidyshift/domain/rules/calendar";
import type { AbsenceQuery } from "@tidyshift/domain/schemas/absences";
import { idSchema, localDateSchema } from "@tidyshift/domain/schemas/fields";
import type { Page } from "@tidyshift/domain/schemas/pagination";
import {
  sql,
  type Insertable,
  type RawBuilder,
  type Selectable,
  type SelectQueryBuilder,
  type Updateable,
} from "kysely";
import { z } from "zod";
import type { Transaction } from "../../db/database";
import { fetchPage, type SortOrder } from "../../db/pagination";
import type { Absence, DB } from "../../db/schema.generated";
import type { CompanyContext } from "../../http/context";
import {
  hasAssigneeEntry,
  isCoveredByAbsence,
  isEndingAfter,
} from "../shifts/shift-conditions";

export interface AbsenceRow extends Selectable<Absence> {
  memberName: string;
  uncoveredShiftCount: number;
}

const FIRST_DAY_ORDER: SortOrder<AbsenceRow> = {
  columns: ["absence.fromDate", "absence.id"],
  direction: "asc",
  cursorSchema: z.tuple([localDateSchema, idSchema]),
  getCursorValues: (row) => [row.fromDate, row.id],
};

/** Implied by `isCoveredByAbsence` in every time zone; it bounds the index scan. */
function isStartingNearAbsence(): RawBuilder<boolean> {
  return sql`(
    shift_assignment.start_at >= timezone('UTC', (absence.from_date - 1)::timestamp)
    AND shift_assignment.start_at < timezone('UTC', (absence.to_date + 2)::timestamp)
  )`;
}

function selectAbsences({
  transaction,
  now,
}: CompanyContext): SelectQueryBuilder<DB, "absence" | "member", AbsenceRow> {
  return transaction
    .selectFrom("absence")
    .innerJoin("member", "member.id", "absence.memberId")
    .selectAll("absence")
    .select([
      "member.name as memberName",
      sql<number>`(
        SELECT count(*) FILTER (WHERE NOT ${hasAssigneeEntry()})::int FROM shift_assignment
        WHERE unassigned_at IS NULL AND NOT is_canceled
          AND ${isEndingAfter("shiftAssignment", now)} AND ${isCoveredByAbsence()}
          AND ${isStartingNearAbsence()}
      )`.as("uncoveredShiftCount"),
    ]);
}

export function findAbsence(
  context: CompanyContext,
  absenceId: string,
): Promise<AbsenceRow | undefined> {
  return selectAbsences(context)
    .where("absence.id", "=", absenceId)
    .executeTakeFirst();
}

export function findAbsencePage(
  context: CompanyContext,
  query: AbsenceQuery,
): Promise<Page<AbsenceRow>> {
  let absences = selectAbsences(context);
  if (query.memberId !== undefined) {
    absences = absences.where("absence.memberId", "=", query.memberId);
  }
  if (query.from !== undefined) {
    absences = absences.where("absence.toDate", ">=", query.from);
  }
  return fetchPage(absences, FIRST_DAY_ORDER, query);
}

export function findOverlappingAbsence(
  transaction: Transaction,
  { id, memberId, from, to }: DateRange & { id: string; memberId: string },
): Promise<Selectable<Absence> | undefined> {
  return transaction
    .selectFrom("absence")
    .selectAll()
    .where("memberId", "=", memberId)
    .where("id", "!=", id)
    .where("toDate", ">=", from)
    .where("fromDate", "<=", to)
    .orderBy("fromDate")
    .executeTakeFirst();
}

export async function insertAbsence(
  transaction: Transaction,
  absence: Insertable<Absence>,
): Promise<void> {
  await transaction.insertInto("absence").values(absence).execute();
}

export async function updateAbsenceRow(
  transaction: Transaction,
  absenceId: string,
  changes: Updateable<Absence>,
): Promise<void> {
  await transaction
    .updateTable("absence")
    .set(changes)
    .where("id", "=", absenceId)
    .execute();
}

export async function deleteAbsenceRow(
  transaction: Transaction,
  absenceId: string,
): Promise<void> {
  await transaction.deleteFrom("absence").where("id", "=", absenceId).execute();
}
