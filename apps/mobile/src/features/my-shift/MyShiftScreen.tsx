export function MyShiftScreen(): ReactNode {
  return <Screen><TabHeader title="MyShift" /></Screen>;
}
