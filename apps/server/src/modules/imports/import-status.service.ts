import type { ImportStatus } from "@tidyshift/domain/schemas/imports";
import { MANAGING_ROLES, requireRole } from "../../http/authorization";
import type { RequestContext } from "../../http/context";
import { sendInvite } from "../invites/invites.service";
import { RECIPIENT_TYPES } from "../notifications/notification-types";
import { recordImportActivity } from "./import-activity";
import {
  findImportStatus,
  lockDeferredInvites,
} from "./import-status.repository";

export function getImportStatus(
  context: RequestContext,
): Promise<ImportStatus> {
  requireRole(context.actor, MANAGING_ROLES);
  return findImportStatus(context);
}

export async function sendDeferredInvites(
  context: RequestContext,
): Promise<{ sentCount: number }> {
  requireRole(context.actor, MANAGING_ROLES);

  const invites = await lockDeferredInvites(context);
  for (const { type, id, email } of invites) {
    await sendInvite(context, { type, id }, email);
  }
  for (const type of RECIPIENT_TYPES) {
    await recordImportActivity(
      context,
      `${type}.invited`,
      invites.filter((invite) => invite.type === type),
    );
  }
  return { sentCount: invites.length };
}
