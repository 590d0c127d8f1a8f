import { randomUUID } from "node:crypto";
import { buildQueuedEvent } from "./time-entries";
import { toBerlinInstant } from "./times";

export function buildBreak(startTime, endTime) {
  return {
    id: randomUUID(),
    startAt: toBerlinInstant(startTime),
    endAt: endTime ? toBerlinInstant(endTime) : null,
  };
}

export function syncBreakStart(server, cleaner, timeEntry, { id, startAt }) {
  return cleaner.post(`/time-entries/${timeEntry.id}/breaks`, {
    id,
    ...buildQueuedEvent(server, startAt),
  });
}

export function syncBreakEnd(server, cleaner, timeEntry, { id, endAt }) {
  return cleaner.post(
    `/time-entries/${timeEntry.id}/breaks/${id}/end`,
    buildQueuedEvent(server, endAt),
  );
}

/** Sends the start and the end of a break as queued events. Returns the entry. */
export async function syncBreak(server, cleaner, timeEntry, entryBreak) {
  await syncBreakStart(server, cleaner, timeEntry, entryBreak);
  return syncBreakEnd(server, cleaner, timeEntry, entryBreak);
}
