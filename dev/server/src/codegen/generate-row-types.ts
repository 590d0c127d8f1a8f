import { createDatabase } from "@tidyshift/server/db/database";
import { createLogger } from "@tidyshift/server/logger";
import { generate, getDialect } from "kysely-codegen";
import { createTemporaryDatabase, dropDatabase } from "../database-admin";

const databaseUrl = await createTemporaryDatabase();
const dialect = getDialect("postgres", { dateParser: "string" });
const database = createDatabase(
  databaseUrl,
  createLogger("error"),
).withoutPlugins();
try {
  await generate({
    db: database,
    dialect,
    camelCase: true,
    includePattern: "public.*",
    outFile: "apps/server/src/db/schema.generated.ts",
    customImports: {
      ActivityAction: "@tidyshift/domain/schemas/activity-details",
      ActivityDetails: "@tidyshift/domain/schemas/activity-details",
      TimeEntryFlag: "@tidyshift/domain/schemas/time-entries",
    },
    overrides: {
      columns: {
        "activity_event.action": "ActivityAction",
        "activity_event.details": "ActivityDetails",
        "time_entry.flags": "TimeEntryFlag[]",
      },
    },
  });
} finally {
  await database.destroy();
  await dropDatabase(databaseUrl);
}
