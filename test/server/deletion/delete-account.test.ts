import { expect } from "vitest";
import { listActivityEventRows } from "../../support/activity-events";
import { countRowsByTable } from "../../support/populated-company";
import { registerTestDevice } from "../../support/push";
import {
  createCurrentShift,
  createStaffedCompany,
  createTestCompany,
  createTestMember,
  signIn,
  signInAsCleaner,
} from "../../support/scenarios";
import { test } from "../../support/server-test";
import { createClosedEntry } from "../../support/time-entries";

function deleteAccount(user, confirmationEmail = user.email) {
  return user.delete(`/v1/me?${new URLSearchParams({ confirmationEmail })}`);
}

test("leaves no row of a user who has no company", async ({ server }) => {
  const expectedRowCounts = await countRowsByTable(server);
  const user = await signIn(server);
  await registerTestDevice(user);

  await deleteAccount(user);

  expect(await countRowsByTable(server)).toEqual(expectedRowCounts);
});

test("refuses a confirmation that is not the account's address", async ({
  server,
}) => {
  const user = await signIn(server);

  await expect(deleteAccount(user, "other@example.com")).rejects.toMatchObject({
    status: 422,
    code: "confirmation_mismatch",
  });
});

test("ends the sessions on the user's other phones", async ({ server }) => {
  const user = await signIn(server);
  const otherSession = await signIn(server, user.email);

  await deleteAccount(user);

  await expect(otherSession.get("/v1/me")).rejects.toMatchObject({
    status: 401,
  });
});

test("keeps a cleaner's working-time records with the employer", async ({
  server,
}) => {
  const { owner, cleaner, timeEntry } = await createClosedEntry(server);
  const expectedEntry = await owner.get(`/time-entries/${timeEntry.id}`);

  await deleteAccount(cleaner);

  expect(await owner.get(`/time-entries/${timeEntry.id}`)).toEqual(
    expectedEntry,
  );
});

test("takes a cleaner off their future shifts", async ({ server }) => {
  const { owner, cleaner, shift } = await createCurrentShift(server);

  await deleteAccount(cleaner);

  expect(await owner.get(`/shifts/${shift.id}`)).toMatchObject({
    cleanerIds: [],
  });
});

test("deactivates the member and logs it in each of the user's companies", async ({
  server,
}) => {
  const first = await createStaffedCompany(server);
  const second = await createStaffedCompany(server, {
    cleaner: { email: first.cleaner.email },
  });

  await deleteAccount(first.cleaner);

  for (const { owner } of [first, second]) {
    expect(await owner.get("/members?active=false")).toMatchObject({
      items: [{ name: "Ana Horvat", authUserId: null }],
    });
  }
  const events = await listActivityEventRows(server, "member.account_deleted");
  expect(events.map(({ companyId }) => companyId)).toEqual(
    [first.company.id, second.company.id].sort(),
  );
});

test("gives no membership to a new account with the same address", async ({
  server,
}) => {
  const { cleaner } = await createStaffedCompany(server);
  await deleteAccount(cleaner);

  const newUser = await signIn(server, cleaner.email);

  expect(newUser.companyId).toBeUndefined();
});

test("lets the person join again once the employer reactivates them", async ({
  server,
}) => {
  const { owner, cleaner } = await createStaffedCompany(server);
  await deleteAccount(cleaner);

  await owner.post(`/members/${cleaner.memberId}/reactivate`);

  expect(await signIn(server, cleaner.email)).toMatchObject({
    memberId: cleaner.memberId,
  });
});

test("turns off portal access when a client's contact deletes their account", async ({
  server,
}) => {
  const { owner, client } = await createStaffedCompany(server);

  await deleteAccount(await signIn(server, client.contactEmail));

  expect(await owner.get(`/clients/${client.id}`)).toMatchObject({
    portalEnabled: false,
  });
});

test("refuses the only owner who has joined, and keeps the account", async ({
  server,
}) => {
  const { owner } = await createTestCompany(server);
  await createTestMember(owner, { role: "owner" });

  await expect(deleteAccount(owner)).rejects.toMatchObject({
    status: 409,
    code: "last_owner",
  });
  expect(await owner.get("/v1/me")).toMatchObject({ email: owner.email });
});

test("lists the company of its only joined owner as a blocker", async ({
  server,
}) => {
  const { owner, company } = await createTestCompany(server);
  await createTestMember(owner, { role: "owner" });

  expect(await owner.get("/v1/me/deletion-blockers")).toEqual({
    soleOwnedCompanies: [{ id: company.id, name: company.name }],
  });
});

test("lets only one of two owners leave when both try at once", async ({
  server,
}) => {
  const { owner } = await createTestCompany(server);
  const secondOwner = await signInAsCleaner(server, owner, { role: "owner" });

  const results = await Promise.allSettled([
    deleteAccount(owner),
    deleteAccount(secondOwner),
  ]);

  expect(
    results.map(({ status, reason }) => reason?.code ?? status).sort(),
  ).toEqual(["fulfilled", "last_owner"]);
});

test("lets an owner leave right after deleting their company", async ({
  server,
}) => {
  const { owner, company } = await createTestCompany(server);
  await owner.delete(`?confirmationName=${company.name}`);

  await deleteAccount(owner);

  await expect(owner.get("/v1/me")).rejects.toMatchObject({ status: 401 });
});

test("deletes the account of a deactivated member", async ({ server }) => {
  const { owner, cleaner } = await createStaffedCompany(server);
  await owner.delete(`/members/${cleaner.memberId}`);

  await deleteAccount(cleaner);

  await expect(cleaner.get("/v1/me")).rejects.toMatchObject({ status: 401 });
});
