import type { ShiftStatus } from "@tidyshift/domain/schemas/shifts";
import BanIcon from "lucide-react-native/icons/ban";
import CalendarIcon from "lucide-react-native/icons/calendar";
import CheckIcon from "lucide-react-native/icons/check";
import CircleDotIcon from "lucide-react-native/icons/circle-dot";
import CircleXIcon from "lucide-react-native/icons/circle-x";
import ClockAlertIcon from "lucide-react-native/icons/clock-alert";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StatusChip } from "../../ui/StatusChip";

export const SHIFT_STATUS_STYLES = {
  scheduled: { icon: CalendarIcon, tone: "neutral" },
  late: { icon: ClockAlertIcon, tone: "warning" },
  in_progress: { icon: CircleDotIcon, tone: "active" },
  completed: { icon: CheckIcon, tone: "success" },
  missed: { icon: CircleXIcon, tone: "danger" },
  canceled: { icon: BanIcon, tone: "neutral" },
} as const;

export function ShiftStatusChip({
  status,
}: {
  status: ShiftStatus | "late";
}): ReactNode {
  const { t } = useTranslation();
  return (
    <StatusChip
      label={t(`shiftStatus.${status}`)}
      {...SHIFT_STATUS_STYLES[status]}
    />
  );
}
