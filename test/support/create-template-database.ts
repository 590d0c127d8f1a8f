import {
  createTemporaryDatabase,
  dropDatabase,
} from "@tidyshift/dev-server/database-admin";

/** The global set-up of every test runner. Each test file copies this migrated database. Returns the teardown. */
export default async function createTemplateDatabase() {
  const templateUrl = await createTemporaryDatabase();
  process.env.TEMPLATE_DATABASE_URL = templateUrl;
  return () => dropDatabase(templateUrl);
}
