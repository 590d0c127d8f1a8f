import type { FieldChange } from "@tidyshift/domain/schemas/activity-details";
import { listChanges } from "../activity/activity-events.service";
import type { SiteRow } from "./sites.repository";

const LOGGED_FIELDS = [
  "name",
  "address",
  "pin",
  "geofenceMeters",
  "instructions",
  "photos",
  "accessNotes",
  "checklist",
] as const;

interface LoggedSite extends SiteRow {
  pin: string;
  photos: string[];
}

function toLoggedSite(site: SiteRow): LoggedSite {
  return { ...site, pin: [site.lat, site.lng].join(), photos: site.photoIds };
}

export function listSiteChanges(
  before: SiteRow,
  after: SiteRow,
): FieldChange[] {
  const changes = listChanges(
    toLoggedSite(before),
    toLoggedSite(after),
    LOGGED_FIELDS,
  );
  // Compared by id, because two clients may have the same name.
  if (before.clientId !== after.clientId) {
    changes.push({
      field: "client",
      before: before.clientName,
      after: after.clientName,
    });
  }
  return changes;
}
