import { expect } from "vitest";
import {
  completeShift,
  createCurrentShift,
  createTestCompany,
  createTestShift,
  createTestSite,
  signIn,
  signInAsCleaner,
} from "../../support/scenarios";
import { test } from "../../support/server-test";
import {
  correctEntry,
  createClosedEntry,
  createManualEntry,
} from "../../support/time-entries";
import { TEST_DATE, toBerlinInstant } from "../../support/times";

const DAY_PATH = `/time-entries?from=${TEST_DATE}&to=${TEST_DATE}`;

/** Ana has a late and a manual entry at Lumen Offices. Ivan has a later one without flags at Iskra School. */
async function createThreeEntries(server) {
  const { owner, cleaner, client, shift } = await createCurrentShift(server);
  const teammate = await signInAsCleaner(server, owner, { name: "Ivan Babić" });
  const otherSite = await createTestSite(owner, client, {
    name: "Iskra School",
  });
  const otherShift = await createTestShift(owner, otherSite, [teammate], {
    start: toBerlinInstant("10:00"),
    end: toBerlinInstant("12:00"),
  });
  const lateEntry = await completeShift(server, cleaner, shift, {
    clockInAt: toBerlinInstant("06:22"),
  });
  const unflaggedEntry = await completeShift(server, teammate, otherShift);
  const manualEntry = await createManualEntry(owner, shift, {
    clockInAt: toBerlinInstant("08:00"),
    clockOutAt: toBerlinInstant("09:00"),
  });
  return { owner, teammate, otherSite, lateEntry, manualEntry, unflaggedEntry };
}

test("embeds the member's name, the site and the shift's times", async ({
  server,
}) => {
  const { owner, shift, timeEntry } = await createClosedEntry(server);

  expect((await owner.get(DAY_PATH)).items).toMatchObject([
    {
      ...timeEntry,
      memberName: "Ana Horvat",
      site: { name: "Lumen Offices" },
      shiftStart: shift.start,
      shiftEnd: shift.end,
    },
  ]);
});

test("pages entries to review first, then other flagged ones, then the rest", async ({
  server,
}) => {
  const { owner, lateEntry, manualEntry, unflaggedEntry } =
    await createThreeEntries(server);

  const firstPage = await owner.get(`${DAY_PATH}&limit=1`);
  const secondPage = await owner.get(
    `${DAY_PATH}&cursor=${firstPage.nextCursor}`,
  );

  expect([...firstPage.items, ...secondPage.items]).toMatchObject([
    lateEntry,
    { id: manualEntry.id },
    unflaggedEntry,
  ]);
});

test("counts every filter while listing the flagged entries", async ({
  server,
}) => {
  const { owner } = await createThreeEntries(server);

  expect(await owner.get(`${DAY_PATH}&filter=flagged`)).toMatchObject({
    items: [{ flags: ["late"] }, { flags: ["manual"] }],
    counts: { all: 3, flagged: 2, needsReview: 1 },
  });
});

test("lists and counts entries to review outside the date range", async ({
  server,
}) => {
  const { owner, lateEntry } = await createThreeEntries(server);

  expect(
    await owner.get(
      "/time-entries?from=2027-03-01&to=2027-03-07&filter=needs_review",
    ),
  ).toMatchObject({
    items: [lateEntry],
    counts: { all: 0, flagged: 0, needsReview: 1 },
  });
});

test("lists a shift's entries without a date range", async ({ server }) => {
  const { owner, unflaggedEntry } = await createThreeEntries(server);

  expect(
    (await owner.get(`/time-entries?shiftId=${unflaggedEntry.shiftId}`)).items,
  ).toMatchObject([unflaggedEntry]);
});

test("filters by member", async ({ server }) => {
  const { owner, teammate, unflaggedEntry } = await createThreeEntries(server);

  expect(
    (await owner.get(`${DAY_PATH}&memberId=${teammate.memberId}`)).items,
  ).toMatchObject([unflaggedEntry]);
});

test("filters by site", async ({ server }) => {
  const { owner, otherSite, unflaggedEntry } = await createThreeEntries(server);

  expect(
    (await owner.get(`${DAY_PATH}&siteId=${otherSite.id}`)).items,
  ).toMatchObject([unflaggedEntry]);
});

test("searches member and site names, ignoring case and accents", async ({
  server,
}) => {
  const { owner, unflaggedEntry } = await createThreeEntries(server);

  expect(await owner.get(`${DAY_PATH}&search=ISKRA+babic`)).toMatchObject({
    items: [unflaggedEntry],
    counts: { all: 1 },
  });
});

test.for([
  ["horvat", 2],
  ["iskra", 1],
  ["iskra+horvat", 0],
  ["zzyzx", 0],
])(
  "finds for the search %s %i entries",
  async ([search, expectedCount], { server }) => {
    const { owner } = await createThreeEntries(server);

    const { items, counts } = await owner.get(`${DAY_PATH}&search=${search}`);

    expect([items.length, counts.all]).toEqual([expectedCount, expectedCount]);
  },
);

test("lists a voided entry under the site that its shift has moved to", async ({
  server,
}) => {
  const { owner, client, shift, timeEntry } = await createClosedEntry(server);
  await correctEntry(owner, timeEntry, { status: "voided" });
  const site = await createTestSite(owner, client, { name: "Annex" });

  await owner.patch(`/shifts/${shift.id}`, { siteId: site.id });

  expect(await owner.get(`${DAY_PATH}&siteId=${site.id}`)).toMatchObject({
    items: [{ id: timeEntry.id }],
  });
});

test("lists an entry at 00:30 on its local date", async ({ server }) => {
  const { owner, shift } = await createCurrentShift(server);
  await createManualEntry(owner, shift, {
    clockInAt: toBerlinInstant("00:30"),
    clockOutAt: toBerlinInstant("02:00"),
  });

  expect((await owner.get(DAY_PATH)).items).toHaveLength(1);
});

test("gives a cleaner only their own entries, whatever memberId asks for", async ({
  server,
}) => {
  const { teammate, lateEntry, unflaggedEntry } =
    await createThreeEntries(server);

  expect(
    await teammate.get(`${DAY_PATH}&memberId=${lateEntry.memberId}`),
  ).toMatchObject({
    items: [unflaggedEntry],
    counts: { all: 1, flagged: 0, needsReview: 0 },
  });
});

test("answers 404 to a cleaner for another member's entry", async ({
  server,
}) => {
  const { teammate, lateEntry } = await createThreeEntries(server);

  await expect(
    teammate.get(`/time-entries/${lateEntry.id}`),
  ).rejects.toMatchObject({ status: 404 });
});

test("answers 403 to a portal client", async ({ server }) => {
  const { client } = await createCurrentShift(server);
  const contact = await signIn(server, client.contactEmail);

  await expect(contact.get(DAY_PATH)).rejects.toMatchObject({ status: 403 });
});

test.for([
  ["filter=flagged", "required"],
  ["from=2027-01-11", "required"],
  ["from=2027-01-11&to=2027-01-10", "end_before_start"],
  ["from=2024-01-11&to=2027-01-11", "range_too_long"],
])(
  "refuses the query %s with the rule %s",
  async ([query, rule], { server }) => {
    const { owner } = await createTestCompany(server);

    await expect(owner.get(`/time-entries?${query}`)).rejects.toMatchObject({
      status: 400,
      details: { issues: [{ rule }] },
    });
  },
);
