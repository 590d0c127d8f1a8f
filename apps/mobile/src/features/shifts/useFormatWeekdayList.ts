import { useFormatWeekday } from "./useFormatWeekday";

const MIN_RANGE_LENGTH = 3;

/** Returns a function that lists ascending ISO weekdays, as a range if they are consecutive. */
export function useFormatWeekdayList(): (isoWeekdays: number[]) => string {
  const formatWeekday = useFormatWeekday();

  return (isoWeekdays) => {
    const first = Math.min(...isoWeekdays);
    const last = Math.max(...isoWeekdays);
    const isConsecutive = last - first + 1 === isoWeekdays.length;
    return isConsecutive && isoWeekdays.length >= MIN_RANGE_LENGTH
      ? `${formatWeekday(first)}–${formatWeekday(last)}`
      : isoWeekdays.map(formatWeekday).join(", ");
  };
}
