import type { AttentionList } from "@tidyshift/domain/schemas/dashboard";
import { sql, type SelectQueryBuilder } from "kysely";
import type { Transaction } from "../../db/database";
import type { DB } from "../../db/schema.generated";
import type { ShiftReferenceRow } from "../schedule/schedule.mapper";

export function selectShiftReferences(
  transaction: Transaction,
): SelectQueryBuilder<DB, "shift" | "site", ShiftReferenceRow> {
  return transaction
    .selectFrom("shift")
    .innerJoin("site", "site.id", "shift.siteId")
    .select([
      "shift.id",
      "site.name as siteName",
      "shift.startAt",
      "shift.endAt",
    ]);
}

export interface CountedRow {
  /** The number of rows before any limit. */
  totalCount: number;
}

export function toAttentionList<Row, Item>(
  rows: (Row & CountedRow)[],
  toItem: (row: Row) => Item,
): AttentionList<Item> {
  return { count: rows[0]?.totalCount ?? 0, items: rows.map(toItem) };
}

/** Counts the rows of `query` and returns the first `limit` of them. */
export async function fetchAttentionList<
  Tables,
  TableName extends keyof Tables,
  Row,
  Item,
>(
  query: SelectQueryBuilder<Tables, TableName, Row>,
  limit: number,
  toItem: (row: Row) => Item,
): Promise<AttentionList<Item>> {
  // A window count beside LIMIT would make the planner optimize for the first rows and then read them all.
  const countQuery = query
    .clearSelect()
    .clearOrderBy()
    .select(sql`count(*)::int`.as("count"));
  const rows = await query
    .select(sql`${countQuery}`.as("totalCount"))
    .limit(limit)
    .execute();
  return toAttentionList(rows as (Row & CountedRow)[], toItem);
}
