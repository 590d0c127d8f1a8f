export function AnalyticsScreen(): ReactNode {
  return <Screen><TabHeader title="Analytics" /></Screen>;
}
