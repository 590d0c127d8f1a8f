import { createFakeBilling } from "@tidyshift/fakes/server/fake-billing";
import { createDirectoryPhotoStore } from "@tidyshift/server/adapters/directory-photo-store";
import { systemClock } from "@tidyshift/server/adapters/system-clock";
import { migrateDatabase } from "@tidyshift/server/db/migrate";
import { startServer } from "@tidyshift/server/serve";
import { getDevDatabaseUrl } from "./database-admin";
import { DEMO_COMPANY_ID } from "./demo/seed-context";
import { createDevApp } from "./dev-app";
import { createDevDependencies } from "./dev-dependencies";
import { devSettings, getDevServerUrl } from "./dev-settings";

const billing = createFakeBilling(systemClock);
billing.setStatus(DEMO_COMPANY_ID, "active");

const dependencies = await createDevDependencies(getDevDatabaseUrl(), {
  publicUrl: getDevServerUrl(),
  billing,
  photoStore: createDirectoryPhotoStore(devSettings.photoDirectory),
});
await migrateDatabase(dependencies.database);
await startServer(await createDevApp(dependencies), dependencies, {
  host: devSettings.host ?? "localhost",
  port: devSettings.serverPort,
});
