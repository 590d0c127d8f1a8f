import { addDays } from "@tidyshift/domain/rules/calendar";
import type { Absence } from "@tidyshift/domain/schemas/absences";
import ThermometerIcon from "lucide-react-native/icons/thermometer";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useMembership } from "../../auth/membership-context";
import { useStackNavigation } from "../../navigation/routes";
import { Button } from "../../ui/Button";
import { ListGroup } from "../../ui/ListGroup";
import { SectionHeader } from "../../ui/SectionHeader";
import { useToday } from "../../ui/useNow";
import { useMemberAbsences } from "../absences/absence-queries";
import { AbsenceRow } from "../absences/AbsenceRow";
import { CallOfficeButton } from "./CallOfficeButton";

/** Someone who is already reported sick reports the days that follow. `absences` are sorted by first day. */
function findFirstUnreportedDate(absences: Absence[], today: string): string {
  return absences.reduce(
    (date, { kind, from, to }) =>
      kind === "sick" && from <= date ? addDays(to, 1) : date,
    today,
  );
}

/** The user's absences and the ways to reach the office, below their shifts. */
export function OfficeActions(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { memberId } = useMembership();
  const today = useToday();
  const absences = useMemberAbsences(memberId).data?.items ?? [];

  function openSickReport(): void {
    navigation.navigate("AbsenceForm", {
      memberId,
      date: findFirstUnreportedDate(absences, today),
    });
  }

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
      <Button
        label={t("absences.sick.report")}
        icon={ThermometerIcon}
        variant="neutral"
        size="small"
        onPress={openSickReport}
      />
      <CallOfficeButton />
    </>
  );
}
