export function PortalDamageReportScreen(): ReactNode {
  return <Screen><TabHeader title="PortalDamageReport" /></Screen>;
}
