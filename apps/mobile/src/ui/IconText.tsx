import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { LineIcon } from "./LineIcon";
import { Text } from "./Text";
import { spacing, type ColorName } from "./tokens";

/** A line of secondary text that starts with a small icon. */
export function IconText({
  icon,
  color = "textSecondary",
  children,
}: {
  icon: LucideIcon;
  color?: ColorName;
  children: ReactNode;
}): ReactNode {
  return (
    <View style={styles.line}>
      <LineIcon icon={icon} size={16} color={color} />
      <Text variant="bodySmall" color={color}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", gap: spacing.sm },
});
