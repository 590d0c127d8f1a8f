import { expect, vi } from "vitest";
import { createTestDamageReport } from "../../support/damage-reports";
import { listEmailsTo, listFinishEmails } from "../../support/emails";
import { runJobsAfterDelays } from "../../support/notifications";
import { completeShift, createCurrentShift } from "../../support/scenarios";
import { test } from "../../support/server-test";

const EXPECTED_LINKS = {
  text: expect.stringMatching(/: http:\/\/localhost\/shared\/\w+/),
  html: expect.stringMatching(/href="http:\/\/localhost\/shared\/\w+"/),
};

async function findDamageEmail(server, address) {
  await server.runJobs();
  return listEmailsTo(server, address).find(({ subject }) =>
    subject.startsWith("Damage reported"),
  );
}

/** Returns the URL in a finish email whose delivery the mail server did not confirm. */
async function failFinishEmailOnce(server, { cleaner, shift }) {
  await server.runJobs();
  await completeShift(server, cleaner, shift);
  const send = vi
    .spyOn(server.mailer, "send")
    .mockRejectedValueOnce(new Error("Timeout"));
  await server.runJobs();
  const [{ text }] = send.mock.lastCall;
  return new URL(/\/shared\/\w+/.exec(text)[0], server.url);
}

test("links a client's finish email to a read-only page", async ({
  server,
}) => {
  const { cleaner, client, shift } = await createCurrentShift(server);

  await completeShift(server, cleaner, shift);

  expect(await listFinishEmails(server, client)).toMatchObject([
    EXPECTED_LINKS,
  ]);
});

test("links a client's damage email to a read-only page", async ({
  server,
}) => {
  const { cleaner, client, shift } = await createCurrentShift(server);

  await createTestDamageReport(server, cleaner, shift);

  expect(await findDamageEmail(server, client.contactEmail)).toMatchObject(
    EXPECTED_LINKS,
  );
});

test("puts no client link in an owner's damage email", async ({ server }) => {
  const { owner, cleaner, shift } = await createCurrentShift(server);
  await createTestDamageReport(server, cleaner, shift);

  const email = await findDamageEmail(server, owner.email);

  expect(email.text).not.toContain("/shared/");
});

test("stores one link for all attempts during a mail outage", async ({
  server,
}) => {
  const { cleaner, shift } = await createCurrentShift(server);
  await completeShift(server, cleaner, shift);
  server.mailer.isAvailable = false;

  await runJobsAfterDelays(server, [0, 900, 900]);

  expect(
    await server.database
      .selectFrom("sharedLink")
      .select("tokenHash")
      .execute(),
  ).toHaveLength(1);
});

test("keeps the link of an unconfirmed email valid after the retry", async ({
  server,
}) => {
  const url = await failFinishEmailOnce(
    server,
    await createCurrentShift(server),
  );

  await runJobsAfterDelays(server, [20]);

  expect((await server.fetch(url)).status).toBe(200);
});

test("keeps the previous contact's link revoked after a retry to the new contact", async ({
  server,
}) => {
  const scenario = await createCurrentShift(server);
  const url = await failFinishEmailOnce(server, scenario);
  await scenario.owner.patch(`/clients/${scenario.client.id}`, {
    contactEmail: "new.contact@example.com",
  });

  await runJobsAfterDelays(server, [20]);

  expect((await server.fetch(url)).status).toBe(404);
});
