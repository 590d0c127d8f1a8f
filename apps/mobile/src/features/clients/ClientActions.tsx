import type { Client } from "@tidyshift/domain/schemas/clients";
import FileTextIcon from "lucide-react-native/icons/file-text";
import Trash2Icon from "lucide-react-native/icons/trash-2";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { CompanyAction } from "../../api/company-queries";
import { useStackNavigation } from "../../navigation/routes";
import { BottomSheet } from "../../ui/BottomSheet";
import { Button } from "../../ui/Button";
import { ConfirmSheet } from "../../ui/ConfirmSheet";
import { ListGroup } from "../../ui/ListGroup";
import { ListRow } from "../../ui/ListRow";
import { Text } from "../../ui/Text";
import { useDisclosure } from "../../ui/useDisclosure";
import { ClientSites } from "./ClientSites";

export function ClientActions({
  client,
  deleteAction,
}: {
  client: Client;
  deleteAction: CompanyAction;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const deleteSheet = useDisclosure();
  const { id: clientId, name, siteCount } = client;

  return (
    <>
      <ListGroup inset="icon">
        <ListRow
          icon={FileTextIcon}
          title={t("statements.title")}
          onPress={() => navigation.navigate("Statement", { clientId })}
        />
      </ListGroup>
      <ClientSites client={client} />
      <ListGroup>
        <ListRow
          icon={Trash2Icon}
          title={t("clients.delete")}
          variant="danger"
          onPress={deleteSheet.open}
        />
      </ListGroup>
      {deleteSheet.isOpen && siteCount > 0 && (
        <BottomSheet
          title={t("clients.deleteBlockedTitle")}
          footer={
            <Button
              label={t("common.done")}
              variant="neutral"
              onPress={deleteSheet.close}
            />
          }
          onClose={deleteSheet.close}
        >
          <Text color="textSecondary">{t("errors.client_has_sites")}</Text>
        </BottomSheet>
      )}
      {deleteSheet.isOpen && siteCount === 0 && (
        <ConfirmSheet
          title={t("clients.deleteTitle", { name })}
          message={t("clients.deleteMessage")}
          confirmLabel={t("common.delete")}
          isDestructive
          isLoading={deleteAction.isPending}
          onConfirm={deleteAction.run}
          onClose={deleteSheet.close}
        />
      )}
    </>
  );
}
