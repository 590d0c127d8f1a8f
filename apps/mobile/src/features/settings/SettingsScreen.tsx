export function SettingsScreen(): ReactNode {
  return <Screen><TabHeader title="Settings" /></Screen>;
}
