import { Socket } from "node:net";
import { promisify } from "node:util";
import {
  CamelCasePlugin,
  Kysely,
  PostgresDialect,
  sql,
  type PostgresPool,
  type PostgresPoolClient,
  type Transaction as KyselyTransaction,
} from "kysely";
import pg from "pg";
import type { Logger } from "pino";
import type { DB } from "./schema.generated";

const TIMEOUT_MILLISECONDS = 10_000;
// A statement ends, and the pool closes an unused connection, after 10 s, so a working connection is never silent this long.
const STALL_TIMEOUT_MILLISECONDS = 30_000;

/** Not bound by row-level security. Only work that has no company yet uses it directly. */
export type Database = Kysely<DB>;
export type Transaction = KyselyTransaction<DB>;

export interface DatabaseOptions {
  /** Both ends close a connection that is silent this long, as in a network partition. 0 is for statements without a timeout. */
  stallTimeoutMilliseconds?: number;
}

type QueryCallback = (error: Error, result: pg.QueryResult) => void;

function createSocket(timeoutMilliseconds: number): Socket {
  const socket = new Socket();
  return socket.setTimeout(timeoutMilliseconds, () => socket.destroy());
}

/**
 * Uses pg's callback API. Its promise API leaves each result reachable from V8's old generation,
 * so that every row would stay in memory until a full garbage collection.
 */
const sendQuery = promisify(
  (
    client: pg.PoolClient,
    text: string,
    values: unknown[],
    callback: QueryCallback,
  ) => {
    client.query(text, values, callback);
  },
);

function adaptPool(pool: pg.Pool): PostgresPool {
  return {
    async connect() {
      const client = await pool.connect();
      const query: unknown = sendQuery.bind(undefined, client);
      return {
        // The type also has an overload for cursors, which Kysely uses only if the dialect is given one.
        query: query as PostgresPoolClient["query"],
        release: (shouldDestroy) => client.release(shouldDestroy),
      };
    },
    end: () => pool.end(),
  };
}

export function createDatabase(
  databaseUrl: string,
  logger: Logger,
  {
    stallTimeoutMilliseconds = STALL_TIMEOUT_MILLISECONDS,
  }: DatabaseOptions = {},
): Database {
  // By default pg parses a date as local midnight, which is the previous day in UTC east of Greenwich.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.DATE, (localDate: string) => localDate);

  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: TIMEOUT_MILLISECONDS,
    statement_timeout: TIMEOUT_MILLISECONDS,
    idle_in_transaction_session_timeout: stallTimeoutMilliseconds,
    stream: () => createSocket(stallTimeoutMilliseconds),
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
    dialect: new PostgresDialect({ pool: adaptPool(pool) }),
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
