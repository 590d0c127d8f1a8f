import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "../../../ui/Text";
import { createThemedStyles } from "../../../ui/theme";
import { typography } from "../../../ui/tokens";
import { getX, getY, PLOT_HEIGHT, type ChartScale } from "./chart-geometry";

const LABEL_HEIGHT = typography.micro.lineHeight;
/** A generous estimate for the `micro` text variant. */
const CHARACTER_WIDTH = 7;

function AxisLabel({ children }: { children: string | undefined }): ReactNode {
  return (
    <Text
      variant="micro"
      color="textSecondary"
      allowFontScaling={false}
      numberOfLines={1}
    >
      {children}
    </Text>
  );
}

/** `labels` ascend from the baseline. */
export function ValueAxis({ labels }: { labels: string[] }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.valueAxis}>
      {labels.map((label) => (
        <AxisLabel key={label}>{label}</AxisLabel>
      ))}
    </View>
  );
}

export function GridLines({
  ticks,
  scale,
}: {
  ticks: number[];
  scale: ChartScale;
}): ReactNode {
  const styles = useStyles();
  return ticks.map((tick) => (
    <View key={tick} style={[styles.gridLine, { top: getY(scale, tick) }]} />
  ));
}

/** Labels the first and the last position, and the middle one if there is room. */
export function DateAxis({
  labels,
  scale,
}: {
  labels: string[];
  scale: ChartScale;
}): ReactNode {
  const styles = useStyles();
  const labelWidth =
    CHARACTER_WIDTH * Math.max(...labels.map(({ length }) => length));
  const middleIndex = Math.floor((labels.length - 1) / 2);
  const middleLeft = getX(scale, middleIndex) - labelWidth / 2;

  return (
    <View style={styles.dateAxis}>
      {labels.length > 1 && (
        <>
          <AxisLabel>{labels[0]}</AxisLabel>
          <AxisLabel>{labels.at(-1)}</AxisLabel>
        </>
      )}
      {middleLeft >= labelWidth && (
        <View
          style={[styles.middleLabel, { left: middleLeft, width: labelWidth }]}
        >
          <AxisLabel>{labels[middleIndex]}</AxisLabel>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // Each label is centered on its grid line.
  valueAxis: {
    flexDirection: "column-reverse",
    justifyContent: "space-between",
    height: PLOT_HEIGHT + LABEL_HEIGHT,
    marginTop: -LABEL_HEIGHT / 2,
  },
  gridLine: {
    position: "absolute",
    left: 0,
    right: 0,
    height: 1,
    backgroundColor: colors.border,
  },
  dateAxis: {
    flexDirection: "row",
    justifyContent: "space-between",
    height: LABEL_HEIGHT,
  },
  middleLabel: { position: "absolute", alignItems: "center" },
}));
