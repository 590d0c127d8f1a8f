import { toLocalDate } from "@tidyshift/domain/rules/calendar";
import { getClockInWindow } from "@tidyshift/domain/rules/clock-in-window";
import { MINUTE_SECONDS } from "@tidyshift/domain/rules/instants";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useMembership } from "../../auth/membership-context";
import { useFormatters } from "../../i18n/FormattersProvider";
import { useStackNavigation } from "../../navigation/routes";
import { ListGroup } from "../../ui/ListGroup";
import { ListRow } from "../../ui/ListRow";
import { SectionHeader } from "../../ui/SectionHeader";
import {
  canClockIn,
  findNextShift,
  type OwnSchedule,
} from "../my-schedule/own-schedule";
import { useServerNow } from "../my-schedule/server-time";
import { SiteThumbnail } from "../photos/SiteThumbnail";

export function NextShiftToday({
  schedule,
}: {
  schedule: OwnSchedule;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { timezone } = useMembership().company;
  const { formatTime, formatTimeRange } = useFormatters();
  const now = useServerNow(MINUTE_SECONDS);
  const shift = findNextShift(schedule, now, timezone);
  if (
    !shift ||
    toLocalDate(shift.start, timezone) !== toLocalDate(now, timezone)
  ) {
    return null;
  }

  const timeRange = formatTimeRange(shift.start, shift.end);
  const opensAtText = t("myShift.clockInFrom", {
    time: formatTime(getClockInWindow(shift).opensAt),
  });
  return (
    <>
      <SectionHeader title={t("shiftFinished.nextToday")} />
      <ListGroup>
        <ListRow
          leading={<SiteThumbnail photoId={shift.site.thumbnailPhotoId} />}
          title={shift.site.name}
          subtitle={
            canClockIn(shift, now) ? timeRange : `${timeRange} · ${opensAtText}`
          }
          onPress={() => navigation.popTo("MyShift", { shiftId: shift.id })}
        />
      </ListGroup>
    </>
  );
}
