import ListChecksIcon from "lucide-react-native/icons/list-checks";
import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useDisclosure } from "../../ui/useDisclosure";
import { ChecklistSheet } from "./ChecklistSheet";
import type { SiteForm } from "./site-form-schema";
import { SiteDetailRow } from "./SiteDetailRow";

export function ChecklistRow({
  form: { control },
}: {
  form: SiteForm;
}): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: "checklist" });
  const sheet = useDisclosure();
  const taskCount = field.value.length;
  return (
    <>
      <SiteDetailRow
        icon={ListChecksIcon}
        title={t("sites.checklist.title")}
        summary={
          taskCount > 0 ? t("sites.checklist.count", { count: taskCount }) : ""
        }
        error={fieldState.error?.message}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <ChecklistSheet
          labels={field.value}
          onChange={field.onChange}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
