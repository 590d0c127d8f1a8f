import { randomUUID } from "node:crypto";
import { completeShift, createCurrentShift } from "./scenarios";
import { TEST_DATE, toBerlinInstant } from "./times";

/** The timestamps of an event that was made offline at `occurredAt` and is sent now. */
export function buildQueuedEvent(server, occurredAt) {
  return {
    occurredAt,
    sentAt: server.clock.now().toISOString(),
    offlineQueued: true,
  };
}

/** Sends a clock-in and a clock-out that were queued offline. Returns the closed entry. */
export async function syncOfflineEntry(
  server,
  cleaner,
  shift,
  { clockInAt = shift.start, clockOutAt = shift.end } = {},
) {
  const timeEntry = await cleaner.clockIn(
    shift.id,
    buildQueuedEvent(server, clockInAt),
  );
  return cleaner.clockOut(timeEntry.id, buildQueuedEvent(server, clockOutAt));
}

/** Covers the whole shift for its first cleaner unless overridden. The server's clock must be past the entry. */
export function createManualEntry(manager, shift, overrides) {
  return manager.post("/time-entries", {
    id: randomUUID(),
    shiftId: shift.id,
    memberId: shift.cleanerIds[0],
    clockInAt: shift.start,
    clockOutAt: shift.end,
    editReason: "No phone",
    ...overrides,
  });
}

export function correctEntry(manager, timeEntry, changes) {
  return manager.patch(`/time-entries/${timeEntry.id}`, {
    editReason: "Confirmed by the caretaker",
    ...changes,
  });
}

/** A shift from 06:00 to 08:00 whose cleaner clocked in at 06:00. */
export async function createOpenEntry(server, clockInOverrides) {
  const scenario = await createCurrentShift(server);
  const timeEntry = await scenario.cleaner.clockIn(
    scenario.shift.id,
    clockInOverrides,
  );
  return { ...scenario, timeEntry };
}

/** A shift worked from 06:00 to 08:00. The server's clock then stands at 12:00. */
export async function createClosedEntry(server) {
  const scenario = await createCurrentShift(server);
  const timeEntry = await completeShift(
    server,
    scenario.cleaner,
    scenario.shift,
  );
  server.clock.setTime(toBerlinInstant("12:00"));
  return { ...scenario, timeEntry };
}

/** A shift from 06:00 to 08:00 with price 80 and hourly cost 15. */
export function createPricedShift(server, shift) {
  return createCurrentShift(server, {
    site: { pricePerVisit: "80.00" },
    cleaner: { hourlyCost: "15.00" },
    shift,
  });
}

export async function getDayTotals(owner, localDate = TEST_DATE) {
  const { totals } = await owner.get(
    `/analytics?from=${localDate}&to=${localDate}`,
  );
  return totals;
}

export function runJobsAt(server, localTime, localDate) {
  server.clock.setTime(toBerlinInstant(localTime, localDate));
  return server.runJobs();
}
