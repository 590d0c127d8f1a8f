import { toInterval } from "@tidyshift/domain/rules/calendar";
import {
  MAX_CLOSURE_SHIFTS,
  type ApplyClosureInput,
  type Closure,
  type ClosureCounts,
} from "@tidyshift/domain/schemas/closures";
import { ApiError, createValidationError } from "../../../http/api-error";
import { MANAGING_ROLES, requireRole } from "../../../http/authorization";
import type { RequestContext } from "../../../http/context";
import { cancelShifts } from "../../shifts/cancel-shifts.service";
import { lockPlannedShifts, lockSchedule } from "../../shifts/schedule-lock";
import { requireSchedulableSites } from "../../shifts/shift-validation";
import { countClosureShifts, type ClosureFilter } from "./closures.repository";

function toFilter(closure: Closure, timezone: string): ClosureFilter {
  return {
    siteIds: closure.siteIds ?? undefined,
    startingIn: toInterval(closure, timezone),
  };
}

export async function previewClosure(
  { transaction, company, actor }: RequestContext,
  closure: Closure,
): Promise<ClosureCounts> {
  requireRole(actor, MANAGING_ROLES);

  const siteIds = closure.siteIds ?? [];
  const requireKnownSite = await requireSchedulableSites(transaction, siteIds);
  siteIds.forEach(requireKnownSite);

  const counts = await countClosureShifts(
    transaction,
    toFilter(closure, company.timezone),
  );
  if (counts.shiftCount + counts.startedCount > MAX_CLOSURE_SHIFTS) {
    throw createValidationError([
      {
        field: "to",
        message: `must give a range with at most ${MAX_CLOSURE_SHIFTS} shifts at these sites`,
      },
    ]);
  }
  return counts;
}

export async function applyClosure(
  context: RequestContext,
  { expectedShiftCount, ...closure }: ApplyClosureInput,
): Promise<ClosureCounts> {
  requireRole(context.actor, MANAGING_ROLES);

  await lockSchedule(context);
  const { shiftCount, startedCount } = await previewClosure(context, closure);
  if (expectedShiftCount !== undefined && expectedShiftCount !== shiftCount) {
    throw new ApiError(
      "schedule_changed",
      `expectedShiftCount is ${expectedShiftCount}, but the closure now cancels ${shiftCount} shifts`,
    );
  }

  const shifts = await lockPlannedShifts(
    context,
    toFilter(closure, context.company.timezone),
  );
  const canceledShifts = await cancelShifts(context, shifts, "single");
  return { shiftCount: canceledShifts.length, startedCount };
}
