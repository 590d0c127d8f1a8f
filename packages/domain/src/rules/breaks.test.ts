import { expect, test } from "vitest";
import { resolveBreakEnd, resolveBreakStart, sumBreakSeconds } from "./breaks";

function toUtcDate(time) {
  return new Date(`2027-01-11T${time}:00Z`);
}

function buildEventTime(at, flags = []) {
  return { at, isQueued: true, flags };
}

const FINISHED_BREAK = {
  id: "finished",
  startAt: "2027-01-11T07:00:00Z",
  endAt: "2027-01-11T07:30:00Z",
};
const RUNNING_BREAK = {
  id: "running",
  startAt: "2027-01-11T09:00:00Z",
  endAt: null,
};
const ENTRY = {
  clockInAt: toUtcDate("06:00"),
  clockOutAt: null,
  breaksCorrectedAt: null,
  breaks: [FINISHED_BREAK, RUNNING_BREAK],
};

test("the total leaves out the running break of an open entry", () => {
  expect(sumBreakSeconds(ENTRY)).toBe(1800);
});

test("the total leaves out the part of a break before the clock-in", () => {
  expect(sumBreakSeconds({ ...ENTRY, clockInAt: toUtcDate("07:20") })).toBe(
    600,
  );
});

test.for([
  ["05:50", "06:00", "07:00"],
  ["06:30", "06:30", "07:00"],
  ["07:10", "07:30", "09:00"],
])(
  "a start event at %s fits between the other breaks as %s to %s",
  ([time, expectedStart, expectedEnd]) => {
    expect(
      resolveBreakStart(ENTRY, buildEventTime(toUtcDate(time))),
    ).toMatchObject({
      startAt: toUtcDate(expectedStart),
      endAt: toUtcDate(expectedEnd),
    });
  },
);

test("a break never ends before its start", () => {
  expect(
    resolveBreakEnd(ENTRY, RUNNING_BREAK, buildEventTime(toUtcDate("08:50"))),
  ).toEqual(toUtcDate("09:00"));
});

test("a break never ends after its inferred end", () => {
  expect(
    resolveBreakEnd(ENTRY, FINISHED_BREAK, buildEventTime(toUtcDate("07:45"))),
  ).toEqual(toUtcDate("07:30"));
});

test("a start from a reset clock gives a break of zero length", () => {
  const { startAt, endAt } = resolveBreakStart(
    ENTRY,
    buildEventTime(new Date(0), ["device_time_rejected"]),
  );

  expect(endAt).toEqual(startAt);
});

test("an end from a reset clock gives a break of zero length", () => {
  const eventTime = buildEventTime(new Date("2090-01-01"), [
    "device_time_rejected",
  ]);

  expect(resolveBreakEnd(ENTRY, RUNNING_BREAK, eventTime)).toEqual(
    toUtcDate("09:00"),
  );
});
