import { expect } from "vitest";
import { listFinishEmails } from "../../support/emails";
import { createCurrentShift, createTestShift } from "../../support/scenarios";
import { buildTimes } from "../../support/schedule";
import { test } from "../../support/server-test";
import { createOpenEntry } from "../../support/time-entries";
import { toBerlinInstant } from "../../support/times";

test.for([
  { nextClockIn: "08:30", expectedClockOut: "08:00" },
  { nextClockIn: "07:45", expectedClockOut: "07:45" },
])(
  "closes a forgotten entry at $expectedClockOut when the next clock-in is at $nextClockIn",
  async ({ nextClockIn, expectedClockOut }, { server }) => {
    const { owner, cleaner, shift, site } = await createCurrentShift(server);
    const nextShift = await createTestShift(owner, site, [cleaner], {
      start: toBerlinInstant("08:15"),
      end: toBerlinInstant("10:00"),
    });
    await cleaner.clockIn(shift.id);
    server.clock.setTime(toBerlinInstant(nextClockIn));

    await cleaner.clockIn(nextShift.id);

    const { ownTimeEntries } = await cleaner.get(`/shifts/${shift.id}`);
    expect(ownTimeEntries).toMatchObject([
      { clockOutAt: toBerlinInstant(expectedClockOut), flags: ["auto_closed"] },
    ]);
  },
);

test("closes an entry from after the shift's end at its own clock-in when the next shift starts", async ({
  server,
}) => {
  const { owner, cleaner, site, shift } = await createCurrentShift(server);
  const nextShift = await createTestShift(
    owner,
    site,
    [cleaner],
    buildTimes("08:30", "10:00"),
  );
  server.clock.setTime(toBerlinInstant("08:20"));
  const timeEntry = await cleaner.clockIn(shift.id);
  server.clock.setTime(nextShift.start);

  await cleaner.clockIn(nextShift.id);

  expect(await owner.get(`/time-entries/${timeEntry.id}`)).toMatchObject({
    clockOutAt: toBerlinInstant("08:20"),
    workedSeconds: 0,
  });
});

test("sends no finish notice for an entry that the next clock-in closed", async ({
  server,
}) => {
  const { owner, cleaner, client, site } = await createOpenEntry(server);
  const nextShift = await createTestShift(
    owner,
    site,
    [cleaner],
    buildTimes("08:30", "10:00"),
  );
  server.clock.setTime(nextShift.start);

  await cleaner.clockIn(nextShift.id);

  expect(await listFinishEmails(server, client)).toEqual([]);
});
