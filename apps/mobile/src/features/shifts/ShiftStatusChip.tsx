export const SHIFT_STATUS_STYLES = {
  scheduled: { icon: CalendarIcon, tone: "neutral" },
  late: { icon: ClockAlertIcon, tone: "warning" },
  in_progress: { icon: CircleDotIcon, tone: "active" },
  completed: { icon: CheckIcon, tone: "success" },
  missed: { icon: CircleXIcon, tone: "danger" },
  canceled: { icon: BanIcon, tone: "neutral" },
} as const;

export function ShiftStatusChip({ status }: { status: ShiftStatus | "late" }): ReactNode {
  const { t } = useTranslation();
  return <StatusChip label={t(`shiftStatus.${status}`)} {...SHIFT_STATUS_STYLES[status]} />;
}
