import type { ReactNode } from "react";
import { View } from "react-native";
import { BrandPanel } from "../../ui/BrandPanel";
import { SkeletonBlock } from "../../ui/Skeleton";
import { Text } from "../../ui/Text";
import { createThemedStyles } from "../../ui/theme";
import { radii, spacing } from "../../ui/tokens";

interface Figure {
  label: string;
  value: string;
}

interface SummaryPanelProps extends Figure {
  detail?: string;
  figures: Figure[];
}

/** A report's main figure above its secondary ones. */
export function SummaryPanel({
  label,
  value,
  detail,
  figures,
}: SummaryPanelProps): ReactNode {
  const styles = useStyles();
  return (
    <BrandPanel style={styles.panel}>
      <View accessible>
        <Text variant="label" color="accent">
          {label}
        </Text>
        <Text variant="title1" color="onBrand" isTabular>
          {value}
        </Text>
        {detail !== undefined && (
          <Text variant="bodySmall" color="onBrandSecondary">
            {detail}
          </Text>
        )}
      </View>
      <View style={styles.figures}>
        {figures.map((figure) => (
          <View
            key={figure.label}
            accessible
            aria-label={`${figure.label}: ${figure.value}`}
            style={styles.figure}
          >
            <Text variant="caption" color="onBrandSecondary">
              {figure.label}
            </Text>
            <Text variant="label" color="onBrand" isTabular>
              {figure.value}
            </Text>
          </View>
        ))}
      </View>
    </BrandPanel>
  );
}

export function SummaryPanelSkeleton({
  figureCount,
}: {
  figureCount: number;
}): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.skeleton}>
      <SkeletonBlock width={96} height={12} />
      <SkeletonBlock width={160} height={32} />
      <View style={styles.figures}>
        {Array.from({ length: figureCount }, (_, index) => (
          <View key={index} style={[styles.figure, styles.skeletonFigure]} />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: { gap: spacing.lg },
  figures: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  figure: {
    flexGrow: 1,
    flexBasis: "40%",
    justifyContent: "space-between",
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.brandSurfaceRaised,
  },
  skeleton: {
    gap: spacing.lg,
    padding: spacing.xl,
    borderRadius: radii.xxl,
    backgroundColor: colors.surface,
  },
  skeletonFigure: { height: 52, backgroundColor: colors.surfaceMuted },
}));
