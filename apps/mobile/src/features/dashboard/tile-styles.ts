import { StyleSheet } from "react-native";
import { radii, spacing } from "../../ui/tokens";

const tile = {
  minHeight: 120,
  gap: spacing.xs,
  padding: spacing.lg,
  borderRadius: radii.xl,
} as const;

/** The revenue tile is as wide as its amount needs, and wraps below the progress tile if both do not fit. */
export const tileStyles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  progress: { ...tile, flexGrow: 4, flexBasis: 140 },
  revenue: { ...tile, flexGrow: 1, minWidth: 124, maxWidth: "100%" },
});
