export function TimeEntryDetailScreen(): ReactNode {
  return <Screen><TabHeader title="TimeEntryDetail" /></Screen>;
}
