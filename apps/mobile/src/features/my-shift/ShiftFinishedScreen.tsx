export function ShiftFinishedScreen(): ReactNode {
  return <Screen><TabHeader title="ShiftFinished" /></Screen>;
}
