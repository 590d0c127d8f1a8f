import type {
  CreateShiftInput,
  Shift,
  ShiftScope,
} from "@tidyshift/domain/schemas/shifts";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { toast } from "sonner-native";
import { useMembership } from "../../../auth/membership-context";
import { useSaveRecord } from "../../../forms/useSaveRecord";
import { usePorts } from "../../../ports/ports";
import { describeShiftChange } from "../shift-messages";
import { useCreateShift, useUpdateShift } from "../shift-queries";
import {
  buildShiftChanges,
  buildShiftInput,
  buildSingleDateRule,
} from "./shift-form-requests";
import { countPlannedShifts, type ShiftFormValues } from "./shift-form-values";

/** Returns the function that saves the form's values and reports the result in a toast. */
export function useSaveShift(
  shift: Shift | undefined,
  initialValues: ShiftFormValues,
): (values: ShiftFormValues, scope: ShiftScope) => Promise<Shift> {
  const { t } = useTranslation();
  const { generateId } = usePorts();
  const { timezone } = useMembership().company;
  const [id] = useState(shift?.id ?? generateId);
  const createShift = useCreateShift();
  const updateShift = useUpdateShift(id);
  const isSeriesCreatedRef = useRef(false);
  const saveNewShift = useSaveRecord<Omit<CreateShiftInput, "id">, Shift>({
    isNew: true,
    async create(input) {
      const createdShift = await createShift.mutateAsync({ id, ...input });
      isSeriesCreatedRef.current = createdShift.recurrence !== null;
      return createdShift;
    },
    update(input) {
      // An unanswered attempt may have created a series before the user switched Repeat off.
      const recurrence =
        !input.recurrence && isSeriesCreatedRef.current && input.start
          ? buildSingleDateRule(input.start, timezone)
          : input.recurrence;
      return updateShift.mutateAsync({
        ...input,
        recurrence,
        scope: recurrence ? "future" : "single",
      });
    },
  });

  return async (values, scope) => {
    if (shift) {
      const result = await updateShift.mutateAsync({
        ...buildShiftChanges(initialValues, values, timezone),
        scope,
      });
      const isNewSeries = values.isRepeating && !initialValues.isRepeating;
      toast.success(
        describeShiftChange(t, isNewSeries ? "repeating" : "updated", result),
      );
      return result;
    }

    const input = buildShiftInput(values, timezone);
    const firstShift = await saveNewShift(input, input);
    toast.success(
      t("shifts.result.created", { count: countPlannedShifts(values) }),
    );
    return firstShift;
  };
}
