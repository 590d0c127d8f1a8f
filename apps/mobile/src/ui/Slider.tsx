import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { usePorts } from "../ports/ports";
import { Text } from "./Text";
import { createThemedStyles } from "./theme";
import { FLOATING_SHADOW, MIN_TOUCH_SIZE, radii, spacing } from "./tokens";

const THUMB_SIZE = 28;

interface SliderProps {
  /** Read by screen readers. */
  label: string;
  value: number;
  min: number;
  max: number;
  step: number;
  formatValue: (value: number) => string;
  onChange: (value: number) => void;
}

/** Follows a sideways drag or a tap, and leaves a vertical drag to the scroll view around it. */
export function Slider({
  label,
  value,
  min,
  max,
  step,
  formatValue,
  onChange,
}: SliderProps): ReactNode {
  const styles = useStyles();
  const { haptics } = usePorts();
  const [travelWidth, setTravelWidth] = useState(1);
  const percent = ((value - min) / (max - min)) * 100;

  function selectNearestStep(rawValue: number): void {
    const newValue = Math.min(
      max,
      Math.max(min, Math.round(rawValue / step) * step),
    );
    if (newValue !== value) {
      haptics.play("selection");
      onChange(newValue);
    }
  }

  function moveThumb({ x }: { x: number }): void {
    selectNearestStep(min + ((x - THUMB_SIZE / 2) / travelWidth) * (max - min));
  }

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-spacing.xs, spacing.xs])
    .failOffsetY([-spacing.md, spacing.md])
    .onUpdate(moveThumb);
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(spacing.sm)
    .onStart(moveThumb);

  return (
    <View style={styles.slider}>
      <Text aria-hidden variant="caption" color="textSecondary">
        {formatValue(min)}
      </Text>
      <GestureDetector gesture={Gesture.Race(drag, tap)}>
        <View
          accessible
          accessibilityRole="adjustable"
          aria-label={label}
          aria-valuetext={formatValue(value)}
          accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
          onAccessibilityAction={({ nativeEvent }) =>
            selectNearestStep(
              value + (nativeEvent.actionName === "increment" ? step : -step),
            )
          }
          onLayout={({ nativeEvent }) =>
            setTravelWidth(nativeEvent.layout.width - THUMB_SIZE)
          }
          style={styles.touchArea}
        >
          <View style={styles.track}>
            <View
              style={[styles.track, styles.fill, { width: `${percent}%` }]}
            />
          </View>
          <View style={styles.travel}>
            <View style={[styles.thumb, { left: `${percent}%` }]} />
          </View>
        </View>
      </GestureDetector>
      <Text aria-hidden variant="caption" color="textSecondary">
        {formatValue(max)}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  slider: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  touchArea: { flex: 1, height: MIN_TOUCH_SIZE, justifyContent: "center" },
  track: {
    height: 8,
    borderRadius: radii.full,
    backgroundColor: colors.border,
  },
  fill: { backgroundColor: colors.primary },
  travel: { position: "absolute", left: 0, right: THUMB_SIZE },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderWidth: 2,
    borderColor: colors.primary,
    borderRadius: radii.full,
    backgroundColor: colors.surfaceRaised,
    boxShadow: FLOATING_SHADOW,
  },
}));
