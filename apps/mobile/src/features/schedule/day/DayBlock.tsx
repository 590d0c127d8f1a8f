import type { ScheduleBlock } from "@tidyshift/domain/schemas/schedule";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";
import { useFormatters } from "../../../i18n/FormattersProvider";
import { useStackNavigation } from "../../../navigation/routes";
import { Icon } from "../../../ui/Icon";
import { pressedStyle } from "../../../ui/motion";
import { Strong } from "../../../ui/Text";
import { radii, spacing } from "../../../ui/tokens";
import { GridText } from "../GridText";
import type { ScheduleRow } from "../schedule-rows";
import { useBlockAppearance } from "../useBlockAppearance";
import type { BlockFrame } from "./day-layout";

// The heights, in points, from which a block has room for three and for four lines.
const THREE_LINE_HEIGHT = 60;
const FOUR_LINE_HEIGHT = 80;

const TITLE_HEIGHT = 38;

interface DayBlockProps {
  block: ScheduleBlock;
  row: ScheduleRow;
  frame: BlockFrame;
  nowOffset: number | undefined;
}

/** Moves the title below the now-line if that would cross it and the block has room. */
function calculateTitleOffset(
  { top, height }: BlockFrame,
  nowOffset = 0,
): number {
  const lineOffset = nowOffset - top;
  const crossesTitle = lineOffset > 0 && lineOffset < TITLE_HEIGHT;
  return crossesTitle && height - lineOffset >= THREE_LINE_HEIGHT
    ? lineOffset
    : 0;
}

export function DayBlock({
  block,
  row,
  frame,
  nowOffset,
}: DayBlockProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { formatTime } = useFormatters();
  const { status, detailColor, ...appearance } = useBlockAppearance(block, row);
  const titleOffset = calculateTitleOffset(frame, nowOffset);

  return (
    <Pressable
      role="button"
      aria-label={appearance.accessibilityLabel}
      onPress={() =>
        navigation.navigate("ShiftOverview", { shiftId: block.shiftId })
      }
      style={({ pressed }) => [styles.target, frame, pressed && pressedStyle]}
    >
      <View style={[styles.block, appearance.frameStyle]}>
        <GridText
          variant="captionStrong"
          numberOfLines={frame.height - titleOffset >= FOUR_LINE_HEIGHT ? 2 : 1}
          style={[appearance.titleStyle, { marginTop: titleOffset }]}
        >
          {appearance.title}
        </GridText>
        <View>
          {(status === undefined || frame.height >= THREE_LINE_HEIGHT) && (
            <GridText color={detailColor} adjustsFontSizeToFit>
              {t("schedule.until", { time: formatTime(block.end) })}
            </GridText>
          )}
          {status && (
            <View style={styles.status}>
              <Icon
                icon={status.icon}
                size={11}
                strokeWidth={2.4}
                color={detailColor}
              />
              <GridText color={detailColor} adjustsFontSizeToFit>
                <Strong color={detailColor}>{status.label}</Strong>
              </GridText>
            </View>
          )}
        </View>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { position: "absolute", left: 0, right: 0, paddingVertical: 1 },
  block: {
    flex: 1,
    justifyContent: "space-between",
    paddingVertical: spacing.xs,
    paddingLeft: 5,
    paddingRight: 2,
    borderWidth: 1,
    borderRadius: radii.sm,
    overflow: "hidden",
  },
  status: { flexDirection: "row", alignItems: "center", gap: 2 },
});
