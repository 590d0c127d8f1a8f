// Each job finds its work from the stored state alone, so its first run after downtime catches up.
import { planAutoClose } from "@tidyshift/domain/rules/auto-close";
import type { Dependencies } from "../../dependencies";
import { withSystemContext, type CompanyContext } from "../../http/context";
import { recordActivityEvent } from "../activity/activity-events.service";
import { closeEntryAutomatically } from "../clocking/auto-close.service";
import { queueNotifications } from "../notifications/notification-queue";
import { listManagerRecipients } from "../notifications/notifications.repository";
import { lockTimeEntry } from "../time-entries/time-entry-lock";
import {
  claimDueShifts,
  isLateCheckDue,
  isNewlyMissed,
  listDueShifts,
  listStaleEntries,
  type DueRecords,
} from "./due-records.repository";

const SHIFT_BATCH_SIZE = 100;
// A second entry in one transaction would lock a member after a shift, against the lock order.
const ENTRY_BATCH_SIZE = 1;

/** Each batch is one transaction. A failed one is logged and is found again by the next run. */
async function processInBatches(
  dependencies: Dependencies,
  dueRecords: DueRecords[],
  batchSize: number,
  processBatch: (context: CompanyContext, ids: string[]) => Promise<void>,
): Promise<void> {
  for (const { companyId, ids } of dueRecords) {
    for (let index = 0; index < ids.length; index += batchSize) {
      try {
        await withSystemContext(dependencies, companyId, (context) =>
          processBatch(context, ids.slice(index, index + batchSize)),
        );
      } catch (error) {
        dependencies.logger.error(
          { err: error, companyId, job: processBatch.name },
          "Scheduled job failed for a company",
        );
      }
    }
  }
}

async function queueLateBatch(
  context: CompanyContext,
  shiftIds: string[],
): Promise<void> {
  const { transaction, now } = context;
  const shifts = await claimDueShifts(
    transaction,
    shiftIds,
    isLateCheckDue(now),
    { lateCheckedAt: now },
  );
  const recipients = await listManagerRecipients(transaction);
  for (const { id, siteName, startAt, cleaners } of shifts) {
    const cleanerNames = cleaners
      .filter(({ hasEntry, isAbsent }) => !hasEntry && !isAbsent)
      .map(({ name }) => name);
    if (cleanerNames.length > 0) {
      await queueNotifications(context, recipients, {
        kind: "late_clock_in",
        payload: {
          shiftId: id,
          siteName,
          start: startAt.toISOString(),
          cleanerNames,
        },
      });
    }
  }
}

async function markMissedBatch(
  context: CompanyContext,
  shiftIds: string[],
): Promise<void> {
  const shifts = await claimDueShifts(
    context.transaction,
    shiftIds,
    isNewlyMissed(context.now),
    { status: "missed" },
  );
  for (const { id, siteName, startAt } of shifts) {
    await recordActivityEvent(context, {
      action: "shift.missed",
      entityId: id,
      details: { siteName, shiftStart: startAt.toISOString() },
    });
  }
}

async function closeStaleBatch(
  context: CompanyContext,
  timeEntryIds: string[],
): Promise<void> {
  const { transaction, now } = context;
  for (const id of timeEntryIds) {
    const lockedEntry = await lockTimeEntry(transaction, id);
    const { timeEntry, shift } = lockedEntry;
    const autoClose = planAutoClose(timeEntry.clockInAt, shift.endAt);
    if (timeEntry.clockOutAt === null && autoClose.dueAt <= now) {
      await closeEntryAutomatically(context, lockedEntry, autoClose);
    }
  }
}

export async function queueLateNotifications(
  dependencies: Dependencies,
): Promise<void> {
  const { database, clock } = dependencies;
  const shifts = await listDueShifts(database, isLateCheckDue(clock.now()));
  await processInBatches(
    dependencies,
    shifts,
    SHIFT_BATCH_SIZE,
    queueLateBatch,
  );
}

export async function markMissedShifts(
  dependencies: Dependencies,
): Promise<void> {
  const { database, clock } = dependencies;
  const shifts = await listDueShifts(database, isNewlyMissed(clock.now()));
  await processInBatches(
    dependencies,
    shifts,
    SHIFT_BATCH_SIZE,
    markMissedBatch,
  );
}

export async function closeStaleEntries(
  dependencies: Dependencies,
): Promise<void> {
  const { database, clock } = dependencies;
  const entries = await listStaleEntries(database, clock.now());
  await processInBatches(
    dependencies,
    entries,
    ENTRY_BATCH_SIZE,
    closeStaleBatch,
  );
}
