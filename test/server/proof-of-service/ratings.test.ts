import { expect } from "vitest";
import { listActivityEventRows } from "../../support/activity-events";
import { createCompletedVisit } from "../../support/portal";
import {
  createCurrentShift,
  createTestClient,
  signIn,
} from "../../support/scenarios";
import { test } from "../../support/server-test";

const LOW_RATING = { stars: 2, comment: "The bins were not emptied" };

function rateVisit(user, shift, rating = LOW_RATING) {
  return user.put(`/portal/visits/${shift.id}/rating`, rating);
}

test("shows the client's rating to managers", async ({ server }) => {
  const { owner, contact, shift } = await createCompletedVisit(server);

  await rateVisit(contact, shift);

  expect((await owner.get(`/shifts/${shift.id}`)).rating).toEqual({
    ...LOW_RATING,
    ratedAt: shift.end,
    acknowledgedAt: null,
  });
});

test("omits the rating for the cleaner", async ({ server }) => {
  const { cleaner, contact, shift } = await createCompletedVisit(server);

  await rateVisit(contact, shift);

  expect(await cleaner.get(`/shifts/${shift.id}`)).not.toHaveProperty("rating");
});

test("records one event when a rating is acknowledged twice", async ({
  server,
}) => {
  const { owner, contact, shift } = await createCompletedVisit(server);
  await rateVisit(contact, shift);
  await owner.post(`/shifts/${shift.id}/rating/acknowledge`);

  const rating = await owner.post(`/shifts/${shift.id}/rating/acknowledge`);

  expect(rating.acknowledgedAt).toBe(shift.end);
  expect(
    await listActivityEventRows(server, "shift.rating_acknowledged"),
  ).toHaveLength(1);
});

test("keeps the acknowledgement when the same rating is sent again", async ({
  server,
}) => {
  const { owner, contact, shift } = await createCompletedVisit(server);
  await rateVisit(contact, shift);
  await owner.post(`/shifts/${shift.id}/rating/acknowledge`);

  await rateVisit(contact, shift);

  expect((await owner.get(`/shifts/${shift.id}`)).rating.acknowledgedAt).toBe(
    shift.end,
  );
});

test("clears the acknowledgement when the rating changes", async ({
  server,
}) => {
  const { owner, contact, shift } = await createCompletedVisit(server);
  await rateVisit(contact, shift);
  await owner.post(`/shifts/${shift.id}/rating/acknowledge`);

  await rateVisit(contact, shift, { stars: 1 });

  expect((await owner.get(`/shifts/${shift.id}`)).rating).toMatchObject({
    stars: 1,
    comment: "",
    acknowledgedAt: null,
  });
});

test("logs the visit's client as the actor for a contact of several clients", async ({
  server,
}) => {
  const { owner, client, shift } = await createCompletedVisit(server);
  await createTestClient(owner, {
    name: "Adria",
    contactEmail: client.contactEmail,
  });
  const contact = await signIn(server, client.contactEmail);

  await rateVisit(contact, shift);

  expect(await listActivityEventRows(server, "shift.rated")).toMatchObject([
    { actorId: client.id },
  ]);
});

test.for([0, 6, 2.5])("refuses %s stars", async (stars, { server }) => {
  const { contact, shift } = await createCompletedVisit(server);

  await expect(rateVisit(contact, shift, { stars })).rejects.toMatchObject({
    status: 400,
  });
});

test("refuses a rating of a shift that is not completed", async ({
  server,
}) => {
  const { client, shift } = await createCurrentShift(server);
  const contact = await signIn(server, client.contactEmail);

  await expect(rateVisit(contact, shift)).rejects.toMatchObject({
    status: 404,
  });
});

test("refuses a rating by the owner", async ({ server }) => {
  const { owner, shift } = await createCompletedVisit(server);

  await expect(rateVisit(owner, shift)).rejects.toMatchObject({ status: 403 });
});

test("refuses an acknowledgement by a cleaner", async ({ server }) => {
  const { cleaner, contact, shift } = await createCompletedVisit(server);
  await rateVisit(contact, shift);

  await expect(
    cleaner.post(`/shifts/${shift.id}/rating/acknowledge`),
  ).rejects.toMatchObject({ status: 403 });
});
