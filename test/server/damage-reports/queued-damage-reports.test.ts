import { expect } from "vitest";
import { createTestDamageReport } from "../../support/damage-reports";
import { createCurrentShift, createTestSite } from "../../support/scenarios";
import { test } from "../../support/server-test";
import { buildQueuedEvent } from "../../support/time-entries";
import { toBerlinInstant } from "../../support/times";

const OCCURRED_AT = toBerlinInstant("07:00");

function syncReportAfterFiveDays(server, cleaner, shift, overrides) {
  server.clock.setTime(toBerlinInstant("09:00", "2027-01-16"));
  return createTestDamageReport(server, cleaner, shift, {
    ...buildQueuedEvent(server, OCCURRED_AT),
    ...overrides,
  });
}

test.for([
  {},
  { shiftId: null },
  { sentAt: undefined, offlineQueued: undefined },
])(
  "keeps the time of a report that arrives after the cleaner's access ended, given %j",
  async (overrides, { server }) => {
    const { cleaner, shift } = await createCurrentShift(server);

    expect(
      await syncReportAfterFiveDays(server, cleaner, shift, overrides),
    ).toMatchObject({ occurredAt: OCCURRED_AT, offlineQueued: true });
  },
);

test("accepts a report from a cleaner who has since been unassigned", async ({
  server,
}) => {
  const { owner, cleaner, shift } = await createCurrentShift(server);
  await owner.patch(`/shifts/${shift.id}`, { cleanerIds: [] });

  expect((await syncReportAfterFiveDays(server, cleaner, shift)).shiftId).toBe(
    shift.id,
  );
});

test("accepts a report for a site that has since been archived", async ({
  server,
}) => {
  const { owner, cleaner, shift, site } = await createCurrentShift(server);
  await owner.delete(`/sites/${site.id}`);

  expect((await syncReportAfterFiveDays(server, cleaner, shift)).siteId).toBe(
    site.id,
  );
});

test("keeps a report with its site when the shift has moved to another", async ({
  server,
}) => {
  const { owner, cleaner, client, shift, site } =
    await createCurrentShift(server);
  const otherSite = await createTestSite(owner, client);
  await owner.patch(`/shifts/${shift.id}`, { siteId: otherSite.id });

  expect(await syncReportAfterFiveDays(server, cleaner, shift)).toMatchObject({
    siteId: site.id,
    shiftId: null,
  });
});

test("refuses a report for a site at which the moved shift never was", async ({
  server,
}) => {
  const { owner, cleaner, client, shift } = await createCurrentShift(server);
  const newSite = await createTestSite(owner, client);
  const unrelatedSite = await createTestSite(owner, client);
  await owner.patch(`/shifts/${shift.id}`, { siteId: newSite.id });

  await expect(
    syncReportAfterFiveDays(server, cleaner, {
      ...shift,
      siteId: unrelatedSite.id,
    }),
  ).rejects.toMatchObject({ status: 404 });
});

test("accepts a report queued before the member's deactivation", async ({
  server,
}) => {
  const { owner, cleaner, shift } = await createCurrentShift(server);
  server.clock.setTime(shift.end);
  await owner.delete(`/members/${cleaner.memberId}`);

  expect(
    (await syncReportAfterFiveDays(server, cleaner, shift)).occurredAt,
  ).toBe(OCCURRED_AT);
});

test("answers 404 to a report made after the member's deactivation", async ({
  server,
}) => {
  const { owner, cleaner, shift } = await createCurrentShift(server);
  await owner.delete(`/members/${cleaner.memberId}`);

  await expect(
    syncReportAfterFiveDays(server, cleaner, shift),
  ).rejects.toMatchObject({ status: 404 });
});

test.for(["0000", "1970", "9999"])(
  "corrects the time of a report from a phone in the year %s",
  async (year, { server }) => {
    const { cleaner, shift } = await createCurrentShift(server);
    server.clock.setTime(shift.end);

    const report = await createTestDamageReport(server, cleaner, shift, {
      occurredAt: `${year}-01-01T10:00:00Z`,
      sentAt: `${year}-01-01T11:00:00Z`,
    });

    expect(report.occurredAt).toBe(OCCURRED_AT);
  },
);
