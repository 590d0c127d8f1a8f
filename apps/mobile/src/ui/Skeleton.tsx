import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type DimensionValue } from "react-native";
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withRepeat,
  withSequence,
  withTiming,
} from "react-native-reanimated";
import { ListGroup } from "./ListGroup";
import { timings } from "./motion";
import { PressableRow } from "./PressableRow";
import { useColors } from "./theme";
import { radii, spacing } from "./tokens";

// A fast response should not flash a skeleton.
const APPEAR_DELAY_MILLISECONDS = 200;
const HALF_PULSE_MILLISECONDS = 600;

/** Lays its children out like a ScreenBody and makes them pulse. */
export function Skeleton({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(0);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    const pulse = withRepeat(
      withTiming(0.55, { duration: HALF_PULSE_MILLISECONDS }),
      -1,
      true,
    );
    opacity.set(
      isMotionReduced
        ? 1
        : withDelay(
            APPEAR_DELAY_MILLISECONDS,
            withSequence(withTiming(1, timings.toggle), pulse),
          ),
    );
  }, [isMotionReduced, opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t("common.loading")}
      style={[styles.skeleton, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

export function SkeletonBlock({
  width,
  height,
  radius = radii.sm,
}: {
  width?: DimensionValue;
  height: number;
  radius?: number;
}): ReactNode {
  const colors = useColors();
  return (
    <View
      style={{
        width,
        height,
        borderRadius: radius,
        backgroundColor: colors.surfaceMuted,
      }}
    />
  );
}

export function SkeletonList({
  rowCount = 7,
}: {
  rowCount?: number;
}): ReactNode {
  return (
    <>
      <View style={styles.title}>
        <SkeletonBlock width={120} height={14} />
      </View>
      <ListGroup inset="avatar">
        {Array.from({ length: rowCount }, (_, index) => (
          <PressableRow key={index} style={styles.row}>
            <SkeletonBlock width={40} height={40} radius={radii.md} />
            <View style={styles.lines}>
              <SkeletonBlock
                width={index % 2 === 0 ? "70%" : "55%"}
                height={12}
              />
              <SkeletonBlock width="40%" height={8} />
            </View>
            <SkeletonBlock width={60} height={24} radius={radii.md} />
          </PressableRow>
        ))}
      </ListGroup>
    </>
  );
}

/** Two groups of FieldRows. */
export function SkeletonForm(): ReactNode {
  return [4, 3].map((rowCount) => (
    <ListGroup key={rowCount}>
      {Array.from({ length: rowCount }, (_, index) => (
        <PressableRow key={index} style={styles.fieldRow}>
          <SkeletonBlock width={64} height={10} />
          <SkeletonBlock width={index % 2 === 0 ? "45%" : "35%"} height={12} />
        </PressableRow>
      ))}
    </ListGroup>
  ));
}

const styles = StyleSheet.create({
  skeleton: {
    flex: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    overflow: "hidden",
  },
  title: { paddingTop: spacing.sm },
  row: { minHeight: 64 },
  fieldRow: { gap: spacing.xxxl },
  lines: { flex: 1, gap: spacing.sm },
});
