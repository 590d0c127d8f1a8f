import type { PlanStatus } from "@tidyshift/domain/schemas/plan";
import BanIcon from "lucide-react-native/icons/ban";
import CheckIcon from "lucide-react-native/icons/check";
import CircleAlertIcon from "lucide-react-native/icons/circle-alert";
import HourglassIcon from "lucide-react-native/icons/hourglass";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StatusChip } from "../../ui/StatusChip";

const APPEARANCE_BY_STATUS = {
  trial: { icon: HourglassIcon, tone: "neutral" },
  active: { icon: CheckIcon, tone: "success" },
  past_due: { icon: CircleAlertIcon, tone: "warning" },
  canceled: { icon: BanIcon, tone: "danger" },
} as const;

export function PlanStatusChip({ status }: { status: PlanStatus }): ReactNode {
  const { t } = useTranslation();
  return (
    <StatusChip
      label={t(`plan.status.${status}`)}
      {...APPEARANCE_BY_STATUS[status]}
    />
  );
}
