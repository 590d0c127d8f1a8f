import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";
import { useMembership } from "../../auth/membership-context";
import { Avatar } from "../../ui/Avatar";
import { pressedStyle } from "../../ui/motion";
import { spacing } from "../../ui/tokens";

/** The user's avatar in a tab header. */
export function ProfileButton({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const { name } = useMembership();
  return (
    <Pressable
      role="button"
      aria-label={t("tabs.settings")}
      hitSlop={spacing.xs}
      onPress={onPress}
      style={({ pressed }) => pressed && pressedStyle}
    >
      <Avatar name={name} />
    </Pressable>
  );
}
