import type { FieldChange } from "@tidyshift/domain/schemas/activity-details";
import { listChanges } from "../activity/activity-events.service";
import type { SiteRow } from "./sites.repository";

interface LoggedSite extends SiteRow {
  client: string;
  pin: string;
  photos: string[];
}

function toLoggedSite(site: SiteRow): LoggedSite {
  return {
    ...site,
    client: site.clientName,
    pin: [site.lat, site.lng].join(),
    photos: site.photoIds,
  };
}

export function listSiteChanges(
  before: SiteRow,
  after: SiteRow,
): FieldChange[] {
  return listChanges(toLoggedSite(before), toLoggedSite(after), [
    "name",
    "client",
    "address",
    "pin",
    "geofenceMeters",
    "instructions",
    "photos",
    "accessNotes",
    "checklist",
  ]);
}
