import type { TimeEntryDetail } from "@tidyshift/domain/schemas/attendance";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useMembership } from "../../auth/membership-context";
import { TimezoneNote } from "../../i18n/TimezoneNote";
import type { ScreenProps } from "../../navigation/routes";
import { Banner } from "../../ui/Banner";
import { ConnectionNotice } from "../../ui/ConnectionNotice";
import { ListGroup } from "../../ui/ListGroup";
import { NavBar } from "../../ui/NavBar";
import { QueryView } from "../../ui/QueryView";
import { Screen } from "../../ui/Screen";
import { ScreenBody } from "../../ui/ScreenBody";
import { SectionHeader } from "../../ui/SectionHeader";
import { Text } from "../../ui/Text";
import { spacing } from "../../ui/tokens";
import { STATUS_STYLES } from "./entry-flags";
import { ProposedClockOut } from "./ProposedClockOut";
import { useTimeEntry } from "./time-entry-queries";
import { TimeEntryFlagList } from "./TimeEntryFlagList";
import { TimeEntryFooter } from "./TimeEntryFooter";
import { TimeEntryHeader } from "./TimeEntryHeader";
import { TimeEntryHistory } from "./TimeEntryHistory";
import { TimeEntryLocation } from "./TimeEntryLocation";
import { TimeEntryMenu } from "./TimeEntryMenu";
import { TimeEntrySkeleton } from "./TimeEntrySkeleton";
import { TimeEntrySummary } from "./TimeEntrySummary";

/** Read-only for a cleaner. */
export function TimeEntryDetailScreen({
  route,
  navigation,
}: ScreenProps<"TimeEntryDetail">): ReactNode {
  const { t } = useTranslation();
  const query = useTimeEntry(route.params.timeEntryId);

  return (
    <Screen>
      <NavBar
        title={t("attendance.entryTitle")}
        onBack={() => navigation.goBack()}
      />
      <QueryView query={query} skeleton={<TimeEntrySkeleton />}>
        {(entry) => <LoadedTimeEntry entry={entry} />}
      </QueryView>
    </Screen>
  );
}

function LoadedTimeEntry({ entry }: { entry: TimeEntryDetail }): ReactNode {
  const { t } = useTranslation();
  const canManage = useMembership().role !== "cleaner";
  const { status, proposedClockOutAt, finishNote } = entry;

  return (
    <>
      <ScreenBody isRefreshable>
        <ConnectionNotice />
        <TimeEntryHeader entry={entry} />
        <TimeEntrySummary entry={entry} />
        {status !== "accepted" && (
          <Banner
            {...STATUS_STYLES[status]}
            title={t(`attendance.status.${status}`)}
            message={t(`attendance.${status}Hint`)}
          />
        )}
        {canManage && proposedClockOutAt !== null && status !== "voided" && (
          <ProposedClockOut
            timeEntryId={entry.id}
            clockOutAt={proposedClockOutAt}
          />
        )}
        <TimeEntryFlagList entry={entry} />
        <TimeEntryHistory history={entry.history} />
        <TimeEntryLocation entry={entry} />
        {finishNote !== null && (
          <>
            <SectionHeader title={t("attendance.finishNote")} />
            <ListGroup>
              <Text selectable style={styles.note}>
                {finishNote}
              </Text>
            </ListGroup>
          </>
        )}
        <TimezoneNote />
        {canManage && <TimeEntryMenu entry={entry} />}
      </ScreenBody>
      {canManage && <TimeEntryFooter entry={entry} />}
    </>
  );
}

const styles = StyleSheet.create({
  note: { padding: spacing.lg },
});
