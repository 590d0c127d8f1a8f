import { expect } from "vitest";
import { createCurrentShift } from "../../support/scenarios";
import { test } from "../../support/server-test";
import {
  correctEntry,
  createClosedEntry,
  createManualEntry,
} from "../../support/time-entries";
import { toBerlinInstant } from "../../support/times";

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

test.for([undefined, "  "])(
  "refuses a corrected time whose reason is %j",
  async (editReason, { server }) => {
    const { owner, timeEntry } = await createClosedEntry(server);
    const clockOutAt = toBerlinInstant("08:20");

    await expect(
      correctEntry(owner, timeEntry, { clockOutAt, editReason }),
    ).rejects.toMatchObject(REJECTION);
  },
);

test("refuses to void an entry with a blank reason", async ({ server }) => {
  const { owner, timeEntry } = await createClosedEntry(server);

  await expect(
    correctEntry(owner, timeEntry, { status: "voided", editReason: "  " }),
  ).rejects.toMatchObject(REJECTION);
});
