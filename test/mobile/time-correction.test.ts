import { screen } from "@testing-library/react-native";
import { buildBreak } from "../support/breaks";
import { createTestServer } from "../support/mobile/app";
import {
  pickDateOrTime,
  pressButton,
  pressControl,
} from "../support/mobile/interactions";
import { openMoreMenuItem } from "../support/mobile/more-menu";
import { completeShift, createCurrentShift } from "../support/scenarios";
import {
  correctEntry,
  createClosedEntry,
  createManualEntry,
  createOpenEntry,
  syncOfflineEntry,
} from "../support/time-entries";
import { toBerlinInstant } from "../support/times";

async function openCorrectionSheet(server, owner, rowName = /Ana Horvat/) {
  await openMoreMenuItem(server, owner, "Attendance");
  await pressButton(rowName);
  await pressButton("Correct time");
}

/** Saves the sheet with a preset reason and returns the stored entry. */
async function saveCorrection(owner, timeEntry) {
  await pressControl("radio", "No phone");
  await pressButton(/^Save/);
  await screen.findByText("Correction saved");
  return owner.get(`/time-entries/${timeEntry.id}`);
}

test("keeps the seconds of the clock-in when the clock-out is corrected", async () => {
  const server = await createTestServer();
  const { owner, cleaner, shift } = await createCurrentShift(server);
  const timeEntry = await completeShift(server, cleaner, shift, {
    clockInAt: toBerlinInstant("06:00:41"),
  });
  await openCorrectionSheet(server, owner);

  await pickDateOrTime(/Clock out/, "07:45");

  expect(await saveCorrection(owner, timeEntry)).toMatchObject({
    clockInAt: toBerlinInstant("06:00:41"),
    clockOutAt: toBerlinInstant("07:45"),
  });
});

test("closes an open entry on the next day at a time after midnight", async () => {
  const server = await createTestServer();
  const { owner, timeEntry } = await createOpenEntry(server);
  server.clock.setTime(toBerlinInstant("09:00", "2027-01-12"));
  await openCorrectionSheet(server, owner);

  await pickDateOrTime("Set clock-out", "00:30");

  expect(await saveCorrection(owner, timeEntry)).toMatchObject({
    clockOutAt: toBerlinInstant("00:30", "2027-01-12"),
  });
});

test("offers the shift's date when an entry from 1970 is approved", async () => {
  const server = await createTestServer();
  const { owner, cleaner, shift } = await createCurrentShift(server);
  server.clock.setTime(toBerlinInstant("12:00"));
  const timeEntry = await syncOfflineEntry(server, cleaner, shift, {
    clockInAt: toBerlinInstant("06:00", "1970-01-02"),
    clockOutAt: toBerlinInstant("08:00", "1970-01-02"),
  });
  await openMoreMenuItem(server, owner, "Attendance");
  await pressButton("Review now");
  await pressButton(/Ana Horvat/);

  await pressButton("Approve");

  expect(await saveCorrection(owner, timeEntry)).toMatchObject({
    status: "accepted",
    clockInAt: shift.start,
    clockOutAt: shift.end,
  });
});

test("moves both times when the date is corrected", async () => {
  const server = await createTestServer();
  const { owner, timeEntry } = await createClosedEntry(server);
  await openCorrectionSheet(server, owner);

  await pickDateOrTime(/^Date/, "2027-01-10");

  expect(await saveCorrection(owner, timeEntry)).toMatchObject({
    clockInAt: toBerlinInstant("06:00", "2027-01-10"),
    clockOutAt: toBerlinInstant("08:00", "2027-01-10"),
  });
});

test("adds a break", async () => {
  const server = await createTestServer();
  const { owner, timeEntry } = await createClosedEntry(server);
  await openCorrectionSheet(server, owner);

  await pressButton("Add break");
  await pickDateOrTime(/Break from/, "07:00");
  await pickDateOrTime(/Until/, "07:20");

  expect(await saveCorrection(owner, timeEntry)).toMatchObject({
    breaks: [
      { startAt: toBerlinInstant("07:00"), endAt: toBerlinInstant("07:20") },
    ],
  });
});

test("removes a break", async () => {
  const server = await createTestServer();
  const { owner, timeEntry } = await createClosedEntry(server);
  await correctEntry(owner, timeEntry, {
    breaks: [buildBreak("07:00", "07:20")],
  });
  await openCorrectionSheet(server, owner);

  await pressButton("Remove break 1");

  expect(await saveCorrection(owner, timeEntry)).toMatchObject({ breaks: [] });
});

test("requires a reason", async () => {
  const server = await createTestServer();
  const { owner } = await createClosedEntry(server);
  await openCorrectionSheet(server, owner);
  await pressControl("radio", "Other");

  await pressButton("Save correction");

  expect(await screen.findByText("Please fill this in.")).toBeOnTheScreen();
});

test("refuses a clock-out in the future", async () => {
  const server = await createTestServer();
  const { owner } = await createClosedEntry(server);
  await openCorrectionSheet(server, owner);
  await pickDateOrTime(/Clock out/, "14:00");

  await pressButton("Save correction");

  expect(
    await screen.findByText("This time is in the future."),
  ).toBeOnTheScreen();
});

test("names the entry that a correction overlaps", async () => {
  const server = await createTestServer();
  const { owner, shift } = await createClosedEntry(server);
  await createManualEntry(owner, shift, {
    clockInAt: toBerlinInstant("09:00"),
    clockOutAt: toBerlinInstant("10:00"),
  });
  await openCorrectionSheet(server, owner, /06:00–08:00/);
  await pickDateOrTime(/Clock out/, "09:30");
  await pressControl("radio", "No phone");

  await pressButton("Save correction");

  expect(
    await screen.findByText("Lumen Offices · Mon 11 Jan, 09:00–10:00"),
  ).toBeOnTheScreen();
});
