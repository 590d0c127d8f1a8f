import { checkConnection, createDatabase } from "@tidyshift/server/db/database";
import { isTransientError } from "@tidyshift/server/db/database-errors";
import { lockKey } from "@tidyshift/server/db/locks";
import { createLogger } from "@tidyshift/server/logger";
import { expect, onTestFinished } from "vitest";
import { startDatabaseProxy } from "../../support/database-proxy";
import { test } from "../../support/server-test";

const FAULTS = ["dropConnections", "stallConnections"];

/** Injects the fault into a transaction that holds the lock "key". */
async function interruptTransaction(databaseUrl, faultName) {
  const proxy = await startDatabaseProxy(databaseUrl);
  const database = createDatabase(proxy.url, createLogger("silent"), {
    stallTimeoutMilliseconds: 2000,
  });
  onTestFinished(() => database.destroy().then(proxy.close));

  const error = await database
    .transaction()
    .execute(async (transaction) => {
      await lockKey(transaction, "key");
      proxy[faultName]();
      await checkConnection(transaction);
    })
    .catch((reason) => reason);
  return { database, error };
}

test.for(FAULTS)(
  "a transaction fails with a transient error after %s",
  async (faultName, { databaseUrl }) => {
    const { error } = await interruptTransaction(databaseUrl, faultName);

    expect(error).toSatisfy(isTransientError);
  },
);

test.for(FAULTS)(
  "the next transaction gets the lock after %s",
  async (faultName, { databaseUrl }) => {
    const { database } = await interruptTransaction(databaseUrl, faultName);

    await expect(
      database
        .transaction()
        .execute((transaction) => lockKey(transaction, "key")),
    ).resolves.toBeUndefined();
  },
);
