import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { Text } from "../../../ui/Text";
import { createThemedStyles } from "../../../ui/theme";
import { radii, spacing } from "../../../ui/tokens";
import {
  getX,
  getY,
  PLOT_HEIGHT,
  type ChartPoint,
  type ChartScale,
} from "./chart-geometry";
import { ChartDot } from "./ChartCurve";

/** The cursor, the dot and the tooltip of the selected point. The tooltip is above the plot, clear of the finger. */
export function ChartSelection({
  point,
  index,
  scale,
}: {
  point: ChartPoint;
  index: number;
  scale: ChartScale;
}): ReactNode {
  const styles = useStyles();
  const [tooltipWidth, setTooltipWidth] = useState(0);
  const x = getX(scale, index);
  const tooltipLeft = Math.min(
    x - tooltipWidth / 2,
    scale.width + spacing.sm - tooltipWidth,
  );

  return (
    <>
      <View style={[styles.cursor, { left: x - 0.5 }]} />
      {point.value !== null && <ChartDot x={x} y={getY(scale, point.value)} />}
      <View
        onLayout={({ nativeEvent }) =>
          setTooltipWidth(nativeEvent.layout.width)
        }
        style={[
          styles.tooltip,
          {
            opacity: tooltipWidth === 0 ? 0 : 1,
            transform: [{ translateX: Math.max(-spacing.xxl, tooltipLeft) }],
          },
        ]}
      >
        <Text
          variant="label"
          color="onInverse"
          allowFontScaling={false}
          isTabular
        >
          {point.valueLabel}
        </Text>
        <Text variant="micro" color="onInverse" allowFontScaling={false}>
          {point.periodLabel}
        </Text>
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cursor: {
    position: "absolute",
    top: -spacing.sm,
    bottom: 0,
    width: 1,
    backgroundColor: colors.inverseSurface,
  },
  tooltip: {
    position: "absolute",
    left: 0,
    bottom: PLOT_HEIGHT + spacing.sm,
    alignItems: "center",
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.sm,
    backgroundColor: colors.inverseSurface,
  },
}));
