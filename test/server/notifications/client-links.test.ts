import { expect } from "vitest";
import { createTestDamageReport } from "../../support/damage-reports";
import { listEmailsTo, listFinishEmails } from "../../support/emails";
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
