import { expect } from "vitest";
import {
  createCompanyWithSubstitute,
  createTestAbsence,
} from "../../support/absences";
import {
  createStaffedCompany,
  createTestCompany,
  createTestShift,
  signIn,
} from "../../support/scenarios";
import { test } from "../../support/server-test";

async function createAbsenceWithTeammate(server) {
  const {
    owner,
    site,
    cleaner,
    substitute: teammate,
  } = await createCompanyWithSubstitute(server);
  const shift = await createTestShift(owner, site, [cleaner, teammate]);
  const absence = await createTestAbsence(owner, cleaner);
  return { cleaner, teammate, shift, absence };
}

test("omits an absence from a teammate's list", async ({ server }) => {
  const { cleaner, teammate } = await createAbsenceWithTeammate(server);

  const { items } = await teammate.get(
    `/absences?memberId=${cleaner.memberId}`,
  );

  expect(items).toEqual([]);
});

test("omits an absence from a teammate's view of their shared shift", async ({
  server,
}) => {
  const { teammate, shift } = await createAbsenceWithTeammate(server);

  const teammateShift = await teammate.get(`/shifts/${shift.id}`);

  expect(JSON.stringify(teammateShift)).not.toMatch(/sick|absen/);
});

test("answers 404 to a teammate who requests an absence", async ({
  server,
}) => {
  const { teammate, absence } = await createAbsenceWithTeammate(server);

  await expect(teammate.get(`/absences/${absence.id}`)).rejects.toMatchObject({
    status: 404,
  });
});

test("answers 404 to a teammate's sick report that reuses an absence's id", async ({
  server,
}) => {
  const { teammate, absence } = await createAbsenceWithTeammate(server);

  await expect(
    createTestAbsence(teammate, teammate, { id: absence.id }),
  ).rejects.toMatchObject({ status: 404 });
});

test("refuses the list of absences to a portal contact", async ({ server }) => {
  const { client } = await createStaffedCompany(server);
  const contact = await signIn(server, client.contactEmail);

  await expect(contact.get("/absences")).rejects.toMatchObject({ status: 403 });
});

test("refuses an absence for another company's member", async ({ server }) => {
  const { cleaner } = await createStaffedCompany(server);
  const { owner: otherOwner } = await createTestCompany(server);

  await expect(createTestAbsence(otherOwner, cleaner)).rejects.toMatchObject({
    status: 404,
  });
});
