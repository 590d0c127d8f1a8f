import { expect } from "vitest";
import { listEmailsTo, readInviteCode } from "../../support/emails";
import {
  importFile,
  listImportErrors,
  MEMBER_HEADER,
} from "../../support/imports";
import { acceptInvite } from "../../support/invites";
import {
  createStaffedCompany,
  createTestClient,
  createTestCompany,
  createTestShift,
  signIn,
  signInAsManager,
} from "../../support/scenarios";
import { test } from "../../support/server-test";
import { toBerlinInstant } from "../../support/times";

const FILE = [
  MEMBER_HEADER,
  "Ana Marić,Ana@Example.com,030 901820,,15.5",
  "Ivan Babić,ivan@example.com,,Manager,",
];

async function createImportedTeam(server) {
  const { owner } = await createTestCompany(server);
  await importFile(owner, "members", FILE);
  return owner;
}

test("creates members who are not invited yet", async ({ server }) => {
  const owner = await createImportedTeam(server);

  expect((await owner.get("/members")).items).toMatchObject([
    {
      firstName: "Ana",
      email: "ana@example.com",
      phone: "+4930901820",
      role: "cleaner",
      hourlyCost: "15.50",
      inviteStatus: "none",
    },
    { name: "Ivan Babić", role: "manager", financeAccess: false },
    { role: "owner" },
  ]);
});

test("emails an imported member nothing, even about a new shift", async ({
  server,
}) => {
  const { owner, site } = await createStaffedCompany(server);
  await importFile(owner, "members", FILE);

  await createTestShift(
    owner,
    site,
    (await owner.get("/members?search=ana@example")).items,
  );
  await server.runJobs();

  expect(listEmailsTo(server, "ana@example.com")).toEqual([]);
});

test("lets an imported member join by signing in with their address", async ({
  server,
}) => {
  const owner = await createImportedTeam(server);

  const cleaner = await signIn(server, "ana@example.com");

  expect(cleaner.companyId).toBe(owner.companyId);
  expect(await owner.get("/imports/status")).toMatchObject({
    deferredInviteCount: 1,
  });
});

test("sends all invites in one step", async ({ server }) => {
  const owner = await createImportedTeam(server);

  expect(await owner.post("/imports/invites/send")).toEqual({ sentCount: 2 });

  const account = await acceptInvite(
    server,
    await readInviteCode(server, "ivan@example.com"),
  );
  expect(account.memberships).toMatchObject([{ role: "manager" }]);
});

test("starts an invite's 14 days when it is sent, not when it is imported", async ({
  server,
}) => {
  const owner = await createImportedTeam(server);
  server.clock.setTime(toBerlinInstant("06:00", "2027-02-01"));

  await owner.post("/imports/invites/send");

  const inviteCode = await readInviteCode(server, "ana@example.com");
  expect(await acceptInvite(server, inviteCode)).toMatchObject({
    email: "ana@example.com",
  });
});

test("sends no invite twice", async ({ server }) => {
  const owner = await createImportedTeam(server);
  await owner.post("/imports/invites/send");

  expect(await owner.post("/imports/invites/send")).toEqual({ sentCount: 0 });
});

test("lets a manager send only the cleaners' invites", async ({ server }) => {
  const manager = await signInAsManager(
    server,
    await createImportedTeam(server),
  );

  expect(await manager.post("/imports/invites/send")).toEqual({ sentCount: 1 });
});

test("matches members by email and erases nothing for empty cells", async ({
  server,
}) => {
  const owner = await createImportedTeam(server);

  const result = await importFile(owner, "members", [
    MEMBER_HEADER,
    "Ana Novak,ANA@example.com,,,",
    ",ivan@example.com,,,",
  ]);

  expect(result).toMatchObject({
    createdCount: 0,
    updatedCount: 1,
    unchangedCount: 1,
  });
  expect((await owner.get("/members")).items).toMatchObject([
    { name: "Ana Novak", phone: "+4930901820", hourlyCost: "15.50" },
    { name: "Ivan Babić", role: "manager" },
    { role: "owner" },
  ]);
});

test("joins the first name and surname columns", async ({ server }) => {
  const { owner } = await createTestCompany(server);

  const { rows } = await importFile(owner, "members", [
    "Nom;Prénom;E-mail",
    "Martin;Anne;anne@example.com",
  ]);

  expect(rows).toMatchObject([{ name: "Anne Martin" }]);
});

test.for([
  ["Horvat, Ana", "Ana"],
  ["Horvat,Ana Marija", "Ana"],
  ["Tom Lee, Jr.", "Tom"],
])(
  "gives the member %s the first name %s",
  async ([name, firstName], { server }) => {
    const { owner } = await createTestCompany(server);

    await importFile(owner, "members", [
      "Name;Email",
      `${name};ana@example.com`,
    ]);

    expect((await owner.get("/members")).items).toContainEqual(
      expect.objectContaining({ name, firstName }),
    );
  },
);

test("lets a manager add and change only cleaners", async ({ server }) => {
  const owner = await createImportedTeam(server);
  const manager = await signInAsManager(server, owner);

  const errors = await listImportErrors(manager, "members", [
    MEMBER_HEADER,
    `Marta Kovač,${owner.email},,Owner`,
    "Luka,luka@example.com,,Cleaner",
    "Petra,petra@example.com,,Owner",
    ",ana@example.com,,Manager",
    "Ivo,ivan@example.com",
  ]);

  expect(errors).toEqual([
    [4, "Role", "owner_required"],
    [5, "Role", "owner_required"],
    [6, "Email", "owner_required"],
  ]);
});

test("reports each error with its row and column", async ({ server }) => {
  const { owner } = await createTestCompany(server);
  const client = await createTestClient(owner);

  const errors = await listImportErrors(owner, "members", [
    MEMBER_HEADER,
    `Marta,${owner.email},,Cleaner`,
    `Contact,${client.contactEmail}`,
    ",ana@example.com,12,Chef",
    "Ana,ANA@example.com",
  ]);

  expect(errors).toEqual([
    [2, "Role", "owner_role_change"],
    [3, "Email", "email_in_use"],
    [4, "Name", "required"],
    [4, "Phone", "invalid_phone"],
    [4, "Role", "invalid_role"],
    [5, "Email", "duplicate_row"],
  ]);
});
