export function ShiftFormScreen(): ReactNode {
  return <Screen><TabHeader title="ShiftForm" /></Screen>;
}
