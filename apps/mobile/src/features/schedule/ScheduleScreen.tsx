import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import CalendarCheckIcon from "lucide-react-native/icons/calendar-check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useStackNavigation, type TabRoutes } from "../../navigation/routes";
import { Button } from "../../ui/Button";
import { Fab } from "../../ui/Fab";
import { Screen } from "../../ui/Screen";
import { SegmentedControl } from "../../ui/SegmentedControl";
import { TabHeader } from "../../ui/TabHeader";
import { FLOATING_SHADOW, radii, spacing } from "../../ui/tokens";
import { ScheduleContent } from "./ScheduleContent";
import { ScheduleToolbar } from "./ScheduleToolbar";
import { useScheduleView } from "./useScheduleView";

export function ScheduleScreen({
  route,
}: BottomTabScreenProps<TabRoutes, "ScheduleTab">): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const view = useScheduleView(route.params);
  const { period, grouping, range } = view;

  return (
    <Screen>
      <TabHeader
        title={t("tabs.schedule")}
        action={
          <SegmentedControl
            options={[
              { value: "week", label: t("schedule.week") },
              { value: "day", label: t("schedule.day") },
            ]}
            value={period}
            onChange={view.setPeriod}
          />
        }
      />
      <ScheduleToolbar view={view} />
      {/* The key drops the previous rows, which only a change of the search text keeps while loading. */}
      <ScheduleContent
        key={`${grouping}:${range.from}:${range.to}`}
        view={view}
      >
        {!view.includesToday && (
          <Button
            label={t("common.today")}
            icon={CalendarCheckIcon}
            variant="inverse"
            size="small"
            onPress={() => view.setDate(undefined)}
            style={styles.todayButton}
          />
        )}
        <Fab
          label={t("shifts.newTitle")}
          isLabelVisible={false}
          onPress={() => navigation.navigate("ShiftForm", { date: view.date })}
        />
      </ScheduleContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  todayButton: {
    position: "absolute",
    bottom: spacing.xl,
    alignSelf: "center",
    borderRadius: radii.full,
    boxShadow: FLOATING_SHADOW,
  },
});
