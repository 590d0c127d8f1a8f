import { toLocalDate } from "@tidyshift/domain/rules/calendar";
import type { TimesheetEntry } from "@tidyshift/domain/schemas/timesheets";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useMembership } from "../../auth/membership-context";
import { DayLabel } from "../../ui/DayLabel";
import { ListGroup } from "../../ui/ListGroup";
import { SectionHeader } from "../../ui/SectionHeader";
import { useFormatTimeSpan } from "../attendance/useFormatTimeSpan";
import { TimesheetEntryRow } from "./TimesheetEntryRow";

/** Entries that are listed apart from their days. Each says whether the totals include it. */
export function EntrySection({
  title,
  entries,
}: {
  title: string;
  entries: TimesheetEntry[];
}): ReactNode {
  const { t } = useTranslation();
  const { timezone } = useMembership().company;
  const formatTimeSpan = useFormatTimeSpan();

  function describeCounting({ status, clockOutAt }: TimesheetEntry): string {
    if (status !== "accepted") {
      return t("timesheets.notCounted");
    }
    return t(
      clockOutAt === null
        ? "timesheets.countedAfterClockOut"
        : "attendance.status.accepted",
    );
  }

  if (entries.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={title} />
      <ListGroup>
        {entries.map((entry) => (
          <TimesheetEntryRow
            key={entry.id}
            entry={entry}
            leading={<DayLabel date={toLocalDate(entry.clockInAt, timezone)} />}
            description={`${formatTimeSpan(entry.clockInAt, entry.clockOutAt)} · ${describeCounting(entry)}`}
          />
        ))}
      </ListGroup>
    </>
  );
}
