import { toLocalDate } from "@tidyshift/domain/rules/calendar";
import type { Shift } from "@tidyshift/domain/schemas/shifts";
import { useMembership } from "../../auth/membership-context";
import { useFormatters } from "../../i18n/FormattersProvider";
import { useFormatDay } from "../../i18n/useFormatDay";

/** Returns a function that gives "Today, 08:00–11:00". */
export function useDescribeShiftTime(): (
  shift: Pick<Shift, "start" | "end">,
) => string {
  const { timezone } = useMembership().company;
  const { formatTimeRange } = useFormatters();
  const formatDay = useFormatDay();
  return ({ start, end }) =>
    `${formatDay(toLocalDate(start, timezone))}, ${formatTimeRange(start, end)}`;
}
