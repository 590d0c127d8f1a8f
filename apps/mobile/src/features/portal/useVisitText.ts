import { addDays, toLocalDate } from "@tidyshift/domain/rules/calendar";
import type { PlannedVisit } from "@tidyshift/domain/schemas/portal";
import { useTranslation } from "react-i18next";
import { useMembership } from "../../auth/membership-context";
import { useFormatters } from "../../i18n/FormattersProvider";
import { useFormatDay } from "../../i18n/useFormatDay";
import { useToday } from "../../ui/useNow";

interface VisitText {
  /** "Cleaned today at 11:02" */
  describeLastVisit: (visit: { finishedAt: string }) => string;
  /** "Next visit tomorrow" */
  describeNextVisit: (visit: PlannedVisit) => string;
}

export function useVisitText(): VisitText {
  const { t } = useTranslation();
  const { timezone } = useMembership().company;
  const { formatLocalDate, formatTime } = useFormatters();
  const formatDay = useFormatDay();
  const today = useToday();

  /** The day as it stands inside a sentence. */
  function formatInlineDay(instant: string): string {
    const date = toLocalDate(instant, timezone);
    const isNamedDay = date >= addDays(today, -1) && date <= addDays(today, 1);
    return isNamedDay
      ? formatDay(date).toLowerCase()
      : formatLocalDate(
          date,
          date.startsWith(today.slice(0, 4)) ? "short" : "dayMonthYear",
        );
  }

  return {
    describeLastVisit: ({ finishedAt }) =>
      t("portal.visits.last", {
        day: formatInlineDay(finishedAt),
        time: formatTime(finishedAt),
      }),
    describeNextVisit: ({ start, isInProgress }) =>
      isInProgress
        ? t("portal.visits.inProgress")
        : t("portal.visits.next", { day: formatInlineDay(start) }),
  };
}
