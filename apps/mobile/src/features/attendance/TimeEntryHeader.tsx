import type { AttendanceEntry } from "@tidyshift/domain/schemas/attendance";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useFormatters } from "../../i18n/FormattersProvider";
import { Avatar } from "../../ui/Avatar";
import { DetailLine } from "../../ui/DetailLine";
import { Text } from "../../ui/Text";
import { spacing } from "../../ui/tokens";

/** The member, with the site and the planned times of the shift. */
export function TimeEntryHeader({
  entry,
}: {
  entry: AttendanceEntry;
}): ReactNode {
  const { formatDate, formatTimeRange } = useFormatters();
  const { memberName, site, shiftStart, shiftEnd } = entry;

  return (
    <View style={styles.header}>
      <Avatar name={memberName} />
      <View style={styles.titles}>
        <Text variant="headline">{memberName}</Text>
        <DetailLine
          parts={[
            site.name,
            `${formatDate(shiftStart, "short")}, ${formatTimeRange(shiftStart, shiftEnd)}`,
          ]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    marginBottom: spacing.xs,
  },
  titles: { flex: 1 },
});
