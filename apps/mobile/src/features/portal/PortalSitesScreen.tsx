export function PortalSitesScreen(): ReactNode {
  return <Screen><TabHeader title="PortalSites" /></Screen>;
}
