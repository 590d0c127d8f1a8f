import { groupBy } from "@tidyshift/domain/rules/aggregates";
import {
  addDays,
  getEnclosingRange,
  toInterval,
  toLocalDate,
  type DateRange,
} from "@tidyshift/domain/rules/calendar";
import {
  addSeconds,
  DAY_SECONDS,
  type Interval,
} from "@tidyshift/domain/rules/instants";
import type {
  LocatedShift,
  TimeSpan,
  Vacancy,
} from "@tidyshift/domain/rules/substitute-candidates";
import type { Coordinates } from "@tidyshift/domain/schemas/fields";
import {
  MAX_PROPOSAL_ITEMS,
  type SubstitutionSource,
} from "@tidyshift/domain/schemas/substitutions";
import type { CompanyContext } from "../../../http/context";
import type { PlannedShift } from "../../shifts/planned-shift";
import { getPositionsBySiteId } from "./vacancies.repository";

/** Bounds how much of the whole company's schedule one proposal reads. */
const HORIZON_SECONDS = 13 * 7 * DAY_SECONDS;

type ShiftGroup = [PlannedShift, ...PlannedShift[]];

export interface PlannedVacancy extends Vacancy {
  plannedShifts: ShiftGroup;
}

export interface VacancyBatch {
  /** Each starts before `horizon`. A series may continue after it. */
  vacancies: PlannedVacancy[];
  horizon: Date;
}

function toTimeSpan({ start, end }: Interval): TimeSpan {
  return { start: start.getTime(), end: end.getTime() };
}

function toLocatedShift(
  { start, end }: Interval,
  position: Coordinates | null,
): LocatedShift {
  return { start: start.getTime(), end: end.getTime(), position };
}

/** An occurrence that was edited on its own forms its own group. */
function getSeriesKey({
  id,
  recurrenceId,
  site,
  isIndividuallyEdited,
}: PlannedShift): string {
  return recurrenceId === null || isIndividuallyEdited
    ? id
    : `${recurrenceId}:${site.id}`;
}

/** Time zone conversion is slow, and the shifts share few days and weeks, so each range is converted once. */
function createRangeResolver(timezone: string): (range: DateRange) => TimeSpan {
  const spansByRange = new Map<string, TimeSpan>();
  return (range) => {
    const key = `${range.from}/${range.to}`;
    const span =
      spansByRange.get(key) ?? toTimeSpan(toInterval(range, timezone));
    spansByRange.set(key, span);
    return span;
  };
}

function toVacancies(
  groups: ShiftGroup[],
  positionsBySiteId: Map<string, Coordinates | null>,
  timezone: string,
): PlannedVacancy[] {
  const resolveRange = createRangeResolver(timezone);
  return groups.map((plannedShifts) => {
    const [firstShift, ...laterShifts] = plannedShifts;
    const position = positionsBySiteId.get(firstShift.site.id) ?? null;
    const date = toLocalDate(firstShift.start, timezone);
    const endDate = toLocalDate(addSeconds(firstShift.end, -1), timezone);
    // A series may be handed over in mid-week, so the following week counts too.
    const weekDates =
      laterShifts.length > 0 ? [date, addDays(date, 7)] : [date];
    return {
      plannedShifts,
      shiftId: firstShift.id,
      siteId: firstShift.site.id,
      shifts: [
        toLocatedShift(firstShift, position),
        ...laterShifts.map((shift) => toLocatedShift(shift, position)),
      ],
      date,
      day: resolveRange({ from: date, to: endDate }),
      weeks: weekDates.map((weekDate) =>
        resolveRange(getEnclosingRange(weekDate, "week")),
      ),
    };
  });
}

/** Turns the earliest of `shifts` into the vacancies of one proposal. A handover keeps each series together. */
export async function getVacancyBatch(
  { transaction, company, now }: CompanyContext,
  source: SubstitutionSource,
  shifts: PlannedShift[],
): Promise<VacancyBatch> {
  const horizon = addSeconds(shifts[0]?.start ?? now, HORIZON_SECONDS);
  const allGroups =
    "leavingMemberId" in source
      ? [...groupBy(shifts, getSeriesKey).values()]
      : shifts.map((shift): ShiftGroup => [shift]);
  const groups = allGroups
    .filter(([{ start }]) => start < horizon)
    .slice(0, MAX_PROPOSAL_ITEMS);
  const positions = await getPositionsBySiteId(
    transaction,
    groups.map(([{ site }]) => site.id),
  );
  return {
    vacancies: toVacancies(groups, positions, company.timezone),
    horizon,
  };
}
