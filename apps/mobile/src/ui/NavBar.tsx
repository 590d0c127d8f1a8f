import ChevronLeftIcon from "lucide-react-native/icons/chevron-left";
import XIcon from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { IconButton } from "./IconButton";
import { Text } from "./Text";
import { MIN_TOUCH_SIZE, spacing, type ColorName } from "./tokens";

interface NavBarProps {
  title?: string;
  onBack: () => void;
  /** A modal screen closes with an X instead of going back. */
  isModal?: boolean;
  color?: ColorName;
  action?: ReactNode;
}

export function NavBar({
  title,
  onBack,
  isModal = false,
  color = "textPrimary",
  action,
}: NavBarProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      <View style={styles.side}>
        <IconButton
          icon={isModal ? XIcon : ChevronLeftIcon}
          label={t(isModal ? "common.close" : "common.back")}
          color={color}
          onPress={onBack}
        />
      </View>
      {title !== undefined && (
        <Text
          role="heading"
          variant="headline"
          color={color}
          align="center"
          numberOfLines={2}
        >
          {title}
        </Text>
      )}
      <View style={[styles.side, styles.trailingSide]}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: 56,
    paddingHorizontal: spacing.sm,
  },
  side: { flexGrow: 1, flexBasis: 0, minWidth: MIN_TOUCH_SIZE },
  trailingSide: { alignItems: "flex-end" },
});
