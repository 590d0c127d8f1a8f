import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "../../../ui/Button";
import { separatorInsets } from "../../../ui/ListGroup";
import { PressableRow } from "../../../ui/PressableRow";
import { Text } from "../../../ui/Text";
import { spacing } from "../../../ui/tokens";

export const ATTENTION_LEADING_SIZE = 40;

interface AttentionRowProps {
  leading: ReactNode;
  title: string;
  subtitle: string;
  /** Wraps below the text when it does not fit beside it. */
  trailing?: ReactNode;
  onPress: () => void;
  /** Shown below the row. */
  actions?: ReactNode;
}

export function AttentionRow({
  leading,
  title,
  subtitle,
  trailing,
  onPress,
  actions,
}: AttentionRowProps): ReactNode {
  return (
    <View>
      <PressableRow onPress={onPress} style={styles.row}>
        <View style={styles.leading}>{leading}</View>
        <View style={styles.content}>
          <View style={styles.titles}>
            <Text variant="headline" numberOfLines={2}>
              {title}
            </Text>
            <Text variant="bodySmall" color="textSecondary">
              {subtitle}
            </Text>
          </View>
          <View style={styles.trailing}>{trailing}</View>
        </View>
      </PressableRow>
      {actions && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

export function AttentionAction(props: {
  label: string;
  icon: LucideIcon;
  variant?: "primary" | "neutral";
  onPress: () => void;
}): ReactNode {
  return (
    <Button size="small" variant="neutral" style={styles.action} {...props} />
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "flex-start", paddingVertical: spacing.md },
  leading: { paddingTop: 2 },
  content: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: spacing.xs,
  },
  titles: { flexGrow: 1, flexShrink: 1 },
  trailing: { maxWidth: "100%" },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: spacing.sm,
    paddingLeft: separatorInsets.avatar,
    paddingRight: spacing.lg,
    paddingBottom: spacing.md,
  },
  action: { flexGrow: 1, flexShrink: 1 },
});
