import type { Client } from "@tidyshift/domain/schemas/clients";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { CompanyAction } from "../../api/company-queries";
import { BottomSheet } from "../../ui/BottomSheet";
import { Button } from "../../ui/Button";
import { ConfirmSheet } from "../../ui/ConfirmSheet";
import { Text } from "../../ui/Text";

interface DeleteClientSheetProps {
  client: Client;
  deleteAction: CompanyAction;
  onClose: () => void;
}

/** Confirms the deletion, or explains that the client's sites block it. */
export function DeleteClientSheet({
  client: { name, siteCount },
  deleteAction,
  onClose,
}: DeleteClientSheetProps): ReactNode {
  const { t } = useTranslation();
  if (siteCount > 0) {
    return (
      <BottomSheet
        title={t("clients.deleteBlockedTitle")}
        footer={
          <Button
            label={t("common.done")}
            variant="neutral"
            onPress={onClose}
          />
        }
        onClose={onClose}
      >
        <Text color="textSecondary">{t("errors.client_has_sites")}</Text>
      </BottomSheet>
    );
  }
  return (
    <ConfirmSheet
      title={t("clients.deleteTitle", { name })}
      message={t("clients.deleteMessage")}
      confirmLabel={t("common.delete")}
      isDestructive
      isLoading={deleteAction.isPending}
      onConfirm={deleteAction.run}
      onClose={onClose}
    />
  );
}
