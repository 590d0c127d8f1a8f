import { DEFAULT_GEOFENCE_METERS } from "@tidyshift/domain/limits";
import { MEMBER_ROLES } from "@tidyshift/domain/schemas/members";
import type { CountedPage } from "@tidyshift/domain/schemas/pagination";
import type {
  CreateSiteInput,
  Site,
  SiteQuery,
  UpdateSiteInput,
} from "@tidyshift/domain/schemas/sites";
import { lockKey } from "../../db/locks";
import { mapCountedPage } from "../../db/pagination";
import { requireRecord } from "../../http/api-error";
import {
  MANAGING_ROLES,
  requireRole,
  selectFinanceFields,
} from "../../http/authorization";
import type { RequestContext } from "../../http/context";
import {
  recordActivityEvent,
  recordChanges,
} from "../activity/activity-events.service";
import { lockClient } from "../clients/clients.repository";
import { replaceSitePhotos } from "../photos/photos.service";
import { archiveSiteChecklist } from "../proof-of-service/checklists.repository";
import { listRates } from "../rates/rates.repository";
import { applyRateChange, readRateChange } from "../rates/rates.service";
import { moveUnstartedShiftsToClient } from "../shifts/future-shifts.service";
import { lockSchedule } from "../shifts/schedule-lock";
import { listSiteChanges } from "./site-changes";
import { toSite } from "./sites.mapper";
import {
  countFutureSiteShifts,
  findVisibleSite,
  findVisibleSitePage,
  insertSite,
  lockVisibleSite,
  updateSiteRow,
} from "./sites.repository";

export async function listSites(
  context: RequestContext,
  query: SiteQuery,
): Promise<CountedPage<Site>> {
  const { actor } = context;
  requireRole(actor, MEMBER_ROLES);

  const cleanerId = actor.role === "cleaner" ? actor.memberId : query.cleanerId;
  // A cleaner still needs the instructions of a site that was archived during their shift.
  const defaultArchived = cleanerId === undefined ? false : undefined;
  const page = await findVisibleSitePage(context, {
    ...query,
    cleanerId,
    archived: query.archived ?? defaultArchived,
  });
  return mapCountedPage(page, (row) => toSite(row, actor));
}

export async function getSite(
  context: RequestContext,
  siteId: string,
): Promise<Site> {
  const { transaction, actor } = context;
  requireRole(actor, MEMBER_ROLES);

  const row = requireRecord(
    await findVisibleSite(context, siteId),
    "site",
    siteId,
  );
  if (actor.role === "cleaner") {
    return toSite(row, actor);
  }
  return {
    ...toSite(row, actor),
    futureShiftCount: await countFutureSiteShifts(context, siteId),
    ...selectFinanceFields(actor, {
      priceHistory: await listRates(transaction, "sitePrice", siteId),
    }),
  };
}

export async function createSite(
  context: RequestContext,
  input: CreateSiteInput,
): Promise<Site> {
  const { transaction, actor, now } = context;
  requireRole(actor, MANAGING_ROLES);
  const priceChange = readRateChange(context, "sitePrice", input);

  await lockKey(transaction, input.id);
  if (await findVisibleSite(context, input.id)) {
    return getSite(context, input.id);
  }

  requireRecord(
    await lockClient(transaction, input.clientId),
    "client",
    input.clientId,
  );
  await insertSite(transaction, {
    id: input.id,
    clientId: input.clientId,
    name: input.name,
    address: input.address,
    lat: input.lat,
    lng: input.lng,
    geofenceMeters: input.geofenceMeters ?? DEFAULT_GEOFENCE_METERS,
    instructions: input.instructions,
    accessNotes: input.accessNotes,
    checklist: input.checklist,
    createdAt: now,
  });
  if (input.photoIds) {
    await replaceSitePhotos(context, input.id, input.photoIds);
  }
  await recordActivityEvent(context, {
    action: "site.created",
    entityId: input.id,
    details: { name: input.name },
  });
  if (priceChange) {
    await applyRateChange(context, input, priceChange);
  }
  return getSite(context, input.id);
}

export async function updateSite(
  context: RequestContext,
  siteId: string,
  input: UpdateSiteInput,
): Promise<Site> {
  const { transaction, actor } = context;
  requireRole(actor, MANAGING_ROLES);
  const priceChange = readRateChange(context, "sitePrice", input);

  if (input.clientId !== undefined) {
    await lockSchedule(context);
  }
  const site = requireRecord(
    await lockVisibleSite(context, siteId),
    "site",
    siteId,
  );
  const clientId = input.clientId ?? site.clientId;
  if (clientId !== site.clientId) {
    requireRecord(await lockClient(transaction, clientId), "client", clientId);
    await moveUnstartedShiftsToClient(context, siteId, clientId);
  }
  if (input.checklist) {
    await archiveSiteChecklist(context, siteId, input.checklist);
  }
  if (input.photoIds) {
    await replaceSitePhotos(context, siteId, input.photoIds);
  }
  await updateSiteRow(transaction, siteId, {
    clientId,
    name: input.name,
    address: input.address,
    lat: input.lat,
    lng: input.lng,
    geofenceMeters: input.geofenceMeters,
    instructions: input.instructions,
    accessNotes: input.accessNotes,
    checklist: input.checklist,
  });

  const updatedSite = requireRecord(
    await findVisibleSite(context, siteId),
    "site",
    siteId,
  );
  await recordChanges(
    context,
    "site.updated",
    updatedSite,
    listSiteChanges(site, updatedSite),
  );
  if (priceChange) {
    await applyRateChange(context, updatedSite, priceChange);
  }
  return getSite(context, siteId);
}
