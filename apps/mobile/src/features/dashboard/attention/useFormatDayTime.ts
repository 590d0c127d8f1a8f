import { toLocalDate } from "@tidyshift/domain/rules/calendar";
import { useMembership } from "../../../auth/membership-context";
import { useFormatters } from "../../../i18n/FormattersProvider";
import { useFormatDay } from "../../../i18n/useFormatDay";
import { useToday } from "../../../ui/useNow";

/** Returns a function that gives the time of an instant, preceded by its day unless that is today. */
export function useFormatDayTime(): (instant: string) => string {
  const { timezone } = useMembership().company;
  const { formatTime } = useFormatters();
  const formatDay = useFormatDay();
  const today = useToday();

  return (instant) => {
    const date = toLocalDate(instant, timezone);
    return date === today
      ? formatTime(instant)
      : `${formatDay(date)}, ${formatTime(instant)}`;
  };
}
