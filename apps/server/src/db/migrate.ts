import { readdir, readFile } from "node:fs/promises";
import { Migrator, sql, type Migration } from "kysely";
import { resolveResourceUrl } from "../resources";
import type { Database } from "./database";

function createMigration(fileName: string): Migration {
  return {
    async up(database) {
      const statements = await readFile(
        resolveResourceUrl(`migrations/${fileName}`),
        "utf8",
      );
      // Building an index on a large table takes longer than the timeout of a request.
      await sql`SET LOCAL statement_timeout = 0`.execute(database);
      await sql.raw(statements).execute(database);
    },
  };
}

async function getMigrations(): Promise<Record<string, Migration>> {
  const fileNames = await readdir(resolveResourceUrl("migrations"));
  const sqlFileNames = fileNames.filter((fileName) =>
    fileName.endsWith(".sql"),
  );
  return Object.fromEntries(
    sqlFileNames.map((fileName) => [fileName, createMigration(fileName)]),
  );
}

/** Applies the pending files of migrations/ in name order, in one transaction. Concurrent calls are safe. */
export async function migrateDatabase(database: Database): Promise<void> {
  const { error } = await new Migrator({
    db: database,
    provider: { getMigrations },
  }).migrateToLatest();
  if (error !== undefined) {
    throw error instanceof Error
      ? error
      : new Error("Database migration failed", { cause: error });
  }
}
