import { isErrorCode, type ErrorCode } from "@tidyshift/domain/schemas/errors";
import { isValidationRule } from "@tidyshift/domain/schemas/validation-rules";
import type { TFunction } from "i18next";
import { useRef } from "react";
import type { FieldPath, FieldValues, UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { toast } from "sonner-native";
import { z } from "zod";
import { ApiError, describeError } from "../api/api-error";
import { useErrorToast } from "../api/useErrorToast";
import { usePorts } from "../ports/ports";
import { useLatestCallback } from "../useLatestCallback";

const fieldIssuesSchema = z.object({
  issues: z.array(z.object({ field: z.string(), rule: z.string().optional() })),
});

type FieldsByErrorCode<Values extends FieldValues> = Partial<
  Record<ErrorCode, FieldPath<Values>>
>;

function listFieldErrors<Values extends FieldValues>(
  t: TFunction,
  error: unknown,
  fieldsByErrorCode: FieldsByErrorCode<Values>,
): { field: string; message: string }[] {
  if (!(error instanceof ApiError) || !isErrorCode(error.code)) {
    return [];
  }
  const field = fieldsByErrorCode[error.code];
  if (field !== undefined) {
    return [{ field, message: describeError(t, error) }];
  }
  const issues = fieldIssuesSchema.safeParse(error.details).data?.issues ?? [];
  return issues.map((issue) => ({
    field: issue.field,
    message: t(
      `validation.${isValidationRule(issue.rule) ? issue.rule : "invalid"}`,
    ),
  }));
}

/**
 * Returns the handler of a form's submit button. If `save` fails, the form keeps its input: an error
 * that concerns a field appears beside it, and any other in a toast that offers a retry where one can help.
 */
export function useFormSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  save: (output: Output) => Promise<unknown>,
  fieldsByErrorCode: FieldsByErrorCode<Values> = {},
): () => void {
  const { t } = useTranslation();
  const { haptics } = usePorts();
  const showErrorToast = useErrorToast();
  const isSavingRef = useRef(false);
  const retrySubmit = useLatestCallback(submitForm);

  function showFailure(error: unknown): void {
    const fieldErrors = listFieldErrors(t, error, fieldsByErrorCode).filter(
      ({ field }) => field in form.getValues(),
    );
    if (fieldErrors.length === 0) {
      showErrorToast(error, retrySubmit);
      return;
    }
    haptics.play("error");
    for (const { field, message } of fieldErrors) {
      form.setError(
        field as FieldPath<Values>,
        { message },
        { shouldFocus: true },
      );
    }
  }

  function submitForm(): void {
    // The keyboard's return key and a toast's retry can submit while the button is disabled.
    if (isSavingRef.current) {
      return;
    }
    isSavingRef.current = true;
    toast.dismiss();
    // An error that remains is then mounted again, so it is announced and scrolled into view again.
    form.clearErrors();
    void form
      .handleSubmit(save, () => haptics.play("error"))()
      .catch(showFailure)
      .finally(() => {
        isSavingRef.current = false;
      });
  }

  return submitForm;
}
