import type {
  AvailabilityQuery,
  MemberAvailability,
} from "@tidyshift/domain/schemas/schedule";
import { formatDuration } from "@tidyshift/locales/formatters";
import CalendarOffIcon from "lucide-react-native/icons/calendar-off";
import CircleAlertIcon from "lucide-react-native/icons/circle-alert";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useMembership } from "../../auth/membership-context";
import { useFormatters } from "../../i18n/FormattersProvider";
import { Avatar } from "../../ui/Avatar";
import { CheckMark } from "../../ui/CheckRow";
import { IconText } from "../../ui/IconText";
import { PressableRow } from "../../ui/PressableRow";
import { RecordPickerSheet } from "../../ui/RecordPickerSheet";
import { Text } from "../../ui/Text";
import { useSelectionHaptic } from "../../ui/useSelectionHaptic";
import { useMemberAvailability } from "./shift-queries";

interface CleanerPickerSheetProps {
  title: string;
  interval: Pick<AvailabilityQuery, "start" | "end" | "excludeShiftId">;
  role: "radio" | "checkbox";
  selectedIds: string[];
  /** Members who are on the shift already and cannot be chosen. */
  assignedIds?: string[];
  onPress: (member: MemberAvailability) => void;
  footer?: ReactNode;
  onClose: () => void;
}

/** Lists every active member with their availability during `interval`. */
export function CleanerPickerSheet({
  interval,
  role,
  selectedIds,
  assignedIds = [],
  onPress,
  ...sheetProps
}: CleanerPickerSheetProps): ReactNode {
  const [search, setSearch] = useState("");

  return (
    <RecordPickerSheet
      {...sheetProps}
      query={useMemberAvailability(interval, search)}
      search={search}
      onSearch={setSearch}
      renderRow={(member) => (
        <AvailabilityRow
          member={member}
          role={role}
          isChecked={selectedIds.includes(member.id)}
          isAssigned={assignedIds.includes(member.id)}
          onPress={() => onPress(member)}
        />
      )}
      empty={null}
    />
  );
}

interface AvailabilityRowProps {
  member: MemberAvailability;
  role: "radio" | "checkbox";
  isChecked: boolean;
  isAssigned: boolean;
  onPress: () => void;
}

function AvailabilityRow({
  member,
  role,
  isChecked,
  isAssigned,
  onPress,
}: AvailabilityRowProps): ReactNode {
  const { t } = useTranslation();
  const { memberId } = useMembership();
  const handlePress = useSelectionHaptic(onPress);
  const { id, name } = member;

  return (
    <PressableRow
      role={role}
      aria-checked={isChecked}
      disabled={isAssigned}
      onPress={handlePress}
    >
      <Avatar name={name} />
      <View style={styles.titles}>
        <Text variant="headline">
          {id === memberId ? t("shifts.ownName", { name }) : name}
        </Text>
        {isAssigned ? (
          <Text variant="bodySmall" color="textSecondary">
            {t("shifts.alreadyAssigned")}
          </Text>
        ) : (
          <AvailabilityText member={member} />
        )}
      </View>
      {!isAssigned && <CheckMark isChecked={isChecked} />}
    </PressableRow>
  );
}

function AvailabilityText({
  member,
}: {
  member: MemberAvailability;
}): ReactNode {
  const { t } = useTranslation();
  const { formatTimeRange, formatDateRange } = useFormatters();
  const [absence] = member.absences;
  const [otherShift] = member.overlappingShifts;

  if (absence) {
    return (
      <IconText icon={CalendarOffIcon} color="warning">
        {`${t(`shifts.absence.${absence.kind}`)} · ${formatDateRange(absence)}`}
      </IconText>
    );
  }
  if (otherShift) {
    return (
      <IconText icon={CircleAlertIcon} color="danger">
        {t("shifts.busy", {
          site: otherShift.siteName,
          time: formatTimeRange(otherShift.start, otherShift.end),
        })}
      </IconText>
    );
  }

  const planned =
    member.weekPlannedSeconds === 0
      ? "0 h"
      : formatDuration(member.weekPlannedSeconds);
  return (
    <Text variant="bodySmall" color="textSecondary">
      {member.weeklyLimitSeconds === null
        ? t("shifts.free", { planned })
        : t("shifts.freeWithLimit", {
            planned,
            limit: formatDuration(member.weeklyLimitSeconds),
          })}
    </Text>
  );
}

const styles = StyleSheet.create({
  titles: { flex: 1 },
});
