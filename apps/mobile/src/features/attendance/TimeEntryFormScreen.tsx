export function TimeEntryFormScreen(): ReactNode {
  return <Screen><TabHeader title="TimeEntryForm" /></Screen>;
}
