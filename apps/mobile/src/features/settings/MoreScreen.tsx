import CalendarXIcon from "lucide-react-native/icons/calendar-x";
import ChartLineIcon from "lucide-react-native/icons/chart-line";
import ClockIcon from "lucide-react-native/icons/clock";
import FileTextIcon from "lucide-react-native/icons/file-text";
import FlagIcon from "lucide-react-native/icons/flag";
import ScrollTextIcon from "lucide-react-native/icons/scroll-text";
import SettingsIcon from "lucide-react-native/icons/settings";
import TriangleAlertIcon from "lucide-react-native/icons/triangle-alert";
import UserCheckIcon from "lucide-react-native/icons/user-check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStackNavigation } from "../../navigation/routes";
import { IconTile } from "../../ui/IconTile";
import { ListGroup } from "../../ui/ListGroup";
import { ListRow } from "../../ui/ListRow";
import { Screen } from "../../ui/Screen";
import { ScreenBody } from "../../ui/ScreenBody";
import { SectionHeader } from "../../ui/SectionHeader";
import { StatusChip } from "../../ui/StatusChip";
import { TabHeader } from "../../ui/TabHeader";
import { useDashboard } from "../dashboard/dashboard-queries";
import { ProfileRow } from "./ProfileRow";

export function MoreScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();

  return (
    <Screen>
      <TabHeader title={t("tabs.more")} />
      <ScreenBody isRefreshable>
        <ListGroup>
          <ProfileRow onPress={() => navigation.navigate("ProfileForm")} />
        </ListGroup>
        <ReviewSection />
        <ReportsSection />
        <SectionHeader title={t("settings.company")} />
        <ListGroup inset="avatar">
          <ListRow
            leading={<IconTile icon={CalendarXIcon} tone="neutral" />}
            title={t("closures.title")}
            onPress={() => navigation.navigate("ClosureForm")}
          />
          <ListRow
            leading={<IconTile icon={SettingsIcon} tone="neutral" />}
            title={t("tabs.settings")}
            onPress={() => navigation.navigate("Settings")}
          />
        </ListGroup>
      </ScreenBody>
    </Screen>
  );
}

function ReviewSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const attention = useDashboard().data?.attention;
  const reviewCount = attention?.entriesToReview.count ?? 0;
  const openDamageCount = attention?.openDamageReports.count ?? 0;

  return (
    <>
      <SectionHeader title={t("more.review")} />
      <ListGroup inset="avatar">
        <ListRow
          leading={<IconTile icon={UserCheckIcon} />}
          title={t("more.attendance")}
          badge={
            reviewCount > 0 && (
              <StatusChip
                label={t("more.reviewCount", { count: reviewCount })}
                icon={FlagIcon}
                tone="warning"
              />
            )
          }
          onPress={() => navigation.navigate("Attendance")}
        />
        <ListRow
          leading={<IconTile icon={TriangleAlertIcon} />}
          title={t("more.damageReports")}
          badge={
            openDamageCount > 0 && (
              <StatusChip
                label={t("more.openCount", { count: openDamageCount })}
                icon={TriangleAlertIcon}
                tone="danger"
              />
            )
          }
          onPress={() => navigation.navigate("DamageReports")}
        />
      </ListGroup>
    </>
  );
}

function ReportsSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();

  return (
    <>
      <SectionHeader title={t("more.reports")} />
      <ListGroup inset="avatar">
        <ListRow
          leading={<IconTile icon={ChartLineIcon} />}
          title={t("more.analytics")}
          onPress={() => navigation.navigate("Analytics")}
        />
        <ListRow
          leading={<IconTile icon={ClockIcon} />}
          title={t("more.timesheets")}
          onPress={() => navigation.navigate("Timesheets")}
        />
        <ListRow
          leading={<IconTile icon={FileTextIcon} />}
          title={t("more.statements")}
          onPress={() => navigation.navigate("Statement")}
        />
        <ListRow
          leading={<IconTile icon={ScrollTextIcon} />}
          title={t("more.activityLog")}
          onPress={() => navigation.navigate("ActivityLog")}
        />
      </ListGroup>
    </>
  );
}
