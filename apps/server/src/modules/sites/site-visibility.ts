import { addSeconds, DAY_SECONDS } from "@tidyshift/domain/rules/instants";
import { sql, type Expression, type SqlBool } from "kysely";
import type { RequestContext } from "../../http/context";
import { selectAssignedSiteIds } from "../shifts/assignments.repository";

export const CLEANER_ACCESS_AFTER_SHIFT_SECONDS = DAY_SECONDS;

/** Builds a condition on `site` that is true if the member has an upcoming or recently ended shift there. */
export function isSiteAssignedTo(
  { transaction, now }: RequestContext,
  memberId: string,
): Expression<SqlBool> {
  const endingAfter = addSeconds(now, -CLEANER_ACCESS_AFTER_SHIFT_SECONDS);
  // ARRAY reads the member's shifts once. With IN, the planner may read them again for every site.
  return sql`site.id = ANY(ARRAY${selectAssignedSiteIds(transaction, memberId, endingAfter)})`;
}

/** Builds a condition on `site` that is true if the actor may read its instructions, photos and access notes. */
export function isSiteVisible(context: RequestContext): Expression<SqlBool> {
  const { actor } = context;
  return actor.role === "cleaner"
    ? isSiteAssignedTo(context, actor.memberId)
    : sql.lit(actor.role !== "client");
}
