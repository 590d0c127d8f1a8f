import type { Client } from "@tidyshift/domain/schemas/clients";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FormLoader } from "../../forms/FormLoader";
import { FormScreen } from "../../forms/FormScreen";
import type { ScreenProps } from "../../navigation/routes";
import { Button } from "../../ui/Button";
import { CallButton } from "../../ui/CallButton";
import { InviteStatusRow } from "../invites/InviteStatusRow";
import {
  useClient,
  useDeleteClient,
  useSendPortalInvite,
} from "./client-queries";
import { ClientActions } from "./ClientActions";
import { ClientFields } from "./ClientFields";
import { useClientForm } from "./useClientForm";

export function ClientFormScreen({
  route,
}: ScreenProps<"ClientForm">): ReactNode {
  const clientId = route.params?.clientId;
  return clientId === undefined ? (
    <ClientForm />
  ) : (
    <ExistingClientForm clientId={clientId} />
  );
}

function ExistingClientForm({ clientId }: { clientId: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <FormLoader title={t("clients.editTitle")} query={useClient(clientId)}>
      {(client) => <ClientForm client={client} />}
    </FormLoader>
  );
}

function ClientForm({ client }: { client?: Client }): ReactNode {
  const { t } = useTranslation();
  const [isSaved, setIsSaved] = useState(false);
  const { clientId, form, submitForm } = useClientForm(client, () =>
    setIsSaved(true),
  );
  const { isDirty, isSubmitting, dirtyFields } = form.formState;
  const deleteAction = useDeleteClient(clientId);
  const inviteAction = useSendPortalInvite(clientId);
  const isInviteCurrent = client?.portalEnabled && !dirtyFields.contactEmail;

  return (
    <FormScreen
      title={t(client ? "clients.editTitle" : "clients.newTitle")}
      isDirty={isDirty}
      isDone={isSaved || deleteAction.isSuccess}
      navBarAction={client && <CallButton phone={client.contactPhone} />}
      footer={
        <Button
          label={t("clients.save")}
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <ClientFields
        form={form}
        inviteRow={
          isInviteCurrent && (
            <InviteStatusRow invite={client} sendAction={inviteAction} />
          )
        }
      />
      {client && <ClientActions client={client} deleteAction={deleteAction} />}
    </FormScreen>
  );
}
