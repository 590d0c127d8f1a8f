import type { Dependencies } from "../../dependencies";
import type { CompanyContext } from "../../http/context";
import type { Email } from "../../ports/mailer";
import { renderEmail } from "../../rendering/email";
import { createLocalization } from "../../rendering/localization";
import { buildInviteEmail } from "../invites/invite.email";
import { issueInviteCode } from "../invites/invites.service";
import { buildCleaningFinishedEmail } from "./cleaning-finished.email";
import {
  findRecipientAddress,
  type ClaimedNotification,
} from "./notifications.repository";

/** Returns undefined if the notification is obsolete: its recipient lost access, or its invite was voided. */
export async function prepareNotificationEmail(
  { transaction, company }: CompanyContext,
  { authKeys, publicUrl }: Dependencies,
  { recipient, message }: ClaimedNotification,
): Promise<Email | undefined> {
  const address = await findRecipientAddress(transaction, recipient);
  if (address === undefined) {
    return undefined;
  }
  const localization = createLocalization(address.language, company);

  switch (message.kind) {
    case "cleaning_finished":
      return renderEmail(
        address,
        buildCleaningFinishedEmail(localization, company.name, message.payload),
      );
    case "invite": {
      const inviteCode = await issueInviteCode(
        transaction,
        authKeys,
        message.payload.inviteId,
      );
      if (inviteCode === null) {
        return undefined;
      }
      return renderEmail(
        address,
        buildInviteEmail(localization, {
          inviteeType: recipient.type,
          companyName: company.name,
          inviteCode,
          publicUrl,
        }),
      );
    }
    default:
      return undefined;
  }
}
