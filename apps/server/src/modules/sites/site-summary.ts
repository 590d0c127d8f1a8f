import type { SiteSummary } from "@tidyshift/domain/schemas/sites";
import { sql, type RawBuilder } from "kysely";

/** Builds a subquery for the summary of the site whose id is in `siteIdColumn`. */
export function selectSiteSummary(
  siteIdColumn: string,
): RawBuilder<SiteSummary> {
  return sql`(
    SELECT json_build_object(
      'id', site.id, 'name', site.name, 'address', site.address,
      'lat', site.lat, 'lng', site.lng, 'geofenceMeters', site.geofence_meters
    )
    FROM site WHERE site.id = ${sql.ref(siteIdColumn)}
  )`;
}
