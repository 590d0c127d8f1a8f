import CalendarOffIcon from "lucide-react-native/icons/calendar-off";
import CalendarXIcon from "lucide-react-native/icons/calendar-x";
import EllipsisVerticalIcon from "lucide-react-native/icons/ellipsis-vertical";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStackNavigation } from "../../navigation/routes";
import { BottomSheet } from "../../ui/BottomSheet";
import { IconButton } from "../../ui/IconButton";
import { ListGroup } from "../../ui/ListGroup";
import { ListRow } from "../../ui/ListRow";
import { useDisclosure } from "../../ui/useDisclosure";

export function ScheduleMenu({ date }: { date: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const sheet = useDisclosure();

  function openAbsenceForm(): void {
    sheet.close();
    navigation.navigate("AbsenceForm", { date });
  }

  function openClosureForm(): void {
    sheet.close();
    navigation.navigate("ClosureForm", { date });
  }

  return (
    <>
      <IconButton
        icon={EllipsisVerticalIcon}
        label={t("schedule.menu")}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <BottomSheet title={t("schedule.menu")} onClose={sheet.close}>
          <ListGroup inset="icon" isOutlined>
            <ListRow
              icon={CalendarOffIcon}
              title={t("absences.record")}
              onPress={openAbsenceForm}
            />
            <ListRow
              icon={CalendarXIcon}
              title={t("closures.title")}
              onPress={openClosureForm}
            />
          </ListGroup>
        </BottomSheet>
      )}
    </>
  );
}
