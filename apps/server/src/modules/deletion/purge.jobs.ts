import { addSeconds, MINUTE_SECONDS } from "@tidyshift/domain/rules/instants";
import type { Database } from "../../db/database";
import type { Dependencies } from "../../dependencies";
import { deleteUsers, lockUsers } from "../auth/users.repository";
import {
  claimDeletedCompany,
  deleteCompanyRow,
  deleteRowBatch,
  listCompanyTables,
  listExclusiveUserIds,
  releaseDeletedCompany,
} from "./purge.repository";

const BATCH_ROW_COUNT = 2000;
// A shutdown waits for the current run, so a large company takes several.
const MAX_ROWS_PER_RUN = 50_000;
/** Also the delay before a failed run is repeated. */
const CLAIM_SECONDS = 5 * MINUTE_SECONDS;

function deleteExclusiveUsers(
  database: Database,
  companyId: string,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await lockUsers(
      transaction,
      await listExclusiveUserIds(transaction, companyId),
    );
    // A user may have joined another company while this transaction waited for the locks.
    await deleteUsers(
      transaction,
      await listExclusiveUserIds(transaction, companyId),
    );
  });
}

/** Returns false if rows may be left for the next run. */
async function deleteDependentRows(
  database: Database,
  companyId: string,
): Promise<boolean> {
  let totalRowCount = 0;
  for (const tableName of await listCompanyTables(database)) {
    let rowCount: number;
    do {
      rowCount = await deleteRowBatch(
        database,
        tableName,
        companyId,
        BATCH_ROW_COUNT,
      );
      totalRowCount += rowCount;
      if (totalRowCount >= MAX_ROWS_PER_RUN) {
        return false;
      }
    } while (rowCount > 0);
  }
  return true;
}

/** Continues the removal of one deleted company. Every step can be repeated, and the company's own row goes last. */
export async function purgeDeletedCompany({
  database,
  clock,
  billing,
  photoStore,
  logger,
}: Dependencies): Promise<void> {
  const now = clock.now();
  const companyId = await claimDeletedCompany(
    database,
    now,
    addSeconds(now, CLAIM_SECONDS),
  );
  if (companyId === undefined) {
    return;
  }

  await deleteExclusiveUsers(database, companyId);
  await billing?.cancelSubscription(companyId);
  if (!(await deleteDependentRows(database, companyId))) {
    await releaseDeletedCompany(database, companyId, clock.now());
    return;
  }
  await photoStore.deleteCompanyFiles(companyId);
  await deleteCompanyRow(database, companyId);
  logger.info({ companyId }, "Purged a deleted company");
}
