import { HOUR_SECONDS } from "@tidyshift/domain/rules/instants";
import { useFormatters } from "../../i18n/FormattersProvider";

/** Returns a function that gives a duration as a number of hours without a unit, with one decimal unless it is whole. */
export function useFormatHourCount(): (durationSeconds: number) => string {
  const { formatNumber } = useFormatters();
  return (durationSeconds) =>
    formatNumber(
      durationSeconds / HOUR_SECONDS,
      durationSeconds % HOUR_SECONDS === 0 ? 0 : 1,
    );
}
