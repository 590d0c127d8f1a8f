export function TeamScreen(): ReactNode {
  return <Screen><TabHeader title="Team" /></Screen>;
}
