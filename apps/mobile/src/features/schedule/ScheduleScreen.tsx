export function ScheduleScreen(): ReactNode {
  return <Screen><TabHeader title="Schedule" /></Screen>;
}
