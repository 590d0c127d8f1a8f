import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ConnectionNotice } from "./ConnectionNotice";
import { Text } from "./Text";
import { MIN_TOUCH_SIZE, spacing } from "./tokens";

interface TabHeaderProps {
  title: string;
  /** Shown above the title. */
  subtitle?: string;
  action?: ReactNode;
}

/** The header of a tab's root screen. It also reports a lost connection. */
export function TabHeader({
  title,
  subtitle,
  action,
}: TabHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <View style={styles.row}>
        <View style={styles.titles}>
          {subtitle !== undefined && (
            <Text variant="bodySmall" color="textSecondary" numberOfLines={2}>
              {subtitle}
            </Text>
          )}
          <Text role="heading" variant="title1">
            {title}
          </Text>
        </View>
        {action && <View style={styles.action}>{action}</View>}
      </View>
      <ConnectionNotice />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: 48,
  },
  titles: { flexGrow: 1, flexShrink: 1 },
  // Unless its height is definite, Yoga measures a row with growing children, such as a SegmentedControl, at the full width.
  action: {
    flexDirection: "row",
    alignItems: "center",
    height: MIN_TOUCH_SIZE,
  },
});
