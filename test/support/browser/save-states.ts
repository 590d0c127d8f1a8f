import { stallRequests } from "./stalled-requests";

/** Captures `<name>-saving` and `-save-failed` of a filled form that gets no response from `url`. */
export async function captureSaveStates(
  { page, phone, t },
  { name, url, submitLabel },
) {
  const abortRequests = await stallRequests(page, url);
  await phone.press(submitLabel);
  await phone.capture(`${name}-saving`, { isLoading: true });

  abortRequests();
  await phone.waitForText(t("errors.network"));
  await phone.capture(`${name}-save-failed`);
}
