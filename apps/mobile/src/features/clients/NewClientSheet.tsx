import type { Client } from "@tidyshift/domain/schemas/clients";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FormSheet } from "../../forms/FormSheet";
import { Button } from "../../ui/Button";
import { ClientFields } from "./ClientFields";
import { useClientForm } from "./useClientForm";

export function NewClientSheet({
  onSaved,
  onClose,
}: {
  onSaved: (client: Client) => void;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { form, submitForm } = useClientForm(undefined, onSaved);
  const { isDirty, isSubmitting } = form.formState;
  return (
    <FormSheet
      title={t("clients.newTitle")}
      isDirty={isDirty}
      footer={
        <Button
          label={t("clients.save")}
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      }
      onClose={onClose}
    >
      <ClientFields form={form} isOutlined />
    </FormSheet>
  );
}
