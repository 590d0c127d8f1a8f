import { randomUUID } from "node:crypto";
import { expect } from "vitest";
import { createTestAbsence } from "../../support/absences";
import { listEmailsTo } from "../../support/emails";
import { listPushMessages, registerTestDevice } from "../../support/push";
import {
  createCurrentShift,
  createStaffedCompany,
  createTestCompany,
  signInAsManager,
} from "../../support/scenarios";
import { listQueuedNotices } from "../../support/schedule";
import { test } from "../../support/server-test";

test("returns the same absence for a sick report sent twice at once", async ({
  server,
}) => {
  const { cleaner } = await createCurrentShift(server);
  const id = randomUUID();

  const [first, second] = await Promise.all(
    [1, 2].map(() => createTestAbsence(cleaner, cleaner, { id })),
  );

  expect(second).toEqual(first);
});

test("queues one notice for a sick report sent twice at once", async ({
  server,
}) => {
  const { cleaner } = await createCurrentShift(server);
  const id = randomUUID();

  await Promise.all(
    [1, 2].map(() => createTestAbsence(cleaner, cleaner, { id })),
  );

  expect(await listQueuedNotices(server, "sick_reported")).toHaveLength(1);
});

test("pushes a sick report to a manager with the number of shifts to cover", async ({
  server,
}) => {
  const { owner, cleaner } = await createCurrentShift(server);
  const pushToken = await registerTestDevice(
    await signInAsManager(server, owner),
  );

  const absence = await createTestAbsence(cleaner, cleaner, {
    to: "2027-01-13",
  });

  expect(await listPushMessages(server, pushToken)).toMatchObject([
    {
      title: "Sick report: Ana Horvat",
      body: "11–13 Jan · 1 shift needs cover",
      data: { kind: "sick_reported", absenceId: absence.id },
    },
  ]);
});

test("emails a sick report to an owner without a device", async ({
  server,
}) => {
  const { owner, cleaner } = await createStaffedCompany(server);

  await createTestAbsence(cleaner, cleaner);
  await server.runJobs();

  expect(listEmailsTo(server, owner.email).at(-1)).toMatchObject({
    subject: "Sick report: Ana Horvat",
    text: expect.stringContaining("No shifts are affected"),
  });
});

test("sends a manager's own sick report only to the others", async ({
  server,
}) => {
  const { owner } = await createTestCompany(server);
  const manager = await signInAsManager(server, owner);

  await createTestAbsence(manager, manager);

  expect(await listQueuedNotices(server, "sick_reported")).toMatchObject([
    { recipientId: owner.memberId },
  ]);
});

test("sends no sick report for an absence that a manager records", async ({
  server,
}) => {
  const { owner, cleaner } = await createStaffedCompany(server);

  await createTestAbsence(owner, cleaner);

  expect(await listQueuedNotices(server, "sick_reported")).toEqual([]);
});

test.for([
  ["a vacation", { kind: "vacation" }, 403],
  ["another member's sickness", { memberId: randomUUID() }, 403],
  ["a sickness from before yesterday", { from: "2027-01-09" }, 400],
])(
  "refuses a cleaner who records %s",
  async ([, overrides, status], { server }) => {
    const { cleaner } = await createStaffedCompany(server);

    await expect(
      createTestAbsence(cleaner, cleaner, overrides),
    ).rejects.toMatchObject({ status });
  },
);

test.for(["patch", "delete"])(
  "refuses a cleaner's %s of their own absence",
  async (method, { server }) => {
    const { cleaner } = await createStaffedCompany(server);
    const absence = await createTestAbsence(cleaner, cleaner);

    await expect(
      cleaner[method](`/absences/${absence.id}`, {}),
    ).rejects.toMatchObject({ status: 403 });
  },
);
