import type { Company } from "@tidyshift/domain/schemas/companies";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FormLoader } from "../../forms/FormLoader";
import { FormScreen } from "../../forms/FormScreen";
import { Button } from "../../ui/Button";
import { ConfirmSheet } from "../../ui/ConfirmSheet";
import { SectionHeader } from "../../ui/SectionHeader";
import { useDisclosure } from "../../ui/useDisclosure";
import { CompanyContactFields, CompanyRegionFields } from "./CompanyFields";
import { useCompanyDetails } from "./settings-queries";
import { useCompanyForm } from "./useCompanyForm";
import { WorkingTimeFields } from "./WorkingTimeFields";

export function CompanyFormScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <FormLoader
      title={t("settings.companyDetails")}
      query={useCompanyDetails()}
    >
      {(company) => <CompanyForm company={company} />}
    </FormLoader>
  );
}

function CompanyForm({ company }: { company: Company }): ReactNode {
  const { t } = useTranslation();
  const { form, submitForm, isSaved } = useCompanyForm(company);
  const { isDirty, isSubmitting, dirtyFields } = form.formState;
  const warningSheet = useDisclosure();
  const warnings = [
    dirtyFields.currency && t("settings.currencyWarning"),
    dirtyFields.timezone && t("settings.timezoneWarning"),
  ].filter(Boolean);

  function confirmChanges(): void {
    warningSheet.close();
    submitForm();
  }

  return (
    <FormScreen
      title={t("settings.companyDetails")}
      isDirty={isDirty}
      isDone={isSaved}
      footer={
        <Button
          label={t("common.saveChanges")}
          isLoading={isSubmitting}
          onPress={warnings.length > 0 ? warningSheet.open : submitForm}
        />
      }
    >
      <CompanyContactFields form={form} />
      <SectionHeader title={t("company.region")} />
      <CompanyRegionFields form={form} />
      <WorkingTimeFields control={form.control} />
      {warningSheet.isOpen && (
        <ConfirmSheet
          title={t("settings.warningTitle")}
          message={warnings.join("\n\n")}
          confirmLabel={t("settings.saveAnyway")}
          cancelLabel={t("common.keepEditing")}
          onConfirm={confirmChanges}
          onClose={warningSheet.close}
        />
      )}
    </FormScreen>
  );
}
