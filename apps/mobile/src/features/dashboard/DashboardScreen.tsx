import type { Dashboard } from "@tidyshift/domain/schemas/dashboard";
import { capitalizeText } from "@tidyshift/locales/formatters";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useMembership } from "../../auth/membership-context";
import { useFormatters } from "../../i18n/FormattersProvider";
import { TimezoneNote } from "../../i18n/TimezoneNote";
import { useStackNavigation } from "../../navigation/routes";
import { QueryView } from "../../ui/QueryView";
import { Screen } from "../../ui/Screen";
import { ScreenBody } from "../../ui/ScreenBody";
import { TabHeader } from "../../ui/TabHeader";
import { useToday } from "../../ui/useNow";
import { MyScheduleLink } from "../my-schedule/MyScheduleLink";
import { PlanBanner } from "../plan/PlanBanner";
import { ProfileButton } from "../settings/ProfileButton";
import { AttentionSection } from "./attention/AttentionSection";
import { useDashboard } from "./dashboard-queries";
import { DashboardSkeleton } from "./DashboardSkeleton";
import { ProgressTile } from "./ProgressTile";
import { RevenueTile } from "./RevenueTile";
import { SetupGuide } from "./SetupGuide";
import { tileStyles } from "./tile-styles";
import { TodayShiftsSection } from "./TodayShiftsSection";

export function DashboardScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { company } = useMembership();
  const { formatLocalDate } = useFormatters();
  const today = useToday();
  const dashboardQuery = useDashboard();
  // A saved dashboard can be of an earlier day, so the header names the date of the data.
  const date = dashboardQuery.data?.date ?? today;
  const isInSetup = dashboardQuery.data?.setup.hasShift === false;

  return (
    <Screen>
      <TabHeader
        title={t("tabs.today")}
        subtitle={
          isInSetup
            ? company.name
            : capitalizeText(formatLocalDate(date, "long"))
        }
        action={
          <ProfileButton onPress={() => navigation.navigate("Settings")} />
        }
      />
      <QueryView
        query={dashboardQuery}
        skeleton={<DashboardSkeleton />}
        errorTitle={t("dashboard.loadError")}
        errorHint={t("dashboard.loadErrorHint")}
      >
        {(dashboard) =>
          dashboard.setup.hasShift ? (
            <DayOverview dashboard={dashboard} />
          ) : (
            <SetupGuide setup={dashboard.setup} />
          )
        }
      </QueryView>
    </Screen>
  );
}

function DayOverview({ dashboard }: { dashboard: Dashboard }): ReactNode {
  return (
    <ScreenBody isRefreshable>
      <PlanBanner />
      {dashboard.progress.totalCount > 0 && (
        <View style={tileStyles.row}>
          <ProgressTile progress={dashboard.progress} />
          {dashboard.revenue && <RevenueTile revenue={dashboard.revenue} />}
        </View>
      )}
      <MyScheduleLink />
      <AttentionSection attention={dashboard.attention} />
      <TodayShiftsSection dashboard={dashboard} />
      <TimezoneNote />
    </ScreenBody>
  );
}
