import { expect, test } from "vitest";
import { resolveEventTime } from "./event-time";
import { addSeconds, DAY_SECONDS } from "./instants";

const SERVER_TIME = new Date("2027-01-11T05:00:00Z");

/** The offsets are seconds from the server's time. */
function resolveOffsets({
  occurredOffset,
  sentOffset = 0,
  offlineQueued = true,
}) {
  return resolveEventTime(
    {
      occurredAt: addSeconds(SERVER_TIME, occurredOffset),
      sentAt: addSeconds(SERVER_TIME, sentOffset),
      offlineQueued,
    },
    SERVER_TIME,
  );
}

test("an event sent after 10 seconds takes the server's time", () => {
  expect(
    resolveOffsets({ occurredOffset: -10, offlineQueued: false }).at,
  ).toEqual(SERVER_TIME);
});

test("an event sent after 11 seconds keeps its device time", () => {
  expect(
    resolveOffsets({ occurredOffset: -11, offlineQueued: false }).at,
  ).toEqual(addSeconds(SERVER_TIME, -11));
});

test.for([
  [-300, []],
  [-301, ["clock_skew"]],
  [301, ["clock_skew"]],
])(
  "a queued event sent %i seconds from the server's time has flags %j",
  ([sentOffset, expectedFlags]) => {
    expect(resolveOffsets({ occurredOffset: -3600, sentOffset }).flags).toEqual(
      expectedFlags,
    );
  },
);

test.for([
  [-DAY_SECONDS, []],
  [-DAY_SECONDS - 1, ["device_time_rejected"]],
  [300, []],
  [301, ["device_time_rejected"]],
])(
  "a queued event made %i seconds from the server's time has flags %j",
  ([occurredOffset, expectedFlags]) => {
    expect(resolveOffsets({ occurredOffset }).flags).toEqual(expectedFlags);
  },
);

test("a device time in the year 0 is corrected for the clock skew", () => {
  const timestamps = {
    occurredAt: "0000-01-01T10:00:00Z",
    sentAt: "0000-01-01T11:00:00Z",
    offlineQueued: true,
  };

  expect(resolveEventTime(timestamps, SERVER_TIME).at).toEqual(
    addSeconds(SERVER_TIME, -3600),
  );
});
