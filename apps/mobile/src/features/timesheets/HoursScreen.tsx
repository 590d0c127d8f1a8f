import type { Timesheet } from "@tidyshift/domain/schemas/timesheets";
import CircleAlertIcon from "lucide-react-native/icons/circle-alert";
import CloudOffIcon from "lucide-react-native/icons/cloud-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { describeError } from "../../api/api-error";
import { useMembership } from "../../auth/membership-context";
import { useOutboxState } from "../../outbox/OutboxProvider";
import { Banner } from "../../ui/Banner";
import type { QueryState } from "../../ui/QueryView";
import { Screen } from "../../ui/Screen";
import { ScreenBody } from "../../ui/ScreenBody";
import { SkeletonList } from "../../ui/Skeleton";
import { TabHeader } from "../../ui/TabHeader";
import { DocumentExport } from "../reports/DocumentExport";
import { MonthStepper } from "../reports/MonthStepper";
import { useMonthSelection } from "../reports/useMonthSelection";
import { WaitingEvents } from "../sync/WaitingEvents";
import { useShareTimesheet, useTimesheet } from "./timesheet-queries";
import { TimesheetView } from "./TimesheetView";

export function HoursScreen(): ReactNode {
  const { memberId } = useMembership();
  return memberId !== undefined && <OwnTimesheet memberId={memberId} />;
}

function OwnTimesheet({ memberId }: { memberId: string }): ReactNode {
  const { t } = useTranslation();
  const month = useMonthSelection();
  const timesheetQuery = useTimesheet(memberId, month.range);
  const sharing = useShareTimesheet(memberId, month.range);
  const { isDelayed, rejectedEvents } = useOutboxState();
  const hasUnsentEvents = isDelayed || rejectedEvents.length > 0;

  return (
    <Screen>
      <TabHeader
        title={t("tabs.hours")}
        action={
          <DocumentExport
            description={`${t("timesheets.title")} · ${month.label}`}
            sharing={sharing}
          />
        }
      />
      <MonthStepper month={month} />
      {timesheetQuery.data === undefined && hasUnsentEvents ? (
        // Unsent events are on the phone, so they are listed even if the timesheet cannot be loaded.
        <ScreenBody isRefreshable>
          <WaitingEvents />
          <TimesheetLoadState query={timesheetQuery} />
        </ScreenBody>
      ) : (
        <TimesheetView
          key={month.range.from}
          query={timesheetQuery}
          notice={<WaitingEvents />}
        />
      )}
    </Screen>
  );
}

function TimesheetLoadState({
  query,
}: {
  query: QueryState<Timesheet>;
}): ReactNode {
  const { t } = useTranslation();
  if (query.isPaused) {
    return (
      <Banner
        tone="neutral"
        icon={CloudOffIcon}
        title={t("timesheets.title")}
        message={t("common.offlineMessage")}
      />
    );
  }
  if (query.error === null) {
    return <SkeletonList rowCount={3} />;
  }
  return (
    <Banner
      tone="neutral"
      icon={CircleAlertIcon}
      title={t("timesheets.loadError")}
      message={describeError(t, query.error)}
      action={{ label: t("common.retry"), onPress: () => void query.refetch() }}
    />
  );
}
