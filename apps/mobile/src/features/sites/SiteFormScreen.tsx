export function SiteFormScreen(): ReactNode {
  return <Screen><TabHeader title="SiteForm" /></Screen>;
}
