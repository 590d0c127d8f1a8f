import { addSeconds, DAY_SECONDS } from "@tidyshift/domain/rules/instants";
import { sql, type Expression, type SqlBool } from "kysely";
import type { RequestContext } from "../../http/context";
import { selectAssignedSiteIds } from "../shifts/assignments.repository";

const CLEANER_ACCESS_AFTER_SHIFT_SECONDS = DAY_SECONDS;

/**
 * Builds a condition on `site` that is true if the actor may read its instructions, photos and access notes.
 * A cleaner may only while they have an upcoming or recently ended shift there.
 */
export function isSiteVisible({
  transaction,
  actor,
  now,
}: RequestContext): Expression<SqlBool> {
  if (actor.role !== "cleaner") {
    return sql.lit(actor.role !== "client");
  }
  const endingAfter = addSeconds(now, -CLEANER_ACCESS_AFTER_SHIFT_SECONDS);
  return sql`site.id IN ${selectAssignedSiteIds(transaction, actor.memberId, endingAfter)}`;
}
