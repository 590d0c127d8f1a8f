import type { TimeEntryDetail } from "@tidyshift/domain/schemas/attendance";
import BanIcon from "lucide-react-native/icons/ban";
import HourglassIcon from "lucide-react-native/icons/hourglass";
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
import { SkeletonBlock } from "../../ui/Skeleton";
import { Text } from "../../ui/Text";
import { radii, spacing } from "../../ui/tokens";
import { ProposedClockOut } from "./ProposedClockOut";
import { useTimeEntry } from "./time-entry-queries";
import { TimeEntryFooter, TimeEntryMenu } from "./TimeEntryActions";
import { TimeEntryFlagList } from "./TimeEntryFlagList";
import { TimeEntryHeader } from "./TimeEntryHeader";
import { TimeEntryHistory } from "./TimeEntryHistory";
import { TimeEntryLocation } from "./TimeEntryLocation";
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
        {status === "pending" && (
          <Banner
            tone="warning"
            icon={HourglassIcon}
            title={t("attendance.status.pending")}
            message={t("attendance.pendingHint")}
          />
        )}
        {status === "voided" && (
          <Banner
            tone="neutral"
            icon={BanIcon}
            title={t("attendance.status.voided")}
            message={t("attendance.voidedHint")}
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

function TimeEntrySkeleton(): ReactNode {
  return (
    <>
      <SkeletonBlock width="70%" height={44} />
      <SkeletonBlock height={72} radius={radii.lg} />
      <SkeletonBlock width={120} height={20} />
      <SkeletonBlock height={280} radius={radii.lg} />
    </>
  );
}

const styles = StyleSheet.create({
  note: { padding: spacing.lg },
});
