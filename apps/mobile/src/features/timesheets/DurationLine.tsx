import { formatDuration } from "@tidyshift/locales/formatters";
import ChevronRightIcon from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "../../ui/Icon";
import { Text } from "../../ui/Text";
import { spacing } from "../../ui/tokens";

interface DurationLineProps {
  title: string;
  variant: "headline" | "label";
  /** Omitted where no time is counted on this row. */
  durationSeconds?: number;
}

/** The first line of a row that opens something: a title, a duration and a chevron. */
export function DurationLine({
  title,
  variant,
  durationSeconds,
}: DurationLineProps): ReactNode {
  return (
    <View style={styles.line}>
      <Text variant={variant} style={styles.title}>
        {title}
      </Text>
      {durationSeconds !== undefined && (
        <Text variant="bodySmall" isTabular>
          {formatDuration(durationSeconds)}
        </Text>
      )}
      <Icon icon={ChevronRightIcon} size={16} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  title: { flex: 1 },
});
