import type { ImportStatus } from "@tidyshift/domain/schemas/imports";
import MailIcon from "lucide-react-native/icons/mail";
import MapPinOffIcon from "lucide-react-native/icons/map-pin-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { toast } from "sonner-native";
import { useStackNavigation } from "../../navigation/routes";
import { ConfirmSheet } from "../../ui/ConfirmSheet";
import { IconTile } from "../../ui/IconTile";
import { ListGroup } from "../../ui/ListGroup";
import { ListRow } from "../../ui/ListRow";
import { SectionHeader } from "../../ui/SectionHeader";
import { useDisclosure } from "../../ui/useDisclosure";
import { useSendDeferredInvites } from "./import-requests";

/** What imports leave for the user to do: sending the invites and placing pins. */
export function RemainingTasks({
  status: { deferredInviteCount, missingPinCount },
}: {
  status: ImportStatus;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const inviteSheet = useDisclosure();
  const sendAction = useSendDeferredInvites(({ sentCount }) =>
    toast.success(t("import.invitesSent", { count: sentCount })),
  );
  const sendLabel = t("import.sendInvites", { count: deferredInviteCount });

  if (deferredInviteCount === 0 && missingPinCount === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t("import.remainingTasks")} />
      <ListGroup inset="avatar">
        {deferredInviteCount > 0 && (
          <ListRow
            leading={<IconTile icon={MailIcon} />}
            title={sendLabel}
            subtitle={t(
              sendAction.isPending ? "sync.sending" : "import.invitesHint",
            )}
            onPress={sendAction.isPending ? undefined : inviteSheet.open}
          />
        )}
        {missingPinCount > 0 && (
          <ListRow
            leading={<IconTile icon={MapPinOffIcon} tone="warning" />}
            title={t("import.missingPins", { count: missingPinCount })}
            subtitle={t("import.missingPinsHint")}
            onPress={() => navigation.navigate("SitesWithoutPin")}
          />
        )}
      </ListGroup>
      {inviteSheet.isOpen && (
        <ConfirmSheet
          title={sendLabel}
          message={t("import.invitesMessage")}
          confirmLabel={t("import.sendNow")}
          onConfirm={() => {
            inviteSheet.close();
            sendAction.run();
          }}
          onClose={inviteSheet.close}
        />
      )}
    </>
  );
}
