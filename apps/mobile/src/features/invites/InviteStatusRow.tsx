import type { InviteState } from "@tidyshift/domain/schemas/invites";
import MailIcon from "lucide-react-native/icons/mail";
import MailCheckIcon from "lucide-react-native/icons/mail-check";
import MailWarningIcon from "lucide-react-native/icons/mail-warning";
import UserCheckIcon from "lucide-react-native/icons/user-check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import type { CompanyAction } from "../../api/company-queries";
import { useFormatters } from "../../i18n/FormattersProvider";
import { ListRow } from "../../ui/ListRow";
import { TextLink } from "../../ui/TextLink";
import { useColors } from "../../ui/theme";

const STATUS_ICONS = {
  none: MailIcon,
  invited: MailCheckIcon,
  expired: MailWarningIcon,
  joined: UserCheckIcon,
};

interface InviteStatusRowProps {
  invite: InviteState;
  sendAction: CompanyAction;
}

/** Where a member's or a portal contact's invite stands, with a way to send it again. */
export function InviteStatusRow({
  invite: { inviteStatus, invitedAt },
  sendAction,
}: InviteStatusRowProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatDate } = useFormatters();
  const sendControl = sendAction.isPending ? (
    <ActivityIndicator color={colors.primary} />
  ) : (
    <TextLink
      label={t(inviteStatus === "none" ? "invites.send" : "invites.resend")}
      onPress={sendAction.run}
    />
  );

  return (
    <ListRow
      icon={STATUS_ICONS[inviteStatus]}
      iconColor={inviteStatus === "expired" ? "warning" : "textSecondary"}
      title={t(`invites.status.${inviteStatus}`, {
        date: invitedAt && formatDate(invitedAt, "dayMonth"),
      })}
      trailing={inviteStatus !== "joined" && sendControl}
    />
  );
}
