import type { ImportStatus } from "@tidyshift/domain/schemas/imports";
import MailIcon from "lucide-react-native/icons/mail";
import MapPinOffIcon from "lucide-react-native/icons/map-pin-off";
import SendIcon from "lucide-react-native/icons/send";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { toast } from "sonner-native";
import { useStackNavigation } from "../../navigation/routes";
import { BottomSheet } from "../../ui/BottomSheet";
import { Button } from "../../ui/Button";
import { IconTile } from "../../ui/IconTile";
import { ListGroup } from "../../ui/ListGroup";
import { ListRow } from "../../ui/ListRow";
import { SectionHeader } from "../../ui/SectionHeader";
import { Text } from "../../ui/Text";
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
              sendAction.isPending
                ? "import.sendingInvites"
                : "import.invitesHint",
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
        <BottomSheet title={sendLabel} onClose={inviteSheet.close}>
          <Text color="textSecondary">{t("team.inviteHint")}</Text>
          <Button
            label={t("import.sendNow")}
            icon={SendIcon}
            onPress={() => {
              inviteSheet.close();
              sendAction.run();
            }}
          />
        </BottomSheet>
      )}
    </>
  );
}
