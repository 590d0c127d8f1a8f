import { toCoordinates } from "@tidyshift/domain/rules/geofence";
import type { Coordinates } from "@tidyshift/domain/schemas/fields";
import { isAnyOf } from "../../../db/conditions";
import type { Transaction } from "../../../db/database";
import type { CompanyContext } from "../../../http/context";
import { isEndingAfter } from "../../shifts/shift-conditions";

/** The shifts that are not over and that the member was taken off at `unassignedAt`. */
export async function listVacatedShiftIds(
  { transaction, now }: CompanyContext,
  memberId: string,
  unassignedAt: Date,
): Promise<string[]> {
  const assignments = await transaction
    .selectFrom("shiftAssignment")
    .select("shiftId")
    .where("memberId", "=", memberId)
    .where("unassignedAt", "=", unassignedAt)
    .where(isEndingAfter("shiftAssignment", now))
    .execute();
  return assignments.map(({ shiftId }) => shiftId);
}

export async function getPositionsBySiteId(
  transaction: Transaction,
  siteIds: string[],
): Promise<Map<string, Coordinates | null>> {
  const sites = await transaction
    .selectFrom("site")
    .select(["id", "lat", "lng"])
    .where(isAnyOf("id", siteIds))
    .execute();
  return new Map(sites.map((site) => [site.id, toCoordinates(site)]));
}
