import { expect } from "vitest";
import { createCurrentShift } from "../../support/scenarios";
import { buildTimes, createFebruarySeries } from "../../support/schedule";
import { test } from "../../support/server-test";

test.for(["06:00", "05:59"])(
  "refuses a shift from 06:00 that ends at %s",
  async (endTime, { server }) => {
    await expect(
      createCurrentShift(server, { shift: buildTimes("06:00", endTime) }),
    ).rejects.toMatchObject({
      status: 400,
      details: { issues: [{ field: "end", rule: "end_not_after_start" }] },
    });
  },
);

test.for([0, 9])(
  "refuses a series that repeats every %i weeks",
  async (intervalWeeks, { server }) => {
    await expect(
      createFebruarySeries(server, { intervalWeeks }),
    ).rejects.toMatchObject({
      status: 400,
      details: { issues: [{ field: "recurrence.intervalWeeks" }] },
    });
  },
);
