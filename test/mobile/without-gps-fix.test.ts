import { waitFor } from "@testing-library/react-native";
import {
  createTestDevice,
  createTestServer,
  launchApp,
} from "../support/mobile/app";
import { expectServerShift, takePhoto } from "../support/mobile/cleaner";
import { fillField, pressButton } from "../support/mobile/interactions";
import { createOpenEntry } from "../support/time-entries";

async function openRunningShiftWithoutFix() {
  const server = await createTestServer();
  const scenario = await createOpenEntry(server);
  const device = await createTestDevice(server, scenario.cleaner);
  device.location.position.set(null);
  launchApp(device);
  await pressButton(/On site since/);
  return scenario;
}

test("clocks out with a null position", async () => {
  const scenario = await openRunningShiftWithoutFix();

  await pressButton("Clock out");

  await expectServerShift(scenario, {
    status: "completed",
    ownTimeEntries: [{ clockOutLat: null, clockOutLng: null }],
  });
});

test("sends a damage report with a null position", async () => {
  const { owner } = await openRunningShiftWithoutFix();
  await pressButton(/Report damage/);
  await takePhoto();
  await fillField("What is damaged?", "Cracked glass panel");

  await pressButton("Send report");

  await waitFor(async () =>
    expect((await owner.get("/damage-reports")).items).toMatchObject([
      { lat: null, lng: null },
    ]),
  );
});
