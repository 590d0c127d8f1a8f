export function DamageReportsScreen(): ReactNode {
  return <Screen><TabHeader title="DamageReports" /></Screen>;
}
