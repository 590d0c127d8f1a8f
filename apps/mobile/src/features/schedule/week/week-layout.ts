import {
  getIsoWeekday,
  listDates,
  type DateRange,
} from "@tidyshift/domain/rules/calendar";
import type { ScheduleSummary } from "@tidyshift/domain/schemas/schedule";
import type { ScheduleRow } from "../schedule-rows";

const SATURDAY = 6;
const REGULAR_GUTTER = 10;
const NARROW_GUTTER = 4;
const COLLAPSED_COLUMN_WIDTH = 28;

// A narrower column has no room for a status icon beside the time.
const MIN_REGULAR_COLUMN_WIDTH = 54;

export const WEEK_CELL_HEIGHT = 44;

export interface WeekColumn {
  date: string;
  width: number;
  isCollapsed: boolean;
}

export interface WeekLayout {
  range: DateRange;
  columns: WeekColumn[];
  isNarrow: boolean;
}

/** A weekend day on which the company has no shift collapses. The columns are centered in `screenWidth`. */
export function calculateWeekLayout(
  range: DateRange,
  screenWidth: number,
  rows: ScheduleRow[],
  summary: ScheduleSummary | undefined,
): WeekLayout {
  // The summary covers the rows that are not loaded, but omits canceled shifts.
  const occupiedDates = new Set(
    [
      ...(summary?.days ?? []).filter(({ shiftCount }) => shiftCount > 0),
      ...rows.flatMap(({ blocks }) => blocks),
    ].map(({ date }) => date),
  );
  const dates = listDates(range);
  const collapsedDates = dates.filter(
    (date) => getIsoWeekday(date) >= SATURDAY && !occupiedDates.has(date),
  );

  function calculateColumnWidth(gutter: number): number {
    return (
      (screenWidth -
        2 * gutter -
        collapsedDates.length * COLLAPSED_COLUMN_WIDTH) /
      (dates.length - collapsedDates.length)
    );
  }
  const hasRoomForGutter =
    calculateColumnWidth(REGULAR_GUTTER) >= MIN_REGULAR_COLUMN_WIDTH;
  const width = calculateColumnWidth(
    hasRoomForGutter ? REGULAR_GUTTER : NARROW_GUTTER,
  );

  return {
    range,
    isNarrow: width < MIN_REGULAR_COLUMN_WIDTH,
    columns: dates.map((date) => {
      const isCollapsed = collapsedDates.includes(date);
      return {
        date,
        isCollapsed,
        width: isCollapsed ? COLLAPSED_COLUMN_WIDTH : width,
      };
    }),
  };
}
