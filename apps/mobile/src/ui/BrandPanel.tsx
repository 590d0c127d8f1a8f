import type { ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { Circle, Svg } from "react-native-svg";
import { createThemedStyles, useColors } from "./theme";
import { radii, spacing } from "./tokens";

const RINGS_SIZE = 180;
const RINGS_CENTER = { cx: 150, cy: 24 };

/** The dark green block of a screen, with two rings at its top right. */
export function BrandPanel({
  style,
  children,
}: {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}): ReactNode {
  const colors = useColors();
  const styles = useStyles();
  return (
    <View style={[styles.panel, style]}>
      <View aria-hidden style={styles.rings}>
        <Svg
          width={RINGS_SIZE}
          height={RINGS_SIZE}
          fill="none"
          stroke={colors.accent}
          strokeWidth={36}
        >
          <Circle {...RINGS_CENTER} r={64} opacity={0.075} />
          <Circle {...RINGS_CENTER} r={128} opacity={0.045} />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    padding: spacing.xl,
    borderRadius: radii.xxl,
    backgroundColor: colors.brandSurface,
    overflow: "hidden",
  },
  rings: { position: "absolute", top: 0, right: 0, pointerEvents: "none" },
}));
