import type { ReactNode } from "react";
import { View } from "react-native";
import { Circle, Path, Svg } from "react-native-svg";
import { Text } from "../Text";
import { createThemedStyles, useColors } from "../theme";
import { radii, spacing } from "../tokens";

export const MAP_PIN_SIZE = { width: 32, height: 44 };

export function SitePin(): ReactNode {
  const colors = useColors();
  return (
    <Svg {...MAP_PIN_SIZE} viewBox="0 0 32 44">
      <Path
        d="M16 42C11 33 1.5 26 1.5 16a14.5 14.5 0 0 1 29 0C30.5 26 21 33 16 42Z"
        fill={colors.logo}
        stroke={colors.onBrand}
        strokeWidth={2}
      />
      <Path
        d="M16 8Q17.3 14.7 24 16Q17.3 17.3 16 24Q14.7 17.3 8 16Q14.7 14.7 16 8Z"
        fill={colors.onBrand}
      />
    </Svg>
  );
}

export const POSITION_DOT_SIZE = 36;

export function PositionDot(): ReactNode {
  const colors = useColors();
  const center = POSITION_DOT_SIZE / 2;
  return (
    <Svg width={POSITION_DOT_SIZE} height={POSITION_DOT_SIZE}>
      <Circle
        cx={center}
        cy={center}
        r={center}
        fill={colors.location}
        opacity={0.2}
      />
      <Circle
        cx={center}
        cy={center}
        r={7.5}
        fill={colors.location}
        stroke={colors.onBrand}
        strokeWidth={3}
      />
    </Svg>
  );
}

export function DistanceLabel({ text }: { text: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.label}>
      <Text
        variant="label"
        color="onInverse"
        numberOfLines={1}
        allowFontScaling={false}
      >
        {text}
      </Text>
    </View>
  );
}

const NAME_HEIGHT = 24;
export const MARKER_NAME_SIZE = {
  width: 160,
  height: 2 * NAME_HEIGHT + POSITION_DOT_SIZE,
};

/** Centered on a marker's coordinates, it shows `text` below that marker. */
export function MarkerName({ text }: { text: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.nameFrame}>
      <View style={styles.name}>
        <Text variant="micro" numberOfLines={1} allowFontScaling={false}>
          {text}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  nameFrame: {
    ...MARKER_NAME_SIZE,
    alignItems: "center",
    justifyContent: "flex-end",
  },
  name: {
    height: NAME_HEIGHT,
    maxWidth: "100%",
    justifyContent: "center",
    paddingHorizontal: spacing.sm,
    borderRadius: radii.sm,
    backgroundColor: colors.surface,
  },
  label: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.inverseSurface,
  },
}));
