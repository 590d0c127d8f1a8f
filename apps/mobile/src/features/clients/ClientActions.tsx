import type { Client } from "@tidyshift/domain/schemas/clients";
import Building2Icon from "lucide-react-native/icons/building-2";
import FileTextIcon from "lucide-react-native/icons/file-text";
import PlusIcon from "lucide-react-native/icons/plus";
import Trash2Icon from "lucide-react-native/icons/trash-2";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { CompanyAction } from "../../api/company-queries";
import { useStackNavigation } from "../../navigation/routes";
import { Banner } from "../../ui/Banner";
import { BottomSheet } from "../../ui/BottomSheet";
import { ConfirmSheet } from "../../ui/ConfirmSheet";
import { ListGroup } from "../../ui/ListGroup";
import { ListRow } from "../../ui/ListRow";
import { useDisclosure } from "../../ui/useDisclosure";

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
          icon={PlusIcon}
          title={t("clients.addSite")}
          value={t("clients.siteCount", { count: siteCount })}
          onPress={() => navigation.navigate("SiteForm", { clientId })}
        />
        <ListRow
          icon={FileTextIcon}
          title={t("clients.statement")}
          onPress={() => navigation.navigate("Statement", { clientId })}
        />
      </ListGroup>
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
          onClose={deleteSheet.close}
        >
          <Banner
            tone="warning"
            icon={Building2Icon}
            title={t("clients.siteCount", { count: siteCount })}
            message={t("errors.client_has_sites")}
          />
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
