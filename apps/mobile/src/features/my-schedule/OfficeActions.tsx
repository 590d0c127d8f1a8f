import { addDays } from "@tidyshift/domain/rules/calendar";
import type { Absence } from "@tidyshift/domain/schemas/absences";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ListGroup } from "../../ui/ListGroup";
import { SectionHeader } from "../../ui/SectionHeader";
import { useToday } from "../../ui/useNow";
import { AbsenceRow } from "../absences/AbsenceRow";
import { OfficeButtons } from "./OfficeButtons";
import type { OwnSchedule } from "./own-schedule";

/** Someone who is already reported sick reports the days that follow. `absences` are sorted by first day. */
function findFirstUnreportedDate(absences: Absence[], today: string): string {
  return absences.reduce(
    (date, { kind, from, to }) =>
      kind === "sick" && from <= date ? addDays(to, 1) : date,
    today,
  );
}

/** The user's absences and the ways to reach the office, below their shifts. */
export function OfficeActions({
  schedule,
}: {
  schedule: OwnSchedule;
}): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const absences = schedule.absences.filter(({ to }) => to >= today);

  return (
    <>
      {absences.length > 0 && (
        <>
          <SectionHeader title={t("absences.title")} />
          <ListGroup inset="avatar">
            {absences.map((absence) => (
              <AbsenceRow key={absence.id} absence={absence} />
            ))}
          </ListGroup>
        </>
      )}
      <OfficeButtons sickDate={findFirstUnreportedDate(absences, today)} />
    </>
  );
}
