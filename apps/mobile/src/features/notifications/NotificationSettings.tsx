import type { NotificationKind } from "@tidyshift/domain/schemas/notifications";
import type { LucideIcon } from "lucide-react-native";
import BellOffIcon from "lucide-react-native/icons/bell-off";
import CalendarClockIcon from "lucide-react-native/icons/calendar-clock";
import CalendarPlusIcon from "lucide-react-native/icons/calendar-plus";
import CircleCheckIcon from "lucide-react-native/icons/circle-check";
import ClockAlertIcon from "lucide-react-native/icons/clock-alert";
import CloudOffIcon from "lucide-react-native/icons/cloud-off";
import RefreshCwIcon from "lucide-react-native/icons/refresh-cw";
import ThermometerIcon from "lucide-react-native/icons/thermometer";
import TriangleAlertIcon from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useMembership } from "../../auth/membership-context";
import { usePorts } from "../../ports/ports";
import { Banner } from "../../ui/Banner";
import { ListGroup } from "../../ui/ListGroup";
import { ListRow } from "../../ui/ListRow";
import { SectionHeader } from "../../ui/SectionHeader";
import { SkeletonBlock } from "../../ui/Skeleton";
import { SwitchRow } from "../../ui/SwitchRow";
import { radii } from "../../ui/tokens";
import { NOTIFICATION_KINDS_BY_ROLE } from "./notification-kinds";
import {
  useNotificationPreferences,
  useUpdateNotificationPreference,
} from "./preference-queries";
import { usePushAccess } from "./usePushAccess";

const KIND_ICONS: Record<NotificationKind, LucideIcon> = {
  late_clock_in: ClockAlertIcon,
  sick_reported: ThermometerIcon,
  damage_reported: TriangleAlertIcon,
  cleaning_finished: CircleCheckIcon,
  shift_assigned: CalendarPlusIcon,
  shift_changed: CalendarClockIcon,
};

/** The Notifications section of Settings, as children of a ScreenBody. */
export function NotificationSettings(): ReactNode {
  const { t } = useTranslation();
  const { role } = useMembership();
  const {
    data: preferences,
    isError,
    isPaused,
    refetch,
  } = useNotificationPreferences();
  const isUnavailable = preferences === undefined && (isError || isPaused);

  return (
    <>
      <SectionHeader title={t("notifications.title")} />
      <PushAccessBanner />
      <ListGroup inset="icon">
        {isUnavailable ? (
          <ListRow
            icon={isPaused ? CloudOffIcon : RefreshCwIcon}
            title={t(
              isPaused ? "common.offlineTitle" : "common.loadErrorTitle",
            )}
            subtitle={t(isPaused ? "common.offlineMessage" : "common.retry")}
            variant="action"
            onPress={isPaused ? undefined : () => void refetch()}
          />
        ) : (
          NOTIFICATION_KINDS_BY_ROLE[role].map((kind) => (
            <PreferenceRow
              key={kind}
              kind={kind}
              isEnabled={preferences?.[kind]}
            />
          ))
        )}
      </ListGroup>
    </>
  );
}

interface PreferenceRowProps {
  kind: NotificationKind;
  /** Undefined while loading. */
  isEnabled: boolean | undefined;
}

function PreferenceRow({ kind, isEnabled }: PreferenceRowProps): ReactNode {
  const { t } = useTranslation();
  const update = useUpdateNotificationPreference(kind);
  const rowProps = {
    icon: KIND_ICONS[kind],
    title: t(`notifications.kinds.${kind}`),
  };

  if (isEnabled === undefined) {
    return (
      <ListRow
        {...rowProps}
        trailing={<SkeletonBlock width={52} height={32} radius={radii.lg} />}
      />
    );
  }
  return (
    <SwitchRow
      {...rowProps}
      value={update.isPending ? update.variables : isEnabled}
      onChange={update.mutate}
    />
  );
}

function PushAccessBanner(): ReactNode {
  const { t } = useTranslation();
  const { links } = usePorts();
  const { access, canRequestAccess, requestAccess } = usePushAccess();

  if (access === undefined || access === "granted") {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon={BellOffIcon}
      title={t("notifications.offTitle")}
      message={t("notifications.offMessage")}
      action={
        canRequestAccess
          ? { label: t("notifications.turnOn"), onPress: requestAccess }
          : {
              label: t("location.openSettings"),
              onPress: () => void links.openSettings(),
            }
      }
    />
  );
}
