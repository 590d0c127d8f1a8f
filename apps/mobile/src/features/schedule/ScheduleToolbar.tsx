import { addDays, countDays } from "@tidyshift/domain/rules/calendar";
import { capitalizeText } from "@tidyshift/locales/formatters";
import SearchIcon from "lucide-react-native/icons/search";
import XIcon from "lucide-react-native/icons/x";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useFormatters } from "../../i18n/FormattersProvider";
import { TimezoneNote } from "../../i18n/TimezoneNote";
import { usePorts } from "../../ports/ports";
import { IconButton } from "../../ui/IconButton";
import { PeriodStepper } from "../../ui/PeriodStepper";
import { SearchField } from "../../ui/SearchField";
import { spacing } from "../../ui/tokens";
import { useDisclosure } from "../../ui/useDisclosure";
import { useToday } from "../../ui/useNow";
import { GroupingButton } from "./GroupingButton";
import { ScheduleMenu } from "./ScheduleMenu";
import type { ScheduleView } from "./useScheduleView";

export function ScheduleToolbar({ view }: { view: ScheduleView }): ReactNode {
  const { t } = useTranslation();
  const { DateTimePicker } = usePorts();
  const { formatDateRange, formatLocalDate } = useFormatters();
  const today = useToday();
  const datePicker = useDisclosure();
  const [isSearching, setIsSearching] = useState(false);
  const { date, range } = view;

  function getPeriodLabel(): string {
    const isThisYear = [range.from, range.to].some((day) =>
      day.startsWith(today.slice(0, 4)),
    );
    if (view.period === "day") {
      return capitalizeText(
        formatLocalDate(date, isThisYear ? "short" : "medium"),
      );
    }
    return isThisYear
      ? formatDateRange(range)
      : `${formatLocalDate(range.from, "dayMonth")} – ${formatLocalDate(range.to, "dayMonthYear")}`;
  }

  function toggleSearch(): void {
    setIsSearching(!isSearching);
    view.setSearch("");
  }

  return (
    <View style={styles.toolbar}>
      <View style={styles.controls}>
        <View style={styles.stepper}>
          <PeriodStepper
            label={getPeriodLabel()}
            onStep={(step) =>
              view.setDate(addDays(date, step * countDays(range)))
            }
            onPressLabel={datePicker.open}
          />
        </View>
        <GroupingButton view={view} />
        <IconButton
          icon={isSearching ? XIcon : SearchIcon}
          label={t(isSearching ? "schedule.closeSearch" : "common.search")}
          onPress={toggleSearch}
        />
        <View style={styles.menu}>
          <ScheduleMenu date={date} />
        </View>
      </View>
      {isSearching && (
        <SearchField
          placeholder={t(`schedule.search.${view.grouping}`)}
          onSearch={view.setSearch}
          autoFocus
        />
      )}
      <TimezoneNote />
      {datePicker.isOpen && (
        <DateTimePicker
          mode="date"
          title={t("period.jumpToDate")}
          value={date}
          onChange={view.setDate}
          onClose={datePicker.close}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  controls: {
    flexDirection: "row",
    alignItems: "center",
    marginLeft: -spacing.lg,
    marginRight: -spacing.lg,
    marginBottom: -spacing.xs,
  },
  menu: { marginLeft: -spacing.sm },
  stepper: { flex: 1, flexDirection: "row" },
});
