import { toLocalDate } from "@tidyshift/domain/rules/calendar";
import type { Rate } from "@tidyshift/domain/schemas/rates";
import { sql, type Expression, type RawBuilder } from "kysely";
import { splitIntoBatches } from "../../batches";
import type { Transaction } from "../../db/database";
import type { CompanyContext } from "../../http/context";

const RATE_TABLES = {
  sitePrice: {
    table: sql.table("site_price_rate"),
    idColumn: sql.ref("site_id"),
  },
  memberCost: {
    table: sql.table("member_cost_rate"),
    idColumn: sql.ref("member_id"),
  },
};

export type RateKind = keyof typeof RATE_TABLES;

interface RatePeriod {
  /** The site's or the member's id. */
  recordId: string;
  /** A local date, inclusive, or -infinity. */
  validFrom: string;
  /** A local date, exclusive, or infinity. */
  validUntil: string;
  amount: string | null;
}

/** Builds a subquery for the amount in force on `localDate` for the site or member in `recordIdColumn`. NULL means unknown. */
export function selectRateOn(
  kind: RateKind,
  recordIdColumn: string,
  localDate: string | Expression<string>,
): RawBuilder<string | null> {
  const { table, idColumn } = RATE_TABLES[kind];
  return sql`(
    SELECT amount FROM ${table}
    WHERE ${idColumn} = ${sql.ref(recordIdColumn)} AND (effective_from IS NULL OR effective_from <= ${localDate})
    ORDER BY effective_from DESC NULLS LAST LIMIT 1
  )`;
}

/** Builds a table of disjoint periods. Over many rows, joining it is faster than `selectRateOn`. */
export function selectRatePeriods(kind: RateKind): RawBuilder<RatePeriod> {
  const { table, idColumn } = RATE_TABLES[kind];
  return sql`(
    SELECT
      ${idColumn} AS record_id,
      coalesce(effective_from, '-infinity') AS valid_from,
      lead(effective_from, 1, 'infinity') OVER (PARTITION BY ${idColumn} ORDER BY effective_from NULLS FIRST) AS valid_until,
      amount
    FROM ${table}
  )`;
}

/** Newest first. */
export async function listRates(
  transaction: Transaction,
  kind: RateKind,
  recordId: string,
): Promise<Rate[]> {
  const { table, idColumn } = RATE_TABLES[kind];
  const { rows } = await sql<Rate>`
    SELECT effective_from, amount FROM ${table} WHERE ${idColumn} = ${recordId}
    ORDER BY effective_from DESC NULLS LAST
  `.execute(transaction);
  return rows;
}

export async function upsertRate(
  transaction: Transaction,
  kind: RateKind,
  recordId: string,
  { effectiveFrom, amount }: Rate,
): Promise<void> {
  const { table, idColumn } = RATE_TABLES[kind];
  await sql`
    INSERT INTO ${table} (${idColumn}, effective_from, amount) VALUES (${recordId}, ${effectiveFrom}, ${amount})
    ON CONFLICT (company_id, ${idColumn}, effective_from) DO UPDATE SET amount = excluded.amount
  `.execute(transaction);
}

/** Sets the rates of many sites or members. A record's first rate has no start date, so that it covers all earlier work. */
export async function upsertRatesFromToday(
  { transaction, company, now }: CompanyContext,
  kind: RateKind,
  rates: { id: string; amount: string }[],
): Promise<void> {
  const { table, idColumn } = RATE_TABLES[kind];
  const today = toLocalDate(now, company.timezone);
  for (const batch of splitIntoBatches(rates)) {
    await sql`
      INSERT INTO ${table} (${idColumn}, effective_from, amount)
      SELECT id, (SELECT ${today}::date FROM ${table} WHERE ${idColumn} = rate.id LIMIT 1), amount
      FROM json_to_recordset(${JSON.stringify(batch)}) AS rate (id uuid, amount numeric)
      ON CONFLICT (company_id, ${idColumn}, effective_from) DO UPDATE SET amount = excluded.amount
    `.execute(transaction);
  }
}

export async function deleteRate(
  transaction: Transaction,
  kind: RateKind,
  recordId: string,
  effectiveFrom: string,
): Promise<void> {
  const { table, idColumn } = RATE_TABLES[kind];
  await sql`
    DELETE FROM ${table} WHERE ${idColumn} = ${recordId} AND effective_from = ${effectiveFrom}
  `.execute(transaction);
}
