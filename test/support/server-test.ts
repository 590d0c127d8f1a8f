import {
  copyDatabase,
  dropDatabase,
} from "@tidyshift/dev-server/database-admin";
import { test as baseTest } from "vitest";
import { startTestServer } from "./test-server";

/** Each test gets its own server on an empty database. */
export const test = baseTest.extend({
  databaseUrl: [
    async ({}, use) => {
      const databaseUrl = await copyDatabase(process.env.TEMPLATE_DATABASE_URL);
      await use(databaseUrl);
      await dropDatabase(databaseUrl);
    },
    { scope: "file" },
  ],
  server: async ({ databaseUrl }, use) => {
    const server = await startTestServer(databaseUrl);
    await use(server);
    await server.close();
  },
});
