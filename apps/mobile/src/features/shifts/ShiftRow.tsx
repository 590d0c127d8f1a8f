import type { Shift } from "@tidyshift/domain/schemas/shifts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useFormatters } from "../../i18n/FormattersProvider";
import { useStackNavigation } from "../../navigation/routes";
import { PressableRow } from "../../ui/PressableRow";
import { Text } from "../../ui/Text";
import { getDisplayStatus } from "./display-status";
import { ShiftStatusChip } from "./ShiftStatusChip";

const TIME_COLUMN_WIDTH = 40;

/** A shift in a manager's list. It opens the shift's overview, and fits the separator inset "avatar". */
export function ShiftRow({ shift }: { shift: Shift }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { formatTime, formatList } = useFormatters();
  const { cleaners } = shift;
  const isUnassigned = cleaners.length === 0;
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
      <View style={styles.titles}>
        <Text variant="headline">{shift.site.name}</Text>
        <Text
          variant="bodySmall"
          color={isUnassigned ? "warning" : "textSecondary"}
          numberOfLines={2}
        >
          {isUnassigned ? t("shifts.unassigned") : formatList(names)}
        </Text>
      </View>
      <ShiftStatusChip status={getDisplayStatus(shift)} />
    </PressableRow>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, paddingVertical: 6 },
  times: { minWidth: TIME_COLUMN_WIDTH, gap: 2, paddingTop: 2 },
  titles: { flex: 1 },
});
