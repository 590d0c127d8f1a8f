import type { Member } from "@tidyshift/domain/schemas/members";
import BanIcon from "lucide-react-native/icons/ban";
import CheckIcon from "lucide-react-native/icons/check";
import MailIcon from "lucide-react-native/icons/mail";
import MailWarningIcon from "lucide-react-native/icons/mail-warning";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StatusChip } from "../../ui/StatusChip";

const APPEARANCES = {
  joined: { icon: CheckIcon, tone: "success" },
  invited: { icon: MailIcon, tone: "neutral" },
  expired: { icon: MailWarningIcon, tone: "warning" },
  none: { icon: MailWarningIcon, tone: "warning" },
  deactivated: { icon: BanIcon, tone: "neutral" },
} as const;

export function MemberStatusChip({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation();
  const status = member.active ? member.inviteStatus : "deactivated";
  return (
    <StatusChip label={t(`team.status.${status}`)} {...APPEARANCES[status]} />
  );
}
