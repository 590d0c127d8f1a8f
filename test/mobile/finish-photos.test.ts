import { screen } from "@testing-library/react-native";
import { restartApp, setAirplaneMode } from "../support/mobile/app";
import {
  expectServerShift,
  openCleanerSchedule,
  takePhoto,
} from "../support/mobile/cleaner";
import { pressButton } from "../support/mobile/interactions";
import { toBerlinInstant } from "../support/times";

/** The photo reaches the server at 06:00. The cleaner removes it at 07:00 in airplane mode. */
async function removeSentPhotoOffline() {
  const scenario = await openCleanerSchedule();
  await pressButton("Clock in");
  await pressButton("Finish note and photos");
  await takePhoto();
  await expectServerShift(scenario, { finishPhotoIds: [expect.any(String)] });
  await screen.findByText("1 of 5");
  setAirplaneMode(scenario.device, true);
  scenario.server.clock.setTime(toBerlinInstant("07:00"));
  await pressButton("Remove photo 1");
  await screen.findByText("0 of 5");
  return scenario;
}

async function reconnectAt({ server, device }, localTime) {
  restartApp(device);
  server.clock.setTime(toBerlinInstant(localTime));
  await screen.findByText(/waiting to sync/);
  setAirplaneMode(device, false);
  await screen.findByText("Everything is sent");
}

async function listFinishPhotoIds({ owner, shift }) {
  return (await owner.get(`/shifts/${shift.id}`)).finishPhotoIds;
}

test("sends an offline removal after a restart", async () => {
  const scenario = await removeSentPhotoOffline();

  await reconnectAt(scenario, "09:00");

  expect(await listFinishPhotoIds(scenario)).toEqual([]);
});

test("delivers a removal that was queued before the cleaner was deactivated", async () => {
  const scenario = await removeSentPhotoOffline();
  scenario.server.clock.setTime(toBerlinInstant("08:00"));
  await scenario.owner.delete(`/members/${scenario.cleaner.memberId}`);

  await reconnectAt(scenario, "09:00");

  expect(await listFinishPhotoIds(scenario)).toEqual([]);
});

test("leaves no photo that was both taken and removed offline", async () => {
  const scenario = await openCleanerSchedule();
  await pressButton("Clock in");
  await expectServerShift(scenario, { status: "in_progress" });
  setAirplaneMode(scenario.device, true);
  await pressButton("Finish note and photos");
  await takePhoto();
  await pressButton("Remove photo 1");
  await screen.findByText("0 of 5");

  await reconnectAt(scenario, "07:00");

  expect(await listFinishPhotoIds(scenario)).toEqual([]);
});
