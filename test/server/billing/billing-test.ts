import { addFakeBilling } from "../../support/billing";
import { test as testWithoutBilling } from "../../support/server-test";
import { startTestServer } from "../../support/test-server";

/** Each test's server has the fake payment provider. */
export const test = testWithoutBilling.extend({
  server: async ({ databaseUrl }, use) => {
    const server = await startTestServer(databaseUrl, addFakeBilling);
    await use(server);
    await server.close();
  },
});
