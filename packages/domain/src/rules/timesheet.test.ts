import { describe, expect, test } from "vitest";
import { toInstant } from "./calendar";
import { HOUR_SECONDS, MINUTE_SECONDS } from "./instants";
import { calculateTimesheet } from "./timesheet";
import { buildTimesheetCalendar } from "./timesheet-calendar";

const SETTINGS = {
  timezone: "Europe/Berlin",
  breaksCountAsWork: true,
  nightStartTime: "22:00",
  nightEndTime: "06:00",
  maxTravelMinutes: 60,
};

/** `start` and `end` are "MM-DD HH:mm" in 2027. */
function buildInterval(start, end) {
  const [startInstant, endInstant] = [start, end].map((text) =>
    toInstant(...`2027-${text}`.split(" "), SETTINGS.timezone),
  );
  return { start: startInstant, end: endInstant };
}

function buildEntry(start, end, overrides) {
  return {
    ...buildInterval(start, end),
    siteId: "office",
    breaks: [],
    ...overrides,
  };
}

function calculateFor(
  entries,
  { from = "2027-01-01", to = "2027-02-28", absences = [], ...settings } = {},
) {
  return calculateTimesheet(
    buildTimesheetCalendar({ from, to }, { ...SETTINGS, ...settings }),
    entries,
    absences,
  );
}

describe("days", () => {
  test("splits an entry at local midnight", () => {
    const { days } = calculateFor([buildEntry("01-11 22:30", "01-12 02:00")]);

    expect(days).toMatchObject([
      { date: "2027-01-11", workedSeconds: 1.5 * HOUR_SECONDS },
      { date: "2027-01-12", workedSeconds: 2 * HOUR_SECONDS },
    ]);
  });

  test("keeps only the parts of entries that lie within the range", () => {
    const entries = [
      buildEntry("01-10 06:00", "01-10 08:00"),
      buildEntry("01-10 23:00", "01-11 01:00"),
      buildEntry("01-12 22:00", "01-13 03:00"),
      buildEntry("01-13 06:00", "01-13 08:00"),
    ];

    const { days } = calculateFor(entries, {
      from: "2027-01-11",
      to: "2027-01-12",
    });

    expect(days).toMatchObject([
      { date: "2027-01-11", workedSeconds: HOUR_SECONDS },
      { date: "2027-01-12", workedSeconds: 2 * HOUR_SECONDS },
    ]);
  });

  test("adds no day for an entry that ends at midnight", () => {
    expect(
      calculateFor([buildEntry("01-11 22:00", "01-12 00:00")]).days,
    ).toHaveLength(1);
  });

  test("lists an entry of 0 seconds at midnight once", () => {
    expect(
      calculateFor([buildEntry("01-12 00:00", "01-12 00:00")]).days,
    ).toMatchObject([{ date: "2027-01-12", workedSeconds: 0 }]);
  });

  test("counts only the part of an entry within the range", () => {
    const { totals } = calculateFor(
      [buildEntry("01-31 23:00", "02-01 02:00")],
      { to: "2027-01-31" },
    );

    expect(totals.workedSeconds).toBe(HOUR_SECONDS);
  });

  test.for([
    ["03-27", "03-28", 7],
    ["10-30", "10-31", 9],
  ])(
    "counts 22:00 on %s to 06:00 on %s as %i night hours",
    ([firstDate, lastDate, expectedHours]) => {
      const { totals } = calculateFor(
        [buildEntry(`${firstDate} 22:00`, `${lastDate} 06:00`)],
        {
          from: `2027-${firstDate}`,
          to: `2027-${lastDate}`,
        },
      );

      expect(totals).toMatchObject({
        workedSeconds: expectedHours * HOUR_SECONDS,
        nightSeconds: expectedHours * HOUR_SECONDS,
      });
    },
  );

  test("lists each date of an absence within the range", () => {
    const { days } = calculateFor([], {
      absences: [{ from: "2026-12-30", to: "2027-01-02", kind: "sick" }],
    });

    expect(days).toMatchObject([
      { date: "2027-01-01", absenceKind: "sick", workedSeconds: 0 },
      { date: "2027-01-02", absenceKind: "sick", workedSeconds: 0 },
    ]);
  });
});

