import type { Client } from "@tidyshift/domain/schemas/clients";
import FileTextIcon from "lucide-react-native/icons/file-text";
import Trash2Icon from "lucide-react-native/icons/trash-2";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FormLoader } from "../../forms/FormLoader";
import { FormScreen } from "../../forms/FormScreen";
import { useStackNavigation, type ScreenProps } from "../../navigation/routes";
import { Button } from "../../ui/Button";
import { CallButton } from "../../ui/CallButton";
import { DestructiveRow } from "../../ui/DestructiveRow";
import { ListGroup } from "../../ui/ListGroup";
import { ListRow } from "../../ui/ListRow";
import { InviteStatusRow } from "../invites/InviteStatusRow";
import {
  useClient,
  useDeleteClient,
  useSendPortalInvite,
} from "./client-queries";
import { ClientFields } from "./ClientFields";
import { ClientSites } from "./ClientSites";
import { DeleteClientSheet } from "./DeleteClientSheet";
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
  const navigation = useStackNavigation();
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
      {client && (
        <>
          <ListGroup>
            <ListRow
              icon={FileTextIcon}
              title={t("statements.title")}
              onPress={() => navigation.navigate("Statement", { clientId })}
            />
          </ListGroup>
          <ClientSites client={client} />
          <DestructiveRow
            icon={Trash2Icon}
            title={t("clients.delete")}
            renderSheet={(onClose) => (
              <DeleteClientSheet
                client={client}
                deleteAction={deleteAction}
                onClose={onClose}
              />
            )}
          />
        </>
      )}
    </FormScreen>
  );
}
