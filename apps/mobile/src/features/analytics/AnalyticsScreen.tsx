import type { DateRange } from "@tidyshift/domain/rules/calendar";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { ScreenProps } from "../../navigation/routes";
import { ConnectionNotice } from "../../ui/ConnectionNotice";
import { EmptyState } from "../../ui/EmptyState";
import { NavBar } from "../../ui/NavBar";
import { QueryView } from "../../ui/QueryView";
import { Screen } from "../../ui/Screen";
import { ScreenBody } from "../../ui/ScreenBody";
import { useToday } from "../../ui/useNow";
import { useMissingRateAction } from "../reports/useMissingRateAction";
import { useAnalyticsOverview } from "./analytics-queries";
import { AnalyticsExport } from "./AnalyticsExport";
import { AnalyticsSkeleton } from "./AnalyticsSkeleton";
import { MemberHoursCard } from "./MemberHoursCard";
import { MissingRatesBanner } from "./MissingRatesBanner";
import { PeriodPicker } from "./PeriodPicker";
import { getPresetPeriod } from "./periods";
import { useSiteSorting, type SiteSorting } from "./site-order";
import { SiteTable } from "./SiteTable";
import { TrendCard } from "./TrendCard";

export function AnalyticsScreen({
  navigation,
}: ScreenProps<"Analytics">): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [period, setPeriod] = useState(() => getPresetPeriod("month", today));
  const sorting = useSiteSorting();
  const { range } = period;

  return (
    <Screen>
      <NavBar
        title={t("more.analytics")}
        onBack={() => navigation.goBack()}
        action={<AnalyticsExport range={range} />}
      />
      <PeriodPicker period={period} onChange={setPeriod} />
      {/* The key keeps one range's rows from being shown while another range loads. */}
      <AnalyticsReport
        key={`${range.from}/${range.to}`}
        range={range}
        sorting={sorting}
      />
    </Screen>
  );
}

function AnalyticsReport({
  range,
  sorting,
}: {
  range: DateRange;
  sorting: SiteSorting;
}): ReactNode {
  const { t } = useTranslation();
  const overviewQuery = useAnalyticsOverview(range, sorting.order);
  const missingRateAction = useMissingRateAction(
    overviewQuery.data?.sites ?? [],
    overviewQuery.data?.members,
  );

  return (
    <QueryView
      query={overviewQuery}
      errorTitle={t("analytics.loadError")}
      skeleton={<AnalyticsSkeleton />}
    >
      {({ analytics, members, sites }) => (
        <ScreenBody isRefreshable>
          <ConnectionNotice />
          {analytics.totals.siteCount === 0 ? (
            <EmptyState
              illustration="emptySchedule"
              title={t("analytics.emptyTitle")}
              message={t("analytics.emptyMessage")}
            />
          ) : (
            <>
              <TrendCard analytics={analytics} />
              <MissingRatesBanner
                figures={analytics.totals}
                action={missingRateAction}
              />
              <MemberHoursCard
                range={range}
                members={members}
                totalSeconds={analytics.totals.workedSeconds}
              />
              <SiteTable
                range={range}
                totals={analytics.totals}
                sites={sites}
                sorting={sorting}
                isSorting={overviewQuery.isSorting}
              />
            </>
          )}
        </ScreenBody>
      )}
    </QueryView>
  );
}
