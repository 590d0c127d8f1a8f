import { screen } from "@testing-library/react-native";
import { createTestServer, openApp } from "../support/mobile/app";
import {
  pickDateOrTime,
  pressButton,
  pressControl,
} from "../support/mobile/interactions";
import { createCurrentShift, createTestSite } from "../support/scenarios";
import { buildTimes, listShifts } from "../support/schedule";

/** Ana already works at Lumen Offices from 06:00 to 08:00. */
async function submitOverlappingShift() {
  const server = await createTestServer();
  const { owner, client, cleaner } = await createCurrentShift(server);
  const site = await createTestSite(owner, client, { name: "Vita Clinic" });
  await openApp(server, owner);
  await pressControl("tab", "Schedule");
  await pressButton("New shift");
  await pressButton(/^Site/);
  await pressControl("radio", /Vita Clinic/);
  await pressButton(/^Cleaners/);
  await pressControl("checkbox", /Ana Horvat/);
  await pressButton("Done");
  await pickDateOrTime(/^Start/, "07:00");
  await pickDateOrTime(/^End/, "10:00");
  await pressButton("Create shift");
  return { owner, site, cleaner };
}

test("rejects a cleaner's overlapping shift with an error that names the conflict", async () => {
  const { owner } = await submitOverlappingShift();

  expect(
    await screen.findByText("Ana Horvat already has a shift"),
  ).toBeOnTheScreen();
  expect(
    screen.getByText(/Lumen Offices, Mon 11 Jan, 06:00–08:00.*overlap by 1 h/),
  ).toBeOnTheScreen();
  expect(await listShifts(owner)).toHaveLength(1);
});

test("saves the same site and cleaner at the offered next free time", async () => {
  const { owner, site, cleaner } = await submitOverlappingShift();

  await pressButton("Move to 08:00–11:00");
  await pressButton("Create shift");

  await screen.findByText("1 shift created");
  expect((await listShifts(owner))[1]).toMatchObject({
    siteId: site.id,
    cleanerIds: [cleaner.memberId],
    ...buildTimes("08:00", "11:00"),
  });
});
