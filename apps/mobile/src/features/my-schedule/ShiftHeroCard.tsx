import { toLocalDate } from "@tidyshift/domain/rules/calendar";
import { evaluateGeofence } from "@tidyshift/domain/rules/geofence";
import {
  getSecondsBetween,
  HOUR_SECONDS,
  MINUTE_SECONDS,
} from "@tidyshift/domain/rules/instants";
import type { Shift } from "@tidyshift/domain/schemas/shifts";
import { formatDuration } from "@tidyshift/locales/formatters";
import ChevronRightIcon from "lucide-react-native/icons/chevron-right";
import MapPinIcon from "lucide-react-native/icons/map-pin";
import UsersIcon from "lucide-react-native/icons/users";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";
import { useMembership } from "../../auth/membership-context";
import { useFormatters } from "../../i18n/FormattersProvider";
import { useFormatDay } from "../../i18n/useFormatDay";
import { useStackNavigation } from "../../navigation/routes";
import { BrandPanel } from "../../ui/BrandPanel";
import { Icon } from "../../ui/Icon";
import { IconText } from "../../ui/IconText";
import { pressedStyle } from "../../ui/motion";
import { Strong, Text } from "../../ui/Text";
import { fontFamilies, spacing } from "../../ui/tokens";
import { useWatchedPosition } from "../location/DeviceLocationProvider";
import { ClockInButton } from "../my-shift/ClockInButton";
import { ElapsedTime } from "../my-shift/ElapsedTime";
import { RunningShiftButton } from "../my-shift/RunningShiftButton";
import {
  canClockIn,
  canClockInToday,
  findOpenEntry,
  findRunningBreak,
  listTeammateNames,
  type RunningShift,
} from "./own-schedule";

const COUNTDOWN_SECONDS = 3 * HOUR_SECONDS;

function useHeroLabel(shift: Shift, now: Date): string {
  const { t } = useTranslation();
  const { timezone } = useMembership().company;
  const { formatTime } = useFormatters();
  const formatDay = useFormatDay();
  const openEntry = findOpenEntry(shift);
  const secondsUntilStart = getSecondsBetween(now, shift.start);
  const runningBreak = openEntry && findRunningBreak(openEntry);

  if (runningBreak) {
    return t("myShift.onBreakSince", {
      time: formatTime(runningBreak.startAt),
    });
  }
  if (openEntry) {
    return t("mySchedule.onSiteSince", {
      time: formatTime(openEntry.clockInAt),
    });
  }
  if (secondsUntilStart <= -MINUTE_SECONDS) {
    return t("mySchedule.startedAgo", {
      duration: formatDuration(-secondsUntilStart),
    });
  }
  if (secondsUntilStart < MINUTE_SECONDS) {
    return t("mySchedule.startsNow");
  }
  const startText =
    secondsUntilStart < COUNTDOWN_SECONDS
      ? t("mySchedule.inDuration", {
          duration: formatDuration(secondsUntilStart),
        })
      : formatDay(toLocalDate(shift.start, timezone));
  return `${t("mySchedule.nextShift")} · ${startText}`;
}

/** The running shift, or the next one with its Clock in button. */
export function ShiftHeroCard({
  shift,
  now,
}: {
  shift: Shift;
  now: Date;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { memberId, company } = useMembership();
  const { formatTimeRange, formatDistance, formatList } = useFormatters();
  const label = useHeroLabel(shift, now);
  const openEntry = findOpenEntry(shift);
  const position = useWatchedPosition(!openEntry && canClockIn(shift, now));
  const { distanceMeters } = evaluateGeofence(shift.site, position);
  const teammateNames = listTeammateNames(shift, memberId);

  function openShift(): void {
    navigation.navigate("MyShift", { shiftId: shift.id });
  }

  return (
    <BrandPanel style={styles.card}>
      <Pressable
        role="button"
        onPress={openShift}
        style={({ pressed }) => [styles.summary, pressed && pressedStyle]}
      >
        <View style={styles.labelRow}>
          <Text variant="label" color="accent">
            {label}
          </Text>
          <Icon icon={ChevronRightIcon} color="accent" />
        </View>
        <View style={styles.titles}>
          <Text variant="title1" color="onBrand">
            {shift.site.name}
          </Text>
          <Text variant="title2" color="onBrand" isTabular style={styles.times}>
            {formatTimeRange(shift.start, shift.end)}
          </Text>
        </View>
        <IconText icon={MapPinIcon} color="onBrandSecondary">
          {shift.site.address}
          {distanceMeters !== null && (
            <>
              {" · "}
              <Strong color="onBrand">
                {t("myShift.distanceAway", {
                  distance: formatDistance(distanceMeters),
                })}
              </Strong>
            </>
          )}
        </IconText>
        {teammateNames.length > 0 && (
          <IconText icon={UsersIcon} color="onBrandSecondary">
            {t("myShift.teammates", { names: formatList(teammateNames) })}
          </IconText>
        )}
      </Pressable>
      {openEntry && <RunningControls shift={shift} timeEntry={openEntry} />}
      {!openEntry && canClockInToday(shift, now, company.timezone) && (
        <ClockInButton
          shift={shift}
          now={now}
          variant="accent"
          onSettled={openShift}
        />
      )}
    </BrandPanel>
  );
}

function RunningControls({ shift, timeEntry }: RunningShift): ReactNode {
  return (
    <>
      <ElapsedTime timeEntry={timeEntry} variant="display" />
      <RunningShiftButton shift={shift} timeEntry={timeEntry} isOnBrand />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  summary: { gap: spacing.xs },
  labelRow: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
  },
  titles: { marginVertical: spacing.xs },
  times: { fontFamily: fontFamilies.regular },
});
