import type { AttendanceQuery } from "@tidyshift/domain/schemas/attendance";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useFormatters } from "../../i18n/FormattersProvider";
import type { ScreenProps } from "../../navigation/routes";
import { Fab } from "../../ui/Fab";
import { FilterRow } from "../../ui/FilterChip";
import { Screen } from "../../ui/Screen";
import { SegmentedControl } from "../../ui/SegmentedControl";
import { spacing } from "../../ui/tokens";
import { useToday } from "../../ui/useNow";
import { resolvePeriod, type Period } from "../filters/period";
import { PeriodFilterChip } from "../filters/PeriodFilterChip";
import { MemberFilterChip, SiteFilterChip } from "../filters/RecordFilterChips";
import { SavedListNotice } from "../filters/SavedListNotice";
import { SearchNavBar } from "../filters/SearchNavBar";
import { AttendanceList } from "./AttendanceList";
import { useAttendance } from "./time-entry-queries";

const FILTERS = [
  { value: "all", countName: "all" },
  { value: "flagged", countName: "flagged" },
  { value: "needs_review", countName: "needsReview" },
] as const;

export function AttendanceScreen({
  route,
  navigation,
}: ScreenProps<"Attendance">): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const [filter, setFilter] = useState<AttendanceQuery["filter"]>(
    route.params?.needsReview ? "needs_review" : "all",
  );
  const [period, setPeriod] = useState<Period>("last7Days");
  const [memberId, setMemberId] = useState(route.params?.memberId);
  const [siteId, setSiteId] = useState<string>();
  const [search, setSearch] = useState("");
  const filters = {
    filter,
    memberId,
    siteId,
    search,
    ...resolvePeriod(period, useToday()),
  };
  const query = useAttendance(filters);
  const counts = query.data?.firstPage?.counts;
  const options = FILTERS.map(({ value, countName }) => {
    const name = t(`attendance.filters.${countName}`);
    return {
      value,
      label: counts ? `${name} ${formatNumber(counts[countName])}` : name,
    };
  });

  function addEntry(): void {
    navigation.navigate("TimeEntryForm", { memberId });
  }

  return (
    <Screen>
      <SearchNavBar
        title={t("more.attendance")}
        placeholder={t("attendance.searchPlaceholder")}
        onSearch={setSearch}
      />
      <View style={styles.segments}>
        <SegmentedControl
          options={options}
          value={filter}
          onChange={setFilter}
        />
      </View>
      <FilterRow>
        {filter !== "needs_review" && (
          <PeriodFilterChip value={period} onChange={setPeriod} />
        )}
        <MemberFilterChip selectedId={memberId} onChange={setMemberId} />
        <SiteFilterChip selectedId={siteId} onChange={setSiteId} />
      </FilterRow>
      <SavedListNotice query={query} />
      <AttendanceList
        key={JSON.stringify(filters)}
        query={query}
        filters={filters}
        onShowUnreviewed={() => setFilter("needs_review")}
        onAddEntry={addEntry}
      />
      {Boolean(query.data?.items.length) && (
        <Fab
          label={t("attendance.add")}
          isLabelVisible={false}
          onPress={addEntry}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: {
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xs,
  },
});
