import type { Instant } from "@tidyshift/domain/rules/instants";
import { useTranslation } from "react-i18next";
import { useFormatters } from "../../i18n/FormattersProvider";

/** Returns a function that gives "06:00–08:00", or "since 06:00" while `end` is null. */
export function useFormatTimeSpan(): (
  start: Instant,
  end: Instant | null,
) => string {
  const { t } = useTranslation();
  const { formatTime, formatTimeRange } = useFormatters();

  return (start, end) =>
    end === null
      ? t("attendance.since", { time: formatTime(start) })
      : formatTimeRange(start, end);
}
