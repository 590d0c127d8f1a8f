import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useCompanySelection } from "../../auth/membership-context";
import { FormSheet } from "../../forms/FormSheet";
import { Button } from "../../ui/Button";
import { CreateCompanyFields } from "./CreateCompanyFields";
import { useCreateCompanyForm } from "./useCreateCompanyForm";

/** Creates a further company for a user who already belongs to one, and switches to it. */
export function NewCompanySheet({
  onClose,
}: {
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { membership, selectCompany } = useCompanySelection();
  const { form, submitForm } = useCreateCompanyForm({
    ownerName: membership.role === "client" ? "" : membership.name,
    onCreated: selectCompany,
  });
  const { isDirty, isSubmitting } = form.formState;

  return (
    <FormSheet
      title={t("company.createTitle")}
      isDirty={isDirty}
      footer={
        <Button
          label={t("company.create")}
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      }
      onClose={onClose}
    >
      <CreateCompanyFields form={form} isOutlined />
    </FormSheet>
  );
}
