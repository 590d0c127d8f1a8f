export function SitesScreen(): ReactNode {
  return <Screen><TabHeader title="Sites" /></Screen>;
}
