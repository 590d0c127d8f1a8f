export function ReportDamageScreen(): ReactNode {
  return <Screen><TabHeader title="ReportDamage" /></Screen>;
}
