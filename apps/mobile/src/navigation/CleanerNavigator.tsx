function CleanerTabs(): ReactNode {
const { t } = useTranslation();
return (<TabNavigator>
<Tabs.Screen name="MyScheduleTab" component={MyScheduleScreen} options={createTabOptions(t("tabs.schedule"), CalendarDaysIcon)} />
<Tabs.Screen name="HoursTab" component={HoursScreen} options={createTabOptions(t("tabs.hours"), ClockIcon)} />
<Tabs.Screen name="SettingsTab" component={SettingsScreen} options={createTabOptions(t("tabs.settings"), SettingsIcon)} />
</TabNavigator>);
}

export function CleanerNavigator(): ReactNode {
return (<StackNavigator>
<Stack.Screen name="Tabs" component={CleanerTabs} />
{memberScreens}
</StackNavigator>);
}
