import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  withTiming,
} from "react-native-reanimated";
import { timings } from "./motion";
import { useColors } from "./theme";
import { radii } from "./tokens";

interface ProgressBarProps {
  /** From 0 to 1. Values outside are clamped. */
  fraction: number;
  isOnBrand?: boolean;
  width?: number;
}

/** Decorative: the text beside it states the value. */
export function ProgressBar({
  fraction,
  isOnBrand = false,
  width,
}: ProgressBarProps): ReactNode {
  const colors = useColors();
  const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  const fillStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%` as const, timings.progress),
  }));
  return (
    <View
      aria-hidden
      style={[
        styles.bar,
        {
          width,
          backgroundColor: isOnBrand
            ? colors.brandSurfaceRaised
            : colors.border,
        },
      ]}
    >
      <Animated.View
        style={[
          styles.bar,
          { backgroundColor: isOnBrand ? colors.accent : colors.primary },
          fillStyle,
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: radii.full, overflow: "hidden" },
});
