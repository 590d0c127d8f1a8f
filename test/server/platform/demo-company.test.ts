import {
  hasDemoCompany,
  seedDemoCompany,
} from "@tidyshift/dev-server/demo/seed-demo-company";
import { addDays } from "@tidyshift/domain/rules/calendar";
import { DEMO_USERS } from "@tidyshift/fakes/demo-users";
import { offsetPosition } from "@tidyshift/fakes/positions";
import { describe, expect } from "vitest";
import { createDemoCompany } from "../../support/demo-company";
import { signIn } from "../../support/scenarios";
import { test } from "../../support/server-test";
import { toBerlinInstant } from "../../support/times";

/** Each site's last shift that starts on `date` or the day before, keyed by the site's name. */
async function getLatestShiftsBySite(server, date) {
  const owner = await signIn(server, DEMO_USERS.owner.email);
  const { items } = await owner.get(
    `/shifts?from=${addDays(date, -1)}&to=${date}`,
  );
  return Object.fromEntries(items.map((shift) => [shift.site.name, shift]));
}

describe.each([
  ["just after midnight on a Sunday", "2027-01-17", "00:05"],
  ["on a weekday evening", "2027-01-14", "17:40"],
])("seeded %s", (_description, date, time) => {
  test("has a completed, a running and a late shift", async ({ server }) => {
    await createDemoCompany(server, toBerlinInstant(time, date));

    expect(await getLatestShiftsBySite(server, date)).toMatchObject({
      "Sava Depot": { status: "completed" },
      "Lipa Hotel": { status: "in_progress" },
      "Orbit Gym": { cleaners: [{ firstName: "Ivan", state: "late" }] },
    });
  });

  test("accepts Ana's clock-in at Lumen Offices without a flag", async ({
    server,
  }) => {
    await createDemoCompany(server, toBerlinInstant(time, date));
    const cleaner = await signIn(server, DEMO_USERS.cleaner.email);
    const { id, site } = (await getLatestShiftsBySite(server, date))[
      "Lumen Offices"
    ];

    const timeEntry = await cleaner.clockIn(id, {
      position: offsetPosition(site, {}),
    });

    expect(timeEntry).toMatchObject({ status: "accepted", flags: [] });
  });
});

test("leaves flagged entries, open damage and an ending series for the owner", async ({
  server,
}) => {
  await createDemoCompany(server, toBerlinInstant("13:00"));
  const owner = await signIn(server, DEMO_USERS.owner.email);

  const { attention } = await owner.get("/dashboard");

  expect(attention).toMatchObject({
    entriesToReview: {
      items: [
        { flags: ["late"] },
        { flags: ["outside_fence"] },
        { flags: ["auto_closed"] },
      ],
    },
    openDamageReports: { items: [{ siteName: "Lumen Offices" }] },
    endingSeries: { items: [{ siteName: "Vita Clinic" }] },
  });
});

test("gives the client contact Lumen Offices and Sava Depot", async ({
  server,
}) => {
  await createDemoCompany(server, toBerlinInstant("23:50"));
  const contact = await signIn(server, DEMO_USERS.client.email);

  const { items } = await contact.get("/portal/sites");

  expect(items.map(({ name }) => name)).toEqual([
    "Lumen Offices",
    "Sava Depot",
  ]);
});

test("sends only the notices of the late shift at the first start", async ({
  server,
}) => {
  await createDemoCompany(server, toBerlinInstant("09:20"));

  await server.runJobs();

  const lateNotice = { subject: expect.stringContaining("Orbit Gym") };
  expect(server.mailer.sentEmails).toMatchObject([lateNotice, lateNotice]);
});

test("leaves no company behind when the seed fails", async ({ server }) => {
  server.photoStore.isAvailable = false;

  await expect(seedDemoCompany(server)).rejects.toThrow(
    "The photo store is unavailable",
  );

  expect(await hasDemoCompany(server.database)).toBe(false);
});
