import { formatPhone } from "@tidyshift/domain/rules/phone";
import type { Member } from "@tidyshift/domain/schemas/members";
import CalendarClockIcon from "lucide-react-native/icons/calendar-clock";
import ClockIcon from "lucide-react-native/icons/clock";
import PhoneIcon from "lucide-react-native/icons/phone";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStackNavigation } from "../../navigation/routes";
import { ListGroup } from "../../ui/ListGroup";
import { ListRow } from "../../ui/ListRow";
import { useOpenUrl } from "../../ui/useOpenUrl";

/** What any owner or manager can do with a member, whether or not they may edit them. */
export function MemberActions({
  member: { id: memberId, phone },
}: {
  member: Member;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const openUrl = useOpenUrl();
  return (
    <ListGroup inset="icon">
      {phone !== null && (
        <ListRow
          icon={PhoneIcon}
          title={t("team.call")}
          value={formatPhone(phone)}
          variant="action"
          onPress={() => openUrl(`tel:${phone}`)}
        />
      )}
      <ListRow
        icon={CalendarClockIcon}
        title={t("team.timesheet")}
        onPress={() => navigation.navigate("Timesheet", { memberId })}
      />
      <ListRow
        icon={ClockIcon}
        title={t("team.attendance")}
        onPress={() => navigation.navigate("Attendance", { memberId })}
      />
    </ListGroup>
  );
}
