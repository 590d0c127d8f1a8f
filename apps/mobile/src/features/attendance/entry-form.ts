import { findEntryTimesIssue } from "@tidyshift/domain/rules/entry-times";
import {
  toEntryTimestamps,
  type EntryTimestamps,
  type LocalEntryTimes,
} from "@tidyshift/domain/rules/local-entry-times";
import {
  correctTimeEntrySchema,
  entryOverlapDetailsSchema,
  type EntryOverlapDetails,
} from "@tidyshift/domain/schemas/attendance";
import { reportRule } from "@tidyshift/domain/schemas/validation-rules";
import { useState } from "react";
import type { FieldValues, UseFormReturn } from "react-hook-form";
import { Keyboard } from "react-native";
import { z } from "zod";
import { hasErrorCode } from "../../api/api-error";
import { useMembership } from "../../auth/membership-context";
import { useFormSubmit } from "../../forms/useFormSubmit";
import { usePorts } from "../../ports/ports";

export interface EditReason {
  /** The text of the chosen preset: "" for "Other", and null before any choice. */
  preset: string | null;
  note: string;
}

export const EMPTY_EDIT_REASON: EditReason = { preset: null, note: "" };

export const editReasonFieldSchema = z
  .custom<EditReason>()
  .transform(({ preset, note }) =>
    [preset, note.trim()].filter(Boolean).join(". "),
  )
  .pipe(correctTimeEntrySchema.shape.editReason);

/** Converts the edited wall times to timestamps and applies the rules that the server applies. */
export function useEntryTimesSchema(
  stored?: EntryTimestamps,
): z.ZodType<EntryTimestamps, LocalEntryTimes> {
  const { clock } = usePorts();
  const { timezone } = useMembership().company;

  return z
    .custom<LocalEntryTimes>()
    .transform((times) => toEntryTimestamps(times, timezone, stored))
    .superRefine((timestamps, context) => {
      const issue = findEntryTimesIssue(timestamps, clock.now());
      if (issue) {
        context.addIssue({ code: "custom", ...reportRule(issue.rule) });
      }
    });
}

export interface EntryFormSubmission {
  submitForm: () => void;
  isSubmitting: boolean;
  /** The member's other entry, if the server refused an overlap. */
  overlap: EntryOverlapDetails | null;
}

export function useEntryFormSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  save: (output: Output) => Promise<void>,
): EntryFormSubmission {
  const { haptics } = usePorts();
  const [overlap, setOverlap] = useState<EntryOverlapDetails | null>(null);

  const submitForm = useFormSubmit(form, async (output) => {
    setOverlap(null);
    try {
      await save(output);
    } catch (error) {
      if (!hasErrorCode(error, "entry_overlap")) {
        throw error;
      }
      haptics.play("error");
      Keyboard.dismiss();
      setOverlap(entryOverlapDetailsSchema.parse(error.details));
    }
  });
  return { submitForm, isSubmitting: form.formState.isSubmitting, overlap };
}
