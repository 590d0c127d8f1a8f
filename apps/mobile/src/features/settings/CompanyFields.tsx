import type { ReactNode } from "react";
import { useController, useWatch, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormTextRow, getNextFieldProps } from "../../forms/FormFields";
import { useLanguage } from "../../i18n/language";
import { ValueRow } from "../../ui/FieldRow";
import { inputKinds } from "../../ui/Input";
import { ListGroup } from "../../ui/ListGroup";
import { OptionSheet } from "../../ui/OptionSheet";
import { Text } from "../../ui/Text";
import { useDisclosure } from "../../ui/useDisclosure";
import { formatCountryName, listCountryOptions } from "../company/countries";
import { RegionFields, type Region } from "../company/RegionFields";
import type { CompanyFormValues } from "./useCompanyForm";

interface CompanyFieldsProps {
  form: UseFormReturn<CompanyFormValues>;
}

const REGION_FIELD_NAMES = ["currency", "timezone", "defaultLanguage"] as const;

export function CompanyContactFields({ form }: CompanyFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const { control } = form;
  const { field: country } = useController({ control, name: "country" });
  const countrySheet = useDisclosure();

  return (
    <>
      <ListGroup>
        <FormTextRow
          control={control}
          name="name"
          label={t("company.name")}
          {...inputKinds.name}
          {...getNextFieldProps(form, "phone")}
        />
        <FormTextRow
          control={control}
          name="phone"
          label={t("common.phone")}
          placeholder={t("common.optional")}
          {...inputKinds.phone}
        />
        <ValueRow
          label={t("settings.country")}
          value={country.value && formatCountryName(country.value, language)}
          onPress={countrySheet.open}
        />
      </ListGroup>
      <Text variant="bodySmall" color="textSecondary">
        {t("settings.phoneHint")}
      </Text>
      {countrySheet.isOpen && (
        <OptionSheet
          title={t("settings.country")}
          options={listCountryOptions(language)}
          value={country.value}
          onChange={country.onChange}
          onClose={countrySheet.close}
        />
      )}
    </>
  );
}

export function CompanyRegionFields({ form }: CompanyFieldsProps): ReactNode {
  const { t } = useTranslation();
  const [currency, timezone, defaultLanguage] = useWatch({
    control: form.control,
    name: REGION_FIELD_NAMES,
  });

  function setRegion(region: Region): void {
    for (const name of REGION_FIELD_NAMES) {
      form.setValue(name, region[name], { shouldDirty: true });
    }
  }

  return (
    <>
      <RegionFields
        value={{ currency, timezone, defaultLanguage }}
        onChange={setRegion}
      />
      <Text variant="bodySmall" color="textSecondary">
        {t("settings.languageHint")}
      </Text>
    </>
  );
}
