import { screen, waitFor } from "@testing-library/react-native";
import { createTestServer, openApp } from "../support/mobile/app";
import {
  fillField,
  pressButton,
  pressControl,
} from "../support/mobile/interactions";
import { openMoreMenuItem } from "../support/mobile/more-menu";
import { signIn, signInAsManager } from "../support/scenarios";
import { createOpenEntry } from "../support/time-entries";
import { toBerlinInstant } from "../support/times";

/** The cleaner reports damage at 06:47, from 60 m north of the site. */
async function submitDamageReport(server) {
  const { owner, cleaner, client } = await createOpenEntry(server);
  server.clock.setTime(toBerlinInstant("06:47"));
  await openApp(server, cleaner);
  await pressButton(/On site since/);
  await pressButton(/Report damage/);
  await pressButton("Take photo");
  await pressButton("Shutter");
  await pressButton("Use photo");
  await fillField("What is damaged?", "Cracked glass panel");
  await pressButton("Send report");
  await waitFor(async () =>
    expect((await owner.get("/damage-reports")).items).toHaveLength(1),
  );
  screen.unmount();
  return { owner, client };
}

async function expectReportInListAndDetail() {
  const row = await screen.findByRole("button", {
    name: /Cracked glass panel/,
  });
  expect(row).toHaveTextContent(/Lumen Offices · Today, 06:47/);
  expect(row).toHaveTextContent(/52\.5205, 13\.4050/);

  await pressButton(/Cracked glass panel/);
  expect(await screen.findByText(/11 Jan 2027, 06:47/)).toBeOnTheScreen();
  expect(
    screen.getByRole("button", { name: "Photo 1 of 1" }),
  ).toBeOnTheScreen();
}

test("a damage report shows its date, GPS position and site in the manager's list", async () => {
  const server = await createTestServer();
  const { owner } = await submitDamageReport(server);

  const manager = await signInAsManager(server, owner);
  await openMoreMenuItem(server, manager, "Damage reports");

  await expectReportInListAndDetail();
});

test("a damage report shows its date, GPS position and site in the client portal", async () => {
  const server = await createTestServer();
  const { client } = await submitDamageReport(server);

  await openApp(server, await signIn(server, client.contactEmail));
  await pressControl("tab", "Damage");

  await expectReportInListAndDetail();
});
