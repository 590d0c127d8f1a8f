import { act, screen, waitFor } from "@testing-library/react-native";
import { FlatList } from "react-native";
import { createTestServer, openApp } from "../support/mobile/app";
import {
  fillField,
  pickDateOrTime,
  pressButton,
  pressControl,
} from "../support/mobile/interactions";
import {
  createCurrentShift,
  createTestMember,
  createTestShift,
} from "../support/scenarios";
import { buildTimes, insertAbsence, listShifts } from "../support/schedule";
import { toBerlinInstant } from "../support/times";

const MAX_TAP_COUNT = 4;
const MONDAY_BLOCK = /^Lumen Offices, Ana Horvat, Mon 11 Jan/;

/** Ana works on three Mondays from 06:00 to 08:00, and Ivan is free. */
async function openSchedule(arrange) {
  const server = await createTestServer();
  const scenario = await createCurrentShift(server, {
    cleaner: { weeklyLimitSeconds: 30 * 3600 },
    shift: { recurrence: { weekdays: [1], untilDate: "2027-01-25" } },
  });
  const otherCleaner = await createTestMember(scenario.owner, {
    name: "Ivan Babić",
  });
  await arrange?.({ server, otherCleaner, ...scenario });
  await openApp(server, scenario.owner);
  await pressControl("tab", "Schedule");
  return { otherCleaner, ...scenario };
}

function createTapCounter() {
  const counter = {
    count: 0,
    async tap(role, name) {
      await pressControl(role, name);
      counter.count += 1;
    },
  };
  return counter;
}

function findButton(name) {
  return screen.findByRole("button", { name });
}

async function groupBySite() {
  await pressButton("By cleaner");
  await pressControl("radio", "By site");
}

describe("views", () => {
  test("shows a cleaner's planned hours against the weekly limit", async () => {
    await openSchedule();

    expect(await screen.findByText("2 of 30 h")).toBeOnTheScreen();
  });

  test("shows each member of a crew with their own attendance", async () => {
    await openSchedule(
      async ({ server, owner, cleaner, otherCleaner, shift }) => {
        await owner.patch(`/shifts/${shift.id}`, {
          cleanerIds: [cleaner.memberId, otherCleaner.id],
        });
        await cleaner.clockIn(shift.id);
        server.clock.setTime(toBerlinInstant("06:20"));
      },
    );

    expect(
      await findButton(/Ana Horvat, Mon 11 Jan.*On site$/),
    ).toBeOnTheScreen();
    expect(await findButton(/Ivan Babić, Mon 11 Jan.*Late$/)).toBeOnTheScreen();
  });

  test("lists a shift without a cleaner in the unassigned row", async () => {
    await openSchedule(({ owner, shift }) =>
      owner.patch(`/shifts/${shift.id}`, { cleanerIds: [] }),
    );

    expect(
      await findButton("Lumen Offices, Mon 11 Jan, 06:00–08:00, Unassigned"),
    ).toBeOnTheScreen();
  });

  test("marks the days of an absence and the shifts that fall in it", async () => {
    await openSchedule(({ server, cleaner }) =>
      insertAbsence(server, cleaner, { toDate: "2027-01-12" }),
    );

    expect(await findButton(/Ana Horvat, Mon 11 Jan.*Away$/)).toBeOnTheScreen();
    expect(
      screen.getByLabelText("Ana Horvat, Tue 12 Jan, Sick"),
    ).toBeOnTheScreen();
  });

  test("names the cleaner on a block when grouped by site", async () => {
    await openSchedule();

    await groupBySite();

    expect(await findButton(MONDAY_BLOCK)).toHaveTextContent("Ana06:00");
  });

  test("shows an overnight shift on the day on which it ends", async () => {
    await openSchedule(({ owner, site, cleaner }) =>
      createTestShift(
        owner,
        site,
        [cleaner],
        buildTimes("22:00", "05:00", "2027-01-12", "2027-01-13"),
      ),
    );

    await pressButton("Wednesday 13 January");

    expect(await screen.findByText("to 05:00")).toBeOnTheScreen();
  });

  test("draws the now-line in today's day view", async () => {
    await openSchedule();

    await pressControl("radio", "Day");

    expect(await screen.findByLabelText("Now, 06:00")).toBeOnTheScreen();
  });

  test("says so when the search matches no cleaner", async () => {
    await openSchedule();
    await pressButton("Search");

    await fillField("Search cleaners", "Zora");

    expect(
      await screen.findByText("Nothing found for “Zora”"),
    ).toBeOnTheScreen();
  });

  test("returns to today after a jump to another date", async () => {
    await openSchedule();
    await pickDateOrTime("11–17 Jan", "2027-01-27");
    await findButton(/^Lumen Offices, Ana Horvat, Mon 25 Jan/);

    await pressButton("Today");

    expect(await findButton(MONDAY_BLOCK)).toBeOnTheScreen();
  });

  test("pages the day view's columns and renders only some of them", async () => {
    await openSchedule(async ({ owner }) => {
      for (let index = 0; index < 58; index++) {
        await createTestMember(owner, { name: `Cleaner ${index}` });
      }
    });
    await pressControl("radio", "Day");
    await screen.findByText("to 08:00");
    const getColumnList = () => screen.UNSAFE_getByType(FlatList).props;

    act(() => getColumnList().onEndReached());

    await waitFor(() => expect(getColumnList().data).toHaveLength(60));
    expect(screen.getAllByText("Cleaner").length).toBeLessThan(20);
  });
});

