function ManagerTabs(): ReactNode {
const { t } = useTranslation();
return (<TabNavigator>
<Tabs.Screen name="TodayTab" component={DashboardScreen} options={createTabOptions(t("tabs.today"), SunIcon)} />
<Tabs.Screen name="ScheduleTab" component={ScheduleScreen} options={createTabOptions(t("tabs.schedule"), CalendarDaysIcon)} />
<Tabs.Screen name="SitesTab" component={SitesScreen} options={createTabOptions(t("tabs.sites"), Building2Icon)} />
<Tabs.Screen name="TeamTab" component={TeamScreen} options={createTabOptions(t("tabs.team"), UsersIcon)} />
<Tabs.Screen name="MoreTab" component={MoreScreen} options={createTabOptions(t("tabs.more"), EllipsisIcon)} />
</TabNavigator>);
}

export function ManagerNavigator(): ReactNode {
return (<StackNavigator>
<Stack.Screen name="Tabs" component={ManagerTabs} />
{memberScreens}
<Stack.Screen name="MySchedule" component={MyScheduleScreen} />
<Stack.Screen name="TodayShifts" component={TodayShiftsScreen} />
<Stack.Screen name="ShiftOverview" component={ShiftOverviewScreen} />
<Stack.Screen name="ShiftForm" component={ShiftFormScreen} options={FORM_SCREEN_OPTIONS} />
<Stack.Screen name="ClientForm" component={ClientFormScreen} options={FORM_SCREEN_OPTIONS} />
<Stack.Screen name="SiteForm" component={SiteFormScreen} options={FORM_SCREEN_OPTIONS} />
<Stack.Screen name="MemberForm" component={MemberFormScreen} options={FORM_SCREEN_OPTIONS} />
<Stack.Screen name="Attendance" component={AttendanceScreen} />
<Stack.Screen name="TimeEntryForm" component={TimeEntryFormScreen} options={FORM_SCREEN_OPTIONS} />
<Stack.Screen name="DamageReports" component={DamageReportsScreen} />
<Stack.Screen name="DamageReportDetail" component={DamageReportDetailScreen} />
<Stack.Screen name="Analytics" component={AnalyticsScreen} />
<Stack.Screen name="Timesheets" component={TimesheetsScreen} />
<Stack.Screen name="Timesheet" component={TimesheetScreen} />
<Stack.Screen name="Statement" component={StatementScreen} />
<Stack.Screen name="ActivityLog" component={ActivityLogScreen} />
<Stack.Screen name="Settings" component={SettingsScreen} />
<Stack.Screen name="CompanyForm" component={CompanyFormScreen} options={FORM_SCREEN_OPTIONS} />
</StackNavigator>);
}
