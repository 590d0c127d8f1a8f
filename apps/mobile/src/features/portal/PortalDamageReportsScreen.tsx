export function PortalDamageReportsScreen(): ReactNode {
  return <Screen><TabHeader title="PortalDamageReports" /></Screen>;
}
