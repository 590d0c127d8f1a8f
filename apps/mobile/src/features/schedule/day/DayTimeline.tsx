import { toLocalDate } from "@tidyshift/domain/rules/calendar";
import { MINUTE_SECONDS } from "@tidyshift/domain/rules/instants";
import { useMemo, useRef, useState, type ReactNode } from "react";
import {
  Animated,
  FlatList,
  useWindowDimensions,
  type ScrollView,
} from "react-native";
import type { ListQuery } from "../../../api/company-queries";
import { useMembership } from "../../../auth/membership-context";
import { FAB_CLEARANCE } from "../../../ui/Fab";
import { loadNextPage, NextPageStatus } from "../../../ui/PagedList";
import { createThemedStyles } from "../../../ui/theme";
import { useNow } from "../../../ui/useNow";
import { useRefreshControl } from "../../../ui/useRefreshControl";
import type { ScheduleRow } from "../schedule-rows";
import {
  AXIS_WIDTH,
  calculateHourHeight,
  calculateInitialOffset,
  calculateLaneWidth,
  COLUMN_HEADER_HEIGHT,
  getHourOfDay,
  HOURS_PER_DAY,
  splitIntoLanes,
  TIMELINE_TOP,
} from "./day-layout";
import { DayColumn } from "./DayColumn";
import { HourAxis } from "./HourAxis";
import { NowLine } from "./NowLine";

interface DayTimelineProps {
  date: string;
  rows: ScheduleRow[];
  query: ListQuery<unknown>;
}

/** Scrolls vertically through the hours, and horizontally through a virtualized list of columns. */
export function DayTimeline({
  date,
  rows,
  query,
}: DayTimelineProps): ReactNode {
  const styles = useStyles();
  const now = useNow(MINUTE_SECONDS);
  const { timezone } = useMembership().company;
  const { width: screenWidth } = useWindowDimensions();
  const refreshControl = useRefreshControl();
  const scrollRef = useRef<ScrollView>(null);

  const hourHeight = useMemo(() => calculateHourHeight(rows), [rows]);
  const nowOffset =
    toLocalDate(now, timezone) === date
      ? getHourOfDay(now, date, timezone) * hourHeight
      : undefined;
  const scale = useMemo(
    () => ({ date, timezone, hourHeight, nowOffset }),
    [date, timezone, hourHeight, nowOffset],
  );
  const lanes = useMemo(
    () => rows.flatMap((row) => splitIntoLanes(row, hourHeight)),
    [rows, hourHeight],
  );
  const laneWidth = calculateLaneWidth(lanes.length, screenWidth);

  // The headers stay in place as React Native's own sticky headers do: a native-driven translation by the scroll offset.
  const [scrollOffset] = useState(() => new Animated.Value(0));
  const headerOffset = useMemo(
    () =>
      scrollOffset.interpolate({
        inputRange: [0, 1],
        outputRange: [0, 1],
        extrapolateLeft: "clamp",
      }),
    [scrollOffset],
  );

  return (
    <Animated.ScrollView
      ref={scrollRef}
      onScroll={Animated.event(
        [{ nativeEvent: { contentOffset: { y: scrollOffset } } }],
        { useNativeDriver: true },
      )}
      scrollEventThrottle={1}
      onContentSizeChange={() =>
        scrollRef.current?.scrollTo({
          y: calculateInitialOffset(rows, scale),
          animated: false,
        })
      }
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{
        height: TIMELINE_TOP + HOURS_PER_DAY * hourHeight + FAB_CLEARANCE,
      }}
    >
      <HourAxis scale={scale} />
      <Animated.View
        style={[
          styles.headerBackground,
          { transform: [{ translateY: headerOffset }] },
        ]}
      />
      <FlatList
        horizontal
        data={lanes}
        renderItem={({ item }) => (
          <DayColumn
            lane={item}
            width={laneWidth}
            scale={scale}
            headerOffset={headerOffset}
          />
        )}
        getItemLayout={(_, index) => ({
          index,
          length: laneWidth,
          offset: index * laneWidth,
        })}
        initialNumToRender={Math.ceil(screenWidth / laneWidth)}
        windowSize={3}
        ListFooterComponent={<NextPageStatus query={query} />}
        ListFooterComponentStyle={styles.footer}
        onEndReached={() => loadNextPage(query)}
        onEndReachedThreshold={2}
        keyboardShouldPersistTaps="handled"
        style={styles.columns}
      />
      {nowOffset !== undefined && (
        <NowLine now={now} nowOffset={nowOffset} scrollOffset={scrollOffset} />
      )}
    </Animated.ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  headerBackground: {
    position: "absolute",
    top: 0,
    left: 0,
    right: 0,
    height: COLUMN_HEADER_HEIGHT,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  columns: { marginLeft: AXIS_WIDTH },
  footer: { justifyContent: "center" },
}));
