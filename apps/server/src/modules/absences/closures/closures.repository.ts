import {
  MAX_CLOSURE_SHIFTS,
  type ClosureCounts,
} from "@tidyshift/domain/schemas/closures";
import type { Interval } from "@tidyshift/domain/rules/instants";
import { sql } from "kysely";
import { isAnyOf } from "../../../db/conditions";
import type { Transaction } from "../../../db/database";
import { isStarted, isStartingIn } from "../../shifts/shift-conditions";

export interface ClosureFilter {
  siteIds?: string[];
  startingIn: Interval;
}

/** Stops counting once the two counts together exceed MAX_CLOSURE_SHIFTS. */
export function countClosureShifts(
  transaction: Transaction,
  { siteIds, startingIn }: ClosureFilter,
): Promise<ClosureCounts> {
  let shifts = transaction
    .selectFrom("shift")
    .select(isStarted().as("isStarted"))
    .where(isStartingIn("shift", startingIn))
    .where("isCanceled", "=", false)
    .limit(MAX_CLOSURE_SHIFTS + 1);
  if (siteIds !== undefined) {
    shifts = shifts.where(isAnyOf("siteId", siteIds));
  }
  return transaction
    .selectFrom(shifts.as("affected"))
    .select([
      sql<number>`count(*) FILTER (WHERE NOT is_started)::int`.as("shiftCount"),
      sql<number>`count(*) FILTER (WHERE is_started)::int`.as("startedCount"),
    ])
    .executeTakeFirstOrThrow();
}
