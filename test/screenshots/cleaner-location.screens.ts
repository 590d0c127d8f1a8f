import { offsetPosition } from "@tidyshift/fakes/positions";
import { test } from "../support/browser/browser-test";
import { createCleanerWeek, WEDNESDAY } from "../support/browser/cleaner-week";
import { SITE_COORDINATES } from "../support/scenarios";
import { toBerlinInstant } from "../support/times";

test("permissions", async ({ server, phone, t }) => {
  const { cleaner } = await createCleanerWeek(server);
  await phone.open(cleaner, {
    "location.access": "undetermined",
    "camera.access": "blocked",
  });
  await phone.press(t("mySchedule.nextShift"));
  await phone.waitForText(t("location.allowToSeeDistance"));
  await phone.capture("location-undetermined");

  for (const access of ["denied", "blocked", "approximate", "services_off"]) {
    await phone.setDeviceValue("location.access", access);
    await phone.setTime(toBerlinInstant("07:58", WEDNESDAY));
    await phone.waitForText(t(`location.${access}.title`));
    await phone.capture(`location-${access}`);
  }

  await phone.press(t("location.clockInWithout"));
  await phone.press(t("clockInReason.confirm"));
  await phone.waitForText(t("clockInReason.missing"));
  await phone.capture("clock-in-reason-error");

  await phone.press(t("clockInReason.kinds.gps"), "radio");
  await phone.press(t("clockInReason.confirm"));
  await phone.press(t("reportDamage.title"));
  await phone.press(t("camera.takePhoto"));
  await phone.waitForText(t("camera.blockedMessage"));
  await phone.capture("camera-denied");
});

test("positions", async ({ server, phone, t }) => {
  const { cleaner } = await createCleanerWeek(server);
  await phone.open(cleaner, { "location.position": null });
  await phone.press(t("mySchedule.nextShift"));
  await phone.waitForText(t("location.searching"));
  await phone.capture("location-searching");

  await phone.setDeviceValue("location.position", {
    ...offsetPosition(SITE_COORDINATES, { northMeters: 40 }),
    mocked: true,
  });
  await phone.waitForText(t("location.mockTitle"));
  await phone.capture("location-mocked");

  await phone.setDeviceValue(
    "location.position",
    offsetPosition(SITE_COORDINATES, { northMeters: -900, eastMeters: -1786 }),
  );
  await phone.waitForText(t("myShift.outsideArea"));
  await phone.capture("location-outside");

  await phone.press(t("myShift.clockIn"));
  await phone.press(t("clockInReason.kinds.keys"), "radio");
  await phone.capture("clock-in-reason");
});
