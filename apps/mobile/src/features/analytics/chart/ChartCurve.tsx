import { useMemo, type ReactNode } from "react";
import { View } from "react-native";
import { usePorts } from "../../../ports/ports";
import { createThemedStyles } from "../../../ui/theme";
import { radii } from "../../../ui/tokens";
import {
  getX,
  getY,
  listCurveSegments,
  PLOT_HEIGHT,
  type ChartPoint,
  type ChartScale,
} from "./chart-geometry";

const DOT_SIZE = 14;

/** A value without a known neighbor is drawn as a dot, because a curve needs two. */
export function ChartCurve({
  points,
  scale,
}: {
  points: ChartPoint[];
  scale: ChartScale;
}): ReactNode {
  const { LineGraph } = usePorts();
  const styles = useStyles();
  // Stable `values` keep the curve from being rebuilt during scrubbing.
  const segments = useMemo(() => listCurveSegments(points), [points]);

  return segments.map(({ startIndex, values }) => {
    const left = getX(scale, startIndex);
    if (values.length === 1) {
      return <ChartDot key={startIndex} x={left} y={getY(scale, values[0])} />;
    }
    return (
      <View key={startIndex} style={[styles.segment, { left }]}>
        <LineGraph
          values={values}
          maxValue={scale.maxValue}
          width={getX(scale, values.length - 1)}
          height={PLOT_HEIGHT}
        />
      </View>
    );
  });
}

export function ChartDot({ x, y }: { x: number; y: number }): ReactNode {
  const styles = useStyles();
  return (
    <View
      style={[styles.dot, { left: x - DOT_SIZE / 2, top: y - DOT_SIZE / 2 }]}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  segment: { position: "absolute", top: 0, right: 0, bottom: 0 },
  dot: {
    position: "absolute",
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radii.full,
    backgroundColor: colors.primary,
  },
}));
