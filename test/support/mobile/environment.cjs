const ReactNativeEnvironment = require("@react-native/jest-preset/jest/react-native-env");

const typeScriptLoader = import("tsx/esm/api").then((tsx) => tsx.register());

/** Node writes the Date header from the system clock, and the app compares that header with the phone's clock. */
async function fetchWithFakeDate(server, url, init) {
  const { body, status, headers } = await server.fetch(url, init);
  const response = new Response(body, { status, headers });
  response.headers.set("date", server.clock.now().toUTCString());
  return response;
}

/** Runs the real server outside Jest's sandbox, where React Native has replaced Node's globals. */
module.exports = class ServerEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    await typeScriptLoader;

    // The query cache's garbage-collection timers would otherwise keep the process alive for a day.
    this.global.setTimeout = (...parameters) =>
      setTimeout(...parameters).unref();

    this.global.startTestServer = async (overrideDependencies) => {
      const { createTemporaryDatabase } =
        await import("@tidyshift/dev-server/database-admin");
      const { startTestServer } = await import("../test-server.ts");
      this.databaseUrl ??= await createTemporaryDatabase();
      const server = await startTestServer(
        this.databaseUrl,
        overrideDependencies,
      );
      return {
        ...server,
        fetch: (url, init) => fetchWithFakeDate(server, url, init),
      };
    };
  }

  async teardown() {
    if (this.databaseUrl) {
      const { dropDatabase } =
        await import("@tidyshift/dev-server/database-admin");
      await dropDatabase(this.databaseUrl);
    }
    await super.teardown();
  }
};
