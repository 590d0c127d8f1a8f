import { expect } from "vitest";
import { listEmailsTo, listFinishEmails } from "../../support/emails";
import {
  completeShift,
  createCurrentShift,
  createStaffedCompany,
  createTestShift,
  signInAsCleaner,
} from "../../support/scenarios";
import { test } from "../../support/server-test";
import { toBerlinInstant } from "../../support/times";

async function createCrewShift(server) {
  const { owner, cleaner, client, site } = await createStaffedCompany(server);
  const teammate = await signInAsCleaner(server, owner, { name: "Sunita Rai" });
  const shift = await createTestShift(owner, site, [cleaner, teammate]);
  return { cleaner, teammate, client, shift };
}

test("states the site, the real date and times, and the cleaner's first name", async ({
  server,
}) => {
  const { cleaner, client, shift } = await createCurrentShift(server);
  await completeShift(server, cleaner, shift, {
    clockInAt: toBerlinInstant("06:02"),
    clockOutAt: toBerlinInstant("07:58"),
  });

  const [email] = await listFinishEmails(server, client);

  expect(email.subject).toBe("Cleaning finished: Lumen Offices");
  expect(email.text).toMatch(
    /11 January 2027\nArrived: 06:02\nFinished: 07:58\nDuration: 1\u00A0h 56\u00A0min\nCleaned by: Ana\n/,
  );
});

test("states the finish date of an overnight visit", async ({ server }) => {
  const times = {
    start: toBerlinInstant("22:00"),
    end: toBerlinInstant("02:00", "2027-01-12"),
  };
  const { cleaner, client, shift } = await createCurrentShift(server, {
    shift: times,
  });
  await completeShift(server, cleaner, shift);

  const [email] = await listFinishEmails(server, client);

  expect(email.text).toMatch(/Finished: Tue,? 12 Jan, 02:00/);
});

test("writes the notice in the client's language", async ({ server }) => {
  const { cleaner, client, shift } = await createCurrentShift(server, {
    client: { language: "de" },
  });
  await completeShift(server, cleaner, shift);

  await server.runJobs();

  expect(
    listEmailsTo(server, client.contactEmail).map(({ subject }) => subject),
  ).toContain("Reinigung abgeschlossen: Lumen Offices");
});

test("sends no notice without portal access", async ({ server }) => {
  const { cleaner, client, shift } = await createCurrentShift(server, {
    client: { portalEnabled: false },
  });
  await completeShift(server, cleaner, shift);

  expect(await listFinishEmails(server, client)).toEqual([]);
});

test("sends no notice while a teammate is clocked in", async ({ server }) => {
  const { cleaner, teammate, client, shift } = await createCrewShift(server);
  await teammate.clockIn(shift.id);
  await completeShift(server, cleaner, shift);

  expect(await listFinishEmails(server, client)).toEqual([]);
});

test("sends one notice for a staggered crew", async ({ server }) => {
  const { cleaner, teammate, client, shift } = await createCrewShift(server);
  await completeShift(server, cleaner, shift, {
    clockOutAt: toBerlinInstant("07:00"),
  });
  await completeShift(server, teammate, shift, {
    clockInAt: toBerlinInstant("07:10"),
  });

  expect(await listFinishEmails(server, client)).toHaveLength(1);
});

test("sends one notice for simultaneous clock-outs", async ({ server }) => {
  const { cleaner, teammate, client, shift } = await createCrewShift(server);
  const firstEntry = await cleaner.clockIn(shift.id);
  const secondEntry = await teammate.clockIn(shift.id);

  await Promise.all([
    cleaner.clockOut(firstEntry.id),
    teammate.clockOut(secondEntry.id),
  ]);

  expect(await listFinishEmails(server, client)).toHaveLength(1);
});

test("sends one notice when two processes deliver at once", async ({
  server,
}) => {
  const { cleaner, client, shift } = await createCurrentShift(server);
  await completeShift(server, cleaner, shift);

  await Promise.all([server.runJobs(), server.runJobs()]);

  expect(await listFinishEmails(server, client)).toHaveLength(1);
});

test("delivers the notice once the mail server is back", async ({ server }) => {
  const { cleaner, client, shift } = await createCurrentShift(server);
  await completeShift(server, cleaner, shift);
  server.mailer.isAvailable = false;
  await server.runJobs();

  server.mailer.isAvailable = true;
  server.clock.advanceSeconds(60);

  expect(await listFinishEmails(server, client)).toHaveLength(1);
});

test("keeps markup and line breaks in a site name as text", async ({
  server,
}) => {
  const { cleaner, client, shift } = await createCurrentShift(server, {
    site: { name: "<script>\r\nBcc: x@example.com" },
  });
  await completeShift(server, cleaner, shift);

  const [email] = await listFinishEmails(server, client);

  expect(email.subject).toBe("Cleaning finished: <script> Bcc: x@example.com");
  expect(email.html).not.toContain("<script>");
});

test("keeps translation syntax in a site name as text", async ({ server }) => {
  const name = "$t(invite.accept) {{siteName}} $&";
  const { cleaner, client, shift } = await createCurrentShift(server, {
    site: { name },
  });
  await completeShift(server, cleaner, shift);

  const [email] = await listFinishEmails(server, client);

  expect(email.subject).toBe(`Cleaning finished: ${name}`);
});
