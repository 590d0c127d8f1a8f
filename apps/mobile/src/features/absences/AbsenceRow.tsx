import type { Absence, AbsenceKind } from "@tidyshift/domain/schemas/absences";
import type { LucideIcon } from "lucide-react-native";
import CalendarOffIcon from "lucide-react-native/icons/calendar-off";
import ThermometerIcon from "lucide-react-native/icons/thermometer";
import TreePalmIcon from "lucide-react-native/icons/tree-palm";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormatters } from "../../i18n/FormattersProvider";
import { IconTile } from "../../ui/IconTile";
import { ListRow } from "../../ui/ListRow";

const KIND_ICONS: Record<AbsenceKind, LucideIcon> = {
  sick: ThermometerIcon,
  vacation: TreePalmIcon,
  other: CalendarOffIcon,
};

interface AbsenceRowProps {
  absence: Absence;
  /** Follows the dates, and marks the row as needing attention. */
  warning?: string;
  onPress?: () => void;
}

export function AbsenceRow({
  absence,
  warning,
  onPress,
}: AbsenceRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  return (
    <ListRow
      leading={
        <IconTile
          icon={KIND_ICONS[absence.kind]}
          tone={warning === undefined ? "neutral" : "warning"}
        />
      }
      title={t(`shifts.absence.${absence.kind}`)}
      subtitle={[formatDateRange(absence), warning].filter(Boolean).join(" · ")}
      onPress={onPress}
    />
  );
}
