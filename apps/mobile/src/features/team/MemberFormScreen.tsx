export function MemberFormScreen(): ReactNode {
  return <Screen><TabHeader title="MemberForm" /></Screen>;
}
