import { expect } from "vitest";
import { listFinishEmails } from "../../support/emails";
import { queueFinishPush } from "../../support/notifications";
import { listPushMessages, registerTestDevice } from "../../support/push";
import {
  completeShift,
  createCurrentShift,
  signIn,
} from "../../support/scenarios";
import { test } from "../../support/server-test";

const PREFERENCES_PATH = "/v1/me/notification-preferences";

test("turns everything on by default, except finished cleanings for members", async ({
  server,
}) => {
  const user = await signIn(server);

  expect(await user.get(PREFERENCES_PATH)).toEqual({
    member: {
      shift_assigned: true,
      shift_changed: true,
      cleaning_finished: false,
      damage_reported: true,
      late_clock_in: true,
      sick_reported: true,
    },
    client: { cleaning_finished: true, damage_reported: true },
  });
});

test("changes only the switches that are sent", async ({ server }) => {
  const user = await signIn(server);
  await user.patch(PREFERENCES_PATH, {
    member: { damage_reported: false, late_clock_in: false },
  });

  await user.patch(PREFERENCES_PATH, { member: { late_clock_in: true } });

  expect(await user.get(PREFERENCES_PATH)).toMatchObject({
    member: { damage_reported: false, late_clock_in: true },
    client: { damage_reported: true },
  });
});

test.for([
  { member: { invite: false } },
  { client: { late_clock_in: true } },
  { late_clock_in: false },
])("refuses the unknown switch %j", async (body, { server }) => {
  const user = await signIn(server);

  await expect(user.patch(PREFERENCES_PATH, body)).rejects.toMatchObject({
    code: "validation_failed",
  });
});

test("sends neither push nor email for a kind that is turned off", async ({
  server,
}) => {
  const { client, contact, pushToken } = await queueFinishPush(server);

  await contact.patch(PREFERENCES_PATH, {
    client: { cleaning_finished: false },
  });

  expect(await listPushMessages(server, pushToken)).toEqual([]);
  expect(await listFinishEmails(server, client)).toEqual([]);
});

test("sends an owner no finish notice by default", async ({ server }) => {
  const { owner, cleaner, shift } = await createCurrentShift(server);
  const pushToken = await registerTestDevice(owner);

  await completeShift(server, cleaner, shift);

  expect(await listPushMessages(server, pushToken)).toEqual([]);
});

test("sends the finish notice to an owner who opted in, also without portal access", async ({
  server,
}) => {
  const { owner, cleaner, shift } = await createCurrentShift(server, {
    client: { portalEnabled: false },
  });
  const pushToken = await registerTestDevice(owner);
  await owner.patch(PREFERENCES_PATH, { member: { cleaning_finished: true } });

  await completeShift(server, cleaner, shift);

  expect(await listPushMessages(server, pushToken)).toMatchObject([
    { data: { kind: "cleaning_finished" } },
  ]);
});
