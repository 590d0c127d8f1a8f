import type {
  Shift,
  ShiftOverlapDetails,
  ShiftScope,
} from "@tidyshift/domain/schemas/shifts";
import { useState } from "react";
import { useWatch, type FieldErrors } from "react-hook-form";
import { useMembership } from "../../../auth/membership-context";
import { useFormSubmit } from "../../../forms/useFormSubmit";
import { useZodForm } from "../../../forms/useZodForm";
import { usePorts } from "../../../ports/ports";
import { moveStartTime } from "../local-times";
import { findShiftOverlap } from "../shift-overlap";
import { createShiftFormSchema } from "./shift-form-schema";
import {
  buildNewShiftValues,
  buildSavedShiftValues,
  getDefaultUntilDate,
  getImpliedWeekdays,
  hasCustomWeekdays,
  isRepeatRuleEdited,
  type ShiftFormValues,
  type ShiftPrefill,
} from "./shift-form-values";
import { useSaveShift } from "./useSaveShift";

const FIELDS_BY_ERROR_CODE = {
  site_archived: "site",
  member_inactive: "cleaners",
} as const;

interface RefusedOverlap {
  details: ShiftOverlapDetails;
  scope: ShiftScope;
}

export interface ShiftFormState {
  values: ShiftFormValues;
  errors: FieldErrors<ShiftFormValues>;
  /** Set while the form holds the values that the server refused. */
  overlap: RefusedOverlap | undefined;
  isDirty: boolean;
  isRuleEdited: boolean;
  isSubmitting: boolean;
  isSaved: boolean;
  changeValues: (changes: Partial<ShiftFormValues>) => void;
  validateForm: (onValid: () => void) => void;
  submitForm: (scope: ShiftScope) => void;
}

/** Edits `shift`, or creates one from `prefill` if it is undefined. */
export function useShiftForm(
  shift: Shift | undefined,
  prefill: ShiftPrefill,
  onSaved: (savedShift: Shift) => void,
): ShiftFormState {
  const { clock, haptics } = usePorts();
  const { timezone } = useMembership().company;
  const isNew = shift === undefined;
  const [initialValues] = useState(() =>
    shift
      ? buildSavedShiftValues(shift, timezone)
      : buildNewShiftValues(prefill, clock.now(), timezone),
  );
  const form = useZodForm(
    createShiftFormSchema(initialValues, isNew, timezone),
    initialValues,
  );
  // useWatch types every field as optional, but all of them have a default value.
  const values = useWatch({ control: form.control }) as ShiftFormValues;
  const { errors, isDirty, isSubmitted, isSubmitting, touchedFields } =
    form.formState;
  const [overlap, setOverlap] = useState<RefusedOverlap>();
  const [isSaved, setIsSaved] = useState(false);
  const saveShift = useSaveShift(shift, initialValues);

  /** The end follows the start and the repeat rule follows the date, until the user sets them. */
  function getDependentChanges({
    date,
    startTime,
  }: Partial<ShiftFormValues>): Partial<ShiftFormValues> {
    const changes: Partial<ShiftFormValues> = {};
    if (startTime !== undefined && !touchedFields.endTime) {
      changes.endTime = moveStartTime(values, startTime).endTime;
    }
    if (date !== undefined && !hasCustomWeekdays(initialValues, values)) {
      changes.weekdays = getImpliedWeekdays(initialValues, date);
    }
    if (
      date !== undefined &&
      !initialValues.isRepeating &&
      !touchedFields.untilDate
    ) {
      changes.untilDate = getDefaultUntilDate(date);
    }
    return changes;
  }

  function changeValues(changes: Partial<ShiftFormValues>): void {
    setOverlap(undefined);
    for (const [name, value] of Object.entries({
      ...getDependentChanges(changes),
      ...changes,
    })) {
      form.setValue(name as keyof ShiftFormValues, value, {
        shouldDirty: true,
        shouldTouch: name in changes,
      });
    }
    if (isSubmitted) {
      void form.trigger();
    }
  }

  async function saveValues(
    validValues: ShiftFormValues,
    scope: ShiftScope,
  ): Promise<void> {
    try {
      if (isNew || isDirty) {
        onSaved(await saveShift(validValues, scope));
      }
      setIsSaved(true);
    } catch (error) {
      const details = findShiftOverlap(error);
      if (details === undefined) {
        throw error;
      }
      haptics.play("error");
      setOverlap({ details, scope });
    }
  }

  const submitByScope = {
    single: useFormSubmit(
      form,
      (validValues) => saveValues(validValues, "single"),
      FIELDS_BY_ERROR_CODE,
    ),
    future: useFormSubmit(
      form,
      (validValues) => saveValues(validValues, "future"),
      FIELDS_BY_ERROR_CODE,
    ),
  };

  return {
    values,
    errors,
    overlap,
    isDirty,
    isRuleEdited: isRepeatRuleEdited(initialValues, values),
    isSubmitting,
    isSaved,
    changeValues,
    validateForm: (onValid) =>
      void form.handleSubmit(onValid, () => haptics.play("error"))(),
    submitForm: (scope) => submitByScope[scope](),
  };
}
