import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ListGroup } from "../../ui/ListGroup";
import { SkeletonBlock, SkeletonList } from "../../ui/Skeleton";
import { radii, spacing } from "../../ui/tokens";
import { PLOT_HEIGHT } from "./chart/chart-geometry";

const BAR_WIDTHS = ["70%", "60%", "45%", "40%", "30%"] as const;

export function AnalyticsSkeleton(): ReactNode {
  return (
    <>
      <ListGroup>
        <View style={styles.card}>
          <SkeletonBlock width={64} height={12} />
          <SkeletonBlock width={140} height={32} />
          <SkeletonBlock height={PLOT_HEIGHT} radius={radii.md} />
        </View>
      </ListGroup>
      <ListGroup>
        <View style={styles.card}>
          <SkeletonBlock width={140} height={12} />
          {BAR_WIDTHS.map((width) => (
            <View key={width} style={styles.bar}>
              <SkeletonBlock width="18%" height={10} />
              <SkeletonBlock width={width} height={10} />
            </View>
          ))}
        </View>
      </ListGroup>
      <SkeletonList rowCount={3} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, padding: spacing.lg },
  bar: { flexDirection: "row", gap: spacing.lg },
});
