import CalendarOffIcon from "lucide-react-native/icons/calendar-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { Icon } from "../../../ui/Icon";
import { createThemedStyles } from "../../../ui/theme";
import { radii } from "../../../ui/tokens";
import { AbsenceSlot } from "../AbsenceSlot";
import { EmptySlot } from "../EmptySlot";
import { GridText } from "../GridText";
import { findRowAbsence, type ScheduleRow } from "../schedule-rows";
import {
  WEEK_CELL_HEIGHT,
  type WeekColumn,
  type WeekLayout,
} from "./week-layout";
import { WeekBlock } from "./WeekBlock";

const MAX_CELL_ITEMS = 4;

interface WeekCellProps {
  row: ScheduleRow;
  column: WeekColumn;
  layout: WeekLayout;
  onOpenDay: (date: string) => void;
}

export function WeekCell({
  row,
  column,
  layout,
  onOpenDay,
}: WeekCellProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { date, width } = column;
  // The first day also shows a shift that runs into it from the week before.
  const blocks = row.blocks.filter((block) =>
    date === layout.range.from ? block.date <= date : block.date === date,
  );
  const visibleBlocks =
    blocks.length > MAX_CELL_ITEMS
      ? blocks.slice(0, MAX_CELL_ITEMS - 1)
      : blocks;
  const hiddenCount = blocks.length - visibleBlocks.length;

  return (
    <View style={{ width }}>
      {/* Index keys let the list reuse a row's views for another row. */}
      {visibleBlocks.map((block, index) => (
        <WeekBlock
          key={index}
          block={block}
          row={row}
          date={date}
          isNarrow={layout.isNarrow}
        />
      ))}
      {hiddenCount > 0 && (
        <Pressable
          role="button"
          aria-label={t("schedule.moreShifts", { count: hiddenCount })}
          onPress={() => onOpenDay(date)}
          style={({ pressed }) => [styles.slot, pressed && styles.pressed]}
        >
          <GridText
            variant="label"
            color="primary"
          >{`+${hiddenCount}`}</GridText>
        </Pressable>
      )}
      {blocks.length === 0 && <EmptyCell row={row} column={column} />}
    </View>
  );
}

function EmptyCell({
  row,
  column: { date, isCollapsed },
}: Pick<WeekCellProps, "row" | "column">): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const absence = findRowAbsence(row, date);

  if (absence) {
    return (
      <AbsenceSlot row={row} absence={absence} date={date} style={styles.slot}>
        <Icon icon={CalendarOffIcon} size={14} />
        {!isCollapsed && (
          <GridText>{t(`shifts.absence.${absence.kind}`)}</GridText>
        )}
      </AbsenceSlot>
    );
  }

  return (
    <EmptySlot row={row} date={date} style={styles.fill}>
      <View style={styles.slot}>
        <View style={styles.dash} />
      </View>
    </EmptySlot>
  );
}

const useStyles = createThemedStyles((colors) => ({
  fill: { flexGrow: 1 },
  slot: {
    minHeight: WEEK_CELL_HEIGHT,
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    borderRadius: radii.sm,
  },
  pressed: { backgroundColor: colors.surfaceMuted },
  dash: {
    width: 8,
    height: 2,
    borderRadius: 1,
    backgroundColor: colors.border,
  },
}));
