import type { TimesheetEntry } from "@tidyshift/domain/schemas/timesheets";
import { formatDuration } from "@tidyshift/locales/formatters";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStackNavigation } from "../../navigation/routes";
import { PressableRow } from "../../ui/PressableRow";
import { Text } from "../../ui/Text";
import { createThemedStyles } from "../../ui/theme";
import { spacing } from "../../ui/tokens";
import { RowTitle } from "../attendance/RowTitle";
import { TimeEntryFlagChips } from "../attendance/TimeEntryFlagChips";

interface TimesheetEntryRowProps {
  entry: TimesheetEntry;
  leading: ReactNode;
  description: string;
  /** Omitted where no time is counted on this row. */
  durationSeconds?: number;
  /** Marks the row as a part of the day's total above it. */
  isNested?: boolean;
}

/** An entry with its flags and the reason for each change by a manager. It opens the entry. */
export function TimesheetEntryRow({
  entry,
  leading,
  description,
  durationSeconds,
  isNested = false,
}: TimesheetEntryRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useStackNavigation();

  return (
    <PressableRow
      style={styles.row}
      onPress={() =>
        navigation.push("TimeEntryDetail", { timeEntryId: entry.id })
      }
    >
      {leading}
      <View style={[styles.content, isNested && styles.nested]}>
        <View>
          <RowTitle title={entry.siteName} variant="label">
            {durationSeconds !== undefined && (
              <Text variant="bodySmall" isTabular>
                {formatDuration(durationSeconds)}
              </Text>
            )}
          </RowTitle>
          <Text variant="bodySmall" color="textSecondary">
            {description}
          </Text>
        </View>
        <TimeEntryFlagChips
          entry={{ ...entry, editedBy: entry.history.at(-1)?.changedBy }}
        />
        {entry.history.map(({ id, reason, changedByName }) => (
          <Text key={id} variant="bodySmall" numberOfLines={4}>
            {t("attendance.quote", { text: reason })}
            <Text
              variant="bodySmall"
              color="textSecondary"
            >{` · ${changedByName}`}</Text>
          </Text>
        ))}
      </View>
    </PressableRow>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { alignItems: "flex-start" },
  content: { flex: 1, gap: spacing.xs },
  nested: {
    paddingLeft: spacing.sm,
    borderLeftWidth: 2,
    borderLeftColor: colors.border,
  },
}));
