import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "./Text";
import { spacing } from "./tokens";

interface SectionHeaderProps {
  title: string;
  /** Secondary text at the right edge, or below a title that needs the width. */
  detail?: string;
  /** "label" heads a form field; "headline" heads a section of a screen. */
  variant?: "headline" | "label";
  children?: ReactNode;
}

export function SectionHeader({
  title,
  detail,
  variant = "headline",
  children,
}: SectionHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <Text role="heading" variant={variant} style={styles.title}>
        {title}
      </Text>
      {detail !== undefined && (
        <Text variant="bodySmall" color="textSecondary">
          {detail}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  // With a parent's gap of 12, the margins give 16 above and 8 below.
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
    marginTop: spacing.xs,
    marginBottom: -spacing.xs,
  },
  title: { flexGrow: 1 },
});
