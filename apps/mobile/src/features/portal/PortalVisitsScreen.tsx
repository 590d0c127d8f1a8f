export function PortalVisitsScreen(): ReactNode {
  return <Screen><TabHeader title="PortalVisits" /></Screen>;
}
