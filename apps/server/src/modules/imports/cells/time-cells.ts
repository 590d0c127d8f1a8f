import type { SourceCell } from "../file/source-sheet";
import type { CellResult } from "./cell-parser";

const DAY_MINUTES = 24 * 60;

/** Matches lower-case text without spaces: "6", "0600", "6:00:00", "6.30uhr", "6h30", "6:30p.m.". */
const TIME_OF_DAY =
  /^(\d{1,2})(?:[:.h]?([0-5]\d)(?::00(?:\.0+)?)?)?(?:([ap])\.?m?\.?|h|hrs?|uhr|horas?|sati)?$/;

function formatMinuteOfDay(minuteOfDay: number): string {
  return [Math.floor(minuteOfDay / 60) % 24, minuteOfDay % 60]
    .map((part) => String(part).padStart(2, "0"))
    .join(":");
}

/** Returns "HH:mm". A number such as 6.5 is refused, because it could be 06:30 or 06:50. */
export function parseTimeCell(cell: SourceCell): CellResult<string> {
  if (typeof cell === "number" && !Number.isInteger(cell)) {
    // A time in a cell without a time format is a fraction of a day.
    return cell > 0 && cell < 1
      ? { value: formatMinuteOfDay(Math.round(cell * DAY_MINUTES)) }
      : { code: "invalid_time" };
  }

  const match = TIME_OF_DAY.exec(String(cell).toLowerCase().replace(/\s/g, ""));
  if (match === null) {
    return { code: "invalid_time" };
  }
  const [, hourText, minuteText = "0", dayPeriod] = match;
  const typedHour = Number(hourText);
  const periodOffsetHours = dayPeriod === "p" ? 12 : 0;
  const hour = dayPeriod ? (typedHour % 12) + periodOffsetHours : typedHour;
  const minuteOfDay = hour * 60 + Number(minuteText);

  return minuteOfDay > DAY_MINUTES || (dayPeriod && typedHour > 12)
    ? { code: "invalid_time" }
    : { value: formatMinuteOfDay(minuteOfDay) };
}
