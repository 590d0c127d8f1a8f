import type { CleanerState, Shift } from "@tidyshift/domain/schemas/shifts";
import type { TFunction } from "i18next";
import CalendarOffIcon from "lucide-react-native/icons/calendar-off";
import UserXIcon from "lucide-react-native/icons/user-x";
import { getDisplayStatus } from "./display-status";
import { SHIFT_STATUS_STYLES } from "./ShiftStatusChip";

/** The statuses of a shift, and the two in which it lacks a cleaner. */
export const STAFFING_STATUS_STYLES = {
  ...SHIFT_STATUS_STYLES,
  absent: { icon: CalendarOffIcon, tone: "warning" },
  unassigned: { icon: UserXIcon, tone: "warning" },
} as const;

export type StaffingStatus = keyof typeof STAFFING_STATUS_STYLES;

export const STATUSES_BY_CLEANER_STATE: Record<CleanerState, StaffingStatus> = {
  scheduled: "scheduled",
  late: "late",
  on_site: "in_progress",
  done: "completed",
  missed: "missed",
  absent: "absent",
  canceled: "canceled",
};

/** A shift that is merely scheduled shows whether it lacks a cleaner. */
export function getStaffingStatus(
  shift: Pick<Shift, "status" | "cleaners">,
): StaffingStatus {
  const status = getDisplayStatus(shift);
  if (status !== "scheduled") {
    return status;
  }
  if (shift.cleaners.length === 0) {
    return "unassigned";
  }
  return shift.cleaners.some(({ state }) => state === "absent")
    ? "absent"
    : status;
}

export function describeStaffingStatus(
  t: TFunction,
  status: StaffingStatus,
): string {
  if (status === "absent") {
    return t("shifts.absence.other");
  }
  return status === "unassigned"
    ? t("shifts.unassigned")
    : t(`shiftStatus.${status}`);
}
