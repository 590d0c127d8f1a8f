export function ActivityLogScreen(): ReactNode {
  return <Screen><TabHeader title="ActivityLog" /></Screen>;
}
