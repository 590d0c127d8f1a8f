function ClientTabs(): ReactNode {
const { t } = useTranslation();
return (<TabNavigator>
<Tabs.Screen name="VisitsTab" component={PortalVisitsScreen} options={createTabOptions(t("tabs.visits"), ClipboardCheckIcon)} />
<Tabs.Screen name="PortalDamageTab" component={PortalDamageReportsScreen} options={createTabOptions(t("tabs.damage"), TriangleAlertIcon)} />
<Tabs.Screen name="PortalSitesTab" component={PortalSitesScreen} options={createTabOptions(t("tabs.sites"), Building2Icon)} />
<Tabs.Screen name="SettingsTab" component={SettingsScreen} options={createTabOptions(t("tabs.settings"), SettingsIcon)} />
</TabNavigator>);
}

export function ClientNavigator(): ReactNode {
return (<StackNavigator>
<Stack.Screen name="Tabs" component={ClientTabs} />
<Stack.Screen name="PortalVisit" component={PortalVisitScreen} />
<Stack.Screen name="PortalDamageReport" component={PortalDamageReportScreen} />
</StackNavigator>);
}
