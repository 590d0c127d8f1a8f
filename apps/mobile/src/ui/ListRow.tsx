import type { LucideIcon } from "lucide-react-native";
import ChevronRightIcon from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { DetailLine } from "./DetailLine";
import { Icon } from "./Icon";
import { PressableRow } from "./PressableRow";
import { Text } from "./Text";
import { spacing, type ColorName } from "./tokens";

interface ListRowProps {
  title: string;
  /** A row with a subtitle has a bold title. A list is shown as a DetailLine. */
  subtitle?: string | string[];
  /** Secondary text at the right edge. */
  value?: string;
  /** A chip at the right edge. Like `value`, it wraps below a title that needs the width. */
  badge?: ReactNode;
  icon?: LucideIcon;
  iconColor?: ColorName;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** "link" opens something and shows a chevron. "action" and "danger" act at once. */
  variant?: "link" | "action" | "danger";
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  value,
  badge,
  icon,
  iconColor,
  leading,
  trailing,
  variant = "link",
  onPress,
}: ListRowProps): ReactNode {
  const isDanger = variant === "danger";
  return (
    <PressableRow
      onPress={onPress}
      style={subtitle !== undefined && styles.twoLineRow}
    >
      {icon && <Icon icon={icon} color={isDanger ? "danger" : iconColor} />}
      {leading}
      <View style={styles.content}>
        <View style={styles.titles}>
          <Text
            variant={subtitle === undefined ? "body" : "headline"}
            color={isDanger ? "danger" : "textPrimary"}
          >
            {title}
          </Text>
          {typeof subtitle === "string" && (
            <Text variant="bodySmall" color="textSecondary">
              {subtitle}
            </Text>
          )}
          {Array.isArray(subtitle) && <DetailLine parts={subtitle} />}
        </View>
        {value !== undefined && (
          <Text color="textSecondary" numberOfLines={1}>
            {value}
          </Text>
        )}
        {badge}
      </View>
      {trailing}
      {onPress && variant === "link" && <Chevron />}
    </PressableRow>
  );
}

export function Chevron(): ReactNode {
  return (
    <View style={styles.chevron}>
      <Icon icon={ChevronRightIcon} size={16} />
    </View>
  );
}

const styles = StyleSheet.create({
  twoLineRow: { minHeight: 64 },
  // A value that does not fit beside the title wraps below it.
  content: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.md,
    rowGap: 2,
  },
  titles: { flexGrow: 1, flexShrink: 1 },
  chevron: { marginLeft: -spacing.sm },
});
