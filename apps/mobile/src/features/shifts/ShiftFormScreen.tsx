import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FormLoader } from "../../forms/FormLoader";
import type { ScreenProps } from "../../navigation/routes";
import { useSite } from "../sites/site-queries";
import { useMember } from "../team/member-queries";
import type { ShiftPrefill } from "./form/shift-form-values";
import { ShiftForm } from "./form/ShiftForm";
import { useShift } from "./shift-queries";

export function ShiftFormScreen({
  route,
}: ScreenProps<"ShiftForm">): ReactNode {
  const { shiftId, siteId, cleanerId, ...prefill } = route.params ?? {};

  if (shiftId !== undefined) {
    return <ExistingShiftForm shiftId={shiftId} />;
  }
  if (siteId !== undefined) {
    return (
      <SiteShiftForm siteId={siteId} cleanerId={cleanerId} prefill={prefill} />
    );
  }
  return <NewShiftForm cleanerId={cleanerId} prefill={prefill} />;
}

function ExistingShiftForm({ shiftId }: { shiftId: string }): ReactNode {
  const { t } = useTranslation();

  return (
    <FormLoader title={t("shifts.editTitle")} query={useShift(shiftId)}>
      {(shift) => <ShiftForm shift={shift} />}
    </FormLoader>
  );
}

interface NewShiftFormProps {
  cleanerId: string | undefined;
  prefill: ShiftPrefill;
}

function SiteShiftForm({
  siteId,
  cleanerId,
  prefill,
}: NewShiftFormProps & { siteId: string }): ReactNode {
  const { t } = useTranslation();

  return (
    <FormLoader title={t("shifts.newTitle")} query={useSite(siteId)}>
      {({ id, name }) => (
        <NewShiftForm
          cleanerId={cleanerId}
          prefill={{ ...prefill, site: { id, name } }}
        />
      )}
    </FormLoader>
  );
}

function NewShiftForm({ cleanerId, prefill }: NewShiftFormProps): ReactNode {
  return cleanerId === undefined ? (
    <ShiftForm prefill={prefill} />
  ) : (
    <CleanerShiftForm cleanerId={cleanerId} prefill={prefill} />
  );
}

function CleanerShiftForm({
  cleanerId,
  prefill,
}: NewShiftFormProps & { cleanerId: string }): ReactNode {
  const { t } = useTranslation();

  return (
    <FormLoader title={t("shifts.newTitle")} query={useMember(cleanerId)}>
      {({ id, firstName }) => (
        <ShiftForm prefill={{ ...prefill, cleaners: [{ id, firstName }] }} />
      )}
    </FormLoader>
  );
}
