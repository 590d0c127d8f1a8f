/** The user's avatar in a tab header. */
export function ProfileButton({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const { name } = useMembership();
  return (
    <Pressable role="button" aria-label={t("tabs.settings")} hitSlop={spacing.xs} onPress={onPress} style={({ pressed }) => pressed && pressedStyle}>
      <Avatar name={name} />
    </Pressable>
  );
}
