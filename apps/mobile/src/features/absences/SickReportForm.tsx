import { addDays } from "@tidyshift/domain/rules/calendar";
import { MAX_SICK_REPORT_BACKDATING_DAYS } from "@tidyshift/domain/schemas/absences";
import BellIcon from "lucide-react-native/icons/bell";
import SendIcon from "lucide-react-native/icons/send";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { toast } from "sonner-native";
import { hasErrorCode } from "../../api/api-error";
import { useMembership } from "../../auth/membership-context";
import { FormScreen } from "../../forms/FormScreen";
import { useFormSubmit } from "../../forms/useFormSubmit";
import { usePorts } from "../../ports/ports";
import { Button } from "../../ui/Button";
import { IconText } from "../../ui/IconText";
import { PageIntro } from "../../ui/PageIntro";
import { useToday } from "../../ui/useNow";
import { CallOfficeButton } from "../my-schedule/CallOfficeButton";
import { useCreateAbsence } from "./absence-queries";
import { PeriodFields } from "./PeriodFields";
import { useAbsenceForm } from "./useAbsenceForm";

export function SickReportForm({
  date,
}: {
  date: string | undefined;
}): ReactNode {
  const { t } = useTranslation();
  const { generateId } = usePorts();
  const { memberId } = useMembership();
  const earliestDate = addDays(useToday(), -MAX_SICK_REPORT_BACKDATING_DAYS);
  const createAbsence = useCreateAbsence();
  const { form, values, periodError, changeValues } = useAbsenceForm({
    memberId,
    from: date,
  });
  const { isDirty, isSubmitting } = form.formState;

  const submitForm = useFormSubmit(form, async (input) => {
    if (input.from < earliestDate) {
      form.setError("from", { message: t("absences.sick.tooEarly") });
      return;
    }
    try {
      await createAbsence.mutateAsync(input);
      toast.success(t("absences.sick.sent"));
    } catch (error) {
      if (!hasErrorCode(error, "absence_overlap")) {
        throw error;
      }
      form.setError("to", { message: t("absences.sick.overlap") });
    }
  });

  return (
    <FormScreen
      title={t("absences.sick.report")}
      isDirty={isDirty}
      isDone={createAbsence.isSuccess}
      footer={
        <Button
          label={t("absences.sick.send")}
          icon={SendIcon}
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <PageIntro title={t("absences.sick.introTitle")}>
        {t("absences.sick.introMessage")}
      </PageIntro>
      <PeriodFields
        range={values}
        error={periodError}
        // With the same id, a report that follows an unanswered one would be confirmed with the earlier dates.
        onChange={(range) => changeValues({ ...range, id: generateId() })}
      />
      <IconText icon={BellIcon}>{t("absences.sick.hint")}</IconText>
      <CallOfficeButton />
    </FormScreen>
  );
}
