import { seedDemoCompany } from "@tidyshift/dev-server/demo/seed-demo-company";

/** Sets the server's clock to `instant` and seeds the demo company with one week of history. Sign in as one of DEMO_USERS. */
export async function createDemoCompany(server, instant) {
  server.clock.setTime(instant);
  await seedDemoCompany(server, { historyDays: 7 });
}
