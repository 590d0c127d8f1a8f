import {
  getSecondsBetween,
  MINUTE_SECONDS,
} from "@tidyshift/domain/rules/instants";
import type { AttendanceEntry } from "@tidyshift/domain/schemas/attendance";
import type { Shift } from "@tidyshift/domain/schemas/shifts";
import PlusIcon from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStackNavigation } from "../../../navigation/routes";
import { IconTile } from "../../../ui/IconTile";
import { ListGroup } from "../../../ui/ListGroup";
import { ListRow } from "../../../ui/ListRow";
import { SectionHeader } from "../../../ui/SectionHeader";
import { useNow } from "../../../ui/useNow";
import { TimeEntryRow } from "../../attendance/TimeEntryRow";
import { AssignedCleanerRow } from "./AssignedCleanerRow";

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
  const canAddEntry = now >= new Date(shift.start) || entries.length > 0;
  if (shift.cleaners.length === 0 && !canAddEntry) {
    return null;
  }

  return (
    <>
      <SectionHeader title={t("shifts.cleaners")} />
      <ListGroup inset="avatar">
        {sortedEntries.map((entry) => (
          <TimeEntryRow key={entry.id} entry={entry} isInShift />
        ))}
        {cleanersWithoutEntry.map((cleaner) => (
          <AssignedCleanerRow
            key={cleaner.id}
            shift={shift}
            cleaner={cleaner}
          />
        ))}
        {canAddEntry && (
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
