import { calculateWorkedSeconds } from "@tidyshift/domain/rules/breaks";
import type { Shift } from "@tidyshift/domain/schemas/shifts";
import { formatDuration, splitDuration } from "@tidyshift/locales/formatters";
import { Fragment, useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from "react-native-reanimated";
import { useMembership } from "../../auth/membership-context";
import { useFormatters } from "../../i18n/FormattersProvider";
import { useStackNavigation, type ScreenProps } from "../../navigation/routes";
import { Button } from "../../ui/Button";
import { Illustration } from "../../ui/Illustration";
import { Screen } from "../../ui/Screen";
import { ScreenBody } from "../../ui/ScreenBody";
import { StickyFooter } from "../../ui/StickyFooter";
import { Text } from "../../ui/Text";
import { fontFamilies, spacing } from "../../ui/tokens";
import {
  listCountedEntries,
  type OwnSchedule,
} from "../my-schedule/own-schedule";
import { RejectedEventsBanner } from "../sync/SyncBanner";
import { NextShiftToday } from "./NextShiftToday";
import { OwnShiftLoader } from "./OwnShiftLoader";
import { ShiftSummaryRows } from "./ShiftSummaryRows";

export function ShiftFinishedScreen({
  route,
}: ScreenProps<"ShiftFinished">): ReactNode {
  return (
    <OwnShiftLoader shiftId={route.params.shiftId}>
      {(shift, schedule) => <ShiftFinished shift={shift} schedule={schedule} />}
    </OwnShiftLoader>
  );
}

function ShiftFinished({
  shift,
  schedule,
}: {
  shift: Shift;
  schedule: OwnSchedule;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { firstName, role, company } = useMembership();
  const { formatTimeRange } = useFormatters();
  const timeEntries = listCountedEntries(shift);
  const workedSeconds = timeEntries.reduce(
    (total, timeEntry) =>
      total +
      Math.max(
        0,
        calculateWorkedSeconds(timeEntry, company.breaksCountAsWork) ?? 0,
      ),
    0,
  );
  const timeRanges = timeEntries.flatMap(({ clockInAt, clockOutAt }) =>
    clockOutAt ? formatTimeRange(clockInAt, clockOutAt) : [],
  );

  return (
    <Screen>
      <ScreenBody contentStyle={styles.body}>
        <FinishedIllustration />
        <View style={styles.result}>
          <Text role="heading" variant="title2" align="center">
            {t("shiftFinished.title", { firstName })}
          </Text>
          <WorkedTime durationSeconds={workedSeconds} />
          <Text variant="bodySmall" color="textSecondary" align="center">
            {[shift.site.name, ...timeRanges].join(" · ")}
          </Text>
        </View>
        <RejectedEventsBanner />
        {timeEntries.length > 0 && <ShiftSummaryRows shift={shift} />}
        <NextShiftToday schedule={schedule} />
      </ScreenBody>
      <StickyFooter variant="plain">
        <Button
          label={t(
            role === "cleaner" ? "shiftFinished.backToSchedule" : "common.done",
          )}
          onPress={() =>
            navigation.popTo("Tabs", {
              screen: role === "cleaner" ? "MyScheduleTab" : "TodayTab",
            })
          }
        />
      </StickyFooter>
    </Screen>
  );
}

function FinishedIllustration(): ReactNode {
  const scale = useSharedValue(0.9);
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));
  useEffect(
    () => scale.set(withSpring(1, { damping: 18, stiffness: 220, mass: 1 })),
    [scale],
  );
  return (
    <Animated.View style={scaleStyle}>
      <Illustration name="shiftFinished" />
    </Animated.View>
  );
}

function WorkedTime({
  durationSeconds,
}: {
  durationSeconds: number;
}): ReactNode {
  const { hours, minutes } = splitDuration(durationSeconds);
  const parts =
    hours > 0
      ? { h: String(hours), min: String(minutes).padStart(2, "0") }
      : { min: String(minutes) };
  return (
    <View
      accessible
      aria-label={formatDuration(durationSeconds)}
      style={styles.workedTime}
    >
      {Object.entries(parts).map(([unit, value]) => (
        <Fragment key={unit}>
          <Text variant="display" maxFontSizeMultiplier={1.1}>
            {value}
          </Text>
          <Text
            variant="title1"
            color="textSecondary"
            maxFontSizeMultiplier={1.1}
            style={styles.unit}
          >
            {unit}
          </Text>
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  body: { paddingTop: spacing.lg },
  result: { gap: spacing.xs, marginBottom: spacing.md },
  workedTime: {
    flexDirection: "row",
    alignItems: "baseline",
    justifyContent: "center",
    gap: spacing.xs,
  },
  unit: { marginRight: spacing.xs, fontFamily: fontFamilies.semibold },
});
