import { formatPhone } from "@tidyshift/domain/rules/phone";
import {
  updateCompanySchema,
  type Company,
} from "@tidyshift/domain/schemas/companies";
import type { UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { toast } from "sonner-native";
import { z } from "zod";
import { pickChangedValues } from "../../forms/changed-values";
import { useFormSubmit } from "../../forms/useFormSubmit";
import { useZodForm } from "../../forms/useZodForm";
import { useUpdateCompany } from "./settings-queries";

// A company in a time zone such as UTC may have no country.
const formSchema = updateCompanySchema.required().partial({ country: true });

export type CompanyFormValues = z.infer<typeof formSchema>;

interface CompanyFormState {
  form: UseFormReturn<CompanyFormValues>;
  submitForm: () => void;
  isSaved: boolean;
}

export function useCompanyForm(company: Company): CompanyFormState {
  const { t } = useTranslation();
  const updateCompany = useUpdateCompany();
  const form = useZodForm(formSchema, {
    name: company.name,
    phone: formatPhone(company.phone ?? ""),
    country: company.country ?? undefined,
    currency: company.currency,
    timezone: company.timezone,
    defaultLanguage: company.defaultLanguage,
    breaksCountAsWork: company.breaksCountAsWork,
    nightStartTime: company.nightStartTime,
    nightEndTime: company.nightEndTime,
    maxTravelMinutes: company.maxTravelMinutes,
  });
  const { dirtyFields } = form.formState;
  const submitForm = useFormSubmit(form, async (values) => {
    await updateCompany.mutateAsync(pickChangedValues(values, dirtyFields));
    toast.success(t("common.changesSaved"));
  });

  return { form, submitForm, isSaved: updateCompany.isSuccess };
}
