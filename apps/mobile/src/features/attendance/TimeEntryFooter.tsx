import { findEntryTimesIssue } from "@tidyshift/domain/rules/entry-times";
import type { AttendanceEntry } from "@tidyshift/domain/schemas/attendance";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useStackNavigation } from "../../navigation/routes";
import { usePorts } from "../../ports/ports";
import { Button } from "../../ui/Button";
import { StickyFooter } from "../../ui/StickyFooter";
import { spacing } from "../../ui/tokens";
import { useDisclosure } from "../../ui/useDisclosure";
import { CorrectTimeSheet } from "./CorrectTimeSheet";
import { EntryStatusSheet } from "./EntryStatusSheet";
import { useNextEntryToReview, useReviewTimeEntry } from "./time-entry-queries";

/** The buttons share a row while each is this wide at the default text size. */
const MIN_BUTTON_WIDTH = 132;

/** A manager's main actions on an entry. */
export function TimeEntryFooter({
  entry,
}: {
  entry: AttendanceEntry;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { clock } = usePorts();
  const reviewAction = useReviewTimeEntry(entry.id);
  const correctionSheet = useDisclosure();
  const approvalSheet = useDisclosure();
  const [wasUnreviewed] = useState(entry.needsReview);
  const nextEntry = useNextEntryToReview(entry.id, wasUnreviewed);
  const { fontScale } = useWindowDimensions();
  const isAccepted = entry.status === "accepted";
  const isJustReviewed = wasUnreviewed && !entry.needsReview;
  const buttonStyle = [
    styles.button,
    { flexBasis: MIN_BUTTON_WIDTH * fontScale },
  ];

  // Times from a wrong phone clock must be corrected before the server accepts them.
  function startApproval(): void {
    const issue = findEntryTimesIssue(entry, clock.now());
    if (issue === null) {
      approvalSheet.open();
    } else {
      correctionSheet.open();
    }
  }

  function openNextEntry(): void {
    if (nextEntry) {
      navigation.replace("TimeEntryDetail", { timeEntryId: nextEntry.id });
    } else {
      navigation.goBack();
    }
  }

  return (
    <>
      <StickyFooter>
        <View style={styles.buttons}>
          {(isAccepted || !isJustReviewed) && (
            <Button
              label={t("attendance.correct")}
              variant={
                isAccepted && !wasUnreviewed && !entry.needsReview
                  ? "primary"
                  : "neutral"
              }
              onPress={correctionSheet.open}
              style={buttonStyle}
            />
          )}
          {!isAccepted && (
            <Button
              label={t("attendance.approve")}
              variant={entry.status === "pending" ? "primary" : "neutral"}
              onPress={startApproval}
              style={buttonStyle}
            />
          )}
          {isAccepted && entry.needsReview && (
            <Button
              label={t("attendance.markReviewed")}
              isLoading={reviewAction.isPending}
              onPress={reviewAction.run}
              style={buttonStyle}
            />
          )}
          {isJustReviewed && (
            <Button
              label={t(nextEntry ? "attendance.reviewNext" : "common.done")}
              onPress={openNextEntry}
              style={buttonStyle}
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

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  button: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
