import { deliverDueNotifications } from "@tidyshift/server/modules/notifications/notifications.jobs";
import { expect } from "vitest";
import { createApiClient, sendRequest } from "../../support/api-client";
import { listEmailsTo, readInviteCode } from "../../support/emails";
import { uploadTestPhoto } from "../../support/photos";
import {
  countRowsByTable,
  createPopulatedCompany,
  insertActivityEvents,
} from "../../support/populated-company";
import { createCompletedVisit, createSharedPath } from "../../support/portal";
import {
  createCurrentShift,
  createStaffedCompany,
  createTestCompany,
  createTestMember,
  signIn,
} from "../../support/scenarios";
import { test } from "../../support/server-test";

function deleteCompany(owner, confirmationName = "Blistavo d.o.o.") {
  return owner.delete(`?${new URLSearchParams({ confirmationName })}`);
}

async function listNonEmptyTables(server) {
  const rowCounts = await countRowsByTable(server);
  return Object.keys(rowCounts).filter((tableName) => rowCounts[tableName] > 0);
}

test("leaves no row in any table and no photo", async ({ server }) => {
  const { owner } = await createPopulatedCompany(server);
  expect(await listNonEmptyTables(server)).toEqual(
    Object.keys(await countRowsByTable(server)),
  );
  expect(server.photoStore.files.size).toBeGreaterThan(0);

  await deleteCompany(owner);
  await server.runJobs();

  expect(await listNonEmptyTables(server)).toEqual([]);
  expect(server.photoStore.files.size).toBe(0);
});

test("keeps every row and photo of another company", async ({ server }) => {
  await createPopulatedCompany(server, "Other");
  const expectedRowCounts = await countRowsByTable(server);
  const expectedPaths = [...server.photoStore.files.keys()];
  const { owner } = await createPopulatedCompany(server);

  await deleteCompany(owner);
  await server.runJobs();

  expect(await countRowsByTable(server)).toEqual(expectedRowCounts);
  expect([...server.photoStore.files.keys()]).toEqual(expectedPaths);
});

test("refuses a confirmation that is not the company's name", async ({
  server,
}) => {
  const { owner, company } = await createTestCompany(server);

  await expect(deleteCompany(owner, "Blistavo")).rejects.toMatchObject({
    status: 422,
    code: "confirmation_mismatch",
  });
  expect(await owner.get("")).toEqual(company);
});

test("ends a member's access before the rows are removed", async ({
  server,
}) => {
  const { owner, cleaner } = await createStaffedCompany(server);

  await deleteCompany(owner);

  await expect(cleaner.get("/sites")).rejects.toMatchObject({ status: 404 });
  expect(await cleaner.get("/v1/me")).toMatchObject({ memberships: [] });
});

test("ends a shared link before the rows are removed", async ({ server }) => {
  const scenario = await createCompletedVisit(server);
  const path = await createSharedPath(server, scenario, {
    shiftId: scenario.shift.id,
  });

  await deleteCompany(scenario.owner);

  expect(await sendRequest(server, "GET", path)).toMatchObject({ status: 404 });
});

test("ends an invite before the rows are removed", async ({ server }) => {
  const { owner } = await createTestCompany(server);
  const inviteCode = await readInviteCode(
    server,
    (await createTestMember(owner)).email,
  );

  await deleteCompany(owner);

  await expect(
    createApiClient(server).post("/v1/auth/invites/accept", { inviteCode }),
  ).rejects.toMatchObject({ code: "invalid_invite" });
});

test("sends none of the queued notifications", async ({ server }) => {
  const { owner } = await createTestCompany(server);
  const member = await createTestMember(owner);

  await deleteCompany(owner);
  await deliverDueNotifications(server);

  expect(listEmailsTo(server, member.email)).toEqual([]);
});

test("keeps a user who belongs to another company signed in", async ({
  server,
}) => {
  const { owner, cleaner } = await createStaffedCompany(server);
  const { company } = await createTestCompany(server, {
    name: "Other",
    ownerEmail: cleaner.email,
  });

  await deleteCompany(owner);
  await server.runJobs();

  expect(await cleaner.get("/v1/me")).toMatchObject({
    memberships: [{ companyId: company.id }],
  });
});

test("removes a large company over several runs", async ({ server }) => {
  const { owner, company } = await createTestCompany(server);
  await insertActivityEvents(server, company.id, 51_000);
  await deleteCompany(owner);

  await server.runJobs();
  expect(await listNonEmptyTables(server)).toContain("activity_event");
  await server.runJobs();

  expect(await listNonEmptyTables(server)).toEqual([]);
});

test("leaves no file of a photo that was being uploaded", async ({
  server,
}) => {
  const { owner, cleaner } = await createStaffedCompany(server);
  const { writeFile } = server.photoStore;
  let deletion;
  server.photoStore.writeFile = async (key, bytes) => {
    deletion ??= deleteCompany(owner).then(server.runJobs);
    await deletion;
    await writeFile(key, bytes);
  };

  await expect(uploadTestPhoto(cleaner)).rejects.toMatchObject({ status: 401 });

  expect(server.photoStore.files.size).toBe(0);
});

test("ends a client contact's access before the rows are removed", async ({
  server,
}) => {
  const { owner, contact } = await createCompletedVisit(server);

  await deleteCompany(owner);

  await expect(contact.get("/portal/visits")).rejects.toMatchObject({
    status: 404,
  });
});

test("refuses a queued clock-in before the rows are removed", async ({
  server,
}) => {
  const { owner, cleaner, shift } = await createCurrentShift(server);

  await deleteCompany(owner);

  await expect(
    cleaner.clockIn(shift.id, { offlineQueued: true }),
  ).rejects.toMatchObject({ status: 404 });
});

test("keeps a user who is a client contact of another company signed in", async ({
  server,
}) => {
  const { owner, cleaner } = await createStaffedCompany(server);
  const { company } = await createStaffedCompany(server, {
    company: { name: "Other" },
    client: { contactEmail: cleaner.email },
  });
  const contact = await signIn(server, cleaner.email);

  await deleteCompany(owner);
  await server.runJobs();

  expect(await contact.get("/v1/me")).toMatchObject({
    memberships: [{ companyId: company.id, role: "client" }],
  });
});
