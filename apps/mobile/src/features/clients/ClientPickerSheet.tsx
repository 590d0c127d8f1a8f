import type { Client } from "@tidyshift/domain/schemas/clients";
import PlusIcon from "lucide-react-native/icons/plus";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Avatar } from "../../ui/Avatar";
import { Button } from "../../ui/Button";
import { CheckRow } from "../../ui/CheckRow";
import { EmptyState } from "../../ui/EmptyState";
import { RecordPickerSheet } from "../../ui/RecordPickerSheet";
import { useDisclosure } from "../../ui/useDisclosure";
import { useClients } from "./client-queries";
import { NewClientSheet } from "./NewClientSheet";

interface ClientPickerSheetProps {
  selectedId: string | undefined;
  /** Offers to add a client without leaving the current screen. */
  canAddClient?: boolean;
  onSelect: (client: Client) => void;
  onClose: () => void;
}

export function ClientPickerSheet({
  selectedId,
  canAddClient = false,
  onSelect,
  onClose,
}: ClientPickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState("");
  const newClientSheet = useDisclosure();

  function selectClient(client: Client): void {
    onClose();
    onSelect(client);
  }

  return (
    <RecordPickerSheet
      title={t("clients.client")}
      query={useClients(search)}
      search={search}
      onSearch={setSearch}
      renderRow={(client) => (
        <CheckRow
          role="radio"
          leading={<Avatar name={client.name} />}
          title={client.name}
          subtitle={client.contactEmail}
          isChecked={client.id === selectedId}
          onPress={() => selectClient(client)}
        />
      )}
      empty={
        <EmptyState
          illustration="emptyTeam"
          title={t("clients.emptyTitle")}
          message={t("clients.emptyMessage")}
        />
      }
      footer={
        canAddClient ? (
          <>
            <Button
              label={t("clients.add")}
              icon={PlusIcon}
              variant="neutral"
              onPress={newClientSheet.open}
            />
            {newClientSheet.isOpen && (
              <NewClientSheet
                onSaved={selectClient}
                onClose={newClientSheet.close}
              />
            )}
          </>
        ) : undefined
      }
      onClose={onClose}
    />
  );
}
