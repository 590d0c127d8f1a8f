import { expect } from "vitest";
import {
  createStaffedCompany,
  createTestCompany,
  createTestMember,
  signInAsManager,
} from "../../support/scenarios";
import { test } from "../../support/server-test";

const FORBIDDEN = { status: 403, code: "forbidden" };

const OWNER_REMOVALS = [
  { removal: "demotion", method: "patch", body: { role: "manager" } },
  {
    removal: "email change",
    method: "patch",
    body: { email: "new@example.com" },
  },
  { removal: "deactivation", method: "delete" },
];

async function createManagedCompany(server) {
  const { owner } = await createTestCompany(server);
  return { owner, manager: await signInAsManager(server, owner) };
}

test("lets a manager add and edit a cleaner", async ({ server }) => {
  const { manager } = await createManagedCompany(server);
  const { id } = await createTestMember(manager);

  const member = await manager.patch(`/members/${id}`, {
    name: "Ana Babić",
    role: "cleaner",
    financeAccess: false,
  });

  expect(member.name).toBe("Ana Babić");
});

test.for(["manager", "owner"])(
  "refuses a manager who adds a new %s",
  async (role, { server }) => {
    const { manager } = await createManagedCompany(server);

    await expect(createTestMember(manager, { role })).rejects.toMatchObject(
      FORBIDDEN,
    );
  },
);

test("refuses a manager who promotes a cleaner", async ({ server }) => {
  const { manager } = await createManagedCompany(server);
  const { id } = await createTestMember(manager);

  await expect(
    manager.patch(`/members/${id}`, { role: "manager" }),
  ).rejects.toMatchObject(FORBIDDEN);
});

test("refuses a manager who grants themselves finance access", async ({
  server,
}) => {
  const { manager } = await createManagedCompany(server);

  await expect(
    manager.patch(`/members/${manager.memberId}`, { financeAccess: true }),
  ).rejects.toMatchObject(FORBIDDEN);
});

test.for([
  ["edits", "patch", "", { email: "new@example.com" }],
  ["deactivates", "delete", ""],
  ["reactivates", "post", "/reactivate"],
  ["invites", "post", "/invite"],
])(
  "refuses a manager who %s another manager",
  async ([, method, pathSuffix, body], { server }) => {
    const { owner, manager } = await createManagedCompany(server);
    const { id } = await createTestMember(owner, { role: "manager" });

    await expect(
      manager[method](`/members/${id}${pathSuffix}`, body),
    ).rejects.toMatchObject(FORBIDDEN);
  },
);

test("refuses a cleaner who edits their own member record", async ({
  server,
}) => {
  const { cleaner } = await createStaffedCompany(server);

  await expect(
    cleaner.patch(`/members/${cleaner.memberId}`, { name: "Ana" }),
  ).rejects.toMatchObject(FORBIDDEN);
});

test.for([
  ["owner", "manager", false],
  ["manager", "cleaner", false],
  ["cleaner", "manager", false],
  ["cleaner", "owner", true],
])(
  "after a change from %s to %s, finance access is %s",
  async ([previousRole, role, expectedAccess], { server }) => {
    const { owner } = await createTestCompany(server);
    const { id } = await createTestMember(owner, {
      role: previousRole,
      financeAccess: true,
    });

    const member = await owner.patch(`/members/${id}`, { role });

    expect(member.financeAccess).toBe(expectedAccess);
  },
);

test.for(OWNER_REMOVALS)(
  "refuses the $removal of the only owner who has joined",
  async ({ method, body }, { server }) => {
    const { owner } = await createTestCompany(server);
    await createTestMember(owner, { role: "owner" });

    await expect(
      owner[method](`/members/${owner.memberId}`, body),
    ).rejects.toMatchObject({ status: 409, code: "last_owner" });
  },
);

test("lets an owner demote themselves once another owner has joined", async ({
  server,
}) => {
  const { owner } = await createTestCompany(server);
  await signInAsManager(server, owner, { role: "owner" });

  const member = await owner.patch(`/members/${owner.memberId}`, {
    role: "cleaner",
  });

  expect(member.role).toBe("cleaner");
});

test("keeps one owner when all owners demote themselves concurrently", async ({
  server,
}) => {
  const { owner } = await createTestCompany(server);
  const otherOwners = await Promise.all(
    Array.from({ length: 3 }, () =>
      signInAsManager(server, owner, { role: "owner" }),
    ),
  );

  const responses = await Promise.all(
    [owner, ...otherOwners].map((user) =>
      user.request("PATCH", `/members/${user.memberId}`, {
        body: { role: "manager" },
      }),
    ),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([
    200, 200, 200, 409,
  ]);
});
