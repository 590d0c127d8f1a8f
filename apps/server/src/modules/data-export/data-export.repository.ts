import { sql, type RawBuilder } from "kysely";
import {
  enterCompanyScope,
  type Database,
  type Transaction,
} from "../../db/database";
import { INTERNAL_COLUMNS, type ExportedTable } from "./exported-tables";

const PAGE_ROW_COUNT = 500;

export interface ExportedColumn {
  name: string;
  isDecimal?: boolean;
  /** True for timestamps and arrays, whose text form in PostgreSQL is not ISO 8601 or JSON. */
  needsJsonForm?: boolean;
}

type ExportedRow = (string | null)[];

/** Every query of `work` sees the company's rows as they were when the first one started. */
export function withSnapshot<Result>(
  database: Database,
  companyId: string,
  work: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return database
    .transaction()
    .setIsolationLevel("repeatable read")
    .setAccessMode("read only")
    .execute(async (transaction) => {
      await enterCompanyScope(transaction, companyId);
      await sql`SET LOCAL TimeZone = 'UTC'`.execute(transaction);
      return work(transaction);
    });
}

export async function listExportedColumns(
  transaction: Transaction,
  table: ExportedTable,
): Promise<ExportedColumn[]> {
  const { rows } = await sql<ExportedColumn>`
    SELECT attname AS name,
      atttypid IN ('numeric'::regtype, 'double precision'::regtype) AS is_decimal,
      atttypid = 'timestamptz'::regtype OR typcategory = 'A' AS needs_json_form
    FROM pg_attribute JOIN pg_type ON pg_type.oid = atttypid
    WHERE attrelid = ${table.name}::regclass AND attnum > 0 AND NOT attisdropped
      AND attgenerated = '' AND attname <> ALL(${INTERNAL_COLUMNS})
    ORDER BY attnum`.execute(transaction);
  const lookupColumns = Object.keys(table.lookupColumns ?? {}).map((name) => ({
    name,
  }));
  return [...lookupColumns, ...rows];
}

function selectText(
  table: ExportedTable,
  { name, needsJsonForm }: ExportedColumn,
): RawBuilder<string | null> {
  const lookup = table.lookupColumns?.[name];
  if (lookup !== undefined) {
    return sql`(${sql.raw(lookup)})`;
  }
  return needsJsonForm
    ? sql`to_jsonb(${sql.ref(name)}) #>> '{}'`
    : sql`${sql.ref(name)}::text`;
}

/** Can be called once per table and transaction, because the cursor is named after the table. */
export async function* readRowPages(
  transaction: Transaction,
  table: ExportedTable,
  columns: ExportedColumn[],
): AsyncGenerator<ExportedRow[]> {
  const cursor = sql.id(table.name);
  const values = columns.map((column) => selectText(table, column));
  await sql`
    DECLARE ${cursor} NO SCROLL CURSOR FOR
    SELECT to_json(ARRAY[${sql.join(values)}]) AS values FROM ${sql.table(table.name)} AS exported_row
    ${table.sortColumn ? sql`ORDER BY ${sql.ref(table.sortColumn)}` : sql``}`.execute(
    transaction,
  );

  const fetchPage = sql<{
    values: ExportedRow;
  }>`FETCH ${sql.lit(PAGE_ROW_COUNT)} FROM ${cursor}`;
  let rowCount: number;
  do {
    const { rows } = await fetchPage.execute(transaction);
    rowCount = rows.length;
    yield rows.map(({ values }) => values);
  } while (rowCount === PAGE_ROW_COUNT);
}

export function listStoredPhotos(
  transaction: Transaction,
): Promise<{ id: string; storageId: string }[]> {
  return transaction.selectFrom("photo").select(["id", "storageId"]).execute();
}
