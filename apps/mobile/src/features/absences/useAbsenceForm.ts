import {
  createAbsenceSchema,
  type CreateAbsenceInput,
} from "@tidyshift/domain/schemas/absences";
import { useState } from "react";
import { useWatch, type UseFormReturn } from "react-hook-form";
import { useZodForm } from "../../forms/useZodForm";
import { usePorts } from "../../ports/ports";
import { useToday } from "../../ui/useNow";

interface AbsenceFormState {
  form: UseFormReturn<CreateAbsenceInput>;
  values: CreateAbsenceInput;
  periodError: string | undefined;
  changeValues: (changes: Partial<CreateAbsenceInput>) => void;
}

/** The values default to a new absence: sick, for one day from `from` or today. */
export function useAbsenceForm(
  initialValues: Partial<CreateAbsenceInput>,
): AbsenceFormState {
  const { generateId } = usePorts();
  const today = useToday();
  const [id] = useState(initialValues.id ?? generateId);
  const {
    memberId = "",
    kind = "sick",
    from = today,
    to = from,
  } = initialValues;
  const form = useZodForm(createAbsenceSchema, {
    id,
    memberId,
    kind,
    from,
    to,
  });
  const values = useWatch({
    control: form.control,
    compute: (allValues) => allValues,
  });
  const { errors } = form.formState;

  function changeValues(changes: Partial<CreateAbsenceInput>): void {
    form.reset(
      { ...form.getValues(), ...changes },
      { keepDefaultValues: true },
    );
  }

  return {
    form,
    values,
    periodError: (errors.from ?? errors.to)?.message,
    changeValues,
  };
}
