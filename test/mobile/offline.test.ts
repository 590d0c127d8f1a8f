import { screen, waitFor } from "@testing-library/react-native";
import {
  restartApp,
  setAirplaneMode,
  waitForSavedText,
} from "../support/mobile/app";
import {
  clockInOffline,
  expectServerShift,
  openCleanerSchedule,
  openShiftDetail,
  takePhoto,
} from "../support/mobile/cleaner";
import {
  fillField,
  pressButton,
  pressControl,
  refreshScreen,
} from "../support/mobile/interactions";
import { uploadTestPhoto } from "../support/photos";
import { TEST_DATE, toBerlinInstant } from "../support/times";

async function restartAndReconnect({ server, device }) {
  restartApp(device);
  server.clock.setTime(toBerlinInstant("09:00"));
  await screen.findByText(/waiting to sync/);
  setAirplaneMode(device, false);
  await screen.findByText("Everything is sent");
}

test("shows the access notes after a cold start offline", async () => {
  const { device } = await openCleanerSchedule({
    site: { accessNotes: "Side door" },
  });
  await waitForSavedText(device, "Side door");
  setAirplaneMode(device, true);

  restartApp(device);
  await openShiftDetail();

  expect(await screen.findByText("Side door")).toBeOnTheScreen();
});

test("downloads a site's reference photos before the shift is opened", async () => {
  const { owner, site, device } = await openCleanerSchedule();
  const photoId = await uploadTestPhoto(owner);
  await owner.patch(`/sites/${site.id}`, { photoIds: [photoId] });

  await refreshScreen();

  await waitFor(() =>
    expect(device.cachedPhotos.findUri(photoId)).not.toBeNull(),
  );
});

test("keeps the timer running across a restart while the clock-in is queued", async () => {
  const { server, device } = await clockInOffline();
  server.clock.advanceSeconds(600);

  restartApp(device);

  expect(await screen.findByText("0:10:00")).toBeOnTheScreen();
});

test("keeps the timer running across a refetch while the clock-in is in flight", async () => {
  const { server, device, owner, site } = await openCleanerSchedule();
  const fetch = (url, init) =>
    url.endsWith("/clock-in")
      ? new Promise(() => undefined)
      : device.http.fetch(url, init);
  restartApp({ ...device, http: { ...device.http, fetch } });
  await pressButton("Clock in");
  await screen.findByRole("timer");
  await owner.patch(`/sites/${site.id}`, { name: "Lumen Tower" });
  server.clock.advanceSeconds(600);

  await refreshScreen();

  await screen.findByText("Lumen Tower");
  expect(await screen.findByText("0:10:00")).toBeOnTheScreen();
});

test("keeps the timer running across a restart offline right after the clock-in was sent", async () => {
  const scenario = await clockInOffline();
  setAirplaneMode(scenario.device, false);
  await screen.findByText("Everything is sent");
  setAirplaneMode(scenario.device, true);

  restartApp(scenario.device);

  expect(
    await screen.findByRole("button", { name: "Clock out" }),
  ).toBeOnTheScreen();
});

test("syncs a whole shift with its break and finish note", async () => {
  const scenario = await clockInOffline();
  const { clock } = scenario.server;
  clock.setTime(toBerlinInstant("07:00"));
  await pressButton("Start a break");
  clock.setTime(toBerlinInstant("07:15"));
  await pressButton("End break");
  await pressButton("Finish note and photos");
  await fillField("Finish note", "Out of soap");
  await pressButton("Done");
  clock.setTime(toBerlinInstant("07:58"));
  await pressButton("Clock out");
  await screen.findByText("Saved on this phone");

  await restartAndReconnect(scenario);

  await expectServerShift(scenario, {
    status: "completed",
    finishNote: "Out of soap",
    ownTimeEntries: [
      {
        clockInAt: toBerlinInstant("06:00"),
        clockOutAt: toBerlinInstant("07:58"),
        breakSeconds: 900,
      },
    ],
  });
});

