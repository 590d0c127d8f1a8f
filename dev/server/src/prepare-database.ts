// Creates, migrates and seeds the development database. With --reset it first deletes the existing data.
import { rm } from "node:fs/promises";
import { createDirectoryPhotoStore } from "@tidyshift/server/adapters/directory-photo-store";
import { systemClock } from "@tidyshift/server/adapters/system-clock";
import { ConfigError } from "@tidyshift/server/config";
import { openDatabase } from "@tidyshift/server/db/open-database";
import { createLogger } from "@tidyshift/server/logger";
import {
  createDatabaseIfMissing,
  dropDatabase,
  getDevDatabaseUrl,
} from "./database-admin";
import { hasDemoCompany, seedDemoCompany } from "./demo/seed-demo-company";
import { devSettings } from "./dev-settings";

async function main(): Promise<void> {
  const databaseUrl = getDevDatabaseUrl();
  if (process.argv.includes("--reset")) {
    await dropDatabase(databaseUrl);
    await rm(devSettings.photoDirectory, { recursive: true, force: true });
  }
  await createDatabaseIfMissing(databaseUrl);
  const database = await openDatabase(databaseUrl, createLogger("error"));
  if (!(await hasDemoCompany(database))) {
    console.log("Creating the demo company…");
    await seedDemoCompany({
      database,
      clock: systemClock,
      photoStore: createDirectoryPhotoStore(devSettings.photoDirectory),
    });
  }
  await database.destroy();
}

main().catch((error: unknown) => {
  console.error(error instanceof ConfigError ? error.message : error);
  process.exit(1);
});
