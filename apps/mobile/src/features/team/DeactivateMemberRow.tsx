import type { Member } from "@tidyshift/domain/schemas/members";
import UserRoundXIcon from "lucide-react-native/icons/user-round-x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { DestructiveRow } from "../../ui/DestructiveRow";
import { Text } from "../../ui/Text";
import { DeactivateMemberSheet } from "./DeactivateMemberSheet";

/** The form stays open after the deactivation, so its unsaved edits are kept. */
export function DeactivateMemberRow({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <DestructiveRow
        icon={UserRoundXIcon}
        title={t("team.deactivate")}
        renderSheet={(onClose) => (
          <DeactivateMemberSheet member={member} onClose={onClose} />
        )}
      />
      <Text variant="caption" color="textSecondary">
        {t("team.historyKept")}
      </Text>
    </>
  );
}
