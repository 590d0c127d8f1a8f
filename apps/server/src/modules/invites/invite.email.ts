import { INVITE_LIFETIME_DAYS } from "@tidyshift/domain/limits";
import { formatInviteCode } from "@tidyshift/domain/rules/invite-code";
import type { EmailContent } from "../../rendering/email";
import type { Localization } from "../../rendering/localization";
import type { Recipient } from "../notifications/notification-types";

interface InviteEmailData {
  inviteeType: Recipient["type"];
  companyName: string;
  inviteCode: string;
  publicUrl: string;
}

export function buildInviteEmail(
  { t }: Localization,
  { inviteeType, companyName, inviteCode, publicUrl }: InviteEmailData,
): EmailContent {
  const formattedCode = formatInviteCode(inviteCode);
  return {
    subject: t(`invite.${inviteeType}.subject`, { companyName }),
    senderName: "Tidyshift",
    heading: t("invite.heading", { companyName }),
    paragraphs: [t(`invite.${inviteeType}.explanation`)],
    action: {
      label: t("invite.accept"),
      url: `${publicUrl}/invite/${formattedCode}`,
    },
    code: { label: t("invite.codeLabel"), value: formattedCode },
    footnote: t("invite.footnote", { days: INVITE_LIFETIME_DAYS }),
  };
}
