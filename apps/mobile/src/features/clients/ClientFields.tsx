import BellIcon from "lucide-react-native/icons/bell";
import type { ReactNode } from "react";
import { useController, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormTextRow, getNextFieldProps } from "../../forms/FormFields";
import { LanguageRow } from "../../forms/LanguageRow";
import { inputKinds } from "../../ui/Input";
import { ListGroup } from "../../ui/ListGroup";
import { SwitchRow } from "../../ui/SwitchRow";
import type { ClientFormValues } from "./useClientForm";

interface ClientFieldsProps {
  form: UseFormReturn<ClientFormValues>;
  isOutlined?: boolean;
  /** Shown below the portal switch while it is on. */
  inviteRow?: ReactNode;
}

export function ClientFields({
  form,
  isOutlined,
  inviteRow,
}: ClientFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { control } = form;
  const { field: language } = useController({ control, name: "language" });
  const { field: portalEnabled } = useController({
    control,
    name: "portalEnabled",
  });

  return (
    <>
      <ListGroup isOutlined={isOutlined}>
        <FormTextRow
          control={control}
          name="name"
          label={t("sites.nameLabel")}
          aria-label={t("clients.name")}
          placeholder={t("clients.name")}
          isWrapping
          {...inputKinds.name}
          {...getNextFieldProps(form, "contactEmail")}
        />
        <FormTextRow
          control={control}
          name="contactEmail"
          label={t("common.email")}
          placeholder={t("clients.emailPlaceholder")}
          isWrapping
          {...inputKinds.email}
          {...getNextFieldProps(form, "contactPhone")}
        />
        <FormTextRow
          control={control}
          name="contactPhone"
          label={t("common.phone")}
          placeholder={t("common.optional")}
          {...inputKinds.phone}
        />
        <LanguageRow value={language.value} onChange={language.onChange} />
      </ListGroup>
      <ListGroup isOutlined={isOutlined}>
        <SwitchRow
          icon={BellIcon}
          title={t("clients.portalAccess")}
          description={t("clients.portalHint")}
          value={portalEnabled.value}
          onChange={portalEnabled.onChange}
        />
        {portalEnabled.value && inviteRow}
      </ListGroup>
    </>
  );
}
