import { getSecondsBetween } from "@tidyshift/domain/rules/instants";
import CircleDotIcon from "lucide-react-native/icons/circle-dot";
import CloudOffIcon from "lucide-react-native/icons/cloud-off";
import CoffeeIcon from "lucide-react-native/icons/coffee";
import InfoIcon from "lucide-react-native/icons/info";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useIsOnline } from "../../api/device-state";
import { useFormatters } from "../../i18n/FormattersProvider";
import { useStackNavigation } from "../../navigation/routes";
import { BrandPanel } from "../../ui/BrandPanel";
import { IconButton } from "../../ui/IconButton";
import { LightStatusBar } from "../../ui/LightStatusBar";
import { NavBar } from "../../ui/NavBar";
import { ProgressBar } from "../../ui/ProgressBar";
import { StatusChip } from "../../ui/StatusChip";
import { Strong, Text } from "../../ui/Text";
import { spacing } from "../../ui/tokens";
import {
  findRunningBreak,
  type RunningShift,
} from "../my-schedule/own-schedule";
import { ElapsedTime } from "./ElapsedTime";

export function TimerPanel({
  shift,
  timeEntry,
  now,
  onShowInstructions,
}: RunningShift & { now: Date; onShowInstructions: () => void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const { formatTime } = useFormatters();
  const { clockInAt } = timeEntry;
  const remainingAtClockInSeconds = getSecondsBetween(clockInAt, shift.end);

  return (
    <BrandPanel style={[styles.panel, { paddingTop: insets.top }]}>
      <LightStatusBar />
      <NavBar
        title={shift.site.name}
        color="onBrand"
        onBack={() => navigation.goBack()}
        action={
          <IconButton
            icon={InfoIcon}
            label={t("myShift.accessAndInstructions")}
            color="onBrand"
            onPress={onShowInstructions}
          />
        }
      />
      <View style={styles.content}>
        <View style={styles.chips}>
          {findRunningBreak(timeEntry) ? (
            <StatusChip
              label={t("myShift.onBreak")}
              icon={CoffeeIcon}
              tone="warning"
            />
          ) : (
            <StatusChip
              label={t("shiftStatus.in_progress")}
              icon={CircleDotIcon}
              tone="onBrand"
            />
          )}
          {!isOnline && (
            <StatusChip
              label={t("sync.offline")}
              icon={CloudOffIcon}
              tone="warning"
            />
          )}
        </View>
        <ElapsedTime timeEntry={timeEntry} variant="display" />
        <ProgressBar
          isOnBrand
          fraction={
            remainingAtClockInSeconds > 0
              ? getSecondsBetween(clockInAt, now) / remainingAtClockInSeconds
              : 1
          }
        />
        <View style={styles.times}>
          <Text variant="bodySmall" color="onBrandSecondary">
            {t("myShift.clockedIn")}{" "}
            <Strong color="onBrand">{formatTime(clockInAt)}</Strong>
          </Text>
          <Text variant="bodySmall" align="right" color="onBrandSecondary">
            {t(
              now < new Date(shift.end) ? "myShift.ends" : "myShift.plannedEnd",
            )}{" "}
            <Strong color="onBrand">{formatTime(shift.end)}</Strong>
          </Text>
        </View>
      </View>
    </BrandPanel>
  );
}

const styles = StyleSheet.create({
  panel: {
    paddingHorizontal: 0,
    borderTopLeftRadius: 0,
    borderTopRightRadius: 0,
  },
  content: {
    gap: spacing.sm,
    marginTop: -spacing.xs,
    paddingHorizontal: spacing.xl,
  },
  chips: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    gap: spacing.xs,
  },
  times: {
    flexDirection: "row",
    justifyContent: "space-between",
    gap: spacing.sm,
  },
});
