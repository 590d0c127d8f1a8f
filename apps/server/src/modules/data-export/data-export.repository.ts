import { sql } from "kysely";
import type { Database, Transaction } from "../../db/database";
import type { Dependencies } from "../../dependencies";
import { withSystemContext } from "../../http/context";
import { INTERNAL_COLUMNS, type ExportedTable } from "./exported-tables";

const PAGE_ROW_COUNT = 500;

interface ExportedColumn {
  name: string;
  isDecimal?: boolean;
}

/** Each value is in its JSON form, without the quotes of a string. */
type ExportedRow = (string | null)[];

export async function listExportedColumns(
  database: Database,
  table: ExportedTable,
): Promise<ExportedColumn[]> {
  const { rows } = await sql<ExportedColumn>`
    SELECT attname AS name, atttypid IN ('numeric'::regtype, 'double precision'::regtype) AS is_decimal
    FROM pg_attribute
    WHERE attrelid = ${table.name}::regclass AND attnum > 0 AND NOT attisdropped
      AND attgenerated = '' AND attname <> ALL(${INTERNAL_COLUMNS})
    ORDER BY attnum`.execute(database);
  const lookupColumns = Object.keys(table.lookupColumns ?? {}).map((name) => ({
    name,
  }));
  return [...lookupColumns, ...rows];
}

async function findRowPage(
  transaction: Transaction,
  table: ExportedTable,
  columns: ExportedColumn[],
  previousKey: string | undefined,
): Promise<{ pageKey: string; values: ExportedRow }[]> {
  const pageColumn = sql.ref(table.pageColumn);
  const values = columns.map(({ name }) => {
    const lookup = table.lookupColumns?.[name];
    return sql`to_jsonb((${lookup === undefined ? sql.ref(name) : sql.raw(lookup)})) #>> '{}'`;
  });

  await sql`SET LOCAL TimeZone = 'UTC'`.execute(transaction);
  const { rows } = await sql<{ pageKey: string; values: ExportedRow }>`
    SELECT ${pageColumn}::text AS page_key, to_json(ARRAY[${sql.join(values)}]) AS values
    FROM ${sql.table(table.name)} AS exported_row
    WHERE ${previousKey === undefined ? sql`true` : sql`${pageColumn} > ${previousKey}`}
    ORDER BY ${pageColumn}
    FETCH FIRST ${sql.lit(PAGE_ROW_COUNT)} ROWS WITH TIES`.execute(transaction);
  return rows;
}

/** Each page has its own transaction, so that a slow download holds no database connection. */
export async function* readRowPages(
  dependencies: Dependencies,
  companyId: string,
  table: ExportedTable,
  columns: ExportedColumn[],
): AsyncGenerator<ExportedRow[]> {
  let previousKey: string | undefined;
  do {
    const rows = await withSystemContext(
      dependencies,
      companyId,
      ({ transaction }) =>
        findRowPage(transaction, table, columns, previousKey),
    );
    if (rows === undefined) {
      throw new Error(`Company ${companyId} was deleted during its export`);
    }
    if (rows.length > 0) {
      yield rows.map(({ values }) => values);
    }
    previousKey = rows.at(-1)?.pageKey;
  } while (previousKey !== undefined);
}
