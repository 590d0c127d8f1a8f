import { screen } from "@testing-library/react-native";
import { createTestServer, openApp } from "../support/mobile/app";
import { pressButton, pressControl } from "../support/mobile/interactions";
import { createCurrentShift, createTestShift } from "../support/scenarios";
import { buildTimes } from "../support/schedule";

function createEndingSeries(server) {
  return createCurrentShift(server, {
    shift: { recurrence: { weekdays: [1], untilDate: "2027-01-18" } },
  });
}

async function openConflictingExtension() {
  const server = await createTestServer();
  const { owner, site, cleaner } = await createEndingSeries(server);
  await createTestShift(
    owner,
    site,
    [cleaner],
    buildTimes("07:00", "09:00", "2027-03-01"),
  );
  await openApp(server, owner);
  await pressButton("Extend");
}

test("extends an ending series by the chosen period", async () => {
  const server = await createTestServer();
  const { owner, shift } = await createEndingSeries(server);
  await openApp(server, owner);
  await pressButton("Extend");
  await pressControl("radio", "6 months");

  await pressButton("Extend series");

  await screen.findByText("Nothing needs your attention");
  expect(await owner.get(`/shifts/${shift.id}`)).toMatchObject({
    recurrence: { untilDate: "2027-07-18" },
  });
});

test("names the conflict when an extension overlaps another shift", async () => {
  await openConflictingExtension();

  await pressButton("Extend series");

  expect(
    await screen.findByText("Ana Horvat already has a shift"),
  ).toBeOnTheScreen();
});

test("drops the conflict of an extension when another period is chosen", async () => {
  await openConflictingExtension();
  await pressButton("Extend series");
  await screen.findByText("Ana Horvat already has a shift");

  await pressControl("radio", "1 month");

  expect(
    screen.queryByText("Ana Horvat already has a shift"),
  ).not.toBeOnTheScreen();
});
