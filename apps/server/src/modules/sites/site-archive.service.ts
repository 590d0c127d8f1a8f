import type { Site } from "@tidyshift/domain/schemas/sites";
import { ApiError, requireRecord } from "../../http/api-error";
import { MANAGING_ROLES, requireRole } from "../../http/authorization";
import type { RequestContext } from "../../http/context";
import { recordActivityEvent } from "../activity/activity-events.service";
import { lockClient } from "../clients/clients.repository";
import { cancelFutureSiteShifts } from "../shifts/future-shifts.service";
import { lockSchedule } from "../shifts/schedule-lock";
import { lockVisibleSite, updateSiteRow } from "./sites.repository";
import { getSite } from "./sites.service";

export async function archiveSite(
  context: RequestContext,
  siteId: string,
): Promise<Site> {
  requireRole(context.actor, MANAGING_ROLES);

  await lockSchedule(context);
  const site = requireRecord(
    await lockVisibleSite(context, siteId),
    "site",
    siteId,
  );
  if (site.archived) {
    return getSite(context, siteId);
  }

  await updateSiteRow(context.transaction, siteId, { archived: true });
  await recordActivityEvent(context, {
    action: "site.archived",
    entityId: siteId,
    details: { name: site.name },
  });
  await cancelFutureSiteShifts(context, siteId);
  return getSite(context, siteId);
}

/** The shifts that archiving canceled stay canceled, because their cleaners may have other work by now. */
export async function restoreSite(
  context: RequestContext,
  siteId: string,
): Promise<Site> {
  const { transaction, actor } = context;
  requireRole(actor, MANAGING_ROLES);

  const site = requireRecord(
    await lockVisibleSite(context, siteId),
    "site",
    siteId,
  );
  if (!site.archived) {
    return getSite(context, siteId);
  }
  const client = await lockClient(transaction, site.clientId);
  if (client === undefined) {
    throw new ApiError(
      "client_deleted",
      `Client ${site.clientId} is deleted; change the site's clientId first`,
    );
  }

  await updateSiteRow(transaction, siteId, { archived: false });
  await recordActivityEvent(context, {
    action: "site.restored",
    entityId: siteId,
    details: { name: site.name },
  });
  return getSite(context, siteId);
}
