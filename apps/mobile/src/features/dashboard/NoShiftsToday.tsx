import PlusIcon from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStackNavigation } from "../../navigation/routes";
import { EmptyState } from "../../ui/EmptyState";

export function NoShiftsToday(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();

  return (
    <EmptyState
      illustration="emptySchedule"
      title={t("dashboard.noShiftsTitle")}
      message={t("dashboard.setup.shift.message")}
      action={{
        label: t("dashboard.setup.shift.action"),
        icon: PlusIcon,
        onPress: () => navigation.navigate("ShiftForm"),
      }}
    />
  );
}
