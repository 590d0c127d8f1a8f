import type { Member } from "@tidyshift/domain/schemas/members";
import UserRoundCheckIcon from "lucide-react-native/icons/user-round-check";
import UserRoundXIcon from "lucide-react-native/icons/user-round-x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../ui/Button";
import { ListGroup } from "../../ui/ListGroup";
import { ListRow } from "../../ui/ListRow";
import { Text } from "../../ui/Text";
import { useDisclosure } from "../../ui/useDisclosure";
import { DeactivateMemberSheet } from "./DeactivateMemberSheet";
import { useReactivateMember } from "./member-queries";

/** Deactivates or reactivates a member. The form stays open, so its unsaved edits are kept. */
export function MemberActivation({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const reactivateAction = useReactivateMember(member.id);

  if (!member.active) {
    return (
      <Button
        label={t("team.reactivate")}
        icon={UserRoundCheckIcon}
        variant="neutral"
        isLoading={reactivateAction.isPending}
        onPress={reactivateAction.run}
      />
    );
  }
  return (
    <>
      <ListGroup>
        <ListRow
          icon={UserRoundXIcon}
          title={t("team.deactivate")}
          variant="danger"
          onPress={sheet.open}
        />
      </ListGroup>
      <Text variant="caption" color="textSecondary">
        {t("team.historyKept")}
      </Text>
      {sheet.isOpen && (
        <DeactivateMemberSheet member={member} onClose={sheet.close} />
      )}
    </>
  );
}
