import type { Logger } from "pino";
import { ConfigError } from "../config";
import {
  checkConnection,
  createDatabase,
  type Database,
  type DatabaseOptions,
} from "./database";
import { migrateDatabase } from "./migrate";

/** Names the address without its credentials. */
export function createConnectionError(
  databaseUrl: string,
  cause: unknown,
): ConfigError {
  const address = databaseUrl.replace(/^.*(@|:\/\/)/, "").replace(/\?.*$/, "");
  // A refused connection to "localhost" is an AggregateError, which has a code but no message.
  const { message, code } = cause as { message: string; code: string };
  return new ConfigError(
    `Cannot connect to PostgreSQL at ${address} (${message || code}). Start it, or set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/DATABASE.`,
  );
}

/** Connects and applies the pending migrations. */
export async function openDatabase(
  databaseUrl: string,
  logger: Logger,
  options?: DatabaseOptions,
): Promise<Database> {
  const migrationDatabase = createDatabase(databaseUrl, logger, {
    stallTimeoutMilliseconds: 0,
  });
  try {
    await checkConnection(migrationDatabase);
  } catch (error) {
    throw createConnectionError(databaseUrl, error);
  }
  await migrateDatabase(migrationDatabase);
  await migrationDatabase.destroy();
  return createDatabase(databaseUrl, logger, options);
}
