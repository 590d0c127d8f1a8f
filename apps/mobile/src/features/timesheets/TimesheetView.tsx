import { isDateInRange } from "@tidyshift/domain/rules/report-periods";
import type { Timesheet } from "@tidyshift/domain/schemas/timesheets";
import { formatDuration } from "@tidyshift/locales/formatters";
import PlusIcon from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { TimezoneNote } from "../../i18n/TimezoneNote";
import { Button } from "../../ui/Button";
import { ConnectionNotice } from "../../ui/ConnectionNotice";
import { EmptyState } from "../../ui/EmptyState";
import { QueryView, type QueryState } from "../../ui/QueryView";
import { ScreenBody } from "../../ui/ScreenBody";
import { SkeletonList } from "../../ui/Skeleton";
import { ReportList } from "../reports/ReportList";
import { SummaryPanel, SummaryPanelSkeleton } from "../reports/SummaryPanel";
import { CountingRules } from "./CountingRules";
import { EntrySection } from "./EntrySection";
import { describeDayCounts, SECONDARY_TOTALS } from "./timesheet-text";
import { TimesheetWeek } from "./TimesheetWeek";

interface TimesheetViewProps {
  query: QueryState<Timesheet>;
  /** Shown above the totals. Defaults to the notice of a lost connection. */
  notice?: ReactNode;
  /** Given for a manager. */
  onAddEntry?: () => void;
}

/** One member's month, for a manager and for the member alike. */
export function TimesheetView({
  query,
  notice = <ConnectionNotice />,
  onAddEntry,
}: TimesheetViewProps): ReactNode {
  const { t } = useTranslation();
  return (
    <QueryView
      query={query}
      errorTitle={t("timesheets.loadError")}
      skeleton={
        <>
          <SummaryPanelSkeleton figureCount={SECONDARY_TOTALS.length} />
          <SkeletonList rowCount={5} />
        </>
      }
    >
      {(timesheet) => (
        <LoadedTimesheet
          timesheet={timesheet}
          notice={notice}
          onAddEntry={onAddEntry}
        />
      )}
    </QueryView>
  );
}

function LoadedTimesheet({
  timesheet,
  notice,
  onAddEntry,
}: {
  timesheet: Timesheet;
  notice: ReactNode;
  onAddEntry: (() => void) | undefined;
}): ReactNode {
  const { t } = useTranslation();
  const {
    totals,
    days,
    weeks,
    entriesAwaitingReview,
    openEntry,
    voidedEntries,
  } = timesheet;
  const openEntries = openEntry ? [openEntry] : [];
  const addAction = onAddEntry && {
    label: t("attendance.add"),
    icon: PlusIcon,
    onPress: onAddEntry,
  };

  if (
    [days, entriesAwaitingReview, openEntries, voidedEntries].every(
      ({ length }) => length === 0,
    )
  ) {
    return (
      <ScreenBody isRefreshable>
        {notice}
        <EmptyState
          illustration="emptySchedule"
          title={t("timesheets.emptyTitle")}
          message={t("timesheets.emptyMessage")}
          action={addAction}
        />
      </ScreenBody>
    );
  }
  return (
    <ReportList
      items={weeks}
      getKey={({ from }) => from}
      renderItem={(week) => (
        <TimesheetWeek
          week={week}
          days={days.filter(({ date }) => isDateInRange(date, week))}
        />
      )}
      header={
        <>
          {notice}
          <SummaryPanel
            label={t("reports.hoursWorked")}
            value={formatDuration(totals.workedSeconds)}
            detail={describeDayCounts(t, timesheet)}
            figures={SECONDARY_TOTALS.map((field) => ({
              label: t(`timesheets.totals.${field}`),
              value: formatDuration(totals[field]),
            }))}
          />
          <EntrySection
            title={t("timesheets.awaitingReview")}
            entries={entriesAwaitingReview}
          />
          <EntrySection title={t("timesheets.running")} entries={openEntries} />
        </>
      }
      footer={
        <>
          <EntrySection
            title={t("timesheets.voidedEntries")}
            entries={voidedEntries}
          />
          {addAction && (
            <Button {...addAction} variant="neutral" size="small" />
          )}
          <CountingRules />
          <TimezoneNote />
        </>
      }
    />
  );
}
