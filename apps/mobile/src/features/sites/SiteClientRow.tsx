import type { Client } from "@tidyshift/domain/schemas/clients";
import { useState, type ReactNode } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ValueRow } from "../../ui/FieldRow";
import { useDisclosure } from "../../ui/useDisclosure";
import { useClients } from "../clients/client-queries";
import { ClientPickerSheet } from "../clients/ClientPickerSheet";
import { NewClientSheet } from "../clients/NewClientSheet";
import type { SiteForm } from "./site-form-schema";

export function SiteClientRow({
  form,
  initialClientName,
}: {
  form: SiteForm;
  initialClientName: string | undefined;
}): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({
    control: form.control,
    name: "clientId",
  });
  const [clientName, setClientName] = useState(initialClientName);
  const hasNoClients = useClients("").data?.items.length === 0;
  const sheet = useDisclosure();

  function selectClient({ id, name }: Client): void {
    sheet.close();
    setClientName(name);
    field.onChange(id);
  }

  return (
    <>
      <ValueRow
        label={t("clients.client")}
        value={clientName}
        placeholder={hasNoClients ? t("clients.add") : undefined}
        error={fieldState.error?.message}
        onPress={sheet.open}
      />
      {sheet.isOpen &&
        (hasNoClients ? (
          <NewClientSheet onSaved={selectClient} onClose={sheet.close} />
        ) : (
          <ClientPickerSheet
            canAddClient
            selectedId={field.value}
            onSelect={selectClient}
            onClose={sheet.close}
          />
        ))}
    </>
  );
}
