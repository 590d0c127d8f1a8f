import { createDirectoryPhotoStore } from "@tidyshift/server/adapters/directory-photo-store";
import { migrateDatabase } from "@tidyshift/server/db/migrate";
import { startServer } from "@tidyshift/server/serve";
import { getDevDatabaseUrl } from "./database-admin";
import { createDevApp } from "./dev-app";
import { createDevDependencies } from "./dev-dependencies";
import { devSettings, getDevServerUrl } from "./dev-settings";

const dependencies = await createDevDependencies(getDevDatabaseUrl(), {
  publicUrl: getDevServerUrl(),
  photoStore: createDirectoryPhotoStore(devSettings.photoDirectory),
});
await migrateDatabase(dependencies.database);
await startServer(await createDevApp(dependencies), dependencies, {
  host: devSettings.host ?? "localhost",
  port: devSettings.serverPort,
});
