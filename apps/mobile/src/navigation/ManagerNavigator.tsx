import Building2Icon from "lucide-react-native/icons/building-2";
import CalendarDaysIcon from "lucide-react-native/icons/calendar-days";
import EllipsisIcon from "lucide-react-native/icons/ellipsis";
import SunIcon from "lucide-react-native/icons/sun";
import UsersIcon from "lucide-react-native/icons/users";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityLogScreen } from "../features/activity/ActivityLogScreen";
import { AnalyticsScreen } from "../features/analytics/AnalyticsScreen";
import { AttendanceScreen } from "../features/attendance/AttendanceScreen";
import { TimeEntryFormScreen } from "../features/attendance/TimeEntryFormScreen";
import { ClientFormScreen } from "../features/clients/ClientFormScreen";
import { ClosureFormScreen } from "../features/closures/ClosureFormScreen";
import { FindCoverScreen } from "../features/cover/FindCoverScreen";
import { DamageReportDetailScreen } from "../features/damage/DamageReportDetailScreen";
import { DamageReportsScreen } from "../features/damage/DamageReportsScreen";
import { AttentionScreen } from "../features/dashboard/attention/AttentionScreen";
import { DashboardScreen } from "../features/dashboard/DashboardScreen";
import { TodayShiftsScreen } from "../features/dashboard/TodayShiftsScreen";
import { DeleteCompanyScreen } from "../features/deletion/DeleteCompanyScreen";
import { ImportFileScreen } from "../features/import/ImportFileScreen";
import { ImportScreen } from "../features/import/ImportScreen";
import { SitesWithoutPinScreen } from "../features/import/SitesWithoutPinScreen";
import { MyScheduleScreen } from "../features/my-schedule/MyScheduleScreen";
import { RunningShiftBar } from "../features/my-schedule/RunningShiftBar";
import { PlanScreen } from "../features/plan/PlanScreen";
import { ScheduleScreen } from "../features/schedule/ScheduleScreen";
import { CompanyFormScreen } from "../features/settings/CompanyFormScreen";
import { MoreScreen } from "../features/settings/MoreScreen";
import { SettingsScreen } from "../features/settings/SettingsScreen";
import { ShiftFormScreen } from "../features/shifts/ShiftFormScreen";
import { ShiftOverviewScreen } from "../features/shifts/ShiftOverviewScreen";
import { SiteFormScreen } from "../features/sites/SiteFormScreen";
import { SitesScreen } from "../features/sites/SitesScreen";
import { StatementScreen } from "../features/statements/StatementScreen";
import { MemberFormScreen } from "../features/team/MemberFormScreen";
import { TeamScreen } from "../features/team/TeamScreen";
import { TimesheetScreen } from "../features/timesheets/TimesheetScreen";
import { TimesheetsScreen } from "../features/timesheets/TimesheetsScreen";
import { createTabOptions } from "../ui/TabBar";
import { memberScreens } from "./member-screens";
import {
  FORM_SCREEN_OPTIONS,
  Stack,
  StackNavigator,
  Tabs,
} from "./StackNavigator";
import { TabNavigator } from "./TabNavigator";

function ManagerTabs(): ReactNode {
  const { t } = useTranslation();
  return (
    <TabNavigator renderAccessory={() => <RunningShiftBar />}>
      <Tabs.Screen
        name="TodayTab"
        component={DashboardScreen}
        options={createTabOptions(t("tabs.today"), SunIcon)}
      />
      <Tabs.Screen
        name="ScheduleTab"
        component={ScheduleScreen}
        options={createTabOptions(t("tabs.schedule"), CalendarDaysIcon)}
      />
      <Tabs.Screen
        name="SitesTab"
        component={SitesScreen}
        options={createTabOptions(t("tabs.sites"), Building2Icon)}
      />
      <Tabs.Screen
        name="TeamTab"
        component={TeamScreen}
        options={createTabOptions(t("tabs.team"), UsersIcon)}
      />
      <Tabs.Screen
        name="MoreTab"
        component={MoreScreen}
        options={createTabOptions(t("tabs.more"), EllipsisIcon)}
      />
    </TabNavigator>
  );
}

export function ManagerNavigator(): ReactNode {
  return (
    <StackNavigator>
      <Stack.Screen name="Tabs" component={ManagerTabs} />
      {memberScreens}
      <Stack.Screen name="MySchedule" component={MyScheduleScreen} />
      <Stack.Screen name="TodayShifts" component={TodayShiftsScreen} />
      <Stack.Screen name="Attention" component={AttentionScreen} />
      <Stack.Screen name="ShiftOverview" component={ShiftOverviewScreen} />
      <Stack.Screen name="Attendance" component={AttendanceScreen} />
      <Stack.Screen name="DamageReports" component={DamageReportsScreen} />
      <Stack.Screen
        name="DamageReportDetail"
        component={DamageReportDetailScreen}
      />
      <Stack.Screen name="Analytics" component={AnalyticsScreen} />
      <Stack.Screen name="Timesheets" component={TimesheetsScreen} />
      <Stack.Screen name="Timesheet" component={TimesheetScreen} />
      <Stack.Screen name="Statement" component={StatementScreen} />
      <Stack.Screen name="ActivityLog" component={ActivityLogScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="ImportFile" component={ImportFileScreen} />
      <Stack.Screen name="SitesWithoutPin" component={SitesWithoutPinScreen} />
      <Stack.Screen name="Plan" component={PlanScreen} />
      <Stack.Group screenOptions={FORM_SCREEN_OPTIONS}>
        <Stack.Screen name="ShiftForm" component={ShiftFormScreen} />
        <Stack.Screen name="ClientForm" component={ClientFormScreen} />
        <Stack.Screen name="SiteForm" component={SiteFormScreen} />
        <Stack.Screen name="MemberForm" component={MemberFormScreen} />
        <Stack.Screen name="TimeEntryForm" component={TimeEntryFormScreen} />
        <Stack.Screen name="CompanyForm" component={CompanyFormScreen} />
        <Stack.Screen name="FindCover" component={FindCoverScreen} />
        <Stack.Screen name="ClosureForm" component={ClosureFormScreen} />
        <Stack.Screen name="Import" component={ImportScreen} />
        <Stack.Screen name="DeleteCompany" component={DeleteCompanyScreen} />
      </Stack.Group>
    </StackNavigator>
  );
}
