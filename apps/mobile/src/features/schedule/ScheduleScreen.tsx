import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStackNavigation } from "../../navigation/routes";
import { Fab } from "../../ui/Fab";
import { Screen } from "../../ui/Screen";
import { TabHeader } from "../../ui/TabHeader";

export function ScheduleScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();

  return (
    <Screen>
      <TabHeader title={t("tabs.schedule")} />
      <Fab
        label={t("shifts.newTitle")}
        isLabelVisible={false}
        onPress={() => navigation.navigate("ShiftForm")}
      />
    </Screen>
  );
}
