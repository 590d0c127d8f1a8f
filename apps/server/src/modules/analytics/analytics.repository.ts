import { toInstant, type DateRange } from "@tidyshift/domain/rules/calendar";
import { sql, type RawBuilder } from "kysely";
import type { CompanyContext } from "../../http/context";
import type { CompanyRow } from "../companies/companies.repository";
import { selectCostedWork, selectPricedVisits } from "./analytics-sources";

interface RevenueFigures {
  visitCount: number;
  revenue: string | null;
  unpricedVisitCount: number;
}

const REVENUE_FIGURES = sql`
  count(*)::integer AS visit_count,
  sum(price_cents) * 0.01 AS revenue,
  (count(*) - count(price_cents))::integer AS unpriced_visit_count`;

interface CostFigures {
  workedSeconds: number;
  cost: string | null;
  uncostedSeconds: number;
}

// Sums of seconds can exceed an integer, and pg would return a bigint as a string.
const COST_FIGURES = sql`
  sum(worked_seconds)::float8 AS worked_seconds,
  round(sum(worked_seconds * hourly_cost_cents) / 3600) * 0.01 AS cost,
  coalesce(sum(worked_seconds) FILTER (WHERE hourly_cost_cents IS NULL), 0)::float8 AS uncosted_seconds`;

export interface NamedRow {
  id: string;
  name: string;
  sortName: string;
}

export interface MemberFiguresRow extends NamedRow, CostFigures {
  firstName: string;
  active: boolean;
  shiftCount: number;
}

export interface SiteFiguresRow extends NamedRow, RevenueFigures, CostFigures {
  clientName: string;
  archived: boolean;
  averageDurationSeconds: number | null;
  averagePlannedSeconds: number | null;
  margin: string | null;
}

/** One row per member who worked in `range`. */
export function selectMemberFigures(
  company: CompanyRow,
  range: DateRange,
): RawBuilder<MemberFiguresRow> {
  return sql`(
    SELECT id, name, sort_name, first_name, deactivated_at IS NULL AS active,
      shift_count, worked_seconds, cost, uncosted_seconds
    FROM (
      SELECT member_id, count(*)::integer AS shift_count, ${COST_FIGURES}
      FROM ${selectCostedWork(company, range)} GROUP BY member_id
    ) AS work
    JOIN member ON member.id = member_id
  )`;
}

/** One row per site with work in `range`. Work on a canceled or running shift has a cost but no visit. */
export function selectSiteFigures(
  company: CompanyRow,
  range: DateRange,
): RawBuilder<SiteFiguresRow> {
  const revenue = sql`CASE WHEN visit_count IS NULL THEN 0.00 ELSE revenue END`;
  return sql`(
    SELECT site.id, site.name, site.sort_name, site.archived, client.name AS client_name,
      coalesce(visit_count, 0) AS visit_count, coalesce(unpriced_visit_count, 0) AS unpriced_visit_count,
      average_duration_seconds, average_planned_seconds, worked_seconds, uncosted_seconds,
      ${revenue} AS revenue, cost, ${revenue} - cost AS margin
    FROM (
      SELECT site_id, ${COST_FIGURES} FROM ${selectCostedWork(company, range)} GROUP BY site_id
    ) AS work
    -- Every visit has work, but a full join rules out a quadratic nested loop.
    FULL JOIN (
      SELECT site_id, ${REVENUE_FIGURES},
        avg(duration_seconds)::integer AS average_duration_seconds,
        avg(planned_seconds)::integer AS average_planned_seconds
      FROM ${selectPricedVisits(company, range)} GROUP BY site_id
    ) AS visit USING (site_id)
    JOIN site ON site.id = site_id
    JOIN client ON client.id = site.client_id
  )`;
}

function selectBucketIndex(
  { timezone }: CompanyRow,
  buckets: DateRange[],
): RawBuilder<number> {
  const bucketStarts = buckets.map(({ from }) =>
    toInstant(from, "00:00", timezone),
  );
  return sql`width_bucket(shift_start_at, ${bucketStarts}::timestamptz[]) - 1 AS bucket_index`;
}

interface BucketRevenueRow extends RevenueFigures {
  bucketIndex: number;
}

/** `buckets` must partition `range`. A bucket without a visit has no row. */
export async function listBucketRevenues(
  { transaction, company }: CompanyContext,
  range: DateRange,
  buckets: DateRange[],
): Promise<BucketRevenueRow[]> {
  const { rows } = await sql<BucketRevenueRow>`
    SELECT ${selectBucketIndex(company, buckets)}, ${REVENUE_FIGURES}
    FROM ${selectPricedVisits(company, range)} GROUP BY bucket_index
  `.execute(transaction);
  return rows;
}

interface WorkRow extends CostFigures {
  /** Null in the row of a site. */
  bucketIndex: number | null;
}

/** Groups in both ways with one scan. `buckets` must partition `range`. A bucket without work has no row. */
export async function listWorkFigures(
  { transaction, company }: CompanyContext,
  range: DateRange,
  buckets: DateRange[],
): Promise<{ siteWork: CostFigures[]; bucketWork: WorkRow[] }> {
  const { rows } = await sql<WorkRow>`
    SELECT ${selectBucketIndex(company, buckets)}, ${COST_FIGURES}
    FROM ${selectCostedWork(company, range)} GROUP BY GROUPING SETS (site_id, bucket_index)
  `.execute(transaction);
  return {
    siteWork: rows.filter((row) => row.bucketIndex === null),
    bucketWork: rows.filter((row) => row.bucketIndex !== null),
  };
}
