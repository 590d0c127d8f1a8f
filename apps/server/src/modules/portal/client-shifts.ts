import { sql, type Expression, type SqlBool } from "kysely";

/** Builds a condition that is true if the row named `shift` is for the row named `client`, at any site or at `siteId`. */
export function isClientShift(
  siteId?: string | Expression<unknown>,
): Expression<SqlBool> {
  // coalesce hides the client from the planner, which would otherwise expect one row and sort the site's whole history.
  return siteId === undefined
    ? sql`shift.client_id = client.id`
    : sql`(shift.site_id = ${siteId} AND coalesce(shift.client_id = client.id, false))`;
}
