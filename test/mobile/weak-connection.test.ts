import { act, screen, waitFor } from "@testing-library/react-native";
import { getReadCacheKey } from "@tidyshift/mobile/src/api/query-cache";
import { FlatList } from "react-native";
import {
  createTestServer,
  launchApp,
  openApp,
  setAirplaneMode,
} from "../support/mobile/app";
import { openCleanerSchedule, takePhoto } from "../support/mobile/cleaner";
import {
  pressButton,
  pressControl,
  refreshScreen,
} from "../support/mobile/interactions";
import { openAppWithPush, tapLastPush } from "../support/mobile/push";
import {
  createCurrentShift,
  createStaffedCompany,
  createTestMember,
  createTestShift,
  createTestSite,
} from "../support/scenarios";
import { createOpenEntry } from "../support/time-entries";
import { toBerlinInstant } from "../support/times";

/** Holds back the requests whose URL contains `urlPart` until `resume` is called. */
function stallRequests(device, urlPart) {
  const { fetch } = device.http;
  const stall = { requestCount: 0, resume: undefined };
  const resumed = new Promise((resolve) => {
    stall.resume = resolve;
  });
  device.http.fetch = async (url, init) => {
    if (url.includes(urlPart)) {
      stall.requestCount++;
      await resumed;
    }
    return fetch(url, init);
  };
  return stall;
}

test("keeps a forgotten entry closed when the schedule does not load after the next clock-in", async () => {
  const server = await createTestServer();
  const { owner, client, cleaner } = await createOpenEntry(server);
  const site = await createTestSite(owner, client, { name: "Vita Clinic" });
  await createTestShift(owner, site, [cleaner], {
    start: toBerlinInstant("08:30"),
    end: toBerlinInstant("10:00"),
  });
  server.clock.setTime(toBerlinInstant("08:30"));
  const device = await openApp(server, cleaner);
  await pressButton(/Vita Clinic/);
  stallRequests(device, "/shifts?");
  await pressButton("Clock in");
  await pressButton("Clock out");
  await screen.findByText("Verified on site");

  await pressButton("Back to schedule");

  await screen.findByText("My schedule");
  expect(screen.queryByRole("timer")).not.toBeOnTheScreen();
});

test("starts the timer of a new shift that a push opened before the schedule has loaded it", async () => {
  const server = await createTestServer();
  const { owner, cleaner, site } = await createStaffedCompany(server);
  const device = await openAppWithPush(server, cleaner);
  await screen.findByText("Report sick");
  stallRequests(device, "/shifts?");
  await createTestShift(owner, site, [cleaner]);
  await tapLastPush(server, device);
  await screen.findByText("Clock in");
  setAirplaneMode(device, true);

  await pressButton("Clock in");

  expect(await screen.findByRole("timer")).toBeOnTheScreen();
});

test("loads the schedule without a saved copy while a queued photo is uploading", async () => {
  const { device, cleaner } = await openCleanerSchedule();
  setAirplaneMode(device, true);
  await pressButton("Clock in");
  await pressButton("Finish note and photos");
  await takePhoto();
  await screen.findByText("1 of 5");
  screen.unmount();
  device.storage.removeItem(getReadCacheKey((await cleaner.get("/v1/me")).id));
  stallRequests(device, "/photos/");
  const clockInStall = stallRequests(device, "/clock-in");
  const scheduleStall = stallRequests(device, "/shifts?");
  device.isOnline.set(true);
  launchApp(device);
  await waitFor(() => expect(scheduleStall.requestCount).toBe(1));

  clockInStall.resume();
  await waitFor(() =>
    expect([...device.storage.items.values()].join()).not.toContain("clockIn"),
  );
  scheduleStall.resume();

  expect(await screen.findByRole("timer")).toBeOnTheScreen();
});

test("lists a clock-in that is acknowledged during the timesheet's first fetch", async () => {
  const { device } = await openCleanerSchedule();
  const clockInStall = stallRequests(device, "/clock-in");
  await pressButton("Clock in");
  await pressButton("Back");
  const timesheetStall = stallRequests(device, "/timesheets/");
  await pressControl("tab", "Hours");
  await waitFor(() => expect(timesheetStall.requestCount).toBe(1));

  clockInStall.resume();

  await waitFor(() => expect(timesheetStall.requestCount).toBe(2));
  timesheetStall.resume();
  expect(await screen.findByText(/^since 06:00/)).toBeOnTheScreen();
});

test("finishes a list's refetch when its end is reached meanwhile", async () => {
  const server = await createTestServer();
  const { owner, cleaner } = await createCurrentShift(server);
  for (let index = 0; index < 58; index++) {
    await createTestMember(owner, { name: `Cleaner ${index}` });
  }
  const device = await openApp(server, owner);
  await pressControl("tab", "Schedule");
  await pressControl("radio", "Day");
  await screen.findByText("to 08:00");
  const getColumnList = () => screen.UNSAFE_getByType(FlatList).props;
  await owner.patch(`/members/${cleaner.memberId}`, { name: "Ana Babić" });
  const stall = stallRequests(device, "/schedule");
  await refreshScreen();

  act(() => getColumnList().onEndReached());
  stall.resume();

  await waitFor(() => expect(getColumnList().data).toHaveLength(59));
  expect(JSON.stringify(getColumnList().data[0])).toContain("Ana Babić");
});
