import type { ReactNode } from "react";
import { View } from "react-native";
import { useFormatters } from "../../../i18n/FormattersProvider";
import { createThemedStyles } from "../../../ui/theme";
import { GridText } from "../GridText";
import {
  AXIS_WIDTH,
  FULL_HOURS,
  TIMELINE_TOP,
  type DayScale,
} from "./day-layout";

const LINE_HEIGHT = 20;

export function HourAxis({
  scale: { hourHeight, nowOffset },
}: {
  scale: DayScale;
}): ReactNode {
  const styles = useStyles();
  const { formatLocalTime } = useFormatters();

  function isCoveredByNowLabel(hour: number): boolean {
    return (
      nowOffset !== undefined &&
      Math.abs(nowOffset - hour * hourHeight) < LINE_HEIGHT
    );
  }

  return FULL_HOURS.map((time, hour) => (
    <View
      key={time}
      aria-hidden
      style={[
        styles.hour,
        { top: TIMELINE_TOP + hour * hourHeight - LINE_HEIGHT / 2 },
      ]}
    >
      <GridText
        align="center"
        isTabular
        adjustsFontSizeToFit
        style={styles.label}
      >
        {isCoveredByNowLabel(hour) ? "" : formatLocalTime(time)}
      </GridText>
      <View style={styles.line} />
    </View>
  ));
}

const useStyles = createThemedStyles((colors) => ({
  hour: {
    position: "absolute",
    left: 0,
    right: 0,
    height: LINE_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
  },
  label: { width: AXIS_WIDTH },
  line: { flex: 1, height: 1, backgroundColor: colors.border },
}));
