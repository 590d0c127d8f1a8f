import type { DayProgress } from "@tidyshift/domain/schemas/dashboard";
import type { ReactNode } from "react";
import { View } from "react-native";
import { createThemedStyles } from "../../ui/theme";
import { radii, spacing } from "../../ui/tokens";

const MAX_SEGMENT_COUNT = 10;

/** One segment per shift or, with many shifts, one per status in proportion to its count. The text beside it states the values. */
export function ProgressSegments({
  progress,
}: {
  progress: DayProgress;
}): ReactNode {
  const styles = useStyles();
  const groups = [
    { shiftCount: progress.completedCount, style: styles.completed },
    { shiftCount: progress.inProgressCount, style: styles.inProgress },
    { shiftCount: progress.lateCount, style: styles.late },
    { shiftCount: progress.missedCount, style: styles.missed },
    { shiftCount: progress.scheduledCount, style: styles.scheduled },
  ];
  const segments =
    progress.totalCount > MAX_SEGMENT_COUNT
      ? groups.filter(({ shiftCount }) => shiftCount > 0)
      : groups.flatMap(({ shiftCount, style }) =>
          Array.from({ length: shiftCount }, () => ({ shiftCount: 1, style })),
        );

  return (
    <View aria-hidden style={styles.bar}>
      {segments.map(({ shiftCount, style }, index) => (
        <View
          key={index}
          style={[styles.segment, style, { flexGrow: shiftCount }]}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { flexDirection: "row", gap: spacing.xs },
  // The minimum width keeps one late shift visible among thousands.
  segment: {
    flexBasis: 0,
    minWidth: 6,
    height: 8,
    borderRadius: radii.full,
  },
  completed: { backgroundColor: colors.accent },
  inProgress: { borderWidth: 2, borderColor: colors.accent },
  late: { backgroundColor: colors.warningFill },
  missed: { borderWidth: 2, borderColor: colors.warningFill },
  scheduled: { backgroundColor: colors.onBrand, opacity: 0.2 },
}));
