import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Animated, View } from "react-native";
import { useFormatters } from "../../../i18n/FormattersProvider";
import { Strong } from "../../../ui/Text";
import { createThemedStyles } from "../../../ui/theme";
import { radii } from "../../../ui/tokens";
import { GridText } from "../GridText";
import { COLUMN_HEADER_HEIGHT, TIMELINE_TOP } from "./day-layout";

const LABEL_HEIGHT = 20;

export function NowLine({
  now,
  nowOffset,
  scrollOffset,
}: {
  now: Date;
  nowOffset: number;
  scrollOffset: Animated.Value;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatTime } = useFormatters();

  const top = TIMELINE_TOP + nowOffset - LABEL_HEIGHT / 2;
  // The line lies above the columns, so it fades out where it would cross their headers.
  const fadeOffset = top - COLUMN_HEADER_HEIGHT;
  const opacity = scrollOffset.interpolate({
    inputRange: [fadeOffset, fadeOffset + LABEL_HEIGHT / 2],
    outputRange: [1, 0],
    extrapolate: "clamp",
  });

  return (
    <Animated.View
      accessible
      aria-label={t("schedule.now", { time: formatTime(now) })}
      style={[styles.now, { top, opacity }]}
    >
      <View style={styles.label}>
        <GridText color="onInverse" isTabular>
          <Strong color="onInverse">{formatTime(now)}</Strong>
        </GridText>
      </View>
      <View style={styles.line} />
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  now: {
    position: "absolute",
    left: 3,
    right: 0,
    height: LABEL_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    pointerEvents: "none",
  },
  label: {
    height: LABEL_HEIGHT,
    justifyContent: "center",
    paddingHorizontal: 5,
    borderRadius: radii.full,
    backgroundColor: colors.inverseSurface,
  },
  // The border keeps the line visible on a dark block.
  line: {
    flex: 1,
    height: 4,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.surface,
    backgroundColor: colors.inverseSurface,
  },
}));
