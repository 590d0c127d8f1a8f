import type { DateRange } from "@tidyshift/domain/rules/calendar";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStackNavigation, type ScreenProps } from "../../navigation/routes";
import { ConnectionNotice } from "../../ui/ConnectionNotice";
import { EmptyState } from "../../ui/EmptyState";
import { NavBar } from "../../ui/NavBar";
import { PagedList } from "../../ui/PagedList";
import { Screen } from "../../ui/Screen";
import { SearchField } from "../../ui/SearchField";
import { spacing } from "../../ui/tokens";
import { DocumentExport } from "../reports/DocumentExport";
import { MonthStepper } from "../reports/MonthStepper";
import { useMonthSelection } from "../reports/useMonthSelection";
import {
  useShareTeamTimesheets,
  useTimesheetSummaries,
} from "./timesheet-queries";
import { TimesheetSummaryRow } from "./TimesheetSummaryRow";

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
      <View style={styles.header}>
        <SearchField placeholder={t("common.search")} onSearch={setSearch} />
        <ConnectionNotice />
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
        <TimesheetSummaryRow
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

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
