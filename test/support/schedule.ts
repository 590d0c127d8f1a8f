import { randomUUID } from "node:crypto";
import { toLocalDate } from "@tidyshift/domain/rules/calendar";
import { createStaffedCompany, createTestShift } from "./scenarios";
import { TEST_DATE, TEST_TIMEZONE, toBerlinInstant } from "./times";

export function buildTimes(
  startTime,
  endTime,
  startDate = TEST_DATE,
  endDate = startDate,
) {
  return {
    start: toBerlinInstant(startTime, startDate),
    end: toBerlinInstant(endTime, endDate),
  };
}

/** The first 200 shifts of 2027. */
export async function listShifts(user) {
  const { items } = await user.get(
    "/shifts?from=2027-01-01&to=2027-12-31&limit=200",
  );
  return items;
}

export function getDayOfMonth(shift) {
  return Number(toLocalDate(shift.start, TEST_TIMEZONE).slice(8));
}

export async function listCanceledDays(owner) {
  const shifts = await listShifts(owner);
  return shifts
    .filter(({ status }) => status === "canceled")
    .map(getDayOfMonth);
}

/** A series on Mondays and Wednesdays from 1 to 28 February, 06:00–08:00. `shiftsByDay` is keyed by day of month. */
export async function createFebruarySeries(server, recurrenceOverrides) {
  const scenario = await createStaffedCompany(server);
  await createTestShift(scenario.owner, scenario.site, [scenario.cleaner], {
    ...buildTimes("06:00", "08:00", "2027-02-01"),
    recurrence: {
      weekdays: [1, 3],
      untilDate: "2027-02-28",
      ...recurrenceOverrides,
    },
  });
  const shifts = await listShifts(scenario.owner);
  const shiftsByDay = Object.fromEntries(
    shifts.map((shift) => [getDayOfMonth(shift), shift]),
  );
  return { ...scenario, shifts, shiftsByDay };
}

export function listQueuedNotices(server, kind) {
  return server.database
    .selectFrom("notification")
    .select(["recipientId", "payload"])
    .where("kind", "=", kind)
    .execute();
}

export function insertAbsence(server, cleaner, overrides) {
  return server.database
    .insertInto("absence")
    .values({
      id: randomUUID(),
      companyId: cleaner.companyId,
      memberId: cleaner.memberId,
      kind: "sick",
      fromDate: TEST_DATE,
      toDate: TEST_DATE,
      createdAt: server.clock.now(),
      ...overrides,
    })
    .execute();
}
