import { INVITE_LIFETIME_DAYS } from "@tidyshift/domain/limits";
import { formatInviteCode } from "@tidyshift/domain/rules/invite-code";
import type { EmailContent } from "../../rendering/email";
import type { Localization } from "../../rendering/localization";
import type { RecipientDetails } from "../notifications/notifications.repository";

interface InviteEmailData {
  invitee: RecipientDetails;
  companyName: string;
  inviteCode: string;
  publicUrl: string;
}

/** A contact gets one invite per client, so the email names the client. */
export function buildInviteEmail(
  { t }: Localization,
  { invitee, companyName, inviteCode, publicUrl }: InviteEmailData,
): EmailContent {
  const formattedCode = formatInviteCode(inviteCode);
  return {
    subject: t(`invite.${invitee.type}.subject`, {
      companyName,
      inviteeName: invitee.name,
    }),
    senderName: "Tidyshift",
    heading: t("invite.heading", { companyName }),
    subheading: invitee.type === "client" ? invitee.name : undefined,
    paragraphs: [t(`invite.${invitee.type}.explanation`)],
    action: {
      label: t("invite.accept"),
      url: `${publicUrl}/invite/${formattedCode}`,
    },
    code: { label: t("invite.codeLabel"), value: formattedCode },
    footnote: t("invite.footnote", { days: INVITE_LIFETIME_DAYS }),
  };
}
