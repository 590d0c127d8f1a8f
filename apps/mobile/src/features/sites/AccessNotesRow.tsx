import KeyRoundIcon from "lucide-react-native/icons/key-round";
import LockIcon from "lucide-react-native/icons/lock";
import type { ReactNode } from "react";
import { useFormState, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormTextField } from "../../forms/FormFields";
import { BottomSheet } from "../../ui/BottomSheet";
import { Button } from "../../ui/Button";
import { IconText } from "../../ui/IconText";
import { useDisclosure } from "../../ui/useDisclosure";
import type { SiteForm } from "./site-form-schema";
import { SiteDetailRow } from "./SiteDetailRow";

export function AccessNotesRow({
  form: { control },
}: {
  form: SiteForm;
}): ReactNode {
  const { t } = useTranslation();
  const accessNotes = useWatch({ control, name: "accessNotes" });
  const { errors } = useFormState({ control });
  const sheet = useDisclosure();
  return (
    <>
      <SiteDetailRow
        icon={KeyRoundIcon}
        title={t("sites.accessNotes")}
        summary={accessNotes}
        error={errors.accessNotes?.message}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <BottomSheet
          title={t("sites.accessNotes")}
          footer={<Button label={t("common.done")} onPress={sheet.close} />}
          onClose={sheet.close}
        >
          <FormTextField
            control={control}
            name="accessNotes"
            label={t("sites.accessNotes")}
            isLabelHidden
            placeholder={t("sites.accessNotesPlaceholder")}
            autoFocus={accessNotes === ""}
            multiline
          />
          <IconText icon={LockIcon}>{t("sites.accessNotesHint")}</IconText>
        </BottomSheet>
      )}
    </>
  );
}
