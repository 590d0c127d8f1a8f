export function DashboardScreen(): ReactNode {
  return <Screen><TabHeader title="Dashboard" /></Screen>;
}
