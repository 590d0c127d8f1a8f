import { createHmac } from "node:crypto";
import { addSeconds, DAY_SECONDS } from "@tidyshift/domain/rules/instants";
import type { Dependencies } from "../../dependencies";
import type { CompanyContext } from "../../http/context";
import { hashSecret } from "../auth/auth-keys";
import {
  deleteExpiredSharedLinks,
  upsertSharedLink,
  lockPortalContact,
  type SharedLinkTarget,
} from "./shared-links.repository";

const LIFETIME_DAYS = 90;

interface NewSharedLink {
  notificationId: string;
  clientId: string;
  /** The address that the link is sent to. */
  contactEmail: string;
  target: SharedLinkTarget;
}

/** Only the token's hash is stored. If `contactEmail` has just lost portal access, the URL is already revoked. */
export async function createSharedLinkUrl(
  { transaction, now }: CompanyContext,
  { authKeys, publicUrl }: Pick<Dependencies, "authKeys" | "publicUrl">,
  { notificationId, clientId, contactEmail, target }: NewSharedLink,
): Promise<string> {
  // Every attempt to send a notification to one address yields the same token, and so the same row.
  const token = createHmac("sha256", authKeys.sharedLinkKey)
    .update(`${notificationId}:${contactEmail}`)
    .digest("hex");
  if (await lockPortalContact(transaction, clientId, contactEmail)) {
    await deleteExpiredSharedLinks(transaction, clientId, now);
    await upsertSharedLink(transaction, {
      ...target,
      tokenHash: hashSecret(authKeys, token),
      clientId,
      expiresAt: addSeconds(now, LIFETIME_DAYS * DAY_SECONDS),
    });
  }
  return `${publicUrl}/shared/${token}`;
}
