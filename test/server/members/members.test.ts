import { expect } from "vitest";
import { listActivityEventRows } from "../../support/activity-events";
import {
  createStaffedCompany,
  createTestCompany,
  createTestMember,
} from "../../support/scenarios";
import { test } from "../../support/server-test";

test("returns the existing member for a repeated create", async ({
  server,
}) => {
  const { owner } = await createTestCompany(server);
  const member = await createTestMember(owner);

  expect(
    await createTestMember(owner, { id: member.id, email: member.email }),
  ).toEqual(member);
});

test("refuses another member's address in any case", async ({ server }) => {
  const { owner } = await createTestCompany(server);

  await expect(
    createTestMember(owner, { email: ` ${owner.email.toUpperCase()} ` }),
  ).rejects.toMatchObject({ status: 409, code: "email_in_use" });
});

test("refuses a change to a portal contact's address", async ({ server }) => {
  const { owner, client, cleaner } = await createStaffedCompany(server);

  await expect(
    owner.patch(`/members/${cleaner.memberId}`, { email: client.contactEmail }),
  ).rejects.toMatchObject({ status: 409, code: "email_in_use" });
});

test.for([
  ["", ["Ana", "Davor", "Marta"]],
  ["active=true", ["Davor", "Marta"]],
  ["active=false", ["Ana"]],
  ["role=manager", ["Davor"]],
  ["search=KOVAC", ["Marta"]],
])(
  "lists for the query %j the members %j",
  async ([query, expectedFirstNames], { server }) => {
    const { owner } = await createTestCompany(server);
    await createTestMember(owner, { name: "Davor Jurić", role: "manager" });
    const cleaner = await createTestMember(owner);
    await owner.delete(`/members/${cleaner.id}`);

    const { items, totalCount } = await owner.get(`/members?${query}`);

    expect(items.map(({ firstName }) => firstName)).toEqual(expectedFirstNames);
    expect(totalCount).toBe(expectedFirstNames.length);
  },
);

test("changes only the keys sent", async ({ server }) => {
  const { owner } = await createTestCompany(server);
  const member = await createTestMember(owner, {
    role: "manager",
    financeAccess: true,
    phone: "+385915550142",
  });
  const changes = { weeklyLimitSeconds: 30 * 3600 };

  expect(await owner.patch(`/members/${member.id}`, changes)).toEqual({
    ...member,
    ...changes,
  });
});

test.for([
  ["updates a default", undefined, "Anna"],
  ["keeps an edited", "Ana Marija", "Ana Marija"],
])(
  "%s first name when the name changes",
  async ([, firstName, expectedFirstName], { server }) => {
    const { owner } = await createTestCompany(server);
    const { id } = await createTestMember(owner, { firstName });

    const member = await owner.patch(`/members/${id}`, { name: "Anna Babić" });

    expect(member.firstName).toBe(expectedFirstName);
  },
);

test("lets a cleaner edit their own profile", async ({ server }) => {
  const { cleaner } = await createStaffedCompany(server, {
    cleaner: { hourlyCost: "15" },
  });

  await cleaner.patch("/profile", {
    name: "Ana Babić",
    firstName: "Anči",
    phone: "0151 23456789",
  });

  expect(await cleaner.get("/profile")).toEqual({
    id: cleaner.memberId,
    name: "Ana Babić",
    firstName: "Anči",
    email: cleaner.email,
    phone: "+4915123456789",
    role: "cleaner",
  });
});

test("ignores the role and the email in a profile edit", async ({ server }) => {
  const { cleaner } = await createStaffedCompany(server);

  const profile = await cleaner.patch("/profile", {
    role: "owner",
    email: "other@example.com",
  });

  expect(profile).toMatchObject({ role: "cleaner", email: cleaner.email });
});

test("logs a profile edit with the member as its actor", async ({ server }) => {
  const { cleaner } = await createStaffedCompany(server);

  await cleaner.patch("/profile", { firstName: "Anči" });

  expect(await listActivityEventRows(server, "member.updated")).toMatchObject([
    {
      actorId: cleaner.memberId,
      details: {
        changes: [{ field: "firstName", before: "Ana", after: "Anči" }],
      },
    },
  ]);
});
