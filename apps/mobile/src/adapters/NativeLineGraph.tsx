import { useMemo, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { LineGraph } from "react-native-graph";
import type { LineGraphProps } from "../ports/line-graph";
import { useColors } from "../ui/theme";
import { calculateControlValues } from "./spline-control-values";

/** The library reads one point per 2 units of width and drops those in between. */
const STEP_WIDTH = 2;
/** Keeps the stroke inside the canvas. */
const PADDING = 4;
const LINE_THICKNESS = 2.5;
/** The library's x axis takes only dates. */
const STEP_MILLISECONDS = 4;

export function NativeLineGraph({
  values,
  maxValue,
  width,
  height,
}: LineGraphProps): ReactNode {
  const { primary } = useColors();
  const stepCount = Math.round(width / STEP_WIDTH);

  // The library rebuilds its path whenever `points` or `range` changes identity.
  const { points, range } = useMemo(() => {
    const endTime = stepCount * STEP_MILLISECONDS;
    return {
      points: calculateControlValues(values, stepCount).map((value, step) => ({
        value,
        // The library floors x. The extra millisecond stops a rounding error from dropping the point.
        date: new Date(Math.min(step * STEP_MILLISECONDS + 1, endTime)),
      })),
      // Without an explicit y range, the baseline is not 0 and equal values draw nothing.
      range: {
        x: { min: new Date(0), max: new Date(endTime) },
        y: { min: 0, max: maxValue },
      },
    };
  }, [values, maxValue, stepCount]);

  // The width is 0 until the parent has been measured.
  if (stepCount === 0) {
    return null;
  }
  return (
    <LineGraph
      animated
      points={points}
      range={range}
      color={primary}
      gradientFillColors={[`${primary}33`, `${primary}00`]}
      lineThickness={LINE_THICKNESS}
      horizontalPadding={PADDING}
      verticalPadding={PADDING}
      SelectionDot={null}
      style={[
        styles.graph,
        {
          width: stepCount * STEP_WIDTH + 2 * PADDING,
          height: height + 2 * PADDING,
        },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  graph: { position: "absolute", top: -PADDING, left: -PADDING },
});
