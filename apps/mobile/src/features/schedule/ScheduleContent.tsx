import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { EmptyState, NoSearchResults } from "../../ui/EmptyState";
import { FAB_CLEARANCE } from "../../ui/Fab";
import { QueryView } from "../../ui/QueryView";
import { ScreenBody } from "../../ui/ScreenBody";
import { createThemedStyles } from "../../ui/theme";
import { radii } from "../../ui/tokens";
import { DayTimeline } from "./day/DayTimeline";
import { useScheduleRows } from "./schedule-queries";
import { ScheduleSkeleton } from "./ScheduleSkeleton";
import type { ScheduleView } from "./useScheduleView";
import { WeekGrid } from "./week/WeekGrid";

/** `children` float above the loaded schedule. */
export function ScheduleContent({
  view,
  children,
}: {
  view: ScheduleView;
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { range, search } = view;
  const { rows: loadedRows, query } = useScheduleRows(view.grouping, {
    ...range,
    search,
  });

  return (
    <QueryView
      query={{ ...query, data: loadedRows }}
      errorTitle={t("schedule.loadError")}
      skeleton={<ScheduleSkeleton />}
    >
      {(rows) => (
        <>
          {rows.length === 0 ? (
            <EmptySchedule view={view} />
          ) : (
            <View style={styles.surface}>
              {view.period === "week" && (
                <WeekGrid
                  range={range}
                  rows={rows}
                  query={query}
                  onOpenDay={view.openDay}
                />
              )}
              {view.period === "day" && (
                <DayTimeline date={view.date} rows={rows} query={query} />
              )}
            </View>
          )}
          {children}
        </>
      )}
    </QueryView>
  );
}

function EmptySchedule({
  view: { grouping, search },
}: {
  view: ScheduleView;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <ScreenBody isRefreshable contentStyle={styles.empty}>
      {search === "" ? (
        <EmptyState
          illustration="emptySchedule"
          title={t("schedule.emptyTitle")}
          message={t(
            grouping === "site"
              ? "shifts.noSitesMessage"
              : "schedule.emptyMessage",
          )}
        />
      ) : (
        <NoSearchResults search={search} />
      )}
    </ScreenBody>
  );
}

const useStyles = createThemedStyles((colors) => ({
  surface: {
    flex: 1,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
    backgroundColor: colors.surface,
    overflow: "hidden",
  },
  empty: { paddingBottom: FAB_CLEARANCE },
}));
