import {
  CamelCasePlugin,
  Kysely,
  PostgresDialect,
  sql,
  type Transaction as KyselyTransaction,
} from "kysely";
import pg from "pg";
import type { Logger } from "pino";
import type { DB } from "./schema.generated";

const TIMEOUT_MILLISECONDS = 10_000;

/** Not bound by row-level security. Only work that has no company yet uses it directly. */
export type Database = Kysely<DB>;
export type Transaction = KyselyTransaction<DB>;

export function createDatabase(databaseUrl: string, logger: Logger): Database {
  // By default pg parses a date as local midnight, which is the previous day in UTC east of Greenwich.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.DATE, (localDate: string) => localDate);

  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: TIMEOUT_MILLISECONDS,
    statement_timeout: TIMEOUT_MILLISECONDS,
    // Compiling a query just in time takes longer than any request is meant to.
    options: "-c jit=off",
    types,
  });

  // Without these listeners, a dropped connection is an unhandled error event that ends the process.
  function logConnectionError(error: Error): void {
    logger.warn({ err: error }, "PostgreSQL connection lost");
  }
  pool.on("error", logConnectionError);
  pool.on("connect", (client) => client.on("error", logConnectionError));

  return new Kysely<DB>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}

/** From here until the transaction ends, queries see and write only rows of `companyId`. */
export async function enterCompanyScope(
  transaction: Transaction,
  companyId: string,
): Promise<void> {
  await sql`SELECT set_config('role', 'tidyshift_company', true), set_config('app.company_id', ${companyId}, true)`.execute(
    transaction,
  );
}

export async function checkConnection(database: Database): Promise<void> {
  await sql`SELECT 1`.execute(database);
}
