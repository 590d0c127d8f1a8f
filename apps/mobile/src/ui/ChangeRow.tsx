import ArrowRightIcon from "lucide-react-native/icons/arrow-right";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { createThemedStyles } from "./theme";
import { radii, spacing } from "./tokens";

interface ChangeRowProps {
  label: string;
  /** Omitted when there was no previous value. */
  before?: string;
  after: string;
}

export function ChangeRow({ label, before, after }: ChangeRowProps): ReactNode {
  const styles = useStyles();
  return (
    <View accessible style={styles.row}>
      <Text variant="bodySmall" style={styles.label}>
        {label}
      </Text>
      <View style={styles.values}>
        {before !== undefined && (
          <>
            <Text variant="bodySmall" color="textSecondary">
              {before}
            </Text>
            <Icon icon={ArrowRightIcon} size={14} />
          </>
        )}
        <Text variant="label">{after}</Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.sm,
    backgroundColor: colors.background,
  },
  label: { flexGrow: 1 },
  values: {
    flexDirection: "row",
    flexShrink: 1,
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
  },
}));
