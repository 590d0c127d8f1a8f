import type { Interval } from "@tidyshift/domain/rules/instants";
import type { Coordinates } from "@tidyshift/domain/schemas/fields";
import { sql, type NotNull } from "kysely";
import { isAnyOf } from "../../../db/conditions";
import type { Transaction } from "../../../db/database";
import { isOverlapping } from "../../shifts/shift-conditions";

export interface PinnedSite extends Coordinates {
  id: string;
}

export function listPinnedSites(
  transaction: Transaction,
): Promise<PinnedSite[]> {
  return transaction
    .selectFrom("site")
    .select(["id", "lat", "lng"])
    .where("lat", "is not", null)
    .$narrowType<{ lat: NotNull; lng: NotNull }>()
    .execute();
}

export async function listAssigneeIds(
  transaction: Transaction,
  siteIds: string[],
  interval: Interval,
): Promise<string[]> {
  // With a join instead of the subquery, the planner scans every assignment.
  const { rows } = await sql<{ memberId: string }>`
    SELECT DISTINCT unnest(ARRAY(
      SELECT member_id FROM shift_assignment WHERE shift_id = shift.id AND unassigned_at IS NULL
    )) AS member_id
    FROM shift
    WHERE ${isAnyOf("shift.siteId", siteIds)} AND ${isOverlapping("shift", interval)}
  `.execute(transaction);
  return rows.map(({ memberId }) => memberId);
}
