import { MINUTE_SECONDS } from "@tidyshift/domain/rules/instants";
import CalendarClockIcon from "lucide-react-native/icons/calendar-clock";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useMembership } from "../../auth/membership-context";
import { useStackNavigation } from "../../navigation/routes";
import { IconTile } from "../../ui/IconTile";
import { ListGroup } from "../../ui/ListGroup";
import { ListRow } from "../../ui/ListRow";
import { SyncBanner } from "../sync/SyncBanner";
import { canClockIn, findNextShift, findRunningShift } from "./own-schedule";
import { useServerNow } from "./server-time";
import { useDescribeShiftTime } from "./useDescribeShiftTime";
import { useOwnSchedule } from "./useOwnSchedule";

/** Leads an owner or manager to My Schedule. Renders nothing unless they have shifts or queued events of their own. */
export function MyScheduleLink(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { timezone } = useMembership().company;
  const describeShiftTime = useDescribeShiftTime();
  const now = useServerNow(MINUTE_SECONDS);
  const schedule = useOwnSchedule().data;
  const shift =
    schedule &&
    (findRunningShift(schedule)?.shift ??
      findNextShift(schedule, now, timezone) ??
      schedule.shifts.find((candidate) => canClockIn(candidate, now)));

  return (
    <>
      <SyncBanner />
      {shift && (
        <ListGroup>
          <ListRow
            leading={<IconTile icon={CalendarClockIcon} />}
            title={t("mySchedule.title")}
            subtitle={[shift.site.name, describeShiftTime(shift)]}
            onPress={() => navigation.navigate("MySchedule")}
          />
        </ListGroup>
      )}
    </>
  );
}
