import type { SiteSummary } from "@tidyshift/domain/schemas/sites";
import { sql, type RawBuilder } from "kysely";
import type { RequestContext } from "../../http/context";
import { selectPhotoIds } from "../photos/photos.repository";
import { isSiteVisible } from "./site-visibility";

/**
 * Builds a subquery for the summary of the site whose id is in `siteIdColumn`.
 * `thumbnailPhotoId` is null unless `viewer` is given and may read the site's photos.
 */
export function selectSiteSummary(
  siteIdColumn: string,
  viewer?: RequestContext,
): RawBuilder<SiteSummary> {
  const canReadPhotos = viewer ? isSiteVisible(viewer) : sql.lit(false);
  return sql`(
    SELECT json_build_object(
      'id', site.id, 'name', site.name, 'address', site.address,
      'lat', site.lat, 'lng', site.lng, 'geofenceMeters', site.geofence_meters,
      'thumbnailPhotoId', CASE WHEN ${canReadPhotos} THEN (${selectPhotoIds("siteId", "site.id")})[1] END
    )
    FROM site WHERE site.id = ${sql.ref(siteIdColumn)}
  )`;
}
