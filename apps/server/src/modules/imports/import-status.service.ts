import type { ImportStatus } from "@tidyshift/domain/schemas/imports";
import { MANAGING_ROLES, requireRole } from "../../http/authorization";
import type { RequestContext } from "../../http/context";
import { releaseInvites } from "../invites/invites.service";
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
  await releaseInvites(context, invites);
  for (const type of RECIPIENT_TYPES) {
    await recordImportActivity(
      context,
      `${type}.invited`,
      invites
        .filter(({ invitee }) => invitee.type === type)
        .map(({ invitee, name }) => ({ id: invitee.id, name })),
    );
  }
  return { sentCount: invites.length };
}
