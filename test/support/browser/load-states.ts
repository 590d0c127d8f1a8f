import { stallRequests } from "./stalled-requests";

/** Captures `<name>-loading`, `-error` and `-offline` of a screen that gets no response from `url`. */
export async function captureLoadStates(
  { page, phone, t },
  { name, url, openScreen },
) {
  const abortRequests = await stallRequests(page, url);
  await openScreen();
  await page.getByRole("progressbar").last().waitFor();
  await phone.capture(`${name}-loading`, { isLoading: true });

  await abortRequests();
  await phone.waitForText(t("common.retry"));
  await phone.capture(`${name}-error`);

  await phone.setDeviceValue("isOnline", false);
  await phone.press(t("common.retry"));
  await phone.waitForText(t("common.offlineTitle"));
  await phone.capture(`${name}-offline`);
}
