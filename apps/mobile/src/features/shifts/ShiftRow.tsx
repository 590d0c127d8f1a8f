import type { Shift } from "@tidyshift/domain/schemas/shifts";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useFormatters } from "../../i18n/FormattersProvider";
import { useStackNavigation } from "../../navigation/routes";
import { PressableRow } from "../../ui/PressableRow";
import { Text } from "../../ui/Text";
import { spacing } from "../../ui/tokens";
import { getStaffingStatus } from "./staffing-status";
import { StaffingStatusChip } from "./StaffingStatusChip";

const TIME_COLUMN_WIDTH = 40;

/** A shift in a manager's list. It opens the shift's overview, and fits the separator inset "avatar". */
export function ShiftRow({ shift }: { shift: Shift }): ReactNode {
  const navigation = useStackNavigation();
  const { formatTime, formatList } = useFormatters();
  const { cleaners } = shift;
  const names = cleaners.map(({ name, firstName }) =>
    cleaners.length === 1 ? (name ?? firstName) : firstName,
  );

  return (
    <PressableRow
      onPress={() =>
        navigation.navigate("ShiftOverview", { shiftId: shift.id })
      }
      style={styles.row}
    >
      <View style={styles.times}>
        <Text variant="label" isTabular>
          {formatTime(shift.start)}
        </Text>
        <Text variant="bodySmall" color="textSecondary" isTabular>
          {formatTime(shift.end)}
        </Text>
      </View>
      <View style={styles.content}>
        <View style={styles.titles}>
          <Text variant="headline">{shift.site.name}</Text>
          {names.length > 0 && (
            <Text variant="bodySmall" color="textSecondary" numberOfLines={2}>
              {formatList(names)}
            </Text>
          )}
        </View>
        <StaffingStatusChip status={getStaffingStatus(shift)} />
      </View>
    </PressableRow>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, alignItems: "flex-start", paddingVertical: 6 },
  times: { minWidth: TIME_COLUMN_WIDTH, gap: 2, paddingTop: 2 },
  // A chip that does not fit beside the titles wraps below them.
  content: {
    flex: 1,
    alignSelf: "center",
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: spacing.xs,
  },
  titles: { flexGrow: 1, flexShrink: 1 },
});