describe("empty slots", () => {
  test("an hour of a cleaner's day starts a shift with that cleaner and time", async () => {
    const { owner, otherCleaner } = await openSchedule();
    await pressControl("radio", "Day");

    await pressButton("Add a shift: Ivan Babić, Mon 11 Jan, 14:00");
    await pressButton(/^Site/);
    await pressControl("radio", /Lumen Offices/);
    await pressButton("Create shift");

    await screen.findByText("1 shift created");
    expect((await listShifts(owner))[1]).toMatchObject({
      cleanerIds: [otherCleaner.id],
      ...buildTimes("14:00", "16:00"),
    });
  });

  test("a day of a site's week starts a shift with that site and date", async () => {
    await openSchedule();
    await groupBySite();

    await pressButton("Add a shift: Lumen Offices, Thu 14 Jan");

    expect(await findButton("Site")).toHaveTextContent(/Lumen Offices/);
    expect(await findButton("Date")).toHaveTextContent(/14 Jan 2027/);
  });
});

describe("one shift of a series, from the week view", () => {
  test.each([
    ["day", /13 Jan/, buildTimes("06:00", "08:00", "2027-01-13")],
    ["time", "09:30", buildTimes("09:30", "11:30")],
  ])(
    "moves to another %s in at most 4 taps",
    async (_, choice, expectedTimes) => {
      const { owner, shift } = await openSchedule();
      const counter = createTapCounter();

      await counter.tap("button", MONDAY_BLOCK);
      await counter.tap("button", "Move");
      await counter.tap("radio", choice);
      await counter.tap("button", "Only this shift");

      await screen.findByText("1 shift changed");
      expect(await owner.get(`/shifts/${shift.id}`)).toMatchObject(
        expectedTimes,
      );
      expect(counter.count).toBeLessThanOrEqual(MAX_TAP_COUNT);
    },
  );

  test("is reassigned in at most 4 taps", async () => {
    const { owner, shift, otherCleaner } = await openSchedule();
    const counter = createTapCounter();

    await counter.tap("button", MONDAY_BLOCK);
    await counter.tap("button", "Reassign");
    await counter.tap("radio", /Ivan Babić/);
    await counter.tap("button", "Only this shift");

    await screen.findByText("1 shift changed");
    expect(await owner.get(`/shifts/${shift.id}`)).toMatchObject({
      cleanerIds: [otherCleaner.id],
    });
    expect(counter.count).toBeLessThanOrEqual(MAX_TAP_COUNT);
  });

  test("has one member of its crew replaced in at most 4 taps", async () => {
    const { owner, shift, otherCleaner } = await openSchedule((scenario) =>
      scenario.owner.patch(`/shifts/${scenario.shift.id}`, {
        cleanerIds: [scenario.cleaner.memberId, scenario.owner.memberId],
      }),
    );
    const counter = createTapCounter();

    await counter.tap("button", MONDAY_BLOCK);
    await counter.tap("button", "Replace Ana");
    await counter.tap("radio", /Ivan Babić/);
    await counter.tap("button", "Only this shift");

    await screen.findByText("1 shift changed");
    const { cleanerIds } = await owner.get(`/shifts/${shift.id}`);
    expect(new Set(cleanerIds)).toEqual(
      new Set([owner.memberId, otherCleaner.id]),
    );
    expect(counter.count).toBeLessThanOrEqual(MAX_TAP_COUNT);
  });

  test("is canceled in at most 4 taps", async () => {
    const { owner } = await openSchedule();
    const counter = createTapCounter();

    await counter.tap("button", MONDAY_BLOCK);
    await counter.tap("button", "Cancel shift");
    await counter.tap("button", "Only this shift");

    await screen.findByText("1 shift cancelled");
    expect(await listShifts(owner)).toMatchObject([
      { status: "canceled" },
      { status: "scheduled" },
      { status: "scheduled" },
    ]);
    expect(counter.count).toBeLessThanOrEqual(MAX_TAP_COUNT);
  });
});
