import { toLocalDate, toLocalTime } from "@tidyshift/domain/rules/calendar";
import {
  addSeconds,
  getEarliestInstant,
  getLatestInstant,
  getSecondsBetween,
  HOUR_SECONDS,
  type Instant,
} from "@tidyshift/domain/rules/instants";
import type { ScheduleBlock } from "@tidyshift/domain/schemas/schedule";
import type { ScheduleRow } from "../schedule-rows";

export const HOURS_PER_DAY = 24;
export const AXIS_WIDTH = 48;
export const COLUMN_HEADER_HEIGHT = 80;

/** The space between the column headers and 00:00, which that label needs. */
export const TIMELINE_TOP = COLUMN_HEADER_HEIGHT + 12;

const MIN_BLOCK_HEIGHT = 44;
const MIN_COLUMN_WIDTH = 68;

export const FULL_HOURS = Array.from(
  { length: HOURS_PER_DAY },
  (_, hour) => `${String(hour).padStart(2, "0")}:00`,
);

/** Blocks that do not overlap. A row whose blocks overlap, as at a site with parallel shifts, has several lanes. */
export interface DayLane {
  key: string;
  row: ScheduleRow;
  blocks: ScheduleBlock[];
}

/** Doubles the scale on a day with shifts under an hour, so that they stay large enough to tap. */
export function calculateHourHeight(rows: ScheduleRow[]): number {
  const hasShortShift = rows.some(({ blocks }) =>
    blocks.some(
      ({ start, end }) => getSecondsBetween(start, end) < HOUR_SECONDS,
    ),
  );
  return hasShortShift ? 2 * MIN_BLOCK_HEIGHT : MIN_BLOCK_HEIGHT;
}

/** If not all columns fit, half of one shows at the edge as a hint to scroll. */
export function calculateLaneWidth(
  laneCount: number,
  screenWidth: number,
): number {
  const availableWidth = screenWidth - AXIS_WIDTH - 2;
  const fittingCount = Math.floor(availableWidth / MIN_COLUMN_WIDTH);
  return Math.floor(
    availableWidth /
      (laneCount <= fittingCount
        ? laneCount
        : Math.round(availableWidth / MIN_COLUMN_WIDTH) - 0.5),
  );
}

/** `row.blocks` must be sorted by start. */
export function splitIntoLanes(
  row: ScheduleRow,
  hourHeight: number,
): DayLane[] {
  const minSeconds = (MIN_BLOCK_HEIGHT / hourHeight) * HOUR_SECONDS;
  const lanes: ScheduleBlock[][] = [[]];

  for (const block of row.blocks) {
    const freeLane = lanes.find((lane) =>
      lane.every(
        ({ start, end }) =>
          getLatestInstant(end, addSeconds(start, minSeconds)) <=
          new Date(block.start),
      ),
    );
    if (freeLane) {
      freeLane.push(block);
    } else {
      lanes.push([block]);
    }
  }
  return lanes.map((blocks, index) => ({
    key: `${row.id}:${index}`,
    row,
    blocks,
  }));
}

/** The wall time of `instant` in hours, clamped to the day `date`. */
export function getHourOfDay(
  instant: Instant,
  date: string,
  timezone: string,
): number {
  const instantDate = toLocalDate(instant, timezone);
  if (instantDate !== date) {
    return instantDate < date ? 0 : HOURS_PER_DAY;
  }
  const [hours = 0, minutes = 0] = toLocalTime(instant, timezone)
    .split(":")
    .map(Number);
  return hours + minutes / 60;
}

export interface DayScale {
  date: string;
  timezone: string;
  hourHeight: number;
  /** The now-line, in points from 00:00. Undefined unless `date` is today. */
  nowOffset: number | undefined;
}

/** In points from 00:00. */
export interface BlockFrame {
  top: number;
  height: number;
}

export function calculateBlockFrame(
  { start, end }: ScheduleBlock,
  { date, timezone, hourHeight }: DayScale,
): BlockFrame {
  const top = getHourOfDay(start, date, timezone) * hourHeight;
  const bottom = getHourOfDay(end, date, timezone) * hourHeight;
  return { top, height: Math.max(bottom - top, MIN_BLOCK_HEIGHT) };
}

const DEFAULT_FIRST_HOUR = 6;
const MAX_NOW_LINE_DISTANCE = 280;

/** Scrolls to the day's first shift, but today no further than keeps the now-line in view. */
export function calculateInitialOffset(
  rows: ScheduleRow[],
  { date, timezone, hourHeight, nowOffset }: DayScale,
): number {
  const starts = rows.flatMap(({ blocks }) =>
    blocks.filter((block) => block.date === date).map(({ start }) => start),
  );
  const firstOffset =
    hourHeight *
    (starts.length === 0
      ? DEFAULT_FIRST_HOUR
      : getHourOfDay(getEarliestInstant(...starts), date, timezone));
  if (nowOffset === undefined) {
    return firstOffset;
  }
  return Math.min(
    nowOffset,
    Math.max(firstOffset, nowOffset - MAX_NOW_LINE_DISTANCE),
  );
}
