import { isDateInRange } from "@tidyshift/domain/rules/report-periods";
import type { Timesheet } from "@tidyshift/domain/schemas/timesheets";
import { formatDuration } from "@tidyshift/locales/formatters";
import InfoIcon from "lucide-react-native/icons/info";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useMembership } from "../../auth/membership-context";
import { useFormatters } from "../../i18n/FormattersProvider";
import { TimezoneNote } from "../../i18n/TimezoneNote";
import { ConnectionNotice } from "../../ui/ConnectionNotice";
import { EmptyState } from "../../ui/EmptyState";
import { IconText } from "../../ui/IconText";
import { QueryView, type QueryState } from "../../ui/QueryView";
import { ScreenBody } from "../../ui/ScreenBody";
import { SkeletonBlock, SkeletonList } from "../../ui/Skeleton";
import { radii } from "../../ui/tokens";
import { ReportList } from "../reports/ReportList";
import { SummaryPanel } from "../reports/SummaryPanel";
import { EntrySection } from "./EntrySection";
import { describeDayCounts, SECONDARY_TOTALS } from "./timesheet-text";
import { TimesheetWeek } from "./TimesheetWeek";

interface TimesheetViewProps {
  query: QueryState<Timesheet>;
  /** Shown above the totals. Defaults to the notice of a lost connection. */
  notice?: ReactNode;
}

/** One member's month, for a manager and for the member alike. */
export function TimesheetView({
  query,
  notice = <ConnectionNotice />,
}: TimesheetViewProps): ReactNode {
  const { t } = useTranslation();
  return (
    <QueryView
      query={query}
      errorTitle={t("timesheets.loadError")}
      skeleton={
        <>
          <SkeletonBlock height={244} radius={radii.xxl} />
          <SkeletonList rowCount={5} />
        </>
      }
    >
      {(timesheet) => <LoadedTimesheet timesheet={timesheet} notice={notice} />}
    </QueryView>
  );
}

function LoadedTimesheet({
  timesheet,
  notice,
}: {
  timesheet: Timesheet;
  notice: ReactNode;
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
          <CountingRules />
          <TimezoneNote />
        </>
      }
    />
  );
}

function CountingRules(): ReactNode {
  const { t } = useTranslation();
  const { formatLocalTime } = useFormatters();
  const { breaksCountAsWork, nightStartTime, nightEndTime, maxTravelMinutes } =
    useMembership().company;
  const sentences = [
    t(
      breaksCountAsWork
        ? "timesheets.rules.breaksIncluded"
        : "timesheets.rules.breaksExcluded",
    ),
    t("timesheets.rules.night", {
      times: `${formatLocalTime(nightStartTime)}–${formatLocalTime(nightEndTime)}`,
    }),
    t("timesheets.rules.travel", { minutes: maxTravelMinutes }),
  ];
  return <IconText icon={InfoIcon}>{sentences.join(" ")}</IconText>;
}
