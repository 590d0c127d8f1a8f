import type { AttentionItem } from "@tidyshift/domain/schemas/dashboard";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStackNavigation } from "../../../navigation/routes";
import { Avatar } from "../../../ui/Avatar";
import { ListRow } from "../../../ui/ListRow";
import { useFormatDayTime } from "./useFormatDayTime";

export function AbsentCleanerRow({
  item: { absenceId, siteName, start, cleaner },
}: {
  item: AttentionItem<"absentCleanerShifts">;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const formatDayTime = useFormatDayTime();

  return (
    <ListRow
      leading={<Avatar name={cleaner.name} />}
      title={t("dashboard.cleanerAbsent", { name: cleaner.firstName })}
      subtitle={`${siteName} · ${formatDayTime(start)}`}
      onPress={() => navigation.navigate("FindCover", { absenceId })}
    />
  );
}
