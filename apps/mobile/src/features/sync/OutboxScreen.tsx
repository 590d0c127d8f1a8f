export function OutboxScreen(): ReactNode {
  return <Screen><TabHeader title="Outbox" /></Screen>;
}
