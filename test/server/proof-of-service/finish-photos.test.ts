import { expect } from "vitest";
import { listActivityEventRows } from "../../support/activity-events";
import { createTestDamageReport } from "../../support/damage-reports";
import { uploadTestPhoto } from "../../support/photos";
import { addFinishPhoto, createCompletedVisit } from "../../support/portal";
import {
  createCurrentShift,
  createStaffedCompany,
  createTestShift,
  signInAsCleaner,
} from "../../support/scenarios";
import { test } from "../../support/server-test";
import { toBerlinInstant } from "../../support/times";

test("lists finish photos in order in the cleaner's shift list", async ({
  server,
}) => {
  const { cleaner, shift } = await createCurrentShift(server);

  const firstPhotoId = await addFinishPhoto(server, cleaner, shift);
  const secondPhotoId = await addFinishPhoto(server, cleaner, shift);

  const { items } = await cleaner.get("/shifts?from=2027-01-11&to=2027-01-25");
  expect(items[0].finishPhotoIds).toEqual([firstPhotoId, secondPhotoId]);
});

test("shows the client a photo that syncs days after the clock-out", async ({
  server,
}) => {
  const { cleaner, contact, shift } = await createCompletedVisit(server);
  server.clock.setTime(toBerlinInstant("09:00", "2027-01-14"));

  const photoId = await addFinishPhoto(server, cleaner, shift, {
    occurredAt: toBerlinInstant("07:55"),
  });

  expect(await contact.get(`/portal/visits/${shift.id}`)).toMatchObject({
    finishPhotoIds: [photoId],
  });
  expect((await contact.request("GET", `/photos/${photoId}`)).status).toBe(200);
});

test("adds a photo once when the request is repeated", async ({ server }) => {
  const { cleaner, shift } = await createCurrentShift(server);
  const photoId = await addFinishPhoto(server, cleaner, shift);

  await addFinishPhoto(server, cleaner, shift, { photoId });

  expect(
    await listActivityEventRows(server, "shift.photos_added"),
  ).toHaveLength(1);
});

test("refuses only the sixth photo when two teammates send three each at once", async ({
  server,
}) => {
  const { owner, site, cleaner } = await createStaffedCompany(server);
  const teammate = await signInAsCleaner(server, owner);
  const shift = await createTestShift(owner, site, [cleaner, teammate]);
  const senders = [cleaner, teammate, cleaner, teammate, cleaner, teammate];

  const results = await Promise.allSettled(
    senders.map((sender) => addFinishPhoto(server, sender, shift)),
  );

  expect(results.flatMap(({ reason }) => reason?.code ?? [])).toEqual([
    "too_many_photos",
  ]);
  expect((await owner.get(`/shifts/${shift.id}`)).finishPhotoIds).toHaveLength(
    5,
  );
});

test("refuses a photo that another member uploaded", async ({ server }) => {
  const { owner, cleaner, shift } = await createCurrentShift(server);
  const photoId = await uploadTestPhoto(owner);

  await expect(
    addFinishPhoto(server, cleaner, shift, { photoId }),
  ).rejects.toMatchObject({ code: "photo_unavailable" });
});

test("hides a photo from the client once a manager has removed it", async ({
  server,
}) => {
  const { owner, cleaner, contact, shift } = await createCompletedVisit(server);
  const photoId = await addFinishPhoto(server, cleaner, shift);

  await owner.delete(`/shifts/${shift.id}/finish-photos/${photoId}`);

  expect(await contact.get(`/portal/visits/${shift.id}`)).toMatchObject({
    finishPhotoIds: [],
  });
  await expect(contact.get(`/photos/${photoId}`)).rejects.toMatchObject({
    status: 404,
  });
});

test("does not restore a removed photo when its request is repeated", async ({
  server,
}) => {
  const { cleaner, shift } = await createCurrentShift(server);
  const photoId = await addFinishPhoto(server, cleaner, shift);
  await cleaner.delete(`/shifts/${shift.id}/finish-photos/${photoId}`);

  await addFinishPhoto(server, cleaner, shift, { photoId });

  expect((await cleaner.get(`/shifts/${shift.id}`)).finishPhotoIds).toEqual([]);
});

test("refuses a cleaner's removal of another member's photo", async ({
  server,
}) => {
  const { owner, cleaner, shift } = await createCurrentShift(server);
  const otherCleaner = await signInAsCleaner(server, owner);
  const photoId = await addFinishPhoto(server, cleaner, shift);

  await expect(
    otherCleaner.delete(`/shifts/${shift.id}/finish-photos/${photoId}`),
  ).rejects.toMatchObject({ status: 404 });
});

test.for([
  { queuedTime: "07:00", expectedStatus: 200 },
  { queuedTime: "09:30", expectedStatus: 404 },
])(
  "answers $expectedStatus to a removal queued at $queuedTime by a member deactivated at 09:00",
  async ({ queuedTime, expectedStatus }, { server }) => {
    const { owner, cleaner, shift } = await createCurrentShift(server);
    const photoId = await addFinishPhoto(server, cleaner, shift);
    server.clock.setTime(toBerlinInstant("09:00"));
    await owner.delete(`/members/${cleaner.memberId}`);
    server.clock.setTime(toBerlinInstant("10:00"));

    const { status } = await cleaner.request(
      "DELETE",
      `/shifts/${shift.id}/finish-photos/${photoId}?queuedAt=${toBerlinInstant(queuedTime)}`,
    );

    expect(status).toBe(expectedStatus);
  },
);

test("refuses a photo that is attached to a damage report", async ({
  server,
}) => {
  const { cleaner, shift } = await createCurrentShift(server);
  const { photoIds } = await createTestDamageReport(server, cleaner, shift);

  await expect(
    addFinishPhoto(server, cleaner, shift, { photoId: photoIds[0] }),
  ).rejects.toMatchObject({ code: "photo_unavailable" });
});

test("adds a photo that was queued before the member's deactivation", async ({
  server,
}) => {
  const { owner, cleaner, shift } = await createCurrentShift(server);
  server.clock.setTime(toBerlinInstant("09:00"));
  await owner.delete(`/members/${cleaner.memberId}`);

  const photoId = await addFinishPhoto(server, cleaner, shift, {
    occurredAt: toBerlinInstant("07:00"),
  });

  expect((await owner.get(`/shifts/${shift.id}`)).finishPhotoIds).toEqual([
    photoId,
  ]);
});

test("answers 404 to a photo taken after the member's deactivation", async ({
  server,
}) => {
  const { owner, cleaner, shift } = await createCurrentShift(server);
  await owner.delete(`/members/${cleaner.memberId}`);
  server.clock.setTime(toBerlinInstant("09:00"));

  await expect(
    addFinishPhoto(server, cleaner, shift, {
      occurredAt: toBerlinInstant("07:00"),
    }),
  ).rejects.toMatchObject({ status: 404 });
});
