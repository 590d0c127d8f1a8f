import { toLocalDate } from "@tidyshift/domain/rules/calendar";
import { addSeconds } from "@tidyshift/domain/rules/instants";
import type { ScheduleBlock } from "@tidyshift/domain/schemas/schedule";
import MoonIcon from "lucide-react-native/icons/moon";
import type { ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { useMembership } from "../../../auth/membership-context";
import { useFormatters } from "../../../i18n/FormattersProvider";
import { useStackNavigation } from "../../../navigation/routes";
import { Icon } from "../../../ui/Icon";
import { pressedStyle } from "../../../ui/motion";
import { radii, typography } from "../../../ui/tokens";
import { GridText } from "../GridText";
import type { ScheduleRow } from "../schedule-rows";
import { useBlockAppearance } from "../useBlockAppearance";
import { WEEK_CELL_HEIGHT } from "./week-layout";

interface WeekBlockProps {
  block: ScheduleBlock;
  row: ScheduleRow;
  /** The date of the block's column. */
  date: string;
  isNarrow: boolean;
}

export function WeekBlock({
  block,
  row,
  date,
  isNarrow,
}: WeekBlockProps): ReactNode {
  const navigation = useStackNavigation();
  const { timezone } = useMembership().company;
  const { formatTime } = useFormatters();
  const appearance = useBlockAppearance(block, row);
  // The end is exclusive, so a shift that ends at midnight is not overnight.
  const isOvernight =
    toLocalDate(addSeconds(block.end, -1), timezone) > block.date;
  const icon = appearance.status?.icon ?? (isOvernight ? MoonIcon : undefined);

  return (
    <Pressable
      role="button"
      aria-label={appearance.accessibilityLabel}
      onPress={() =>
        navigation.navigate("ShiftOverview", { shiftId: block.shiftId })
      }
      style={({ pressed }) => [
        styles.target,
        isNarrow && styles.narrowTarget,
        pressed && pressedStyle,
      ]}
    >
      <View
        style={[
          styles.block,
          isNarrow && styles.narrowBlock,
          appearance.frameStyle,
        ]}
      >
        <GridText
          variant="captionStrong"
          style={[isNarrow && styles.narrowTitle, appearance.titleStyle]}
        >
          {appearance.shortTitle}
        </GridText>
        <View style={[styles.detail, isNarrow && styles.narrowDetail]}>
          {icon && (
            <Icon
              icon={icon}
              size={11}
              strokeWidth={2.4}
              color={appearance.detailColor}
            />
          )}
          <GridText
            color={appearance.detailColor}
            adjustsFontSizeToFit
            style={styles.time}
          >
            {block.date < date
              ? `–${formatTime(block.end)}`
              : formatTime(block.start)}
          </GridText>
        </View>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: WEEK_CELL_HEIGHT, padding: 2 },
  narrowTarget: { minHeight: 52, paddingHorizontal: 1 },
  block: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderRadius: radii.sm,
  },
  narrowBlock: { justifyContent: "flex-start", paddingTop: 2 },
  narrowTitle: { fontSize: typography.micro.fontSize, letterSpacing: -0.2 },
  detail: {
    flexDirection: "row",
    alignItems: "center",
    columnGap: 2,
    maxWidth: "100%",
  },
  narrowDetail: { flexDirection: "column-reverse" },
  time: { letterSpacing: -0.2 },
});
