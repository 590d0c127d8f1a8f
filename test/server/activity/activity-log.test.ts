import { expect } from "vitest";
import {
  createCurrentShift,
  createStaffedCompany,
  createTestCompany,
  signIn,
  signInAsManager,
} from "../../support/scenarios";
import { test } from "../../support/server-test";
import { toBerlinInstant } from "../../support/times";

async function listActions(user, query) {
  const { items } = await user.get(`/activity-events?${query}`);
  return items.map(({ action }) => action);
}

async function getNewestEvent(user) {
  const { items } = await user.get("/activity-events?limit=1");
  return items[0];
}

test("gives an edit's actor, time and values before and after", async ({
  server,
}) => {
  const { owner, site } = await createStaffedCompany(server);
  server.clock.setTime(toBerlinInstant("14:08"));

  await owner.patch(`/sites/${site.id}`, { geofenceMeters: 100 });

  expect(await getNewestEvent(owner)).toEqual({
    id: expect.any(String),
    at: toBerlinInstant("14:08"),
    actorType: "member",
    actorId: owner.memberId,
    actorName: "Marta Kovač",
    actorFirstName: "Marta",
    action: "site.updated",
    entityType: "site",
    entityId: site.id,
    isFinance: false,
    details: {
      name: "Lumen Offices",
      changes: [{ field: "geofenceMeters", before: 150, after: 100 }],
    },
  });
});

test("names the client as the actor of a contact's event", async ({
  server,
}) => {
  const { owner, client } = await createStaffedCompany(server);

  await signIn(server, client.contactEmail);

  expect(await getNewestEvent(owner)).toMatchObject({
    action: "client.joined",
    actorType: "client",
    actorName: client.name,
  });
});

test("names no actor for a scheduled job's event", async ({ server }) => {
  const { owner } = await createCurrentShift(server);
  server.clock.setTime(toBerlinInstant("08:01"));

  await server.runJobs();

  expect(await getNewestEvent(owner)).toMatchObject({
    action: "shift.missed",
    actorType: "system",
    actorName: null,
  });
});

test("pages events of the same instant newest first, without a gap", async ({
  server,
}) => {
  const { owner } = await createStaffedCompany(server);

  const { items, nextCursor } = await owner.get("/activity-events?limit=2");

  expect(items).toMatchObject([
    { action: "member.joined" },
    { action: "member.created" },
  ]);
  expect(await listActions(owner, `cursor=${nextCursor}`)).toEqual([
    "site.created",
    "client.created",
    "company.created",
  ]);
});

test("filters by person", async ({ server }) => {
  const { owner, cleaner } = await createStaffedCompany(server);

  expect(await listActions(owner, `actorId=${cleaner.memberId}`)).toEqual([
    "member.joined",
  ]);
});

test.for([
  ["kind=site", ["site.updated", "site.created"]],
  ["kind=edits", ["site.updated"]],
  ["search=OFFICES", ["site.updated", "site.created"]],
  ["search=kovac horvat", ["member.created"]],
  ["search=radnicka", ["site.updated"]],
  ["search=%25", []],
])(
  "lists for the query %j the actions %j",
  async ([query, expectedActions], { server }) => {
    const { owner, site } = await createStaffedCompany(server);
    await owner.patch(`/sites/${site.id}`, { address: "Ilica 128" });

    expect(await listActions(owner, query)).toEqual(expectedActions);
  },
);

test("filters by inclusive dates in the company's time zone", async ({
  server,
}) => {
  const { owner } = await createTestCompany(server);
  const instants = [
    toBerlinInstant("23:59:59", "2027-01-11"),
    toBerlinInstant("00:00:00", "2027-01-12"),
    toBerlinInstant("23:59:59", "2027-01-12"),
    toBerlinInstant("00:00:00", "2027-01-13"),
  ];
  for (const [index, instant] of instants.entries()) {
    server.clock.setTime(instant);
    await owner.patch("/profile", { name: `Marta ${index}` });
  }

  const { items } = await owner.get(
    "/activity-events?from=2027-01-12&to=2027-01-12",
  );

  expect(items.map(({ at }) => at)).toEqual([instants[2], instants[1]]);
});

test.for([
  [true, ["site.price_changed", "site.updated"]],
  [false, ["site.updated"]],
])(
  "with finance access %s, shows an edit of name and price as %j",
  async ([financeAccess, expectedActions], { server }) => {
    const { owner, site } = await createStaffedCompany(server);
    const manager = await signInAsManager(server, owner, { financeAccess });

    await owner.patch(`/sites/${site.id}`, {
      name: "Lumen",
      pricePerVisit: "88",
    });

    expect(await listActions(manager, "kind=edits")).toEqual(expectedActions);
  },
);

test.for(["accessNotes", "instructions"])(
  "logs a change of %s without the text",
  async (field, { server }) => {
    const { owner, site } = await createStaffedCompany(server, {
      site: { [field]: "Door code 1111" },
    });

    await owner.patch(`/sites/${site.id}`, { [field]: "Door code 4719" });

    const { items } = await owner.get("/activity-events");
    expect(items[0].details.changes).toEqual([{ field }]);
    expect(JSON.stringify([items, server.logLines])).not.toContain("Door code");
  },
);

test("lists no event of another company", async ({ server }) => {
  await createStaffedCompany(server);
  const { owner } = await createTestCompany(server);

  expect(await listActions(owner, "search=marta")).toEqual(["company.created"]);
});

test("refuses a cleaner", async ({ server }) => {
  const { cleaner } = await createStaffedCompany(server);

  await expect(cleaner.get("/activity-events")).rejects.toMatchObject({
    status: 403,
  });
});

test.for(["cursor=abc", "kind=invoice", "from=2027-01-12&to=2027-01-11"])(
  "refuses the query %j",
  async (query, { server }) => {
    const { owner } = await createTestCompany(server);

    await expect(listActions(owner, query)).rejects.toMatchObject({
      status: 400,
    });
  },
);
