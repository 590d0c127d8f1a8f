export function HoursScreen(): ReactNode {
  return <Screen><TabHeader title="Hours" /></Screen>;
}
