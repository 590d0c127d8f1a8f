import { randomUUID } from "node:crypto";
import {
  createConnectionError,
  openDatabase,
} from "@tidyshift/server/db/open-database";
import { createLogger } from "@tidyshift/server/logger";
import pg from "pg";

const DEFAULT_DATABASE_URL =
  "postgres://postgres:postgres@localhost:5432/tidyshift_dev";

export function getDevDatabaseUrl(): string {
  return process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function replaceDatabaseName(
  databaseUrl: string,
  databaseName: string,
): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

function escapeDatabaseName(databaseUrl: string): string {
  return pg.escapeIdentifier(getDatabaseName(databaseUrl));
}

/** Runs `statement` in the maintenance database of the server that `databaseUrl` points to. */
async function executeAdminStatement(
  databaseUrl: string,
  statement: string,
  values: string[] = [],
): Promise<pg.QueryResult> {
  const client = new pg.Client({
    connectionString: replaceDatabaseName(databaseUrl, "postgres"),
    connectionTimeoutMillis: 10_000,
  });
  await client.connect().catch((error: unknown) => {
    throw createConnectionError(databaseUrl, error);
  });
  try {
    return await client.query(statement, values);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(
  databaseUrl: string,
): Promise<void> {
  const { rowCount } = await executeAdminStatement(
    databaseUrl,
    "SELECT FROM pg_database WHERE datname = $1",
    [getDatabaseName(databaseUrl)],
  );
  if (rowCount === 0) {
    await executeAdminStatement(
      databaseUrl,
      `CREATE DATABASE ${escapeDatabaseName(databaseUrl)} TEMPLATE template0 ENCODING 'UTF8'`,
    );
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await executeAdminStatement(
    databaseUrl,
    `DROP DATABASE IF EXISTS ${escapeDatabaseName(databaseUrl)} WITH (FORCE)`,
  );
}

function generateTemporaryDatabaseUrl(): string {
  return replaceDatabaseName(
    getDevDatabaseUrl(),
    `tidyshift_temp_${randomUUID().replaceAll("-", "")}`,
  );
}

/** Creates a migrated database beside the development database and returns its URL. */
export async function createTemporaryDatabase(): Promise<string> {
  const databaseUrl = generateTemporaryDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  const database = await openDatabase(databaseUrl, createLogger("silent"));
  await database.destroy();
  return databaseUrl;
}

/** Copying a migrated database is faster than migrating a new one. Nobody may be connected to the template. */
export async function copyDatabase(templateUrl: string): Promise<string> {
  const databaseUrl = generateTemporaryDatabaseUrl();
  await executeAdminStatement(
    databaseUrl,
    `CREATE DATABASE ${escapeDatabaseName(databaseUrl)} TEMPLATE ${escapeDatabaseName(templateUrl)}`,
  );
  await executeAdminStatement(
    databaseUrl,
    `ALTER DATABASE ${escapeDatabaseName(databaseUrl)} SET synchronous_commit = off`,
  );
  return databaseUrl;
}
