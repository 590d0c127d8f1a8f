// Every analytics figure is an aggregate over one of these two row sources. Each starts from the
// rate periods and reads one index range per period, so no rate is looked up per row.
// OFFSET 0 stops the planner from flattening a subquery. Flattened, the period bounds become
// expressions that row-level security does not allow as index conditions.
import { toInterval, type DateRange } from "@tidyshift/domain/rules/calendar";
import { sql, type RawBuilder } from "kysely";
import type { CompanyRow } from "../companies/companies.repository";
import { selectRatePeriods, type RateKind } from "../rates/rates.repository";

/**
 * Partitions `range` for every site or member: the first rate has no start date, and a record
 * without any rate gets the whole range, because `greatest` and `least` ignore NULL.
 */
function selectPeriodsInRange(
  kind: RateKind,
  { timezone }: CompanyRow,
  range: DateRange,
): RawBuilder<unknown> {
  const { start, end } = toInterval(range, timezone);
  return sql`(
    SELECT record.id AS record_id, (amount * 100)::bigint AS cents,
      greatest(valid_from::timestamp AT TIME ZONE ${timezone}, ${start}) AS start_at,
      least(valid_until::timestamp AT TIME ZONE ${timezone}, ${end}) AS end_at
    FROM ${sql.table(kind === "sitePrice" ? "site" : "member")} AS record
    LEFT JOIN ${selectRatePeriods(kind)} AS rate ON rate.record_id = record.id
      AND valid_until > ${range.from} AND valid_from <= ${range.to}
    OFFSET 0
  )`;
}

/** Columns: site_id, shift_start_at, duration_seconds, planned_seconds, price_cents (NULL if unknown). */
export function selectPricedVisits(
  company: CompanyRow,
  range: DateRange,
): RawBuilder<unknown> {
  return sql`(
    SELECT period.record_id AS site_id, visit.*, period.cents AS price_cents
    FROM ${selectPeriodsInRange("sitePrice", company, range)} AS period
    CROSS JOIN LATERAL (
      SELECT shift_start_at, duration_seconds, planned_seconds FROM shift_visit
      WHERE site_id = period.record_id AND shift_start_at >= period.start_at AND shift_start_at < period.end_at
      OFFSET 0
    ) AS visit
  ) AS priced_visit`;
}

/** Columns: member_id, site_id, shift_start_at, worked_seconds, hourly_cost_cents (NULL if unknown). */
export function selectCostedWork(
  company: CompanyRow,
  range: DateRange,
): RawBuilder<unknown> {
  const workedSeconds = company.breaksCountAsWork
    ? sql`elapsed_seconds`
    : sql`elapsed_seconds - break_seconds`;
  return sql`(
    SELECT period.record_id AS member_id, work.*, period.cents AS hourly_cost_cents
    FROM ${selectPeriodsInRange("memberCost", company, range)} AS period
    CROSS JOIN LATERAL (
      SELECT site_id, shift_start_at, ${workedSeconds} AS worked_seconds FROM shift_work
      WHERE member_id = period.record_id AND shift_start_at >= period.start_at AND shift_start_at < period.end_at
      OFFSET 0
    ) AS work
  ) AS costed_work`;
}
