import type { ShiftOverlapDetails } from "@tidyshift/domain/schemas/shifts";
import { formatDuration } from "@tidyshift/locales/formatters";
import CircleAlertIcon from "lucide-react-native/icons/circle-alert";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useMembership } from "../../auth/membership-context";
import { useFormatters } from "../../i18n/FormattersProvider";
import { Banner } from "../../ui/Banner";
import { ScrollIntoView } from "../../ui/ScrollIntoView";
import { toLocalShiftTimes } from "./local-times";

interface OverlapBannerProps {
  overlap: ShiftOverlapDetails;
  /** The date that a single shift asked for. Omitted for a series, whose dates never move. */
  requestedDate?: string;
  /** Offers the next free time, if there is one. `date` is present only if it differs from `requestedDate`. */
  onMove?: (times: {
    date?: string;
    startTime: string;
    endTime: string;
  }) => void;
}

export function OverlapBanner({
  overlap,
  requestedDate,
  onMove,
}: OverlapBannerProps): ReactNode {
  const { t } = useTranslation();
  const { timezone } = useMembership().company;
  const { formatDate, formatTimeRange } = useFormatters();
  const { siteName, start, end, conflictCount, shiftCount, nextFreeTime } =
    overlap;
  const extent =
    shiftCount === 1
      ? t("shifts.overlap.duration", {
          duration: formatDuration(overlap.overlapSeconds),
        })
      : t("shifts.overlap.dates", { conflictCount, shiftCount });

  function buildMoveAction():
    { label: string; onPress: () => void } | undefined {
    if (nextFreeTime === null || onMove === undefined) {
      return undefined;
    }
    const { date, ...times } = toLocalShiftTimes(nextFreeTime, timezone);
    const isOtherDate = requestedDate !== undefined && date !== requestedDate;
    const timeRange = formatTimeRange(nextFreeTime.start, nextFreeTime.end);
    return {
      label: t("shifts.overlap.moveTo", {
        time: isOtherDate
          ? `${formatDate(nextFreeTime.start, "short")}, ${timeRange}`
          : timeRange,
      }),
      onPress: () => onMove(isOtherDate ? { date, ...times } : times),
    };
  }

  return (
    <ScrollIntoView>
      <Banner
        tone="danger"
        icon={CircleAlertIcon}
        title={t("shifts.overlap.title", { name: overlap.memberName })}
        message={`${siteName}, ${formatDate(start, "short")}, ${formatTimeRange(start, end)}.\n${extent}`}
        action={buildMoveAction()}
      />
    </ScrollIntoView>
  );
}
