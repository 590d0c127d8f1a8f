import { CommonActions } from "@react-navigation/native";
import type { Shift } from "@tidyshift/domain/schemas/shifts";
import CreditCardIcon from "lucide-react-native/icons/credit-card";
import LockIcon from "lucide-react-native/icons/lock";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useMembership } from "../../../auth/membership-context";
import { FormScreen } from "../../../forms/FormScreen";
import { TimezoneNote } from "../../../i18n/TimezoneNote";
import { useStackNavigation } from "../../../navigation/routes";
import { Banner } from "../../../ui/Banner";
import { Button } from "../../../ui/Button";
import { useDisclosure } from "../../../ui/useDisclosure";
import { useViewPlanAction } from "../../plan/useViewPlanAction";
import { isShiftStarted } from "../display-status";
import { OverlapBanner } from "../OverlapBanner";
import { EditScopeSheet } from "./EditScopeSheet";
import { RepeatFields } from "./RepeatFields";
import { countPlannedShifts, type ShiftPrefill } from "./shift-form-values";
import { ShiftFields } from "./ShiftFields";
import { useShiftForm } from "./useShiftForm";

export function ShiftForm({
  shift,
  prefill = {},
}: {
  shift?: Shift;
  prefill?: ShiftPrefill;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { planStatus } = useMembership().company;
  const viewPlanAction = useViewPlanAction();
  const form = useShiftForm(shift, prefill, (savedShift) => {
    // An edit of the series can remove the occurrence that the overview below shows.
    const previousRoute = navigation.getState().routes.at(-2);
    if (shift && previousRoute?.name === "ShiftOverview") {
      navigation.dispatch({
        ...CommonActions.setParams({ shiftId: savedShift.id }),
        source: previousRoute.key,
      });
    }
  });
  const scopeSheet = useDisclosure();
  const { values, overlap } = form;
  const isStarted = shift !== undefined && isShiftStarted(shift);
  // An overlap of the series may lie on a later date than this occurrence.
  const canSaveSingleShift =
    overlap?.scope === "future" && shift !== undefined && !form.isRuleEdited;

  function getSubmitLabel(): string {
    if (shift) {
      return t("common.saveChanges");
    }
    const count = countPlannedShifts(values);
    return count > 1 ? t("shifts.createMany", { count }) : t("shifts.create");
  }

  function handleSubmit(): void {
    if (shift?.recurrence && form.isDirty) {
      form.validateForm(scopeSheet.open);
    } else {
      form.submitForm(values.isRepeating ? "future" : "single");
    }
  }

  return (
    <FormScreen
      title={t(shift ? "shifts.editTitle" : "shifts.newTitle")}
      isDirty={form.isDirty}
      isDone={form.isSaved}
      footer={
        <Button
          label={getSubmitLabel()}
          isDisabled={overlap !== undefined && !canSaveSingleShift}
          isLoading={form.isSubmitting}
          onPress={handleSubmit}
        />
      }
    >
      {shift === undefined && planStatus === "canceled" && (
        <Banner
          tone="danger"
          icon={CreditCardIcon}
          title={t("errors.plan_canceled")}
          action={viewPlanAction}
        />
      )}
      {isStarted && (
        <Banner
          tone="neutral"
          icon={LockIcon}
          title={t("errors.shift_started")}
          message={t("shifts.startedHint")}
        />
      )}
      <ShiftFields form={form} shiftId={shift?.id} isStarted={isStarted} />
      {overlap && (
        <OverlapBanner
          overlap={overlap.details}
          requestedDate={overlap.scope === "single" ? values.date : undefined}
          onMove={isStarted ? undefined : form.changeValues}
        />
      )}
      <TimezoneNote />
      <RepeatFields form={form} isOptional={!shift?.recurrence} />
      {shift && scopeSheet.isOpen && (
        <EditScopeSheet shift={shift} form={form} onClose={scopeSheet.close} />
      )}
    </FormScreen>
  );
}
