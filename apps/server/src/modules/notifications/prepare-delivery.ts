import { enterCompanyScope } from "../../db/database";
import type { Dependencies } from "../../dependencies";
import type { Email } from "../../ports/mailer";
import type { PushMessage } from "../../ports/push-sender";
import { renderEmail } from "../../rendering/email";
import { createLocalization } from "../../rendering/localization";
import { findCompany } from "../companies/companies.repository";
import { prepareEmailContent } from "./notification-email";
import { buildPushMessages } from "./notification-push";
import {
  findRecipientDetails,
  type ClaimedNotification,
} from "./notifications.repository";
import { isNoticeOutdated } from "./outdated-notices";
import { isNoticeEnabled } from "./preferences.service";
import { listPushTokens } from "./push-devices.repository";

type Delivery =
  | { channel: "push"; messages: PushMessage[] }
  | { channel: "email"; email: Email };

/**
 * Chooses the channel and renders the message. Returns undefined if nothing is to be sent: the company
 * is deleted, the recipient has lost access or turned the kind off, the invite has been voided, or a
 * retried notice is outdated.
 */
export function prepareDelivery(
  dependencies: Dependencies,
  notification: ClaimedNotification,
): Promise<Delivery | undefined> {
  const { companyId, message, deliveryStatus, isEmailFallback } = notification;
  const now = dependencies.clock.now();

  return dependencies.database.transaction().execute(async (transaction) => {
    const company = await findCompany(transaction, companyId);
    const recipient = await findRecipientDetails(
      transaction,
      companyId,
      notification.recipient,
    );
    if (company === undefined || recipient === undefined) {
      return undefined;
    }
    const localization = createLocalization(recipient.language, company);

    if (message.kind !== "invite") {
      if (
        deliveryStatus === "failed" &&
        (await isNoticeOutdated(
          { transaction, now, company },
          recipient.id,
          message,
        ))
      ) {
        return undefined;
      }
      if (!(await isNoticeEnabled(transaction, recipient, message.kind))) {
        return undefined;
      }
      const pushTokens =
        isEmailFallback || recipient.userId === null
          ? []
          : await listPushTokens(transaction, recipient.userId, now);
      if (pushTokens.length > 0) {
        return {
          channel: "push",
          messages: buildPushMessages(
            localization,
            companyId,
            message,
            pushTokens,
          ),
        };
      }
    }

    // The company scope starts only here, because it has no access to a user's devices.
    await enterCompanyScope(transaction, companyId);
    const content = await prepareEmailContent(
      {
        transaction,
        now,
        company,
        actor: null,
        notificationId: notification.id,
        recipient,
        localization,
      },
      dependencies,
      message,
    );
    return (
      content && { channel: "email", email: renderEmail(recipient, content) }
    );
  });
}
