export function ClientFormScreen(): ReactNode {
  return <Screen><TabHeader title="ClientForm" /></Screen>;
}
