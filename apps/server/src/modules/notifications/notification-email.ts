import type { Dependencies } from "../../dependencies";
import type { CompanyContext } from "../../http/context";
import type { EmailContent } from "../../rendering/email";
import type { Localization } from "../../rendering/localization";
import { buildInviteEmail } from "../invites/invite.email";
import { issueInviteCode } from "../invites/invites.service";
import { createSharedLinkUrl } from "../shared-links/shared-links.service";
import { buildNotice } from "./notices/build-notice";
import type { NoticeMessage, NotificationMessage } from "./notification-types";
import type { RecipientDetails } from "./notifications.repository";

interface EmailContext extends CompanyContext {
  notificationId: string;
  recipient: RecipientDetails;
  localization: Localization;
}

async function prepareInviteEmail(
  { transaction, company, recipient, localization }: EmailContext,
  { authKeys, publicUrl }: Dependencies,
  inviteId: string,
): Promise<EmailContent | undefined> {
  const inviteCode = await issueInviteCode(transaction, authKeys, inviteId);
  if (inviteCode === null) {
    return undefined;
  }
  return buildInviteEmail(localization, {
    invitee: recipient,
    companyName: company.name,
    inviteCode,
    publicUrl,
  });
}

async function prepareNoticeEmail(
  context: EmailContext,
  dependencies: Dependencies,
  message: NoticeMessage,
): Promise<EmailContent> {
  const { company, notificationId, recipient, localization } = context;
  const { title, email, clientLink } = buildNotice(localization, message);
  const content: EmailContent = {
    ...email,
    subject: title,
    senderName: company.name,
    footnote: localization.t(`notice.footnote.${recipient.type}`, {
      companyName: company.name,
    }),
  };
  if (recipient.type === "member" || clientLink === undefined) {
    return content;
  }

  const url = await createSharedLinkUrl(context, dependencies, {
    notificationId,
    clientId: recipient.id,
    contactEmail: recipient.email,
    target: clientLink.target,
  });
  return { ...content, action: { label: clientLink.label, url } };
}

/** Stores the invite code or link that the email carries. Returns undefined for an invite that has been voided. */
export function prepareEmailContent(
  context: EmailContext,
  dependencies: Dependencies,
  message: NotificationMessage,
): Promise<EmailContent | undefined> {
  return message.kind === "invite"
    ? prepareInviteEmail(context, dependencies, message.payload.inviteId)
    : prepareNoticeEmail(context, dependencies, message);
}
