import { expect } from "vitest";
import { createTestCompany, createTestMember } from "../../support/scenarios";
import { test } from "../../support/server-test";

test.for([
  { role: "cleaner", expectedHasTeam: true },
  { role: "manager", expectedHasTeam: false },
])(
  "reports hasTeam as $expectedHasTeam after adding a $role",
  async ({ role, expectedHasTeam }, { server }) => {
    const { owner } = await createTestCompany(server);
    await createTestMember(owner, { role });

    const { setup } = await owner.get("/dashboard");

    expect(setup.hasTeam).toBe(expectedHasTeam);
  },
);
