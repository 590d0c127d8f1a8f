import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { usePorts } from "../../../ports/ports";
import { spacing } from "../../../ui/tokens";
import {
  calculateTicks,
  getNearestIndex,
  PLOT_HEIGHT,
  type ChartPoint,
} from "./chart-geometry";
import { DateAxis, GridLines, ValueAxis } from "./ChartAxes";
import { ChartCurve } from "./ChartCurve";
import { ChartSelection } from "./ChartSelection";

const SCRUB_START_DISTANCE = 6;

interface LineChartProps {
  /** Read by screen readers. */
  label: string;
  /** One per position on the x axis. */
  axisLabels: string[];
  /** They take the first positions, and may end before the axis does. */
  points: ChartPoint[];
  formatTick: (tick: number) => string;
}

/** A tap, a horizontal drag or a screen reader's adjust gesture selects a point. */
export function LineChart({
  label,
  axisLabels,
  points,
  formatTick,
}: LineChartProps): ReactNode {
  const { haptics } = usePorts();
  const [width, setWidth] = useState(0);
  const [selectedIndex, setSelectedIndex] = useState(-1);
  const selectedPoint = points[selectedIndex];
  const ticks = calculateTicks(
    Math.max(0, ...points.map(({ value }) => value ?? 0)),
  );
  const scale = {
    width,
    positionCount: axisLabels.length,
    maxValue: Math.max(...ticks),
  };

  function selectPoint(index: number): void {
    const clampedIndex = Math.max(0, Math.min(index, points.length - 1));
    if (clampedIndex !== selectedIndex) {
      haptics.play("selection");
      setSelectedIndex(clampedIndex);
    }
  }

  // react-native-graph's own gesture needs a long press, ignores taps and does not snap to a value.
  const scrubGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SCRUB_START_DISTANCE, SCRUB_START_DISTANCE])
    .onUpdate(({ x }) => selectPoint(getNearestIndex(scale, x)))
    .onEnd(() => setSelectedIndex(-1));
  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .onStart(({ x }) => {
      const index = Math.min(getNearestIndex(scale, x), points.length - 1);
      if (index === selectedIndex) {
        setSelectedIndex(-1);
      } else {
        selectPoint(index);
      }
    });

  return (
    <View
      accessible
      // On iOS, role="slider" does not set the adjustable trait.
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={
        selectedPoint &&
        `${selectedPoint.periodLabel}: ${selectedPoint.valueLabel}`
      }
      accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
      onAccessibilityAction={({ nativeEvent }) =>
        selectPoint(
          selectedIndex + (nativeEvent.actionName === "increment" ? 1 : -1),
        )
      }
      style={styles.chart}
    >
      <ValueAxis labels={ticks.map(formatTick)} />
      <View style={styles.plotColumn}>
        <GestureDetector gesture={Gesture.Race(scrubGesture, tapGesture)}>
          <View
            collapsable={false}
            style={styles.plot}
            onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          >
            <GridLines ticks={ticks} scale={scale} />
            <ChartCurve points={points} scale={scale} />
            {selectedPoint && (
              <ChartSelection
                point={selectedPoint}
                index={selectedIndex}
                scale={scale}
              />
            )}
          </View>
        </GestureDetector>
        <DateAxis labels={axisLabels} scale={scale} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: "row", gap: spacing.sm },
  plotColumn: { flex: 1, gap: spacing.sm },
  plot: { height: PLOT_HEIGHT, pointerEvents: "box-only" },
});
