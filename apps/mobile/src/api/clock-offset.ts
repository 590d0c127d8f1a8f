import type { Interval } from "@tidyshift/domain/rules/instants";

/**
 * Returns the server's time minus the phone's, from the `Date` header. `request` is when the phone
 * sent the request and read the response, so a slow response is not taken for a wrong clock.
 */
export function measureClockOffsetSeconds(
  response: Response,
  request: Interval,
): number {
  const serverTime = Date.parse(response.headers.get("date") ?? "");
  if (Number.isNaN(serverTime)) {
    return 0;
  }
  const nearestPhoneTime = Math.min(
    Math.max(serverTime, request.start.getTime()),
    request.end.getTime(),
  );
  return Math.trunc((serverTime - nearestPhoneTime) / 1000);
}
