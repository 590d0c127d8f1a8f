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

/** Counts the rows of `query` and returns the first `limit` of them, in one statement. */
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
  const rows = (await query
    .select(sql<number>`(count(*) OVER ())::int`.as("totalCount"))
    .limit(limit)
    .execute()) as (Row & { totalCount: number })[];
  return { count: rows[0]?.totalCount ?? 0, items: rows.map(toItem) };
}
