import type { Dependencies } from "./dependencies";
import { deleteExpiredCredentials } from "./modules/auth/auth.jobs";
import { syncDuePlans } from "./modules/billing/billing.jobs";
import { purgeDeletedCompany } from "./modules/deletion/purge.jobs";
import { deliverDueNotifications } from "./modules/notifications/notifications.jobs";
import { checkPushReceipts } from "./modules/notifications/push-receipts.jobs";
import { purgeUnattachedPhotos } from "./modules/photos/photos.jobs";
import { deleteStaleUploadFiles } from "./modules/photos/upload-file";
import {
  closeStaleEntries,
  markMissedShifts,
  queueLateNotifications,
} from "./modules/shifts/shifts.jobs";

interface ScheduledJob {
  run: (dependencies: Dependencies) => Promise<void>;
  intervalSeconds: number;
  /** A tick is skipped while this many runs of the job are unfinished. */
  maxConcurrentRuns: number;
}

export const SCHEDULED_JOBS: ScheduledJob[] = [
  {
    run: deleteExpiredCredentials,
    intervalSeconds: 3600,
    maxConcurrentRuns: 1,
  },
  { run: queueLateNotifications, intervalSeconds: 15, maxConcurrentRuns: 1 },
  { run: markMissedShifts, intervalSeconds: 15, maxConcurrentRuns: 1 },
  { run: closeStaleEntries, intervalSeconds: 15, maxConcurrentRuns: 1 },
  { run: checkPushReceipts, intervalSeconds: 60, maxConcurrentRuns: 1 },
  { run: syncDuePlans, intervalSeconds: 60, maxConcurrentRuns: 1 },
  { run: purgeDeletedCompany, intervalSeconds: 5, maxConcurrentRuns: 1 },
  { run: purgeUnattachedPhotos, intervalSeconds: 3600, maxConcurrentRuns: 1 },
  { run: deleteStaleUploadFiles, intervalSeconds: 3600, maxConcurrentRuns: 1 },
  // Runs overlap, so that a slow recipient does not delay the notifications queued after it.
  { run: deliverDueNotifications, intervalSeconds: 1, maxConcurrentRuns: 10 },
];

/** Resolves once the unfinished runs have ended. */
type StopFunction = () => Promise<void>;

function startJob(job: ScheduledJob, dependencies: Dependencies): StopFunction {
  const activeRuns = new Set<Promise<void>>();

  function startRun(): void {
    if (activeRuns.size >= job.maxConcurrentRuns) {
      return;
    }
    const activeRun = job
      .run(dependencies)
      .catch((error: unknown) =>
        dependencies.logger.error(
          { err: error, job: job.run.name },
          "Scheduled job failed",
        ),
      )
      .finally(() => activeRuns.delete(activeRun));
    activeRuns.add(activeRun);
  }

  startRun();
  const timer = setInterval(startRun, job.intervalSeconds * 1000);
  return async () => {
    clearInterval(timer);
    await Promise.all(activeRuns);
  };
}

/** Every server process runs every job. The jobs claim their rows in PostgreSQL, so none is handled twice. */
export function startScheduler(dependencies: Dependencies): StopFunction {
  const stopFunctions = SCHEDULED_JOBS.map((job) =>
    startJob(job, dependencies),
  );
  return async () => {
    await Promise.all(stopFunctions.map((stopJob) => stopJob()));
  };
}
