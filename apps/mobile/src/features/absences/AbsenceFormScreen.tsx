import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useMembership } from "../../auth/membership-context";
import { FormLoader } from "../../forms/FormLoader";
import type { ScreenProps } from "../../navigation/routes";
import { useMember } from "../team/member-queries";
import { useAbsence } from "./absence-queries";
import { AbsenceForm } from "./AbsenceForm";
import { SickReportForm } from "./SickReportForm";

export function AbsenceFormScreen({
  route,
}: ScreenProps<"AbsenceForm">): ReactNode {
  const { role } = useMembership();
  const { absenceId, memberId, date } = route.params ?? {};

  if (role === "cleaner") {
    return <SickReportForm date={date} />;
  }
  if (absenceId !== undefined) {
    return <ExistingAbsenceForm absenceId={absenceId} />;
  }
  if (memberId !== undefined) {
    return <MemberAbsenceForm memberId={memberId} date={date} />;
  }
  return <AbsenceForm initialValues={{ from: date }} />;
}

function ExistingAbsenceForm({ absenceId }: { absenceId: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <FormLoader title={t("absences.edit")} query={useAbsence(absenceId)}>
      {(absence) => <AbsenceForm initialValues={absence} />}
    </FormLoader>
  );
}

function MemberAbsenceForm({
  memberId,
  date,
}: {
  memberId: string;
  date: string | undefined;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <FormLoader title={t("absences.record")} query={useMember(memberId)}>
      {({ name }) => (
        <AbsenceForm
          initialValues={{ memberId, memberName: name, from: date }}
        />
      )}
    </FormLoader>
  );
}
