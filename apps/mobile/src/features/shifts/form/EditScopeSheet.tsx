import type { Shift } from "@tidyshift/domain/schemas/shifts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { BottomSheet } from "../../../ui/BottomSheet";
import { Text } from "../../../ui/Text";
import { listShiftScopes, ScopeButtons } from "../ScopeButtons";
import type { ShiftFormState } from "./useShiftForm";

/** Asks whether an edit applies to one shift or to all future ones, and submits the form. */
export function EditScopeSheet({
  shift,
  form,
  onClose,
}: {
  shift: Shift;
  form: ShiftFormState;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();

  return (
    <BottomSheet
      title={t("shifts.scope.title")}
      onClose={onClose}
      footer={
        <ScopeButtons
          scopes={
            form.isRuleEdited
              ? ["future"]
              : listShiftScopes(shift, form.values.date)
          }
          label={t("shifts.scope.single")}
          onSelect={(scope) => {
            onClose();
            form.submitForm(scope);
          }}
        />
      }
    >
      <Text color="textSecondary">{t("shifts.scope.editHint")}</Text>
    </BottomSheet>
  );
}
