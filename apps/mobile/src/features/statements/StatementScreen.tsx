export function StatementScreen(): ReactNode {
  return <Screen><TabHeader title="Statement" /></Screen>;
}
