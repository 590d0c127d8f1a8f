import { screen } from "@testing-library/react-native";
import { addFakeBilling, setPlanStatus } from "../support/billing";
import { createTestServer, openApp } from "../support/mobile/app";
import {
  pickDateOrTime,
  pressButton,
  pressControl,
} from "../support/mobile/interactions";
import {
  createCurrentShift,
  createStaffedCompany,
  signInAsCleaner,
} from "../support/scenarios";
import {
  buildTimes,
  getDayOfMonth,
  insertAbsence,
  listShifts,
} from "../support/schedule";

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

test("leaves one shift when Repeat is switched off after a series' lost response", async () => {
  const { owner, device } = await fillNewShift();
  await pressControl("switch", "Repeat");
  device.isResponseLost.set(true);
  await pressButton(/^Create \d+ shifts/);
  await screen.findByText(/No answer from the server/);
  device.isResponseLost.set(false);
  await pressControl("switch", "Repeat");

  await pressButton("Create shift");

  await screen.findByText("1 shift created");
  expect((await listShifts(owner)).map(getDayOfMonth)).toEqual([11]);
});

test("says before any input that an ended plan allows no new shift", async () => {
  const server = await createTestServer(addFakeBilling);
  const { owner } = await createStaffedCompany(server);
  await setPlanStatus(server, owner, "canceled");

  await openNewShift(server, owner);

  expect(
    await screen.findByText(/new shifts can’t be added. An owner/),
  ).toBeOnTheScreen();
});

test("leads an owner from the shift form to the ended plan", async () => {
  const server = await createTestServer(addFakeBilling);
  const { owner } = await createStaffedCompany(server);
  await setPlanStatus(server, owner, "canceled");
  await openNewShift(server, owner);

  await pressButton("View plan");

  expect(await screen.findByText("Email me a billing link")).toBeOnTheScreen();
});

test("returns to the site picker from the form for a new site", async () => {
  const server = await createTestServer();
  await openNewShift(server, (await createStaffedCompany(server)).owner);
  await pressButton(/^Site/);
  await pressButton(/^Add (a )?site/);
  await screen.findByRole("button", { name: "Save site" });

  await pressButton("Close");

  expect(
    await screen.findByRole("radio", { name: /Lumen Offices/ }),
  ).toBeOnTheScreen();
});
