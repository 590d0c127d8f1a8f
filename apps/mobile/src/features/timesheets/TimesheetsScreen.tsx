export function TimesheetsScreen(): ReactNode {
  return <Screen><TabHeader title="Timesheets" /></Screen>;
}
