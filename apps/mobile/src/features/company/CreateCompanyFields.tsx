import type { ReactNode } from "react";
import { useController, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormTextField, getNextFieldProps } from "../../forms/FormFields";
import { inputKinds } from "../../ui/Input";
import { SectionHeader } from "../../ui/SectionHeader";
import { Text } from "../../ui/Text";
import { RegionFields } from "./RegionFields";
import type { CreateCompanyValues } from "./useCreateCompanyForm";

interface CreateCompanyFieldsProps {
  form: UseFormReturn<CreateCompanyValues>;
  isOutlined?: boolean;
}

export function CreateCompanyFields({
  form,
  isOutlined,
}: CreateCompanyFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { control } = form;
  const { field: region, fieldState } = useController({
    control,
    name: "region",
  });

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t("company.name")}
        {...inputKinds.name}
        autoComplete="organization"
        {...getNextFieldProps(form, "ownerName")}
      />
      <FormTextField
        control={control}
        name="ownerName"
        label={t("company.ownerName")}
        {...inputKinds.name}
        autoComplete="name"
        enterKeyHint="done"
      />
      <SectionHeader
        variant="label"
        title={t("company.region")}
        detail={fieldState.isDirty ? undefined : t("company.fromPhone")}
      />
      <RegionFields
        value={region.value}
        isOutlined={isOutlined}
        onChange={region.onChange}
      />
      <Text variant="bodySmall" color="textSecondary">
        {t("company.changeLater")}
      </Text>
    </>
  );
}
