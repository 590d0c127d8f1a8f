import { measureClockOffsetSeconds } from "@tidyshift/mobile/src/api/clock-offset";

function buildResponse(serverTime) {
  return { headers: new Map([["date", `Mon, 11 Jan 2027 ${serverTime} GMT`]]) };
}

function buildRequest(startTime, endTime) {
  return {
    start: new Date(`2027-01-11T${startTime}Z`),
    end: new Date(`2027-01-11T${endTime}Z`),
  };
}

test("keeps the offset of a fast phone when a request takes 10 minutes", () => {
  const request = buildRequest("06:27:00", "06:37:00");

  expect(
    measureClockOffsetSeconds(buildResponse("06:10:00"), request, -1620),
  ).toBe(-1620);
});

test("drops the offset once the phone's clock is set right", () => {
  const request = buildRequest("06:00:00", "06:00:00");

  expect(
    measureClockOffsetSeconds(buildResponse("06:00:00"), request, -1620),
  ).toBe(0);
});
