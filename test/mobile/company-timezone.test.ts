import { fireEvent, screen } from "@testing-library/react-native";
import { createTestServer, openApp } from "../support/mobile/app";
import { pressButton, pressControl } from "../support/mobile/interactions";
import { createCurrentShift, createTestCompany } from "../support/scenarios";

async function submitNewTimezone() {
  const server = await createTestServer();
  const { owner } = await createTestCompany(server);
  await openApp(server, owner);
  await pressButton("Settings");
  await pressButton("Company details");
  await pressButton("Time zone");
  // A query by role takes seconds among hundreds of rows.
  fireEvent.press(await screen.findByText("Europe/Lisbon"));
  await pressButton("Save changes");
  return owner;
}

test("warns before it saves a new time zone", async () => {
  const owner = await submitNewTimezone();

  expect(
    await screen.findByText(/Existing shifts don’t move/),
  ).toBeOnTheScreen();
  expect((await owner.get("")).timezone).toBe("Europe/Berlin");
});

test("saves a new time zone once the warning is confirmed", async () => {
  const owner = await submitNewTimezone();

  await pressButton("Save anyway");

  await screen.findByText("Changes saved");
  expect((await owner.get("")).timezone).toBe("Europe/Lisbon");
});

test.each(["Today", "Schedule"])(
  "names the company's time zone on a manager's %s tab when the phone is in another",
  async (tabName) => {
    const server = await createTestServer();
    const { owner } = await createCurrentShift(server);
    await openApp(server, owner, {
      deviceLocale: { timezone: "Europe/London" },
    });

    await pressControl("tab", tabName);

    expect(
      await screen.findByText(/time zone, Europe\/Berlin/),
    ).toBeOnTheScreen();
  },
);
