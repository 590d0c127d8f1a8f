import { expect } from "vitest";
import { listActivityEventRows } from "../../support/activity-events";
import {
  createCurrentShift,
  createStaffedCompany,
  createTestCompany,
  signInAsManager,
} from "../../support/scenarios";
import { test } from "../../support/server-test";

function updateCompany(user, changes) {
  return user.patch(`/v1/companies/${user.companyId}`, changes);
}

test("stores every setting", async ({ server }) => {
  const { company, owner } = await createTestCompany(server);
  const changes = {
    name: "Sjaj d.o.o.",
    phone: "+385915550142",
    country: "HR",
    currency: "CHF",
    timezone: "Europe/Zagreb",
    defaultLanguage: "hr",
    breaksCountAsWork: false,
    nightStartTime: "23:00",
    nightEndTime: "05:00",
    maxTravelMinutes: 0,
  };

  await updateCompany(owner, changes);

  expect(await owner.get(`/v1/companies/${company.id}`)).toEqual({
    ...company,
    ...changes,
  });
});

test("ignores a key that is not a setting", async ({ server }) => {
  const { company, owner } = await createTestCompany(server);

  expect(await updateCompany(owner, { planStatus: "past_due" })).toEqual(
    company,
  );
});

test("reads a national phone number in the country of the same request", async ({
  server,
}) => {
  const { owner } = await createTestCompany(server);

  const company = await updateCompany(owner, {
    country: "HR",
    phone: "091 555 0142",
  });

  expect(company.phone).toBe("+385915550142");
});

test("converts no amount when the currency changes", async ({ server }) => {
  const { owner, site } = await createStaffedCompany(server, {
    site: { pricePerVisit: "80.00" },
  });

  await updateCompany(owner, { currency: "GBP" });

  expect((await owner.get(`/sites/${site.id}`)).pricePerVisit).toBe("80.00");
});

test("keeps the instants of shifts when the time zone changes", async ({
  server,
}) => {
  const { owner, shift } = await createCurrentShift(server);

  await updateCompany(owner, { timezone: "Europe/Lisbon" });

  expect(await owner.get(`/shifts/${shift.id}`)).toMatchObject({
    start: shift.start,
    end: shift.end,
  });
});

test("logs only the settings that changed", async ({ server }) => {
  const { owner } = await createTestCompany(server);

  await updateCompany(owner, {
    nightStartTime: "22:00",
    nightEndTime: "05:00",
  });

  expect(await listActivityEventRows(server, "company.updated")).toMatchObject([
    {
      details: {
        changes: [{ field: "nightEndTime", before: "06:00", after: "05:00" }],
      },
    },
  ]);
});

test.for([
  ["name", " "],
  ["phone", "12"],
  ["timezone", "Europe/Atlantis"],
  ["nightStartTime", "25:00"],
  ["nightEndTime", "22:00"],
  ["maxTravelMinutes", -1],
])("refuses the %s %j", async ([field, value], { server }) => {
  const { owner } = await createTestCompany(server);

  await expect(updateCompany(owner, { [field]: value })).rejects.toMatchObject({
    status: 400,
    details: { issues: [{ field }] },
  });
});

test("refuses a manager", async ({ server }) => {
  const { owner } = await createTestCompany(server);
  const manager = await signInAsManager(server, owner, { financeAccess: true });

  await expect(updateCompany(manager, { name: "Sjaj" })).rejects.toMatchObject({
    status: 403,
  });
});
