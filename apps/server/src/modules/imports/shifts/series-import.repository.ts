import type { RecurrenceRule } from "@tidyshift/domain/schemas/recurrence";
import { sql } from "kysely";
import type { CompanyContext } from "../../../http/context";
import { selectRecurrenceRule } from "../../shifts/recurrences.repository";

/** A series, as its next regular occurrence has it, or its last one if none is left. */
export interface ExistingSeries {
  shiftId: string;
  siteId: string;
  cleanerIds: string[];
  rule: RecurrenceRule;
  /** True if the occurrence lies ahead. */
  isUpcoming: boolean;
}

/** Omits a series whose occurrences are all canceled. Those with an upcoming occurrence come first. */
export async function listExistingSeries({
  transaction,
  now,
}: CompanyContext): Promise<ExistingSeries[]> {
  const occurrences = sql`
    SELECT id, site_id, recurrence_id, start_at FROM shift WHERE recurrence_id = series.id AND NOT is_canceled
  `;
  const { rows } = await sql<ExistingSeries>`
    SELECT
      shift.id AS shift_id,
      shift.site_id,
      shift.start_at >= ${now} AS is_upcoming,
      ${selectRecurrenceRule()} AS rule,
      ARRAY(SELECT member_id FROM shift_assignment WHERE shift_id = shift.id AND unassigned_at IS NULL) AS cleaner_ids
    FROM recurrence AS series
    CROSS JOIN LATERAL (
      (${occurrences} AND start_at >= ${now} AND NOT is_individually_edited ORDER BY start_at LIMIT 1)
      UNION ALL
      (${occurrences} ORDER BY start_at DESC LIMIT 1)
      ORDER BY start_at LIMIT 1
    ) AS shift
    ORDER BY is_upcoming DESC, shift.start_at
  `.execute(transaction);
  return rows;
}
