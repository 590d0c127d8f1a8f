import ChevronRightIcon from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "../../ui/Icon";
import { Text } from "../../ui/Text";
import { spacing } from "../../ui/tokens";

interface RowTitleProps {
  title: string;
  variant: "headline" | "label";
  /** The time worked. It wraps below a title that needs the width. */
  children: ReactNode;
}

/** The first line of a row that opens a time entry or a timesheet. */
export function RowTitle({
  title,
  variant,
  children,
}: RowTitleProps): ReactNode {
  return (
    <View style={styles.line}>
      <View style={styles.texts}>
        <Text variant={variant}>{title}</Text>
        {children}
      </View>
      <Icon icon={ChevronRightIcon} size={16} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  texts: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.sm,
  },
});
