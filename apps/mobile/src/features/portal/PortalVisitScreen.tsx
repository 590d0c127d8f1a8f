export function PortalVisitScreen(): ReactNode {
  return <Screen><TabHeader title="PortalVisit" /></Screen>;
}
