import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StatusChip } from "../../ui/StatusChip";
import {
  describeStaffingStatus,
  STAFFING_STATUS_STYLES,
  type StaffingStatus,
} from "./staffing-status";

export function StaffingStatusChip({
  status,
}: {
  status: StaffingStatus;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <StatusChip
      label={describeStaffingStatus(t, status)}
      {...STAFFING_STATUS_STYLES[status]}
    />
  );
}
