import CalendarClockIcon from "lucide-react-native/icons/calendar-clock";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStackNavigation } from "../../../navigation/routes";
import { IconTile } from "../../../ui/IconTile";
import { ListGroup } from "../../../ui/ListGroup";
import { ListRow } from "../../../ui/ListRow";
import { useOwnSchedule } from "../../my-schedule/useOwnSchedule";

/** Leads an owner or manager to the clock. Renders nothing unless the shift is in their own schedule. */
export function OwnShiftLink({ shiftId }: { shiftId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const ownShift = useOwnSchedule().data?.shifts.find(
    ({ id }) => id === shiftId,
  );
  if (ownShift === undefined || ownShift.status === "canceled") {
    return null;
  }

  return (
    <ListGroup>
      <ListRow
        leading={<IconTile icon={CalendarClockIcon} size={48} />}
        title={t("shifts.own.title")}
        subtitle={t("shifts.own.hint")}
        onPress={() => navigation.navigate("MyShift", { shiftId })}
      />
    </ListGroup>
  );
}
