import { expect } from "vitest";
import { createCurrentShift } from "../../support/scenarios";
import { test } from "../../support/server-test";
import {
  correctEntry,
  createClosedEntry,
  createManualEntry,
} from "../../support/time-entries";

const REJECTION = {
  status: 400,
  details: { issues: [{ field: "editReason" }] },
};

test("refuses a manual entry without a reason", async ({ server }) => {
  const { owner, shift } = await createCurrentShift(server);
  server.clock.setTime(shift.end);

  await expect(
    createManualEntry(owner, shift, { editReason: " " }),
  ).rejects.toMatchObject(REJECTION);
});

test.for(["accepted", "voided"])(
  "refuses the status %s without a reason",
  async (status, { server }) => {
    const { owner, timeEntry } = await createClosedEntry(server);

    await expect(
      correctEntry(owner, timeEntry, { status, editReason: undefined }),
    ).rejects.toMatchObject(REJECTION);
  },
);
