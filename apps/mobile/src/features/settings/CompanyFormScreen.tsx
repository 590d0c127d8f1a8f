export function CompanyFormScreen(): ReactNode {
  return <Screen><TabHeader title="CompanyForm" /></Screen>;
}
