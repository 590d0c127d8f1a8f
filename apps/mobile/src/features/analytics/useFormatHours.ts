import { HOUR_SECONDS } from "@tidyshift/domain/rules/instants";
import { useFormatters } from "../../i18n/FormattersProvider";

const MIN_HOURS_WITHOUT_DECIMAL = 100;

/** Returns a function that gives "4 h", "37.5 h" or "1,158 h", which is short enough for an axis or a column. */
export function useFormatHours(): (durationSeconds: number) => string {
  const { formatNumber } = useFormatters();
  return (durationSeconds) => {
    const hours = Math.round((10 * durationSeconds) / HOUR_SECONDS) / 10;
    const hasDecimal =
      !Number.isInteger(hours) && hours < MIN_HOURS_WITHOUT_DECIMAL;
    return `${formatNumber(durationSeconds / HOUR_SECONDS, hasDecimal ? 1 : 0)} h`;
  };
}
