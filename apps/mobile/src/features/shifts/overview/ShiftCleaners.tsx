import {
  getSecondsBetween,
  MINUTE_SECONDS,
} from "@tidyshift/domain/rules/instants";
import type { AttendanceEntry } from "@tidyshift/domain/schemas/attendance";
import type { Shift } from "@tidyshift/domain/schemas/shifts";
import PlusIcon from "lucide-react-native/icons/plus";
import UserRoundPenIcon from "lucide-react-native/icons/user-round-pen";
import UserXIcon from "lucide-react-native/icons/user-x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStackNavigation } from "../../../navigation/routes";
import { Avatar } from "../../../ui/Avatar";
import { IconButton } from "../../../ui/IconButton";
import { IconTile } from "../../../ui/IconTile";
import { ListGroup } from "../../../ui/ListGroup";
import { ListRow } from "../../../ui/ListRow";
import { PressableRow } from "../../../ui/PressableRow";
import { SectionHeader } from "../../../ui/SectionHeader";
import { StatusChip } from "../../../ui/StatusChip";
import { Text } from "../../../ui/Text";
import { spacing } from "../../../ui/tokens";
import { useDisclosure } from "../../../ui/useDisclosure";
import { useNow } from "../../../ui/useNow";
import { TimeEntryRow } from "../../attendance/TimeEntryRow";
import {
  describeStaffingStatus,
  STAFFING_STATUS_STYLES,
  STATUSES_BY_CLEANER_STATE,
} from "../staffing-status";
import { ReassignShiftSheet } from "./ReassignShiftSheet";

/** A cleaner who has clocked in appears through their entries, as does someone who has since been unassigned. */
export function ShiftCleaners({
  shift,
  entries,
}: {
  shift: Shift;
  entries: AttendanceEntry[];
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const now = useNow(MINUTE_SECONDS);
  const sortedEntries = [...entries].sort(
    (first, second) =>
      first.memberName.localeCompare(second.memberName) ||
      getSecondsBetween(second.clockInAt, first.clockInAt),
  );
  const cleanersWithoutEntry = shift.cleaners.filter(
    ({ id }) =>
      !entries.some(
        ({ memberId, status }) => memberId === id && status !== "voided",
      ),
  );
  const suggestedCleaner = cleanersWithoutEntry[0] ?? shift.cleaners[0];

  return (
    <>
      <SectionHeader title={t("shifts.cleaners")} />
      <ListGroup inset="avatar">
        {shift.cleaners.length === 0 && (
          <ListRow
            leading={<IconTile icon={UserXIcon} tone="warning" />}
            title={t("shifts.unassigned")}
          />
        )}
        {sortedEntries.map((entry) => (
          <TimeEntryRow key={entry.id} entry={entry} />
        ))}
        {cleanersWithoutEntry.map((cleaner) => (
          <AssignedCleanerRow
            key={cleaner.id}
            shift={shift}
            cleaner={cleaner}
          />
        ))}
        {(now >= new Date(shift.start) || entries.length > 0) && (
          <ListRow
            leading={<IconTile icon={PlusIcon} />}
            title={t("shifts.addEntry")}
            onPress={() =>
              navigation.navigate("TimeEntryForm", {
                shiftId: shift.id,
                memberId: suggestedCleaner?.id,
              })
            }
          />
        )}
      </ListGroup>
    </>
  );
}

function AssignedCleanerRow({
  shift,
  cleaner,
}: {
  shift: Shift;
  cleaner: Shift["cleaners"][number];
}): ReactNode {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const { firstName, name = firstName, state = "scheduled" } = cleaner;
  const status = STATUSES_BY_CLEANER_STATE[state];
  const isReplaceable =
    shift.status !== "canceled" && shift.cleaners.length > 1;

  return (
    <PressableRow style={styles.row}>
      <Avatar name={name} />
      <View style={styles.content}>
        <Text variant="headline">{name}</Text>
        <StatusChip
          label={describeStaffingStatus(t, status)}
          {...STAFFING_STATUS_STYLES[status]}
        />
      </View>
      {isReplaceable && (
        <IconButton
          icon={UserRoundPenIcon}
          label={t("shifts.replaceCleaner", { name: firstName })}
          variant="muted"
          color="primary"
          onPress={sheet.open}
        />
      )}
      {sheet.isOpen && (
        <ReassignShiftSheet
          shift={shift}
          replacedCleaner={cleaner}
          onClose={sheet.close}
        />
      )}
    </PressableRow>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 64 },
  content: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.sm,
  },
});
