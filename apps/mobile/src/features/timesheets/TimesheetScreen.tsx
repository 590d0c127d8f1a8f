import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { ScreenProps } from "../../navigation/routes";
import { NavBar } from "../../ui/NavBar";
import { Screen } from "../../ui/Screen";
import { DocumentExport } from "../reports/DocumentExport";
import { MonthStepper } from "../reports/MonthStepper";
import { useMonthSelection } from "../reports/useMonthSelection";
import { useMember } from "../team/member-queries";
import { useShareTimesheet, useTimesheet } from "./timesheet-queries";
import { TimesheetView } from "./TimesheetView";

export function TimesheetScreen({
  navigation,
  route,
}: ScreenProps<"Timesheet">): ReactNode {
  const { t } = useTranslation();
  const { memberId, date } = route.params;
  const month = useMonthSelection(date);
  const timesheetQuery = useTimesheet(memberId, month.range);
  const sharing = useShareTimesheet(memberId, month.range);
  // Unlike the timesheet, the member stays loaded when the month changes.
  const member = useMember(memberId).data;
  const title = member?.name ?? t("timesheets.title");

  return (
    <Screen>
      <NavBar
        title={title}
        onBack={() => navigation.goBack()}
        action={
          <DocumentExport
            description={`${title} · ${month.label}`}
            sharing={sharing}
          />
        }
      />
      <MonthStepper month={month} />
      <TimesheetView
        key={month.range.from}
        query={timesheetQuery}
        onAddEntry={
          member?.active
            ? () => navigation.navigate("TimeEntryForm", { memberId })
            : undefined
        }
      />
    </Screen>
  );
}
