import type { DateRange } from "@tidyshift/domain/rules/calendar";
import type { TimesheetSummary } from "@tidyshift/domain/schemas/timesheets";
import FlagIcon from "lucide-react-native/icons/flag";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStackNavigation, type ScreenProps } from "../../navigation/routes";
import { Avatar } from "../../ui/Avatar";
import { EmptyState } from "../../ui/EmptyState";
import { NavBar } from "../../ui/NavBar";
import { PagedList } from "../../ui/PagedList";
import { PressableRow } from "../../ui/PressableRow";
import { Screen } from "../../ui/Screen";
import { SearchField } from "../../ui/SearchField";
import { StatusChip } from "../../ui/StatusChip";
import { Text } from "../../ui/Text";
import { spacing } from "../../ui/tokens";
import { DocumentExport } from "../reports/DocumentExport";
import { MonthStepper, useMonthSelection } from "../reports/MonthStepper";
import { DurationLine } from "./DurationLine";
import {
  useShareTeamTimesheets,
  useTimesheetSummaries,
} from "./timesheet-queries";
import { describeDayCounts } from "./timesheet-text";

export function TimesheetsScreen({
  navigation,
}: ScreenProps<"Timesheets">): ReactNode {
  const { t } = useTranslation();
  const month = useMonthSelection();
  const [search, setSearch] = useState("");
  const sharing = useShareTeamTimesheets(month.range);

  return (
    <Screen>
      <NavBar
        title={t("more.timesheets")}
        onBack={() => navigation.goBack()}
        action={
          <DocumentExport
            description={`${t("timesheets.wholeTeam")} · ${month.label}`}
            sharing={sharing}
          />
        }
      />
      <View style={styles.search}>
        <SearchField placeholder={t("common.search")} onSearch={setSearch} />
      </View>
      <MonthStepper month={month} />
      {/* The key keeps one month's hours from being shown while another month loads. */}
      <TimesheetList
        key={month.range.from}
        range={month.range}
        search={search}
      />
    </Screen>
  );
}

function TimesheetList({
  range,
  search,
}: {
  range: DateRange;
  search: string;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();

  return (
    <PagedList
      query={useTimesheetSummaries(range, search)}
      search={search}
      inset="avatar"
      renderRow={(summary) => (
        <SummaryRow
          summary={summary}
          onPress={() =>
            navigation.navigate("Timesheet", {
              memberId: summary.memberId,
              date: range.from,
            })
          }
        />
      )}
      empty={
        <EmptyState
          illustration="emptyTeam"
          title={t("timesheets.emptyTitle")}
          message={t("timesheets.emptyMessage")}
        />
      }
    />
  );
}

function SummaryRow({
  summary,
  onPress,
}: {
  summary: TimesheetSummary;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { memberName, totals, awaitingReviewCount } = summary;

  return (
    <PressableRow onPress={onPress} style={styles.row}>
      <Avatar name={memberName} />
      <View style={styles.content}>
        <DurationLine
          title={memberName}
          variant="headline"
          durationSeconds={totals.workedSeconds}
        />
        <Text variant="bodySmall" color="textSecondary">
          {describeDayCounts(t, summary)}
        </Text>
        {awaitingReviewCount > 0 && (
          <View style={styles.chip}>
            <StatusChip
              label={t("more.reviewCount", { count: awaitingReviewCount })}
              icon={FlagIcon}
              tone="warning"
            />
          </View>
        )}
      </View>
    </PressableRow>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg },
  row: { alignItems: "flex-start", paddingVertical: spacing.md },
  content: { flex: 1 },
  chip: { flexDirection: "row", marginTop: spacing.xs },
});
