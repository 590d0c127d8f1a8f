import type { Absence } from "@tidyshift/domain/schemas/absences";
import LockIcon from "lucide-react-native/icons/lock";
import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { toast } from "sonner-native";
import { pickChangedValues } from "../../forms/changed-values";
import { FormScreen } from "../../forms/FormScreen";
import { useFormSubmit } from "../../forms/useFormSubmit";
import { useSaveRecord } from "../../forms/useSaveRecord";
import { useStackNavigation } from "../../navigation/routes";
import { usePorts } from "../../ports/ports";
import { Button } from "../../ui/Button";
import { IconText } from "../../ui/IconText";
import { SectionHeader } from "../../ui/SectionHeader";
import { SegmentedControl } from "../../ui/SegmentedControl";
import {
  useCreateAbsence,
  useDeleteAbsence,
  useUpdateAbsence,
} from "./absence-queries";
import { AbsenceActions } from "./AbsenceActions";
import { AbsentMemberField } from "./AbsentMemberField";
import { PeriodFields } from "./PeriodFields";
import { useAbsenceForm } from "./useAbsenceForm";

/** Edits the absence with the `id` of `initialValues`, or records one. Saving leads on to finding cover if any is needed. */
export function AbsenceForm({
  initialValues,
}: {
  initialValues: Partial<Absence>;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const isNew = initialValues.id === undefined;
  const [outcome, setOutcome] = useState<"done" | "needsCover">();
  const { form, values, periodError, changeValues } =
    useAbsenceForm(initialValues);
  const { isDirty, isSubmitting, dirtyFields, errors } = form.formState;
  const { generateId } = usePorts();
  const absenceId = values.id;
  const deleteAction = useDeleteAbsence(absenceId);
  const saveAbsence = useSaveRecord({
    isNew,
    create: useCreateAbsence().mutateAsync,
    update: useUpdateAbsence(absenceId).mutateAsync,
  });

  const submitForm = useFormSubmit(
    form,
    async (input) => {
      const absence = await saveAbsence(
        input,
        pickChangedValues(input, dirtyFields),
      );
      if (absence.uncoveredShiftCount > 0) {
        setOutcome("needsCover");
      } else {
        toast.success(t("absences.saved"));
        setOutcome("done");
      }
    },
    { absence_overlap: "to" },
  );

  // In an effect, so that the form has stopped guarding its edits by then.
  useEffect(() => {
    if (outcome === "needsCover") {
      navigation.popTo("FindCover", { absenceId });
    }
  }, [outcome, navigation, absenceId]);

  return (
    <FormScreen
      title={t(isNew ? "absences.record" : "absences.edit")}
      isDirty={isDirty && outcome === undefined}
      isDone={outcome === "done" || deleteAction.isSuccess}
      footer={
        <Button
          label={t("absences.save")}
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <AbsentMemberField
        fixedName={initialValues.memberName}
        error={errors.memberId?.message}
        // An absence cannot move to another member, and an unanswered save may have used the previous id.
        onChange={(memberId) => changeValues({ memberId, id: generateId() })}
      />
      <SectionHeader title={t("absences.reason")} variant="label" />
      <SegmentedControl
        options={[
          { value: "sick", label: t("shifts.absence.sick") },
          { value: "vacation", label: t("shifts.absence.vacation") },
          { value: "other", label: t("absences.otherReason") },
        ]}
        value={values.kind}
        onChange={(kind) => changeValues({ kind })}
      />
      <PeriodFields
        range={values}
        error={periodError}
        onChange={changeValues}
      />
      <IconText icon={LockIcon}>{t("absences.privacyHint")}</IconText>
      {!isNew && (
        <AbsenceActions
          uncoveredShiftCount={initialValues.uncoveredShiftCount ?? 0}
          deleteAction={deleteAction}
          onFindCover={submitForm}
        />
      )}
    </FormScreen>
  );
}
