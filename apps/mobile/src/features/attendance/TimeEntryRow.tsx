import { toLocalDate } from "@tidyshift/domain/rules/calendar";
import type { AttendanceEntry } from "@tidyshift/domain/schemas/attendance";
import { formatDuration } from "@tidyshift/locales/formatters";
import CircleDotIcon from "lucide-react-native/icons/circle-dot";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useMembership } from "../../auth/membership-context";
import { useFormatDay } from "../../i18n/useFormatDay";
import { useStackNavigation } from "../../navigation/routes";
import { Avatar } from "../../ui/Avatar";
import { DetailLine } from "../../ui/DetailLine";
import { Icon } from "../../ui/Icon";
import { PressableRow } from "../../ui/PressableRow";
import { Text } from "../../ui/Text";
import { spacing } from "../../ui/tokens";
import { RowTitle } from "./RowTitle";
import { TimeEntryFlagChips } from "./TimeEntryFlagChips";
import { useFormatTimeSpan } from "./useFormatTimeSpan";

interface TimeEntryRowProps {
  entry: AttendanceEntry;
  /** Omits the day and the site, which the screen of a shift already shows. */
  isInShift?: boolean;
}

/** A row for a group with the inset "avatar". It opens the entry. */
export function TimeEntryRow({
  entry,
  isInShift = false,
}: TimeEntryRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { timezone } = useMembership().company;
  const formatTimeSpan = useFormatTimeSpan();
  const formatDay = useFormatDay();
  const { clockInAt, clockOutAt } = entry;
  const day = formatDay(toLocalDate(clockInAt, timezone));
  const times = formatTimeSpan(clockInAt, clockOutAt);

  return (
    <PressableRow
      style={styles.row}
      onPress={() =>
        navigation.push("TimeEntryDetail", { timeEntryId: entry.id })
      }
    >
      <Avatar name={entry.memberName} />
      <View style={styles.content}>
        <View>
          <RowTitle title={entry.memberName} variant="headline">
            <WorkedTime entry={entry} />
          </RowTitle>
          <DetailLine
            parts={isInShift ? [times] : [`${day}, ${times}`, entry.site.name]}
          />
        </View>
        <TimeEntryFlagChips entry={entry} />
        {entry.reason !== null && (
          <Text variant="bodySmall" numberOfLines={2}>
            {t("attendance.quote", { text: entry.reason })}
          </Text>
        )}
      </View>
    </PressableRow>
  );
}

function WorkedTime({
  entry: { workedSeconds, status },
}: {
  entry: AttendanceEntry;
}): ReactNode {
  const { t } = useTranslation();

  if (workedSeconds !== null) {
    return (
      <Text
        variant="bodySmall"
        color={status === "accepted" ? "textPrimary" : "textSecondary"}
        isTabular
        style={status === "voided" && styles.voided}
      >
        {formatDuration(workedSeconds)}
      </Text>
    );
  }
  return (
    status === "accepted" && (
      <View style={styles.running}>
        <Icon icon={CircleDotIcon} size={14} color="primary" />
        <Text variant="label" color="primary">
          {t("shiftStatus.in_progress")}
        </Text>
      </View>
    )
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "flex-start", paddingVertical: spacing.md },
  content: { flex: 1, gap: spacing.sm },
  running: { flexDirection: "row", alignItems: "center", gap: spacing.xs },

  voided: { textDecorationLine: "line-through" },
});
