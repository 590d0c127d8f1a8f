import MapPinIcon from "lucide-react-native/icons/map-pin";
import MoveIcon from "lucide-react-native/icons/move";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";
import { Icon } from "../../../ui/Icon";
import { Text } from "../../../ui/Text";
import { createThemedStyles, useColors } from "../../../ui/theme";
import { FLOATING_SHADOW, radii, spacing } from "../../../ui/tokens";

export type MapHintKind = "locating" | "lookingUp" | "drag" | "tap";

export function MapHint({ kind }: { kind: MapHintKind }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  return (
    <View aria-live="polite" style={styles.hint}>
      {kind === "locating" || kind === "lookingUp" ? (
        <ActivityIndicator color={colors.primary} />
      ) : (
        <Icon
          icon={kind === "drag" ? MoveIcon : MapPinIcon}
          size={16}
          color="textPrimary"
        />
      )}
      <Text variant="captionStrong" maxFontSizeMultiplier={1.2}>
        {t(`sites.map.${kind}`)}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  hint: {
    flexDirection: "row",
    flexShrink: 1,
    alignItems: "center",
    gap: spacing.xs,
    minHeight: 28,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.sm,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
  },
}));
