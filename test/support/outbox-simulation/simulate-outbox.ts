import { randomUUID } from "node:crypto";
import { addSeconds } from "@tidyshift/domain/rules/instants";
import { loadPlainPhoto } from "@tidyshift/fakes/mobile/sample-photos";
import {
  createStaffedCompany,
  createTestShift,
  SITE_COORDINATES,
} from "../scenarios";
import { createRandom } from "../seeded-random";
import { createSessionTokens } from "../sessions";
import { createUnreliablePhone } from "./unreliable-phone";

const SHIFT_SECONDS = 600;
const EVENT_INTERVAL_SECONDS = 60;

const ACTIONS_BY_EVENT_TYPE = {
  clockIn: "time_entry.clocked_in",
  breakStart: "time_entry.break_started",
  breakEnd: "time_entry.break_ended",
  damageReport: "damage_report.created",
  clockOut: "time_entry.clocked_out",
};

function buildShiftEvents(companyId, shift) {
  const [timeEntryId, breakId] = [randomUUID(), randomUUID()];
  const position = SITE_COORDINATES;
  return [
    { type: "clockIn", id: timeEntryId, position },
    { type: "breakStart", id: breakId, timeEntryId },
    { type: "breakEnd", timeEntryId, breakId },
    {
      type: "damageReport",
      photoIds: [randomUUID()],
      description: "Cracked glass",
      severity: "low",
      position,
    },
    { type: "clockOut", timeEntryId, position, finishNote: "" },
  ].map((details, index) => ({
    id: randomUUID(),
    companyId,
    shiftId: shift.id,
    siteId: shift.siteId,
    occurredAt: addSeconds(
      shift.start,
      index * EVENT_INTERVAL_SECONDS,
    ).toISOString(),
    clockOffsetSeconds: 0,
    wasOffline: false,
    ...details,
  }));
}

/** The server writes one activity event for each event that takes effect, in the order of arrival. */
async function countDeliveryErrors({ database }, events) {
  const rows = await database
    .selectFrom("activityEvent")
    .select(["action", "entityId"])
    .where("action", "in", Object.values(ACTIONS_BY_EVENT_TYPE))
    .orderBy("id")
    .execute();
  const expectedKeys = events.map(
    ({ type, id, timeEntryId }) =>
      `${ACTIONS_BY_EVENT_TYPE[type]} ${timeEntryId ?? id}`,
  );
  const receivedKeys = rows.map(
    ({ action, entityId }) => `${action} ${entityId}`,
  );

  function countInversions(entityType) {
    const indexes = receivedKeys
      .filter((key) => key.startsWith(entityType))
      .map((key) => expectedKeys.indexOf(key));
    return indexes.filter(
      (eventIndex, index) => eventIndex < indexes[index - 1],
    ).length;
  }

  return {
    lostCount: expectedKeys.filter((key) => !receivedKeys.includes(key)).length,
    duplicatedCount: receivedKeys.length - new Set(receivedKeys).size,
    outOfOrderCount:
      countInversions("time_entry") + countInversions("damage_report"),
  };
}

async function countWrongTimes({ database }, events) {
  const entries = await database
    .selectFrom("timeEntry")
    .select(["clockInAt", "clockOutAt"])
    .where("status", "=", "accepted")
    .execute();
  const breaks = await database
    .selectFrom("timeEntryBreak")
    .select(["startAt", "endAt"])
    .execute();
  const damageReports = await database
    .selectFrom("damageReport")
    .select("occurredAt")
    .execute();
  const storedTimes = new Set(
    [...entries, ...breaks, ...damageReports]
      .flatMap(Object.values)
      .map((time) => time?.toISOString()),
  );
  return events.filter(({ occurredAt }) => !storedTimes.has(occurredAt)).length;
}

/** Works `shiftCount` shifts of five events each on an unreliable phone, and compares what the server stored. */
export async function simulateOutbox(server, { shiftCount, seed }) {
  const { company, owner, cleaner, site } = await createStaffedCompany(server);
  const events = [];
  for (let index = 0; index < shiftCount; index++) {
    const start = addSeconds(server.clock.now(), index * SHIFT_SECONDS);
    events.push(
      ...buildShiftEvents(
        company.id,
        await createTestShift(owner, site, [cleaner], {
          start,
          end: addSeconds(start, SHIFT_SECONDS),
        }),
      ),
    );
  }

  const phone = await createUnreliablePhone(
    server,
    await createSessionTokens(server, cleaner.email),
    createRandom(seed),
  );
  for (const event of events) {
    server.clock.setTime(event.occurredAt);
    for (const photoId of event.photoIds ?? []) {
      phone.queuedPhotos.write(photoId, await loadPlainPhoto());
    }
    await phone.queueEvent(event);
  }
  const rejectedEvents = await phone.drainOutbox();

  return {
    eventCount: events.length,
    faultCounts: phone.faultCounts,
    errorCounts: {
      ...(await countDeliveryErrors(server, events)),
      wrongTimeCount: await countWrongTimes(server, events),
      rejectedCount: rejectedEvents.length,
    },
  };
}
