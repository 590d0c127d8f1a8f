export function ProfileFormScreen(): ReactNode {
  return <Screen><TabHeader title="ProfileForm" /></Screen>;
}
