import { toLocalDate } from "@tidyshift/domain/rules/calendar";
import { getClockInWindow } from "@tidyshift/domain/rules/clock-in-window";
import { evaluateGeofence } from "@tidyshift/domain/rules/geofence";
import type { Shift } from "@tidyshift/domain/schemas/shifts";
import type { Site } from "@tidyshift/domain/schemas/sites";
import MapPinOffIcon from "lucide-react-native/icons/map-pin-off";
import TimerIcon from "lucide-react-native/icons/timer";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useMembership } from "../../auth/membership-context";
import { useStackNavigation } from "../../navigation/routes";
import { Banner } from "../../ui/Banner";
import { NavBar } from "../../ui/NavBar";
import { Screen } from "../../ui/Screen";
import { StickyFooter } from "../../ui/StickyFooter";
import { Text } from "../../ui/Text";
import { createThemedStyles } from "../../ui/theme";
import { radii, spacing } from "../../ui/tokens";
import { useBottomInset } from "../../ui/useBottomInset";
import { useRefreshControl } from "../../ui/useRefreshControl";
import { useWatchedPosition } from "../location/DeviceLocationProvider";
import { CallOfficeButton } from "../my-schedule/CallOfficeButton";
import { OfficeButtons } from "../my-schedule/OfficeButtons";
import {
  canClockIn,
  canClockInToday,
  findAbsence,
  findRunningShift,
  getOwnStatus,
  type OwnSchedule,
} from "../my-schedule/own-schedule";
import { RejectedEventsBanner } from "../sync/SyncBanner";
import { ClockInButton } from "./ClockInButton";
import { DistancePill } from "./DistancePill";
import { OwnStatusBanner } from "./OwnStatusBanner";
import { MAP_OVERLAP, ShiftMapHeader } from "./ShiftMapHeader";
import { ShiftFacts, SiteInstructions } from "./SiteInstructions";

const MAP_HEIGHT_FRACTION = 0.36;
// Beyond this offset the map's back button is under the status bar.
const NAV_BAR_SCROLL_OFFSET = 24;
const SCROLL_THROTTLE_MILLISECONDS = 16;

interface PlannedShiftViewProps {
  shift: Shift;
  site: Site | undefined;
  now: Date;
  schedule: OwnSchedule;
  onClockInSettled: () => void;
}

/** The shift while the user is not clocked in to it. */
export function PlannedShiftView({
  shift,
  site,
  now,
  schedule,
  onClockInSettled,
}: PlannedShiftViewProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useStackNavigation();
  const { height: windowHeight } = useWindowDimensions();
  const refreshControl = useRefreshControl();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const isOver =
    shift.status === "canceled" || now > getClockInWindow(shift).closesAt;
  const { timezone } = useMembership().company;
  const absence = findAbsence(schedule, shift, timezone);
  const otherRunningShift = findRunningShift(schedule)?.shift;
  const hasFooter = canClockInToday(shift, now, timezone);
  const mapHeight = windowHeight * MAP_HEIGHT_FRACTION;
  const [hasNavBar, setHasNavBar] = useState(false);
  const position = useWatchedPosition(!isOver);

  return (
    <Screen isEdgeToEdge>
      <ScrollView
        refreshControl={refreshControl}
        scrollEventThrottle={SCROLL_THROTTLE_MILLISECONDS}
        onScroll={({ nativeEvent }) =>
          setHasNavBar(nativeEvent.contentOffset.y > NAV_BAR_SCROLL_OFFSET)
        }
      >
        <ShiftMapHeader
          site={shift.site}
          position={position}
          style={{ height: mapHeight }}
        />
        <View
          style={[
            styles.panel,
            !hasFooter && { paddingBottom: bottomInset + spacing.lg },
          ]}
        >
          {!isOver && (
            <View style={styles.pill}>
              <DistancePill geofence={evaluateGeofence(shift.site, position)} />
            </View>
          )}
          <View style={styles.titles}>
            <Text role="heading" variant="title1">
              {shift.site.name}
            </Text>
            <ShiftFacts shift={shift} />
          </View>
          <RejectedEventsBanner />
          {position?.mocked && (
            <Banner
              tone="warning"
              icon={MapPinOffIcon}
              title={t("location.mockTitle")}
              message={t("location.mockMessage")}
            />
          )}
          <OwnStatusBanner shift={shift} absence={absence} now={now} />
          {otherRunningShift && canClockIn(shift, now) && (
            <Banner
              tone="warning"
              icon={TimerIcon}
              title={t("myShift.stillRunningTitle", {
                siteName: otherRunningShift.site.name,
              })}
              message={t("myShift.stillRunningMessage")}
              action={{
                label: t("myShift.openRunningShift"),
                onPress: () =>
                  navigation.navigate("MyShift", {
                    shiftId: otherRunningShift.id,
                  }),
              }}
            />
          )}
          <SiteInstructions site={site} />
          {absence === undefined && getOwnStatus(shift, now) === "scheduled" ? (
            <OfficeButtons sickDate={toLocalDate(shift.start, timezone)} />
          ) : (
            <CallOfficeButton />
          )}
        </View>
      </ScrollView>
      {hasNavBar && (
        <View style={[styles.navBar, { paddingTop: insets.top }]}>
          <NavBar title={shift.site.name} onBack={() => navigation.goBack()} />
        </View>
      )}
      {hasFooter && (
        <StickyFooter>
          <ClockInButton
            shift={shift}
            now={now}
            variant="primary"
            onSettled={onClockInSettled}
          />
        </StickyFooter>
      )}
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    gap: spacing.md,
    marginTop: -MAP_OVERLAP,
    padding: spacing.lg,
    borderTopLeftRadius: radii.xxl,
    borderTopRightRadius: radii.xxl,
    backgroundColor: colors.background,
  },
  // Replaces the map's back button once that has scrolled away.
  navBar: {
    position: "absolute",
    top: 0,
    left: 0,
    right: 0,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.background,
  },
  pill: { marginTop: -(spacing.lg + spacing.xl) },
  titles: { gap: spacing.xs, marginBottom: spacing.xs },
}));
