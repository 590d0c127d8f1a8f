export function MoreScreen(): ReactNode {
  return <Screen><TabHeader title="More" /></Screen>;
}
