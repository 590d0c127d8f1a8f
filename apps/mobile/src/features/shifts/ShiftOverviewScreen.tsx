export function ShiftOverviewScreen(): ReactNode {
  return <Screen><TabHeader title="ShiftOverview" /></Screen>;
}
