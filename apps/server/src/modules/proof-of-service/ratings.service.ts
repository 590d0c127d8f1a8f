import type {
  RateVisitInput,
  ShiftRating,
} from "@tidyshift/domain/schemas/proof-of-service";
import { createNotFoundError } from "../../http/api-error";
import { MANAGING_ROLES, requireRole } from "../../http/authorization";
import type { RequestContext } from "../../http/context";
import { lockShift } from "./shift-locks";
import { recordProofOfServiceActivity } from "./proof-of-service-activity";
import { toShiftRating } from "./proof-of-service-columns";
import {
  getProofOfServiceRow,
  markRatingAcknowledged,
  upsertRating,
} from "./proof-of-service.repository";

/** Replaces the visit's earlier rating, if any. */
export async function rateVisit(
  context: RequestContext,
  shiftId: string,
  { stars, comment = "" }: RateVisitInput,
): Promise<void> {
  const { transaction, actor, now } = context;
  requireRole(actor, ["client"]);

  const shift = await lockShift(transaction, shiftId);
  if (
    shift.status !== "completed" ||
    !actor.clientIds.includes(shift.clientId)
  ) {
    throw createNotFoundError("shift", shiftId);
  }
  const { rating } = await getProofOfServiceRow(transaction, shiftId);
  if (rating?.stars === stars && rating.comment === comment) {
    return;
  }

  await upsertRating(transaction, shiftId, { stars, comment, ratedAt: now });
  // A contact of several clients acts here for the client of this visit.
  await recordProofOfServiceActivity(
    { ...context, actor: { ...actor, clientIds: [shift.clientId] } },
    "shift.rated",
    shift,
  );
}

export async function acknowledgeRating(
  context: RequestContext,
  shiftId: string,
): Promise<ShiftRating> {
  const { transaction, actor, now } = context;
  requireRole(actor, MANAGING_ROLES);

  const shift = await lockShift(transaction, shiftId);
  const rating = toShiftRating(
    await getProofOfServiceRow(transaction, shiftId),
  );
  if (rating === null) {
    throw createNotFoundError("rated shift", shiftId);
  }
  if (rating.acknowledgedAt !== null) {
    return rating;
  }

  await markRatingAcknowledged(transaction, shiftId, now);
  await recordProofOfServiceActivity(
    context,
    "shift.rating_acknowledged",
    shift,
  );
  return { ...rating, acknowledgedAt: now.toISOString() };
}
