export function TodayShiftsScreen(): ReactNode {
  return <Screen><TabHeader title="TodayShifts" /></Screen>;
}