describe("periods", () => {
  const entries = [buildEntry("01-31 23:00", "02-01 02:00")];

  test("totals ISO weeks", () => {
    expect(calculateFor(entries).weeks).toMatchObject([
      { from: "2027-01-25", to: "2027-01-31", workedSeconds: HOUR_SECONDS },
      { from: "2027-02-01", to: "2027-02-07", workedSeconds: 2 * HOUR_SECONDS },
    ]);
  });

  test("totals calendar months", () => {
    expect(calculateFor(entries).months).toMatchObject([
      { from: "2027-01-01", workedSeconds: HOUR_SECONDS },
      { from: "2027-02-01", workedSeconds: 2 * HOUR_SECONDS },
    ]);
  });
});

describe("night and Sunday hours", () => {
  test("counts the night hours at both ends of a day", () => {
    expect(
      calculateFor([buildEntry("01-11 05:00", "01-11 22:30")]).totals
        .nightSeconds,
    ).toBe(1.5 * HOUR_SECONDS);
  });

  test.for([
    ["00:00", "05:00", 5],
    ["21:00", "00:00", 3],
  ])(
    "counts a night from %s to %s as %i hours",
    ([nightStartTime, nightEndTime, expectedHours]) => {
      const { totals } = calculateFor(
        [buildEntry("01-11 20:00", "01-12 07:00")],
        { nightStartTime, nightEndTime },
      );

      expect(totals.nightSeconds).toBe(expectedHours * HOUR_SECONDS);
    },
  );

  test("counts only the Sunday part of an entry from Saturday", () => {
    expect(
      calculateFor([buildEntry("01-16 21:00", "01-17 02:00")]).totals
        .sundaySeconds,
    ).toBe(2 * HOUR_SECONDS);
  });
});

describe("breaks", () => {
  const entries = [
    buildEntry("01-16 22:00", "01-17 02:00", {
      breaks: [buildInterval("01-16 23:50", "01-17 00:20")],
    }),
  ];

  test("keeps a break in the worked time when breaks count", () => {
    expect(calculateFor(entries).totals).toMatchObject({
      workedSeconds: 4 * HOUR_SECONDS,
      breakSeconds: 30 * MINUTE_SECONDS,
    });
  });

  test("subtracts a break from worked, night and Sunday hours when breaks do not count", () => {
    expect(
      calculateFor(entries, { breaksCountAsWork: false }).totals,
    ).toMatchObject({
      workedSeconds: 210 * MINUTE_SECONDS,
      nightSeconds: 210 * MINUTE_SECONDS,
      sundaySeconds: 100 * MINUTE_SECONDS,
    });
  });

  test("ignores the part of a break after the clock-out", () => {
    const entry = buildEntry("01-11 06:00", "01-11 08:00", {
      breaks: [buildInterval("01-11 07:50", "01-11 08:30")],
    });

    expect(calculateFor([entry]).totals.breakSeconds).toBe(10 * MINUTE_SECONDS);
  });
});

describe("travel", () => {
  const firstEntry = buildEntry("01-11 06:00", "01-11 08:00");

  test.for([
    ["09:00", "hotel", 60],
    ["09:01", "hotel", 0],
    ["08:30", "office", 0],
  ])(
    "counts leaving the office at 08:00 and arriving at %s at the %s as %i minutes",
    ([arrivalTime, siteId, expectedMinutes]) => {
      const { totals } = calculateFor([
        firstEntry,
        buildEntry(`01-11 ${arrivalTime}`, "01-11 10:00", { siteId }),
      ]);

      expect(totals.travelSeconds).toBe(expectedMinutes * MINUTE_SECONDS);
    },
  );

  test("never adds travel to the worked time", () => {
    const { totals } = calculateFor([
      firstEntry,
      buildEntry("01-11 09:00", "01-11 10:00", { siteId: "hotel" }),
    ]);

    expect(totals.workedSeconds).toBe(3 * HOUR_SECONDS);
  });

  test("counts the travel to an overnight entry once", () => {
    const { days } = calculateFor([
      buildEntry("01-11 20:00", "01-11 21:30"),
      buildEntry("01-11 22:00", "01-12 02:00", { siteId: "hotel" }),
    ]);

    expect(days.map((day) => day.travelSeconds)).toEqual([
      30 * MINUTE_SECONDS,
      0,
    ]);
  });
});
