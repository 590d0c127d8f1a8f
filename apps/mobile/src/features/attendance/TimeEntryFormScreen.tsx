import type { Shift } from "@tidyshift/domain/schemas/shifts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FormLoader } from "../../forms/FormLoader";
import type { ScreenProps } from "../../navigation/routes";
import { useShift } from "../shifts/shift-queries";
import { useMember } from "../team/member-queries";
import { TimeEntryForm } from "./TimeEntryForm";

/** Loads the shift and the member that the route names, if any, and then shows the form. */
export function TimeEntryFormScreen({
  route,
}: ScreenProps<"TimeEntryForm">): ReactNode {
  const { shiftId, memberId } = route.params ?? {};

  function renderForm(shift?: Shift): ReactNode {
    return memberId === undefined ? (
      <TimeEntryForm initialShift={shift} />
    ) : (
      <MemberEntryForm memberId={memberId} shift={shift} />
    );
  }

  return shiftId === undefined ? (
    renderForm()
  ) : (
    <ShiftLoader shiftId={shiftId}>{renderForm}</ShiftLoader>
  );
}

function ShiftLoader({
  shiftId,
  children,
}: {
  shiftId: string;
  children: (shift: Shift) => ReactNode;
}): ReactNode {
  const { t } = useTranslation();

  return (
    <FormLoader title={t("attendance.newTitle")} query={useShift(shiftId)}>
      {children}
    </FormLoader>
  );
}

function MemberEntryForm({
  memberId,
  shift,
}: {
  memberId: string;
  shift: Shift | undefined;
}): ReactNode {
  const { t } = useTranslation();

  return (
    <FormLoader title={t("attendance.newTitle")} query={useMember(memberId)}>
      {(member) => (
        <TimeEntryForm initialShift={shift} initialMember={member} />
      )}
    </FormLoader>
  );
}
