import type { AttendanceEntry } from "@tidyshift/domain/schemas/attendance";
import BanIcon from "lucide-react-native/icons/ban";
import CalendarIcon from "lucide-react-native/icons/calendar";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStackNavigation } from "../../navigation/routes";
import { ListGroup } from "../../ui/ListGroup";
import { ListRow } from "../../ui/ListRow";
import { useDisclosure } from "../../ui/useDisclosure";
import { EntryStatusSheet } from "./EntryStatusSheet";

/** A manager's less frequent actions on an entry. */
export function TimeEntryMenu({
  entry,
}: {
  entry: AttendanceEntry;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const voidSheet = useDisclosure();

  return (
    <>
      <ListGroup inset="icon">
        <ListRow
          icon={CalendarIcon}
          title={t("attendance.viewShift")}
          onPress={() =>
            navigation.navigate("ShiftOverview", { shiftId: entry.shiftId })
          }
        />
        {entry.status !== "voided" && (
          <ListRow
            icon={BanIcon}
            title={t("attendance.void")}
            variant="danger"
            onPress={voidSheet.open}
          />
        )}
      </ListGroup>
      {voidSheet.isOpen && (
        <EntryStatusSheet
          entry={entry}
          status="voided"
          onClose={voidSheet.close}
        />
      )}
    </>
  );
}
