import { zodResolver } from "@hookform/resolvers/zod";
import { isValidationRule } from "@tidyshift/domain/schemas/validation-rules";
import type { TFunction } from "i18next";
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type UseFormReturn,
} from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

function describeIssue(t: TFunction, issue: z.core.$ZodRawIssue): string {
  const rule: unknown =
    issue.code === "custom" ? issue.params?.rule : undefined;
  if (isValidationRule(rule)) {
    return t(`validation.${rule}`);
  }
  if (issue.input === undefined || issue.input === null || issue.input === "") {
    return t("validation.required");
  }
  if (issue.code === "too_small") {
    return issue.origin === "array"
      ? t("validation.chooseOne")
      : t("validation.tooSmall", { minimum: issue.minimum });
  }
  if (issue.code === "too_big") {
    return t(
      issue.origin === "string" ? "validation.tooLong" : "validation.tooBig",
      { maximum: issue.maximum },
    );
  }
  return t(
    issue.code === "invalid_format" && issue.format === "email"
      ? "validation.invalidEmail"
      : "validation.invalid",
  );
}

/** A form that validates with `schema` and words each error in the user's language. */
export function useZodForm<Values extends FieldValues, Output>(
  schema: z.ZodType<Output, Values>,
  defaultValues: DefaultValues<NoInfer<Values>>,
): UseFormReturn<Values, unknown, Output> {
  const { t } = useTranslation();
  return useForm<Values, unknown, Output>({
    defaultValues,
    resolver: zodResolver(schema, {
      error: (issue) => describeIssue(t, issue),
    }),
  });
}
