import { expect } from "vitest";
import { simulateOutbox } from "../../support/outbox-simulation/simulate-outbox";
import { test } from "../../support/server-test";

test("delivers 100 events once, in order and with their times, under every kind of fault", async ({
  server,
}) => {
  const { faultCounts, errorCounts } = await simulateOutbox(server, {
    shiftCount: 20,
    seed: 1,
  });

  expect(Object.values(faultCounts)).not.toContain(0);
  expect(errorCounts).toEqual({
    lostCount: 0,
    duplicatedCount: 0,
    outOfOrderCount: 0,
    wrongTimeCount: 0,
    rejectedCount: 0,
  });
});
