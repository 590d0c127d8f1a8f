import { resolveEventTime } from "@tidyshift/domain/rules/event-time";
import {
  getEarliestInstant,
  getLatestInstant,
} from "@tidyshift/domain/rules/instants";
import { MEMBER_ROLES } from "@tidyshift/domain/schemas/members";
import type {
  ChecklistEventInput,
  ProofOfService,
} from "@tidyshift/domain/schemas/proof-of-service";
import { ApiError } from "../../http/api-error";
import { requireActiveAt, requireRole } from "../../http/authorization";
import type { RequestContext } from "../../http/context";
import { lockAssignedShift } from "./shift-locks";
import { recordProofOfServiceActivity } from "./proof-of-service-activity";
import {
  findLastChecklistEventTime,
  hasChecklistLabel,
  insertChecklistEvent,
} from "./checklists.repository";
import { toProofOfService } from "./proof-of-service-columns";
import { getProofOfServiceRow } from "./proof-of-service.repository";

/** Between teammates, the event that occurred last decides an item's state, whichever arrives first. */
export async function recordChecklistEvent(
  context: RequestContext,
  shiftId: string,
  input: ChecklistEventInput,
): Promise<ProofOfService> {
  const { transaction, actor, now } = context;
  requireRole(actor, MEMBER_ROLES);
  const eventTime = resolveEventTime(input, now);
  requireActiveAt(context, eventTime);

  const shift = await lockAssignedShift(transaction, shiftId, actor.memberId);
  if (!(await hasChecklistLabel(transaction, shift.siteId, input.label))) {
    throw new ApiError(
      "not_found",
      `label is not on any checklist of site ${shift.siteId}`,
    );
  }

  // A phone sends its events in order, so a wrong device clock must not put one before its predecessor.
  const item = { shiftId, memberId: actor.memberId, label: input.label };
  const previousEventAt = await findLastChecklistEventTime(transaction, item);
  const occurredAt = getEarliestInstant(eventTime.at, now);
  const isNewEvent = await insertChecklistEvent(transaction, {
    ...item,
    id: input.id,
    isDone: input.isDone,
    occurredAt: getLatestInstant(occurredAt, previousEventAt ?? occurredAt),
  });
  if (isNewEvent) {
    await recordProofOfServiceActivity(
      context,
      "shift.checklist_updated",
      shift,
    );
  }
  return toProofOfService(await getProofOfServiceRow(transaction, shiftId));
}
