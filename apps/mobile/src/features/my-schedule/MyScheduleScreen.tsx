export function MyScheduleScreen(): ReactNode {
  return <Screen><TabHeader title="MySchedule" /></Screen>;
}
