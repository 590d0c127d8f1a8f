import type { Interval } from "@tidyshift/domain/rules/instants";

/**
 * Returns the server's time minus the phone's, from the `Date` header. `request` is when the phone sent the request
 * and read the response. `previousOffsetSeconds` changes only as far as the response contradicts it, so a slow
 * response is not taken for a change of the clock.
 */
export function measureClockOffsetSeconds(
  response: Response,
  request: Interval,
  previousOffsetSeconds: number,
): number {
  const serverTime = Date.parse(response.headers.get("date") ?? "");
  if (Number.isNaN(serverTime)) {
    return previousOffsetSeconds;
  }
  const expectedPhoneTime = serverTime - previousOffsetSeconds * 1000;
  const nearestPhoneTime = Math.min(
    Math.max(expectedPhoneTime, request.start.getTime()),
    request.end.getTime(),
  );
  return (
    previousOffsetSeconds +
    Math.trunc((expectedPhoneTime - nearestPhoneTime) / 1000)
  );
}
