import type { Site } from "@tidyshift/domain/schemas/sites";
import type { SiteRow } from "./sites.repository";

export function toSite(row: SiteRow): Site {
  return {
    id: row.id,
    clientId: row.clientId,
    name: row.name,
    address: row.address,
    lat: row.lat,
    lng: row.lng,
    geofenceMeters: row.geofenceMeters,
    instructions: row.instructions,
    accessNotes: row.accessNotes,
    archived: row.archived,
  };
}
