import { addDays, countDays } from "@tidyshift/domain/rules/calendar";
import { capitalizeText } from "@tidyshift/locales/formatters";
import Building2Icon from "lucide-react-native/icons/building-2";
import ChevronDownIcon from "lucide-react-native/icons/chevron-down";
import SearchIcon from "lucide-react-native/icons/search";
import UsersIcon from "lucide-react-native/icons/users";
import XIcon from "lucide-react-native/icons/x";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, useWindowDimensions, View } from "react-native";
import { useFormatters } from "../../i18n/FormattersProvider";
import { TimezoneNote } from "../../i18n/TimezoneNote";
import { usePorts } from "../../ports/ports";
import { Icon } from "../../ui/Icon";
import { IconButton } from "../../ui/IconButton";
import { pressedStyle } from "../../ui/motion";
import { OptionSheet } from "../../ui/OptionSheet";
import { PeriodStepper } from "../../ui/PeriodStepper";
import { SearchField } from "../../ui/SearchField";
import { Text } from "../../ui/Text";
import { MIN_TOUCH_SIZE, spacing } from "../../ui/tokens";
import { useDisclosure } from "../../ui/useDisclosure";
import { useToday } from "../../ui/useNow";
import { ScheduleMenu } from "./ScheduleMenu";
import type { ScheduleView } from "./useScheduleView";

// Below this width, in points at normal text size, the grouping's name does not fit beside the dates.
const MIN_WIDTH_FOR_GROUPING_LABEL = 390;

const GROUPING_ICONS = { cleaner: UsersIcon, site: Building2Icon };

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

function GroupingButton({ view }: { view: ScheduleView }): ReactNode {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const sheet = useDisclosure();
  const label = t(`schedule.grouping.${view.grouping}`);

  return (
    <>
      <Pressable
        role="button"
        aria-label={label}
        hitSlop={{ left: 6, right: 6 }}
        onPress={sheet.open}
        style={({ pressed }) => [styles.grouping, pressed && pressedStyle]}
      >
        {width / fontScale >= MIN_WIDTH_FOR_GROUPING_LABEL ? (
          <>
            <Text variant="label" color="primary">
              {label}
            </Text>
            <Icon icon={ChevronDownIcon} size={16} color="primary" />
          </>
        ) : (
          <Icon
            icon={GROUPING_ICONS[view.grouping]}
            size={22}
            color="primary"
          />
        )}
      </Pressable>
      {sheet.isOpen && (
        <OptionSheet
          title={t("schedule.grouping.title")}
          options={[
            { value: "cleaner", label: t("schedule.grouping.cleaner") },
            { value: "site", label: t("schedule.grouping.site") },
          ]}
          value={view.grouping}
          onChange={view.setGrouping}
          onClose={sheet.close}
        />
      )}
    </>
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
  grouping: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    minHeight: MIN_TOUCH_SIZE,
    minWidth: 36,
    justifyContent: "center",
  },
});
