import type { Member } from "@tidyshift/domain/schemas/members";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useMembership } from "../../auth/membership-context";
import { Avatar } from "../../ui/Avatar";
import { ListRow } from "../../ui/ListRow";
import { MemberStatusChip } from "./MemberStatusChip";

export function MemberRow({
  member,
  onPress,
}: {
  member: Member;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { memberId } = useMembership();
  const details = [
    t(`team.roles.${member.role}`),
    member.role === "manager" &&
      member.financeAccess &&
      t("team.financeAccess"),
    member.id === memberId && t("team.you"),
  ];

  return (
    <ListRow
      leading={<Avatar name={member.name} />}
      title={member.name}
      subtitle={details.filter(Boolean).join(" · ")}
      badge={
        (!member.active || member.inviteStatus !== "joined") && (
          <MemberStatusChip member={member} />
        )
      }
      onPress={onPress}
    />
  );
}
