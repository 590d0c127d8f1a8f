import UserRoundCheckIcon from "lucide-react-native/icons/user-round-check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../ui/Button";
import { useReactivateMember } from "./member-queries";

export function ReactivateMemberButton({
  memberId,
}: {
  memberId: string;
}): ReactNode {
  const { t } = useTranslation();
  const reactivateAction = useReactivateMember(memberId);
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
