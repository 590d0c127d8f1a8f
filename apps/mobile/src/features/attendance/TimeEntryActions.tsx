import { findEntryTimesIssue } from "@tidyshift/domain/rules/entry-times";
import type { AttendanceEntry } from "@tidyshift/domain/schemas/attendance";
import BanIcon from "lucide-react-native/icons/ban";
import CalendarIcon from "lucide-react-native/icons/calendar";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStackNavigation } from "../../navigation/routes";
import { usePorts } from "../../ports/ports";
import { Button } from "../../ui/Button";
import { ListGroup } from "../../ui/ListGroup";
import { ListRow } from "../../ui/ListRow";
import { StickyFooter } from "../../ui/StickyFooter";
import { spacing } from "../../ui/tokens";
import { useDisclosure } from "../../ui/useDisclosure";
import { CorrectTimeSheet } from "./CorrectTimeSheet";
import { EntryStatusSheet } from "./EntryStatusSheet";
import { useReviewTimeEntry } from "./time-entry-queries";

/** A manager's main actions on an entry. */
export function TimeEntryFooter({
  entry,
}: {
  entry: AttendanceEntry;
}): ReactNode {
  const { t } = useTranslation();
  const { clock } = usePorts();
  const reviewAction = useReviewTimeEntry(entry.id);
  const correctionSheet = useDisclosure();
  const approvalSheet = useDisclosure();
  const isAccepted = entry.status === "accepted";

  // Times from a wrong phone clock must be corrected before the server accepts them.
  function startApproval(): void {
    const issue = findEntryTimesIssue(entry, clock.now());
    if (issue === null) {
      approvalSheet.open();
    } else {
      correctionSheet.open();
    }
  }

  return (
    <>
      <StickyFooter>
        <View style={styles.buttons}>
          <Button
            label={t("attendance.correct")}
            variant={isAccepted && !entry.needsReview ? "primary" : "neutral"}
            onPress={correctionSheet.open}
            style={styles.button}
          />
          {!isAccepted && (
            <Button
              label={t("attendance.approve")}
              onPress={startApproval}
              style={styles.button}
            />
          )}
          {isAccepted && entry.needsReview && (
            <Button
              label={t("attendance.markReviewed")}
              isLoading={reviewAction.isPending}
              onPress={reviewAction.run}
              style={styles.button}
            />
          )}
        </View>
      </StickyFooter>
      {correctionSheet.isOpen && (
        <CorrectTimeSheet entry={entry} onClose={correctionSheet.close} />
      )}
      {approvalSheet.isOpen && (
        <EntryStatusSheet
          entry={entry}
          status="accepted"
          onClose={approvalSheet.close}
        />
      )}
    </>
  );
}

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

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  button: { flexGrow: 1, flexShrink: 1 },
});
