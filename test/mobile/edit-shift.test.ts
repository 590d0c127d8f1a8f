import { screen } from "@testing-library/react-native";
import { createTestServer } from "../support/mobile/app";
import {
  pickDateOrTime,
  pressButton,
  pressControl,
} from "../support/mobile/interactions";
import {
  openSeriesShift,
  openSeriesShiftBeforeConflict,
  openShift,
} from "../support/mobile/shifts";
import { completeShift, createCurrentShift } from "../support/scenarios";
import { buildTimes, getDayOfMonth, listShifts } from "../support/schedule";

async function saveAsSeries(untilDate) {
  await pressControl("switch", "Repeat");
  await pressControl("checkbox", "Thu");
  await pickDateOrTime(/^Until/, untilDate);
  await pressButton("Save changes");
  await screen.findByText(/^The shift now repeats/);
}

test("an edit of all future shifts says how many were left alone", async () => {
  await openSeriesShift(({ owner, shiftsByDay }) =>
    owner.patch(
      `/shifts/${shiftsByDay[22].id}`,
      buildTimes("10:00", "12:00", "2027-02-22"),
    ),
  );
  await pressButton("Edit shift");
  await pickDateOrTime(/^Start/, "07:00");
  await pressButton("Save changes");

  await pressButton("This and all future shifts");

  expect(
    await screen.findByText("3 shifts changed. 1 was left as it is."),
  ).toBeOnTheScreen();
});

test("an edit of one shift leaves the next one unchanged", async () => {
  const { owner } = await openSeriesShift();
  await pressButton("Edit shift");
  await pickDateOrTime(/^Date/, "2027-02-16");
  await pressButton("Save changes");

  await pressButton("Only this shift");

  await screen.findByText("1 shift changed");
  expect((await listShifts(owner)).map(getDayOfMonth)).toEqual([
    1, 3, 8, 10, 16, 17, 22, 24,
  ]);
});

test("new weekdays apply from the chosen shift, and the overview shows its replacement", async () => {
  const { owner } = await openSeriesShift();
  await pressButton("Edit shift");
  for (const weekday of ["Mon", "Tue", "Wed", "Thu"]) {
    await pressControl("checkbox", weekday);
  }
  await pressButton("Save changes");

  await pressButton("This and all future shifts");

  expect(
    await screen.findByText(/Tuesday,? 16 February 2027/),
  ).toBeOnTheScreen();
  expect((await listShifts(owner)).map(getDayOfMonth)).toEqual([
    1, 3, 8, 10, 16, 18, 23, 25,
  ]);
});

test("extends a shift that has started", async () => {
  const server = await createTestServer();
  const { owner, cleaner, shift } = await createCurrentShift(server);
  await cleaner.clockIn(shift.id);
  await openShift(server, owner);
  await pressButton("Edit shift");
  await pickDateOrTime(/^End/, "09:00");

  await pressButton("Save changes");

  expect(await screen.findByText("06:00–09:00")).toBeOnTheScreen();
});

test("turns a single shift into a series", async () => {
  const server = await createTestServer();
  const { owner } = await createCurrentShift(server);
  await openShift(server, owner);
  await pressButton("Edit shift");

  await saveAsSeries("2027-01-21");

  expect((await listShifts(owner)).map(getDayOfMonth)).toEqual([
    11, 14, 18, 21,
  ]);
});

test("starts a series from a completed shift", async () => {
  const server = await createTestServer();
  const { owner, cleaner, shift } = await createCurrentShift(server);
  await completeShift(server, cleaner, shift);
  await openShift(server, owner);
  await pressButton("Edit shift");

  await saveAsSeries("2027-01-18");

  expect((await listShifts(owner)).map(({ status }) => status)).toEqual([
    "completed",
    "scheduled",
    "scheduled",
  ]);
});

test("starts a series on the new weekday of a shift that moves in the same edit", async () => {
  const server = await createTestServer();
  const { owner } = await createCurrentShift(server);
  await openShift(server, owner);
  await pressButton("Edit shift");
  await pickDateOrTime(/^Date/, "2027-01-12");

  await saveAsSeries("2027-01-21");

  expect((await listShifts(owner)).map(getDayOfMonth)).toEqual([
    12, 14, 19, 21,
  ]);
});

test("extends a started shift that becomes a series in the same edit", async () => {
  const server = await createTestServer();
  const { owner, cleaner, shift } = await createCurrentShift(server);
  await cleaner.clockIn(shift.id);
  await openShift(server, owner);
  await pressButton("Edit shift");
  await pickDateOrTime(/^End/, "09:00");

  await saveAsSeries("2027-01-14");

  expect(await listShifts(owner)).toMatchObject([
    buildTimes("06:00", "09:00"),
    buildTimes("06:00", "09:00", "2027-01-14"),
  ]);
});

test("saves an edit of one shift after a later one of its series overlaps", async () => {
  await openSeriesShiftBeforeConflict();
  await pressButton("Edit shift");
  await pickDateOrTime(/^Start/, "08:00");
  await pressButton("Save changes");
  await pressButton("This and all future shifts");
  await screen.findByText("Ana Horvat already has a shift");

  await pressButton("Save changes");
  await pressButton("Only this shift");

  expect(await screen.findByText("1 shift changed")).toBeOnTheScreen();
});