test("syncs a checklist tick and a finish photo", async () => {
  const scenario = await clockInOffline({
    site: { checklist: ["Kitchen", "Desks"] },
  });
  await pressControl("checkbox", "Kitchen");
  await pressButton("Finish note and photos");
  await takePhoto();
  await screen.findByText("1 of 5");

  await restartAndReconnect(scenario);

  await expectServerShift(scenario, {
    checklist: [{ isDone: true }, { isDone: false }],
    finishPhotoIds: [expect.any(String)],
  });
});

test("syncs a damage report after the system has emptied the photo cache", async () => {
  const scenario = await clockInOffline();
  await pressButton("Report damage");
  await takePhoto();
  await fillField("What is damaged?", "Cracked glass");
  await pressButton("Send report");
  await screen.findByText("Damage report saved");
  scenario.device.cachedPhotos.removeAll();

  await restartAndReconnect(scenario);

  const { items } = await scenario.owner.get("/damage-reports");
  expect(items).toMatchObject([
    {
      description: "Cracked glass",
      occurredAt: toBerlinInstant("06:00"),
      offlineQueued: true,
      photoIds: [expect.any(String)],
    },
  ]);
});

test("keeps a finish note across a restart before the clock-out", async () => {
  const { device } = await clockInOffline();
  await pressButton("Finish note and photos");
  await fillField("Finish note", "Out of soap");

  restartApp(device);
  await openShiftDetail();
  await pressButton("Finish note and photos");

  expect(screen.getByLabelText("Finish note")).toHaveDisplayValue(
    "Out of soap",
  );
});

test("delivers a clock-in that was queued before the cleaner was deactivated", async () => {
  const scenario = await clockInOffline();
  scenario.server.clock.advanceSeconds(60);
  await scenario.owner.delete(`/members/${scenario.cleaner.memberId}`);

  await restartAndReconnect(scenario);

  const { items } = await scenario.owner.get(
    `/time-entries?from=${TEST_DATE}&to=${TEST_DATE}`,
  );
  expect(items).toMatchObject([
    { clockInAt: toBerlinInstant("06:00"), status: "pending" },
  ]);
});

test("keeps a clock-in queued when a Wi-Fi sign-in page answers with status 200", async () => {
  const { device } = await openCleanerSchedule();
  await waitForSavedText(device, "Lumen Offices");
  restartApp({
    ...device,
    http: {
      ...device.http,
      fetch: () => device.http.fetch(`${device.http.apiUrl}/health`),
    },
  });

  await pressButton("Clock in");

  expect(
    await screen.findByText("No connection. Keep working."),
  ).toBeOnTheScreen();
});

test("does not start the timer when the phone cannot store the clock-in", async () => {
  const { device } = await openCleanerSchedule();
  jest.spyOn(device.storage, "setItem").mockImplementation(() => {
    throw new Error("The disk is full");
  });

  await pressButton("Clock in");

  expect(await screen.findByText(/^Not saved/)).toBeOnTheScreen();
  expect(screen.queryByRole("timer")).not.toBeOnTheScreen();
});

test("clocks out of a shift from which the cleaner was unassigned while offline", async () => {
  const scenario = await clockInOffline();
  const { owner, shift } = scenario;
  await owner.patch(`/shifts/${shift.id}`, { cleanerIds: [] });
  await restartAndReconnect(scenario);
  await refreshScreen();

  await pressButton("Clock out");

  await waitFor(async () =>
    expect(
      (await owner.get(`/time-entries?shiftId=${shift.id}`)).items,
    ).toMatchObject([
      { status: "pending", clockOutAt: toBerlinInstant("09:00") },
    ]),
  );
});

test("keeps the damage form when the phone cannot store its photo", async () => {
  const { device } = await clockInOffline();
  await pressButton("Report damage");
  await takePhoto();
  await fillField("What is damaged?", "Cracked glass");
  jest.spyOn(device.queuedPhotos, "write").mockImplementation(() => {
    throw new Error("The disk is full");
  });

  await pressButton("Send report");

  expect(await screen.findByText(/^Not saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText("What is damaged?")).toHaveDisplayValue(
    "Cracked glass",
  );
});
