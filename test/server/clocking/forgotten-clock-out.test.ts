import { expect } from "vitest";
import { listFinishEmails } from "../../support/emails";
import { createCurrentShift, createTestShift } from "../../support/scenarios";
import { buildTimes } from "../../support/schedule";
import { test } from "../../support/server-test";
import {
  buildQueuedEvent,
  createOpenEntry,
  runJobsAt,
} from "../../support/time-entries";
import { toBerlinInstant } from "../../support/times";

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

test("sends the finish notice with the real time once a clock-out replaces the auto-close", async ({
  server,
}) => {
  const { cleaner, client, timeEntry } = await createOpenEntry(server);
  await runJobsAt(server, "19:00");

  await cleaner.clockOut(
    timeEntry.id,
    buildQueuedEvent(server, toBerlinInstant("08:40")),
  );

  expect(await listFinishEmails(server, client)).toMatchObject([
    { text: expect.stringContaining("Finished: 08:40") },
  ]);
});
