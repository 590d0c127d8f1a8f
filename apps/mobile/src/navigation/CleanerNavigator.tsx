import CalendarDaysIcon from "lucide-react-native/icons/calendar-days";
import ClockIcon from "lucide-react-native/icons/clock";
import SettingsIcon from "lucide-react-native/icons/settings";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { MyScheduleScreen } from "../features/my-schedule/MyScheduleScreen";
import { RunningShiftBar } from "../features/my-schedule/RunningShiftBar";
import { SettingsScreen } from "../features/settings/SettingsScreen";
import { HoursScreen } from "../features/timesheets/HoursScreen";
import { createTabOptions } from "../ui/TabBar";
import { memberScreens } from "./member-screens";
import { Stack, StackNavigator, Tabs } from "./StackNavigator";
import { TabNavigator } from "./TabNavigator";

function CleanerTabs(): ReactNode {
  const { t } = useTranslation();
  return (
    <TabNavigator
      renderAccessory={(tabName) =>
        tabName !== "MyScheduleTab" && <RunningShiftBar />
      }
    >
      <Tabs.Screen
        name="MyScheduleTab"
        component={MyScheduleScreen}
        options={createTabOptions(t("tabs.schedule"), CalendarDaysIcon)}
      />
      <Tabs.Screen
        name="HoursTab"
        component={HoursScreen}
        options={createTabOptions(t("tabs.hours"), ClockIcon)}
      />
      <Tabs.Screen
        name="SettingsTab"
        component={SettingsScreen}
        options={createTabOptions(t("tabs.settings"), SettingsIcon)}
      />
    </TabNavigator>
  );
}

export function CleanerNavigator(): ReactNode {
  return (
    <StackNavigator>
      <Stack.Screen name="Tabs" component={CleanerTabs} />
      {memberScreens}
    </StackNavigator>
  );
}
