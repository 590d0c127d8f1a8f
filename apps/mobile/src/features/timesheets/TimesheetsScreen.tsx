import type { DateRange } from "@tidyshift/domain/rules/calendar";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStackNavigation, type ScreenProps } from "../../navigation/routes";
import { EmptyState } from "../../ui/EmptyState";
import { NavBar } from "../../ui/NavBar";
import { PagedList } from "../../ui/PagedList";
import { Screen } from "../../ui/Screen";
import { ListSearchField } from "../../ui/SearchField";
import { SavedListNotice } from "../filters/SavedListNotice";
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
      <ListSearchField placeholder={t("common.search")} onSearch={setSearch} />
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
  const query = useTimesheetSummaries(range, search);

  return (
    <>
      <SavedListNotice query={query} />
      <PagedList
        query={query}
        errorTitle={t("timesheets.loadError")}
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
    </>
  );
}
