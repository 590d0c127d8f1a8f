import ShareIcon from "lucide-react-native/icons/share";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  ActivityIndicator,
  Pressable,
  StyleSheet,
  useWindowDimensions,
} from "react-native";
import { Icon } from "../../ui/Icon";
import { pressedStyle } from "../../ui/motion";
import { Text } from "../../ui/Text";
import { useColors } from "../../ui/theme";
import { MIN_TOUCH_SIZE, spacing } from "../../ui/tokens";

const MIN_WINDOW_WIDTH_FOR_LABEL = 360;

/** The export action of a header. On a narrow screen it shows only its icon. */
export function ExportButton({
  isPending,
  onPress,
}: {
  isPending: boolean;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { width, fontScale } = useWindowDimensions();

  return (
    <Pressable
      role="button"
      aria-label={t("reports.export")}
      aria-busy={isPending}
      disabled={isPending}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.button, pressed && pressedStyle]}
    >
      {isPending ? (
        <ActivityIndicator color={colors.primary} />
      ) : (
        <Icon icon={ShareIcon} color="primary" />
      )}
      {width / fontScale >= MIN_WINDOW_WIDTH_FOR_LABEL && (
        <Text variant="label" color="primary" numberOfLines={1}>
          {t("reports.export")}
        </Text>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.sm,
  },
});
