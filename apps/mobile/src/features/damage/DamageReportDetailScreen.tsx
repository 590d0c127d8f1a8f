export function DamageReportDetailScreen(): ReactNode {
  return <Screen><TabHeader title="DamageReportDetail" /></Screen>;
}
