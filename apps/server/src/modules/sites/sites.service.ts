import { DEFAULT_GEOFENCE_METERS } from "@tidyshift/domain/limits";
import { MEMBER_ROLES } from "@tidyshift/domain/schemas/members";
import type { Page, SearchQuery } from "@tidyshift/domain/schemas/pagination";
import type { CreateSiteInput, Site } from "@tidyshift/domain/schemas/sites";
import { lockKey } from "../../db/locks";
import { mapPage } from "../../db/pagination";
import { requireRecord } from "../../http/api-error";
import { MANAGING_ROLES, requireRole } from "../../http/authorization";
import type { RequestContext } from "../../http/context";
import { recordActivityEvent } from "../activity/activity-events.service";
import { findClient } from "../clients/clients.repository";
import { toSite } from "./sites.mapper";
import {
  findVisibleSite,
  findVisibleSitePage,
  insertSite,
} from "./sites.repository";

export async function listSites(
  context: RequestContext,
  query: SearchQuery,
): Promise<Page<Site>> {
  requireRole(context.actor, MEMBER_ROLES);
  return mapPage(await findVisibleSitePage(context, query), toSite);
}

export async function getSite(
  context: RequestContext,
  siteId: string,
): Promise<Site> {
  requireRole(context.actor, MEMBER_ROLES);
  return toSite(
    requireRecord(await findVisibleSite(context, siteId), "site", siteId),
  );
}

export async function createSite(
  context: RequestContext,
  input: CreateSiteInput,
): Promise<Site> {
  const { transaction, actor, now } = context;
  requireRole(actor, MANAGING_ROLES);

  await lockKey(transaction, input.id);
  const existingSite = await findVisibleSite(context, input.id);
  if (existingSite) {
    return toSite(existingSite);
  }

  requireRecord(
    await findClient(transaction, input.clientId),
    "client",
    input.clientId,
  );
  const site = await insertSite(transaction, {
    id: input.id,
    clientId: input.clientId,
    name: input.name,
    address: input.address,
    lat: input.lat,
    lng: input.lng,
    geofenceMeters: input.geofenceMeters ?? DEFAULT_GEOFENCE_METERS,
    instructions: input.instructions,
    accessNotes: input.accessNotes,
    createdAt: now,
  });
  await recordActivityEvent(context, {
    action: "site.created",
    entityId: site.id,
    details: { name: site.name },
  });
  return toSite(site);
}
