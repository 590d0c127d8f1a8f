import { TEST_PHOTO_BYTES } from "../../../support/photos";
import { SITE_COORDINATES } from "../../../support/scenarios";
import { toBerlinInstant } from "../../../support/times";
import { COMPANY, MANAGERS, MEMBERS } from "./callers";
import { addId, buildRecordRequest, RANGE } from "./request-parts";

const TIMESTAMPS = {
  occurredAt: toBerlinInstant("07:00"),
  sentAt: toBerlinInstant("09:00"),
  offlineQueued: true,
};
const CLOCK_EVENT = { ...TIMESTAMPS, position: SITE_COORDINATES };

/** Clocking, time entries, photos and damage reports. */
export function buildVisitRoutes({
  site,
  member,
  shift,
  timeEntry,
  damageReport,
  photoId,
  breakId,
}) {
  const shiftRequest = buildRecordRequest(shift);
  const entryRequest = buildRecordRequest(timeEntry);
  const damageRequest = buildRecordRequest(damageReport);
  const finishPhotoRequest = { params: { id: shift.id, photoId } };

  return {
    "GET ~/photos/{id}": [COMPANY, { params: { id: photoId } }],
    "PUT ~/photos/{id}": [
      [...MEMBERS, "deactivated"],
      { params: addId(), body: TEST_PHOTO_BYTES, contentType: "image/png" },
    ],

    "POST ~/shifts/{id}/clock-in": [
      ["cleaner"],
      { ...shiftRequest, body: addId(CLOCK_EVENT) },
    ],
    "POST ~/shifts/{id}/checklist-events": [
      ["cleaner"],
      {
        ...shiftRequest,
        body: addId({ ...TIMESTAMPS, label: "Kitchen", isDone: true }),
      },
    ],
    "PUT ~/shifts/{id}/finish-photos/{photoId}": [
      ["cleaner"],
      { ...finishPhotoRequest, body: TIMESTAMPS },
    ],
    "DELETE ~/shifts/{id}/finish-photos/{photoId}": [
      MEMBERS,
      finishPhotoRequest,
    ],
    "POST ~/time-entries/{id}/clock-out": [
      ["cleaner"],
      { ...entryRequest, body: CLOCK_EVENT },
    ],
    "POST ~/time-entries/{id}/breaks": [
      ["cleaner"],
      { ...entryRequest, body: addId(TIMESTAMPS) },
    ],
    "POST ~/time-entries/{id}/breaks/{breakId}/end": [
      ["cleaner"],
      { params: { id: timeEntry.id, breakId }, body: TIMESTAMPS },
    ],

    "GET ~/time-entries": [
      MEMBERS,
      {
        query: [
          RANGE,
          { ...RANGE, memberId: member.id },
          { shiftId: shift.id },
        ],
      },
    ],
    "POST ~/time-entries": [
      MANAGERS,
      {
        body: addId({
          shiftId: shift.id,
          memberId: member.id,
          clockInAt: shift.start,
          clockOutAt: shift.end,
          editReason: "New",
        }),
      },
    ],
    "GET ~/time-entries/{id}": [MEMBERS, entryRequest],
    "PATCH ~/time-entries/{id}": [
      MANAGERS,
      { ...entryRequest, body: { status: "accepted", editReason: "New" } },
    ],
    "POST ~/time-entries/{id}/review": [MANAGERS, entryRequest],

    "GET ~/damage-reports": [MEMBERS, { query: [{}, { siteId: site.id }] }],
    "POST ~/damage-reports": [
      MEMBERS,
      {
        body: addId({
          occurredAt: TIMESTAMPS.sentAt,
          position: null,
          siteId: site.id,
          photoIds: [photoId],
          description: "New",
          severity: "low",
        }),
      },
    ],
    "GET ~/damage-reports/{id}": [MEMBERS, damageRequest],
    "PATCH ~/damage-reports/{id}": [
      MANAGERS,
      { ...damageRequest, body: { status: "resolved" } },
    ],
  };
}
