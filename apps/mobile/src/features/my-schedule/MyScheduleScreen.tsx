import { FlashList } from "@shopify/flash-list";
import { capitalizeText, formatDuration } from "@tidyshift/locales/formatters";
import CoffeeIcon from "lucide-react-native/icons/coffee";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useMembership } from "../../auth/membership-context";
import { useFormatters } from "../../i18n/FormattersProvider";
import { TimezoneNote } from "../../i18n/TimezoneNote";
import { useStackNavigation } from "../../navigation/routes";
import { EmptyState } from "../../ui/EmptyState";
import { ListGroup, ListGroupCell } from "../../ui/ListGroup";
import { ListRow } from "../../ui/ListRow";
import { NavBar } from "../../ui/NavBar";
import { QueryView } from "../../ui/QueryView";
import { Screen } from "../../ui/Screen";
import { ScreenBody } from "../../ui/ScreenBody";
import { SectionHeader } from "../../ui/SectionHeader";
import { SkeletonBlock, SkeletonList } from "../../ui/Skeleton";
import { TabHeader } from "../../ui/TabHeader";
import { radii, spacing } from "../../ui/tokens";
import { useBottomInset } from "../../ui/useBottomInset";
import { CLOCK_UPDATE_SECONDS, useToday } from "../../ui/useNow";
import { useRefreshControl } from "../../ui/useRefreshControl";
import { ProfileButton } from "../settings/ProfileButton";
import { SyncBanner } from "../sync/SyncBanner";
import { OfficeActions } from "./OfficeActions";
import {
  findNextShift,
  findRunningShift,
  type OwnSchedule,
} from "./own-schedule";
import { OwnScheduleRowView } from "./OwnScheduleRowView";
import { listScheduleRows, sumPlannedSecondsOfWeek } from "./schedule-rows";
import { useServerNow } from "./server-time";
import { ShiftHeroCard } from "./ShiftHeroCard";
import { useOwnSchedule } from "./useOwnSchedule";

export function MyScheduleScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { role } = useMembership();
  const { formatLocalDate } = useFormatters();
  const today = useToday();

  return (
    <Screen>
      {role === "cleaner" ? (
        <TabHeader
          title={t("mySchedule.title")}
          subtitle={capitalizeText(formatLocalDate(today, "long"))}
          action={
            <ProfileButton
              onPress={() =>
                navigation.navigate("Tabs", { screen: "SettingsTab" })
              }
            />
          }
        />
      ) : (
        <NavBar
          title={t("mySchedule.title")}
          onBack={() => navigation.goBack()}
        />
      )}
      <QueryView
        query={useOwnSchedule()}
        errorTitle={t("mySchedule.loadError")}
        skeleton={
          <>
            <SkeletonBlock height={264} radius={radii.xxl} />
            <SkeletonList rowCount={5} />
          </>
        }
      >
        {(schedule) => <OwnScheduleList schedule={schedule} />}
      </QueryView>
    </Screen>
  );
}

function OwnScheduleList({ schedule }: { schedule: OwnSchedule }): ReactNode {
  const { t } = useTranslation();
  const { timezone } = useMembership().company;
  const now = useServerNow(CLOCK_UPDATE_SECONDS);
  const refreshControl = useRefreshControl();
  const paddingBottom = useBottomInset() + spacing.lg;
  const featuredShift =
    findRunningShift(schedule)?.shift ?? findNextShift(schedule, now, timezone);
  const rows = listScheduleRows(schedule, featuredShift, now, timezone);
  const weekSeconds = sumPlannedSecondsOfWeek(schedule, now, timezone);

  if (featuredShift === undefined && rows.length === 0) {
    return (
      <ScreenBody isRefreshable>
        <SyncBanner />
        <EmptyState
          illustration="emptySchedule"
          title={t("mySchedule.emptyTitle")}
          message={t("mySchedule.emptyMessage")}
        />
        <OfficeActions schedule={schedule} />
      </ScreenBody>
    );
  }
  return (
    <FlashList
      data={rows}
      extraData={now}
      keyExtractor={({ id }) => id}
      getItemType={({ kind }) => kind}
      renderItem={({ item, index }) => (
        <ListGroupCell isFirst={index === 0} isLast={index === rows.length - 1}>
          <OwnScheduleRowView row={item} now={now} />
        </ListGroupCell>
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          <SyncBanner />
          {featuredShift && (
            <ShiftHeroCard
              key={featuredShift.id}
              shift={featuredShift}
              now={now}
            />
          )}
          <SectionHeader
            title={t("mySchedule.upcoming")}
            detail={
              weekSeconds > 0
                ? t("mySchedule.weekTotal", {
                    duration: formatDuration(weekSeconds),
                  })
                : undefined
            }
          />
        </View>
      }
      ListFooterComponent={
        <View
          style={[styles.footer, rows.length > 0 && styles.footerAfterRows]}
        >
          {rows.length === 0 && (
            <ListGroup>
              <ListRow
                icon={CoffeeIcon}
                title={t("mySchedule.noOtherShifts")}
              />
            </ListGroup>
          )}
          <TimezoneNote />
          <OfficeActions schedule={schedule} />
        </View>
      }
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      // Otherwise the list captures the first tap in a sheet that it renders while the keyboard is open.
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  footer: { gap: spacing.md },
  footerAfterRows: { paddingTop: spacing.md },
});
