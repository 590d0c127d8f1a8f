import { useRoute } from "@react-navigation/native";
import Constants from "expo-constants";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStackNavigation } from "../../navigation/routes";
import { NavBar } from "../../ui/NavBar";
import { Screen } from "../../ui/Screen";
import { ScreenBody } from "../../ui/ScreenBody";
import { TabHeader } from "../../ui/TabHeader";
import { Text } from "../../ui/Text";
import { DeletionSettings } from "../deletion/DeletionSettings";
import { NotificationSettings } from "../notifications/NotificationSettings";
import { PlanSettings } from "../plan/PlanSettings";
import { AccountSection } from "./AccountSection";
import { CompanySection } from "./CompanySection";
import { ProfileSection } from "./ProfileSection";

/** A stack screen for owners and managers, and a tab for cleaners and clients. */
export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const isTab = useRoute().name === "SettingsTab";

  return (
    <Screen>
      {isTab ? (
        <TabHeader title={t("tabs.settings")} />
      ) : (
        <NavBar title={t("tabs.settings")} onBack={() => navigation.goBack()} />
      )}
      <ScreenBody isRefreshable>
        <ProfileSection />
        <NotificationSettings />
        <CompanySection />
        <PlanSettings />
        <AccountSection />
        <DeletionSettings />
        <AppVersion />
      </ScreenBody>
    </Screen>
  );
}

function AppVersion(): ReactNode {
  return (
    <Text variant="caption" color="textSecondary" align="center">
      Tidyshift {Constants.expoConfig?.version}
    </Text>
  );
}
