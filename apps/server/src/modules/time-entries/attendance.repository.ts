import type { Interval } from "@tidyshift/domain/rules/instants";
import type {
  AttendancePage,
  AttendanceQuery,
} from "@tidyshift/domain/schemas/attendance";
import { idSchema } from "@tidyshift/domain/schemas/fields";
import type { Page } from "@tidyshift/domain/schemas/pagination";
import type { SiteSummary } from "@tidyshift/domain/schemas/sites";
import { sql, type SelectQueryBuilder } from "kysely";
import { z } from "zod";
import type { Transaction } from "../../db/database";
import {
  cursorTimeSchema,
  fetchPage,
  limitToPage,
  type SortOrder,
} from "../../db/pagination";
import type { DB } from "../../db/schema.generated";
import { selectSiteSummary } from "../sites/site-summary";
import {
  matchMemberOrSite,
  type NameMatch,
} from "./attendance-search.repository";
import {
  selectTimeEntries,
  type TimeEntryRow,
} from "./time-entries.repository";

export interface AttendanceRow extends TimeEntryRow {
  memberName: string;
  shift: { start: string; end: string; site: SiteSummary };
}

export type EntryInterval = Pick<
  TimeEntryRow,
  "id" | "memberId" | "clockInAt" | "clockOutAt"
>;

interface AttendanceCriteria extends AttendanceQuery {
  nameMatches: NameMatch[];
  clockInInterval: Interval | undefined;
}

type AttendanceSelect = SelectQueryBuilder<DB, "timeEntry", AttendanceRow>;

type SortKey = Pick<TimeEntryRow, "reviewPriority" | "clockInAt" | "id">;

const REVIEW_PRIORITIES_BY_FILTER = {
  all: [0, 1, 2],
  flagged: [1, 2],
  needs_review: [2],
};

const FLAGGED_FIRST: SortOrder<SortKey> = {
  columns: ["timeEntry.reviewPriority", "timeEntry.clockInAt", "timeEntry.id"],
  direction: "desc",
  cursorSchema: z.tuple([
    z.literal(REVIEW_PRIORITIES_BY_FILTER.all),
    cursorTimeSchema,
    idSchema,
  ]),
  getCursorValues: (row) => [row.reviewPriority, row.clockInAt, row.id],
};

/** Uses subqueries instead of joins, because PostgreSQL evaluates them only for the rows of the page. */
function selectAttendance(transaction: Transaction): AttendanceSelect {
  return selectTimeEntries(transaction).select([
    sql<string>`(SELECT name FROM member WHERE member.id = time_entry.member_id)`.as(
      "memberName",
    ),
    sql<AttendanceRow["shift"]>`(
      SELECT json_build_object('start', start_at, 'end', end_at, 'site', ${selectSiteSummary("shift.siteId")})
      FROM shift WHERE shift.id = time_entry.shift_id
    )`.as("shift"),
  ]);
}

function selectMatchingEntries(
  transaction: Transaction,
  {
    filter,
    clockInInterval,
    shiftId,
    memberId,
    siteId,
    nameMatches,
  }: AttendanceCriteria,
): SelectQueryBuilder<DB, "timeEntry", SortKey> {
  let query = transaction
    .selectFrom("timeEntry")
    .select(["reviewPriority", "clockInAt", "id"])
    .where(
      "timeEntry.reviewPriority",
      "in",
      REVIEW_PRIORITIES_BY_FILTER[filter],
    );
  if (filter !== "needs_review" && clockInInterval !== undefined) {
    query = query
      .where("timeEntry.clockInAt", ">=", clockInInterval.start)
      .where("timeEntry.clockInAt", "<", clockInInterval.end);
  }
  if (shiftId !== undefined) {
    query = query.where("timeEntry.shiftId", "=", shiftId);
  }
  if (memberId !== undefined) {
    query = query.where("timeEntry.memberId", "=", memberId);
  }
  if (siteId !== undefined) {
    query = query.where("timeEntry.shiftSiteId", "=", siteId);
  }
  return query.where((builder) =>
    builder.and(nameMatches.map(matchMemberOrSite)),
  );
}

export function findAttendanceRow(
  transaction: Transaction,
  timeEntryId: string,
): Promise<AttendanceRow | undefined> {
  return selectAttendance(transaction)
    .where("id", "=", timeEntryId)
    .executeTakeFirst();
}

export function findAttendancePage(
  transaction: Transaction,
  criteria: AttendanceCriteria,
): Promise<Page<AttendanceRow>> {
  // Finding the ids first reads only the index for the entries that do not match.
  const pageIds = limitToPage(
    selectMatchingEntries(transaction, criteria),
    FLAGGED_FIRST,
    criteria,
  )
    .clearSelect()
    .select("id");
  return fetchPage(
    selectAttendance(transaction).where(
      sql<boolean>`time_entry.id = ANY(ARRAY${pageIds})`,
    ),
    FLAGGED_FIRST,
    criteria,
  );
}

export async function countAttendance(
  transaction: Transaction,
  criteria: AttendanceCriteria,
): Promise<AttendancePage["counts"]> {
  // Without a range or a shift, "all" would count the company's whole history.
  const isBounded =
    criteria.clockInInterval !== undefined || criteria.shiftId !== undefined;
  const { all, flagged } = await selectMatchingEntries(transaction, {
    ...criteria,
    filter: isBounded ? "all" : "needs_review",
  })
    .clearSelect()
    .select([
      sql<number>`count(*)::integer`.as("all"),
      sql<number>`count(*) FILTER (WHERE review_priority > 0)::integer`.as(
        "flagged",
      ),
    ])
    .executeTakeFirstOrThrow();
  const { needsReview } = await selectMatchingEntries(transaction, {
    ...criteria,
    filter: "needs_review",
  })
    .clearSelect()
    .select(sql<number>`count(*)::integer`.as("needsReview"))
    .executeTakeFirstOrThrow();
  return { all, flagged, needsReview };
}

/** Finds another accepted entry of the member. An open entry has no end, and one of zero length overlaps nothing. */
export function findOverlappingEntry(
  transaction: Transaction,
  { id, memberId, clockInAt, clockOutAt }: EntryInterval,
): Promise<AttendanceRow | undefined> {
  return (
    selectAttendance(transaction)
      .where("memberId", "=", memberId)
      .where("id", "<>", id)
      .where("status", "=", "accepted")
      .where(
        sql<boolean>`tstzrange(clock_in_at, clock_out_at) && tstzrange(${clockInAt}, ${clockOutAt})`,
      )
      // Implied by the previous condition; it bounds the scan of the (member_id, clock_out_at) index.
      .where(
        sql<boolean>`(clock_out_at IS NULL OR clock_out_at > ${clockInAt})`,
      )
      .orderBy("clockInAt")
      .executeTakeFirst()
  );
}
