export function AttendanceScreen(): ReactNode {
  return <Screen><TabHeader title="Attendance" /></Screen>;
}
