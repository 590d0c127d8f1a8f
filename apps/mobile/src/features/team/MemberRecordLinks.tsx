import CalendarClockIcon from "lucide-react-native/icons/calendar-clock";
import ClockIcon from "lucide-react-native/icons/clock";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStackNavigation } from "../../navigation/routes";
import { ListGroup } from "../../ui/ListGroup";
import { ListRow } from "../../ui/ListRow";

export function MemberRecordLinks({
  memberId,
}: {
  memberId: string;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <ListGroup inset="icon">
      <ListRow
        icon={CalendarClockIcon}
        title={t("timesheets.title")}
        onPress={() => navigation.navigate("Timesheet", { memberId })}
      />
      <ListRow
        icon={ClockIcon}
        title={t("more.attendance")}
        onPress={() => navigation.navigate("Attendance", { memberId })}
      />
    </ListGroup>
  );
}
