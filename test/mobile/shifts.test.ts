import { screen, waitFor } from "@testing-library/react-native";
import { createTestDamageReport } from "../support/damage-reports";
import { createTestServer, openApp } from "../support/mobile/app";
import {
  pickDateOrTime,
  pressButton,
  pressControl,
} from "../support/mobile/interactions";
import { createCompletedVisit } from "../support/portal";
import {
  createCurrentShift,
  createStaffedCompany,
  createTestShift,
  signInAsCleaner,
} from "../support/scenarios";
import {
  buildTimes,
  createFebruarySeries,
  getDayOfMonth,
  insertAbsence,
  listShifts,
} from "../support/schedule";
import { toBerlinInstant } from "../support/times";

async function openNewShift(server, owner) {
  const device = await openApp(server, owner);
  await pressControl("tab", "Schedule");
  await pressButton("New shift");
  return device;
}

async function fillNewShift(cleanerName = /Ana Horvat/) {
  const server = await createTestServer();
  const { owner } = await createStaffedCompany(server);
  const device = await openNewShift(server, owner);
  await pressButton(/^Site/);
  await pressControl("radio", /Lumen Offices/);
  await pressButton(/^Cleaners/);
  await pressControl("checkbox", cleanerName);
  await pressButton("Done");
  return { owner, device };
}

async function openShift(server, owner, day = "Mon 11 Jan") {
  const device = await openApp(server, owner);
  await pressControl("tab", "Schedule");
  await pressButton(new RegExp(`^Lumen Offices, Ana Horvat, ${day}, 06:00`));
  return device;
}

/** Opens Monday 15 February of a series on Mondays and Wednesdays. */
async function openSeriesShift(arrange) {
  const server = await createTestServer();
  const scenario = await createFebruarySeries(server);
  await arrange?.(scenario);
  server.clock.setTime(toBerlinInstant("05:00", "2027-02-15"));
  await openShift(server, scenario.owner, "Mon 15 Feb");
  return scenario;
}

test("asks for a site and a cleaner", async () => {
  const server = await createTestServer();
  await openNewShift(server, (await createStaffedCompany(server)).owner);

  await pressButton("Create shift");

  expect(await screen.findByText("Please fill this in.")).toBeOnTheScreen();
  expect(screen.getByText("Choose at least one.")).toBeOnTheScreen();
});

test("shows who is busy, absent and free in the picker", async () => {
  const server = await createTestServer();
  const { owner } = await createCurrentShift(server);
  await insertAbsence(
    server,
    await signInAsCleaner(server, owner, { name: "Ivan Babić" }),
  );
  await openNewShift(server, owner);

  await pressButton(/^Cleaners/);

  expect(
    await screen.findByRole("checkbox", { name: "Ana Horvat" }),
  ).toHaveTextContent(/Busy · Lumen Offices, 06:00–08:00/);
  expect(
    screen.getByRole("checkbox", { name: "Ivan Babić" }),
  ).toHaveTextContent(/Sick/);
  expect(
    screen.getByRole("checkbox", { name: /Marta Kovač/ }),
  ).toHaveTextContent(/Free/);
});

test("lets an owner assign themselves", async () => {
  const { owner } = await fillNewShift(/Marta Kovač \(you\)/);

  await pressButton("Create shift");

  await screen.findByText("1 shift created");
  expect(await listShifts(owner)).toMatchObject([
    { cleanerIds: [owner.memberId] },
  ]);
});

test("ends on the next day if the end is before the start", async () => {
  const { owner } = await fillNewShift();
  await pickDateOrTime(/^End/, "06:00");
  await pickDateOrTime(/^Start/, "22:00");

  await pressButton("Create shift");

  await screen.findByText("1 shift created");
  expect(await listShifts(owner)).toMatchObject([
    buildTimes("22:00", "06:00", "2027-01-11", "2027-01-12"),
  ]);
});

