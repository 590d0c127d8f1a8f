import type { Absence } from "@tidyshift/domain/schemas/absences";
import type { Member } from "@tidyshift/domain/schemas/members";
import ArrowRightLeftIcon from "lucide-react-native/icons/arrow-right-left";
import CalendarOffIcon from "lucide-react-native/icons/calendar-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStackNavigation } from "../../navigation/routes";
import { ListGroup } from "../../ui/ListGroup";
import { ListRow } from "../../ui/ListRow";
import { SectionHeader } from "../../ui/SectionHeader";
import { useMemberAbsences } from "./absence-queries";
import { AbsenceRow } from "./AbsenceRow";

/** A member's absences and the handover of their shifts, as children of a ScreenBody. */
export function MemberAbsences({
  member: { id: memberId, active, futureShiftCount },
}: {
  member: Member;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const absences = useMemberAbsences(memberId).data?.items ?? [];

  return (
    <>
      {absences.length > 0 && (
        <>
          <SectionHeader title={t("absences.title")} variant="label" />
          <ListGroup inset="avatar">
            {absences.map((absence) => (
              <ManagedAbsenceRow key={absence.id} absence={absence} />
            ))}
          </ListGroup>
        </>
      )}
      <ListGroup inset="icon">
        {active && (
          <ListRow
            icon={CalendarOffIcon}
            title={t("absences.record")}
            onPress={() => navigation.navigate("AbsenceForm", { memberId })}
          />
        )}
        {(!active || futureShiftCount !== 0) && (
          <ListRow
            icon={ArrowRightLeftIcon}
            title={t("cover.handOver")}
            onPress={() =>
              navigation.navigate("FindCover", { leavingMemberId: memberId })
            }
          />
        )}
      </ListGroup>
    </>
  );
}

function ManagedAbsenceRow({ absence }: { absence: Absence }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { id: absenceId, uncoveredShiftCount } = absence;
  const needsCover = uncoveredShiftCount > 0;
  return (
    <AbsenceRow
      absence={absence}
      warning={
        needsCover
          ? t("absences.uncovered", { count: uncoveredShiftCount })
          : undefined
      }
      onPress={() =>
        navigation.navigate(needsCover ? "FindCover" : "AbsenceForm", {
          absenceId,
        })
      }
    />
  );
}
