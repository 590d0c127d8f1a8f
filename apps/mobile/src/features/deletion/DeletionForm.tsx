import { matchesConfirmation } from "@tidyshift/domain/rules/confirmation";
import Trash2Icon from "lucide-react-native/icons/trash-2";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { TextInputProps } from "react-native";
import { z } from "zod";
import { FormTextField } from "../../forms/FormFields";
import { useFormSubmit } from "../../forms/useFormSubmit";
import { useZodForm } from "../../forms/useZodForm";
import { Button } from "../../ui/Button";
import { ScreenBody } from "../../ui/ScreenBody";
import { SectionHeader } from "../../ui/SectionHeader";
import { StickyFooter } from "../../ui/StickyFooter";

interface DeletionFormProps {
  /** What the user must type. */
  expectedText: string;
  keyboardType?: TextInputProps["keyboardType"];
  submitLabel: string;
  onDelete: (confirmation: string) => Promise<void>;
  /** Explains the consequences. */
  children: ReactNode;
}

export function DeletionForm({
  expectedText,
  keyboardType,
  submitLabel,
  onDelete,
  children,
}: DeletionFormProps): ReactNode {
  const { t } = useTranslation();
  const form = useZodForm(
    z.object({
      confirmation: z
        .string()
        .refine(
          (text) => matchesConfirmation(text, expectedText),
          t("errors.confirmation_mismatch"),
        ),
    }),
    { confirmation: "" },
  );
  const submitForm = useFormSubmit(
    form,
    ({ confirmation }) => onDelete(confirmation),
    { confirmation_mismatch: "confirmation" },
  );

  return (
    <>
      <ScreenBody>
        {children}
        <SectionHeader title={t("deletion.irreversible")} />
        <FormTextField
          control={form.control}
          name="confirmation"
          label={t("deletion.confirmationLabel", { text: expectedText })}
          keyboardType={keyboardType}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="done"
        />
      </ScreenBody>
      <StickyFooter>
        <Button
          label={submitLabel}
          variant="danger"
          icon={Trash2Icon}
          isLoading={form.formState.isSubmitting}
          onPress={submitForm}
        />
      </StickyFooter>
    </>
  );
}
