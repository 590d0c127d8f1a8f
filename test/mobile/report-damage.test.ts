import { screen, waitFor } from "@testing-library/react-native";
import { restartApp } from "../support/mobile/app";
import { openCleanerSchedule, takePhoto } from "../support/mobile/cleaner";
import { fillField, pressButton } from "../support/mobile/interactions";

test("requires a photo for a damage report", async () => {
  await openCleanerSchedule();
  await pressButton("Clock in");
  await pressButton("Report damage");
  await fillField("What is damaged?", "Cracked glass");

  await pressButton("Send report");

  expect(await screen.findByText("Take at least one photo.")).toBeOnTheScreen();
});

test("takes at most 3 photos for a damage report", async () => {
  await openCleanerSchedule();
  await pressButton("Clock in");
  await pressButton("Report damage");

  await takePhoto();
  await takePhoto();
  await takePhoto();

  expect(screen.getByText("3 of 3")).toBeOnTheScreen();
  expect(
    screen.queryByRole("button", { name: "Take photo" }),
  ).not.toBeOnTheScreen();
});

test("links to the system settings when the camera is blocked", async () => {
  const { device } = await openCleanerSchedule();
  device.camera.access.set("blocked");
  await pressButton("Clock in");
  await pressButton("Report damage");
  await pressButton("Take photo");

  await pressButton("Open phone settings");

  await waitFor(() =>
    expect(device.links.openedUrl.get()).toBe("app-settings:"),
  );
});

test("uploads the photo again when the report's first attempt fails", async () => {
  const { device, owner } = await openCleanerSchedule();
  const sendReport = jest
    .fn(device.http.fetch)
    .mockRejectedValueOnce(new TypeError("Network request failed"));
  const fetch = jest.fn((url, init) =>
    init.method === "POST" && url.endsWith("/damage-reports")
      ? sendReport(url, init)
      : device.http.fetch(url, init),
  );
  restartApp({ ...device, http: { ...device.http, fetch } });
  await pressButton("Clock in");
  await pressButton("Report damage");
  await takePhoto();
  await fillField("What is damaged?", "Cracked glass");

  await pressButton("Send report");

  await waitFor(async () =>
    expect((await owner.get("/damage-reports")).items).toHaveLength(1),
  );
  expect(
    fetch.mock.calls.filter(
      ([url, { method }]) => method === "PUT" && url.includes("/photos/"),
    ),
  ).toHaveLength(2);
});

test("keeps no queued photo of a report that could not be stored", async () => {
  const { device } = await openCleanerSchedule();
  await pressButton("Clock in");
  await pressButton("Report damage");
  await takePhoto();
  await fillField("What is damaged?", "Cracked glass");
  const writePhoto = jest.spyOn(device.queuedPhotos, "write");
  const { setItem } = device.storage;
  device.storage.setItem = (key, value) => {
    if (key.startsWith("outbox.")) {
      throw new Error("The disk is full");
    }
    setItem(key, value);
  };

  await pressButton("Send report");

  await screen.findByText(/storage/);
  const [photoId] = writePhoto.mock.lastCall;
  expect(device.queuedPhotos.findUri(photoId)).toBeNull();
});
