export function TimesheetScreen(): ReactNode {
  return <Screen><TabHeader title="Timesheet" /></Screen>;
}
