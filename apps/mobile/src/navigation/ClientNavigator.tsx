import Building2Icon from "lucide-react-native/icons/building-2";
import ClipboardCheckIcon from "lucide-react-native/icons/clipboard-check";
import SettingsIcon from "lucide-react-native/icons/settings";
import TriangleAlertIcon from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { DeleteAccountScreen } from "../features/deletion/DeleteAccountScreen";
import { PortalDamageReportScreen } from "../features/portal/PortalDamageReportScreen";
import { PortalDamageReportsScreen } from "../features/portal/PortalDamageReportsScreen";
import { PortalSitesScreen } from "../features/portal/PortalSitesScreen";
import { PortalVisitScreen } from "../features/portal/PortalVisitScreen";
import { PortalVisitsScreen } from "../features/portal/PortalVisitsScreen";
import { SettingsScreen } from "../features/settings/SettingsScreen";
import { createTabOptions } from "../ui/TabBar";
import {
  FORM_SCREEN_OPTIONS,
  Stack,
  StackNavigator,
  Tabs,
} from "./StackNavigator";
import { TabNavigator } from "./TabNavigator";

function ClientTabs(): ReactNode {
  const { t } = useTranslation();
  return (
    <TabNavigator>
      <Tabs.Screen
        name="VisitsTab"
        component={PortalVisitsScreen}
        options={createTabOptions(t("tabs.visits"), ClipboardCheckIcon)}
      />
      <Tabs.Screen
        name="PortalDamageTab"
        component={PortalDamageReportsScreen}
        options={createTabOptions(t("tabs.damage"), TriangleAlertIcon)}
      />
      <Tabs.Screen
        name="PortalSitesTab"
        component={PortalSitesScreen}
        options={createTabOptions(t("tabs.sites"), Building2Icon)}
      />
      <Tabs.Screen
        name="SettingsTab"
        component={SettingsScreen}
        options={createTabOptions(t("tabs.settings"), SettingsIcon)}
      />
    </TabNavigator>
  );
}

export function ClientNavigator(): ReactNode {
  return (
    <StackNavigator>
      <Stack.Screen name="Tabs" component={ClientTabs} />
      <Stack.Screen name="PortalVisit" component={PortalVisitScreen} />
      <Stack.Screen
        name="PortalDamageReport"
        component={PortalDamageReportScreen}
      />
      <Stack.Screen
        name="DeleteAccount"
        component={DeleteAccountScreen}
        options={FORM_SCREEN_OPTIONS}
      />
    </StackNavigator>
  );
}
