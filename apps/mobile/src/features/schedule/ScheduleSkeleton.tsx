import type { ReactNode } from "react";
import { View } from "react-native";
import { SkeletonBlock } from "../../ui/Skeleton";
import { createThemedStyles } from "../../ui/theme";
import { radii, spacing } from "../../ui/tokens";

const ROW_COUNT = 8;
const COLUMN_COUNT = 6;

export function ScheduleSkeleton(): ReactNode {
  const styles = useStyles();

  return (
    <View style={styles.surface}>
      {Array.from({ length: ROW_COUNT }, (_, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          <SkeletonBlock width={rowIndex % 2 === 0 ? 120 : 96} height={12} />
          <View style={styles.blocks}>
            {Array.from({ length: COLUMN_COUNT }, (_, columnIndex) => (
              <SkeletonBlock key={columnIndex} width="15.5%" height={40} />
            ))}
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // The negative margins undo the Skeleton's padding, because the grid spans the screen.
  surface: {
    marginTop: -spacing.sm,
    marginHorizontal: -spacing.lg,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
    backgroundColor: colors.surface,
  },
  row: {
    gap: spacing.md,
    padding: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  blocks: { flexDirection: "row", justifyContent: "space-between" },
}));
