import CameraIcon from "lucide-react-native/icons/camera";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStackNavigation } from "../../navigation/routes";
import { ListRow } from "../../ui/ListRow";
import { useOwnSchedule } from "../my-schedule/useOwnSchedule";

export function ReportDamageRow({ shiftId }: { shiftId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const reportCount =
    useOwnSchedule().data?.damageReports.filter(
      (report) => report.shiftId === shiftId,
    ).length ?? 0;
  return (
    <ListRow
      icon={CameraIcon}
      iconColor="primary"
      title={t("reportDamage.title")}
      value={
        reportCount > 0
          ? t("myShift.reportCount", { count: reportCount })
          : undefined
      }
      onPress={() => navigation.navigate("ReportDamage", { shiftId })}
    />
  );
}
