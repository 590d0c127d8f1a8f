import type { ReactNode } from "react";
import { View } from "react-native";
import { BrandPanel } from "../../ui/BrandPanel";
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

const useStyles = createThemedStyles((colors) => ({
  panel: { gap: spacing.lg },
  figures: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  figure: {
    flexGrow: 1,
    flexBasis: "40%",
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.brandSurfaceRaised,
  },
}));
