import type { Site } from "@tidyshift/domain/schemas/sites";
import { selectFinanceFields } from "../../http/authorization";
import type { Actor } from "../../http/context";
import type { SiteRow } from "./sites.repository";

export function toSite(row: SiteRow, actor: Actor): Site {
  return {
    id: row.id,
    clientId: row.clientId,
    clientName: row.clientName,
    name: row.name,
    address: row.address,
    lat: row.lat,
    lng: row.lng,
    geofenceMeters: row.geofenceMeters,
    instructions: row.instructions,
    accessNotes: row.accessNotes,
    checklist: row.checklist,
    photoIds: row.photoIds,
    thumbnailPhotoId: row.photoIds[0] ?? null,
    archived: row.archived,
    ...selectFinanceFields(actor, { pricePerVisit: row.pricePerVisit }),
  };
}
