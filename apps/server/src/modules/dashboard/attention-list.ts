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
  const [total] = (await query
    .clearSelect()
    .clearOrderBy()
    .select(sql<number>`count(*)::int`.as("count"))
    .execute()) as [{ count: number }];
  const rows =
    total.count === 0 ? [] : ((await query.limit(limit).execute()) as Row[]);
  return { count: total.count, items: rows.map(toItem) };
}
