import type { AbsencePeriod } from "@tidyshift/domain/schemas/schedule";
import Building2Icon from "lucide-react-native/icons/building-2";
import UserXIcon from "lucide-react-native/icons/user-x";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Animated, View } from "react-native";
import { Avatar } from "../../../ui/Avatar";
import { IconTile } from "../../../ui/IconTile";
import { createThemedStyles } from "../../../ui/theme";
import { radii } from "../../../ui/tokens";
import { AbsenceSlot } from "../AbsenceSlot";
import { EmptySlot } from "../EmptySlot";
import { GridText } from "../GridText";
import { findRowAbsence, type ScheduleRow } from "../schedule-rows";
import {
  calculateBlockFrame,
  COLUMN_HEADER_HEIGHT,
  FULL_HOURS,
  HOURS_PER_DAY,
  TIMELINE_TOP,
  type DayLane,
  type DayScale,
} from "./day-layout";
import { DayBlock } from "./DayBlock";

interface DayColumnProps {
  lane: DayLane;
  width: number;
  scale: DayScale;
  headerOffset: Animated.AnimatedInterpolation<number>;
}

export const DayColumn = memo(function DayColumn({
  lane: { row, blocks },
  width,
  scale,
  headerOffset,
}: DayColumnProps): ReactNode {
  const styles = useStyles();
  const { date, hourHeight } = scale;
  const absence = findRowAbsence(row, date);
  const framedBlocks = blocks.map((block) => ({
    block,
    frame: calculateBlockFrame(block, scale),
  }));

  function isHourFree(hour: number): boolean {
    return framedBlocks.every(
      ({ frame }) =>
        frame.top >= (hour + 1) * hourHeight ||
        frame.top + frame.height <= hour * hourHeight,
    );
  }

  return (
    <View style={{ width }}>
      <Animated.View
        style={[styles.header, { transform: [{ translateY: headerOffset }] }]}
      >
        <ColumnTitle row={row} absence={absence} />
      </Animated.View>
      <View style={[styles.hours, { height: HOURS_PER_DAY * hourHeight }]}>
        {absence ? (
          <AbsenceSlot
            row={row}
            absence={absence}
            date={date}
            style={styles.absence}
          />
        ) : (
          FULL_HOURS.map(
            (startTime, hour) =>
              isHourFree(hour) && (
                <EmptySlot
                  key={startTime}
                  row={row}
                  date={date}
                  startTime={startTime}
                  style={[
                    styles.slot,
                    { top: hour * hourHeight, height: hourHeight },
                  ]}
                />
              ),
          )
        )}
        {framedBlocks.map(({ block, frame }) => (
          <DayBlock
            key={block.shiftId}
            block={block}
            row={row}
            frame={frame}
            nowOffset={scale.nowOffset}
          />
        ))}
      </View>
    </View>
  );
});

function ColumnTitle({
  row,
  absence,
}: {
  row: ScheduleRow;
  absence: AbsencePeriod | undefined;
}): ReactNode {
  const { t } = useTranslation();

  return (
    <>
      {row.kind === "cleaner" && <Avatar name={row.name} size={32} />}
      {row.kind === "site" && <IconTile icon={Building2Icon} size={32} />}
      {row.kind === "unassigned" && (
        <IconTile icon={UserXIcon} tone="warning" size={32} />
      )}
      <GridText
        role="heading"
        aria-label={row.name}
        variant="captionStrong"
        color="textPrimary"
        align="center"
        numberOfLines={row.kind === "site" ? 2 : 1}
      >
        {row.kind === "unassigned" ? t("schedule.nobody") : row.shortName}
      </GridText>
      {absence && (
        <GridText color="warning">
          {t(`shifts.absence.${absence.kind}`)}
        </GridText>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    zIndex: 1,
    height: COLUMN_HEADER_HEIGHT,
    alignItems: "center",
    gap: 2,
    paddingTop: 10,
    paddingHorizontal: 2,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  hours: {
    marginTop: TIMELINE_TOP - COLUMN_HEADER_HEIGHT,
    marginHorizontal: 2,
  },
  slot: { position: "absolute", left: 0, right: 0 },
  absence: {
    flex: 1,
    borderRadius: radii.sm,
    backgroundColor: colors.surfaceMuted,
    opacity: 0.45,
  },
}));