test("creates as many shifts as the button counts", async () => {
  const { owner } = await fillNewShift();
  await pickDateOrTime(/^Date/, "2027-02-02");
  await pressControl("switch", "Repeat");
  await pressControl("checkbox", "Thu");
  await pressButton(/^How often/);
  await pressControl("radio", "Every 2 weeks");
  await pickDateOrTime(/^Until/, "2027-02-28");

  await pressButton("Create 4 shifts");

  await screen.findByText("4 shifts created");
  expect((await listShifts(owner)).map(getDayOfMonth)).toEqual([2, 4, 16, 18]);
});

test("refuses a series that ends before it starts", async () => {
  await fillNewShift();
  await pressControl("switch", "Repeat");
  await pickDateOrTime(/^Until/, "2027-01-10");

  await pressButton("Create shift");

  expect(
    await screen.findByText("The end can’t be before the start."),
  ).toBeOnTheScreen();
});

test("saves one shift with the latest input after a lost response", async () => {
  const { owner, device } = await fillNewShift();
  device.isResponseLost.set(true);
  await pressButton("Create shift");
  await screen.findByText(/No answer from the server/);
  device.isResponseLost.set(false);
  await pickDateOrTime(/^End/, "12:00");

  await pressButton("Create shift");

  await screen.findByText("1 shift created");
  expect(await listShifts(owner)).toMatchObject([buildTimes("07:00", "12:00")]);
});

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

test("restores all future shifts after canceling them", async () => {
  await openSeriesShift();
  await pressButton("Cancel shift");
  await pressButton("This and all future shifts");
  await pressButton("Restore shift");

  await pressButton("This and all future shifts");

  expect(await screen.findByText("4 shifts restored")).toBeOnTheScreen();
});

test("names the conflict that prevents a restore", async () => {
  await openSeriesShift(async ({ owner, site, cleaner, shiftsByDay }) => {
    await owner.post(`/shifts/${shiftsByDay[15].id}/cancel`);
    await createTestShift(
      owner,
      site,
      [cleaner],
      buildTimes("07:00", "09:00", "2027-02-15"),
    );
  });
  await pressButton("Restore shift");

  await pressButton("Only this shift");

  expect(
    await screen.findByText("Ana Horvat already has a shift"),
  ).toBeOnTheScreen();
});

test("shows the entry, finish note, damage and checklist of a completed shift", async () => {
  const server = await createTestServer();
  const { owner, cleaner, shift } = await createCurrentShift(server, {
    site: { checklist: ["Washrooms"] },
  });
  const timeEntry = await cleaner.clockIn(shift.id);
  await createTestDamageReport(server, cleaner, shift);
  server.clock.setTime(toBerlinInstant("07:58"));
  await cleaner.clockOut(timeEntry.id, { finishNote: "Low on paper towels" });

  await openShift(server, owner);

  expect(
    await screen.findByRole("button", { name: /06:00–07:58/ }),
  ).toBeOnTheScreen();
  expect(
    await screen.findByRole("button", { name: /Cracked glass panel/ }),
  ).toBeOnTheScreen();
  expect(screen.getByText("Low on paper towels")).toBeOnTheScreen();
  expect(screen.getByText("Washrooms")).toBeOnTheScreen();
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

test("acknowledges a low rating", async () => {
  const server = await createTestServer();
  const { owner, contact, shift } = await createCompletedVisit(server);
  await contact.put(`/portal/visits/${shift.id}/rating`, { stars: 2 });
  await openShift(server, owner);

  await pressButton("Mark as seen");

  expect(await screen.findByText("Seen")).toBeOnTheScreen();
});

test("shares a completed visit as PDF", async () => {
  const server = await createTestServer();
  const device = await openShift(
    server,
    (await createCompletedVisit(server)).owner,
  );

  await pressButton("Share visit as PDF");

  await waitFor(() =>
    expect(device.documents.sharedFile.get()).toMatchObject({
      mimeType: "application/pdf",
    }),
  );
});
