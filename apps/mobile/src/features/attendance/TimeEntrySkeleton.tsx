import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ListGroup } from "../../ui/ListGroup";
import { SkeletonBlock, SkeletonList } from "../../ui/Skeleton";
import { radii, spacing } from "../../ui/tokens";

export function TimeEntrySkeleton(): ReactNode {
  return (
    <>
      <View style={styles.header}>
        <SkeletonBlock width={40} height={40} radius={radii.full} />
        <View style={styles.titles}>
          <SkeletonBlock width="40%" height={14} />
          <SkeletonBlock width="75%" height={10} />
        </View>
      </View>
      <ListGroup>
        <View style={styles.figures}>
          <SkeletonBlock width="25%" height={44} />
          <SkeletonBlock width="25%" height={44} />
          <SkeletonBlock width="25%" height={44} />
        </View>
      </ListGroup>
      <SkeletonList rowCount={2} />
      <SkeletonBlock height={200} radius={radii.lg} />
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
  titles: { flex: 1, gap: spacing.sm },
  figures: {
    flexDirection: "row",
    justifyContent: "space-between",
    padding: spacing.lg,
  },
});
