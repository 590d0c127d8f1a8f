import type { DamageStatus } from "@tidyshift/domain/schemas/damage-reports";
import CheckIcon from "lucide-react-native/icons/check";
import TriangleAlertIcon from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StatusChip } from "../../ui/StatusChip";

const STATUS_STYLES = {
  open: { icon: TriangleAlertIcon, tone: "danger" },
  resolved: { icon: CheckIcon, tone: "success" },
} as const;

export function DamageStatusChip({
  status,
}: {
  status: DamageStatus;
}): ReactNode {
  const { t } = useTranslation();

  return (
    <StatusChip
      label={t(`damage.status.${status}`)}
      {...STATUS_STYLES[status]}
    />
  );
}
