import {
  idSchema,
  longTextSchema,
  timestampSchema,
} from "@tidyshift/domain/schemas/fields";
import type {
  CountedPage,
  Page,
  PageQuery,
} from "@tidyshift/domain/schemas/pagination";
import { sql, type SelectQueryBuilder, type SqlBool } from "kysely";
import { z } from "zod";
import { createFieldError } from "../http/api-error";

/** A total order of rows. The last column must be unique. */
export interface SortOrder<Row> {
  columns: string[];
  direction: "asc" | "desc";
  /** Validates the column values that a cursor holds. */
  cursorSchema: z.ZodType<unknown[]>;
  getCursorValues: (row: Row) => unknown[];
}

/** PostgreSQL refuses some valid ISO texts, such as the year 0000, but accepts the `Date` of each. */
export const cursorTimeSchema = timestampSchema.transform(
  (text) => new Date(text),
);

export function sortByName(
  tableName: string,
): SortOrder<{ sortName: string; id: string }> {
  return {
    columns: [`${tableName}.sortName`, `${tableName}.id`],
    direction: "asc",
    cursorSchema: z.tuple([longTextSchema, idSchema]),
    getCursorValues: (row) => [row.sortName, row.id],
  };
}

export function sortByTime<Column extends string>(
  tableName: string,
  column: Column,
  direction: "asc" | "desc",
): SortOrder<Record<Column, Date> & { id: string }> {
  return {
    columns: [`${tableName}.${column}`, `${tableName}.id`],
    direction,
    cursorSchema: z.tuple([cursorTimeSchema, idSchema]),
    getCursorValues: (row) => [row[column], row.id],
  };
}

function encodeCursor(values: unknown[]): string {
  return Buffer.from(JSON.stringify(values)).toString("base64url");
}

function decodeCursor(
  cursor: string,
  cursorSchema: z.ZodType<unknown[]>,
): unknown[] {
  try {
    return cursorSchema.parse(
      JSON.parse(Buffer.from(cursor, "base64url").toString()),
    );
  } catch {
    throw createFieldError("cursor", "invalid_cursor");
  }
}

/** Sorts `query` and keeps the `limit` + 1 rows after `cursor`. The extra row shows that another page follows. */
export function limitToPage<Tables, TableName extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, TableName, Row>,
  sortOrder: SortOrder<NoInfer<Row>>,
  { limit, cursor }: PageQuery,
): SelectQueryBuilder<Tables, TableName, Row> {
  const columns = sortOrder.columns.map((column) => sql.ref(column));
  let pageQuery = query.limit(limit + 1);
  for (const column of columns) {
    pageQuery = pageQuery.orderBy(column, sortOrder.direction);
  }
  if (cursor !== undefined) {
    const cursorValues = decodeCursor(cursor, sortOrder.cursorSchema);
    const operator = sortOrder.direction === "asc" ? sql`>` : sql`<`;
    pageQuery = pageQuery.where(
      sql<SqlBool>`(${sql.join(columns)}) ${operator} (${sql.join(cursorValues)})`,
    );
  }
  return pageQuery;
}

/** Runs `query` with keyset pagination, so a late page costs the same as the first. */
export async function fetchPage<Tables, TableName extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, TableName, Row>,
  sortOrder: SortOrder<NoInfer<Row>>,
  pageQuery: PageQuery,
): Promise<Page<Row>> {
  const { limit } = pageQuery;
  const rows = (await limitToPage(
    query,
    sortOrder,
    pageQuery,
  ).execute()) as Row[];
  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit),
    nextCursor:
      lastRow === undefined
        ? null
        : encodeCursor(sortOrder.getCursorValues(lastRow)),
  };
}

/** Counting reads every matching row, so use this only for tables that stay within thousands of rows per company. */
export async function fetchCountedPage<
  Tables,
  TableName extends keyof Tables,
  Row,
>(
  query: SelectQueryBuilder<Tables, TableName, Row>,
  sortOrder: SortOrder<NoInfer<Row>>,
  pageQuery: PageQuery,
): Promise<CountedPage<Row>> {
  const page = await fetchPage(query, sortOrder, pageQuery);
  const { totalCount } = await query
    .clearSelect()
    .select(sql`count(*)::integer`.as("totalCount"))
    .$castTo<{ totalCount: number }>()
    .executeTakeFirstOrThrow();
  return { ...page, totalCount };
}

export function mapPage<Row, Item>(
  page: Page<Row>,
  toItem: (row: Row) => Item,
): Page<Item> {
  return { items: page.items.map(toItem), nextCursor: page.nextCursor };
}

export function mapCountedPage<Row, Item>(
  page: CountedPage<Row>,
  toItem: (row: Row) => Item,
): CountedPage<Item> {
  return { ...mapPage(page, toItem), totalCount: page.totalCount };
}
