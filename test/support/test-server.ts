import { createDevApp } from "@tidyshift/dev-server/dev-app";
import { createDevDependencies } from "@tidyshift/dev-server/dev-dependencies";
import { createFakeClock } from "@tidyshift/fakes/fake-clock";
import { createLogger } from "@tidyshift/server/logger";
import { SCHEDULED_JOBS } from "@tidyshift/server/scheduler";
import { sql } from "kysely";
import { toBerlinInstant } from "./times";

/** One statement deletes from every table, so the foreign keys are checked only once all are empty. */
async function deleteAllRows(database) {
  const { rows } =
    await sql`SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename NOT LIKE 'kysely%'`.execute(
      database,
    );
  const deletions = rows.map(
    ({ tablename }) =>
      sql`${sql.id(`deleted_${tablename}`)} AS (DELETE FROM ${sql.id(tablename)})`,
  );
  await sql`WITH ${sql.join(deletions)} SELECT`.execute(database);
}

/** Starts the real server on loopback with fake ports. Its clock stands at 06:00 on Monday 11 January 2027 in Berlin. */
export async function startTestServer(
  databaseUrl,
  overrideDependencies = () => ({}),
) {
  const logLines = [];
  const logger = createLogger("info", { write: (line) => logLines.push(line) });
  const defaultDependencies = await createDevDependencies(databaseUrl, {
    logger,
    clock: createFakeClock(toBerlinInstant("06:00")),
  });
  const dependencies = {
    ...defaultDependencies,
    ...overrideDependencies(defaultDependencies),
  };
  await deleteAllRows(defaultDependencies.database);

  const app = await createDevApp(dependencies);
  const url = await app.listen({ host: "127.0.0.1", port: 0 });

  return {
    ...dependencies,
    url,
    databaseUrl,
    logLines,
    // Jest's React Native environment replaces the global fetch, so tests use this one.
    fetch: (input, init) => fetch(input, init),
    async runJobs() {
      for (const job of SCHEDULED_JOBS) {
        await job.run(dependencies);
      }
    },
    async close() {
      app.server.closeAllConnections();
      await app.close();
      await defaultDependencies.database.destroy();
    },
  };
}
