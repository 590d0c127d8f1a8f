import { groupBy } from "@tidyshift/domain/rules/aggregates";
import type { CompanyContext } from "../../http/context";
import { queueIndividualNotifications } from "../notifications/notification-queue";
import type {
  NotificationMessage,
  ShiftChangedPayload,
} from "../notifications/notification-types";
import { isMove, type PlannedShift, type ShiftChange } from "./planned-shift";

/** What a change means for one member. */
interface Effect {
  memberId: string;
  type: "assigned" | ShiftChangedPayload["change"];
  shift: PlannedShift;
}

type Effects = [Effect, ...Effect[]];

function isExpectedAt(shift: PlannedShift, memberId: string): boolean {
  return !shift.isCanceled && shift.cleanerIds.includes(memberId);
}

function findEffect(change: ShiftChange, memberId: string): Effect | null {
  const { before, after } = change;
  const wasExpected = before !== null && isExpectedAt(before, memberId);
  if (!isExpectedAt(after, memberId)) {
    const type = after.isCanceled ? "canceled" : "unassigned";
    return wasExpected ? { memberId, type, shift: before } : null;
  }
  if (!wasExpected) {
    const type = before?.isCanceled ? "restored" : "assigned";
    return { memberId, type, shift: after };
  }
  return isMove(change) ? { memberId, type: "updated", shift: after } : null;
}

function listEffects(change: ShiftChange): Effect[] {
  const previousIds = change.before?.cleanerIds ?? [];
  const memberIds = new Set([...previousIds, ...change.after.cleanerIds]);
  return [...memberIds].flatMap(
    (memberId) => findEffect(change, memberId) ?? [],
  );
}

function toMessage(
  { type, shift }: Effect,
  shiftCount: number,
): NotificationMessage {
  const payload = {
    shiftId: shift.id,
    siteName: shift.site.name,
    start: shift.start.toISOString(),
    end: shift.end.toISOString(),
    shiftCount,
  };
  return type === "assigned"
    ? { kind: "shift_assigned", payload }
    : { kind: "shift_changed", payload: { ...payload, change: type } };
}

/** Effects of several types, as after a change of weekdays, are an update of the shifts that the member now has. */
function summarizeEffects(effects: Effects): NotificationMessage {
  const [firstEffect] = effects;
  const currentEffects = effects.filter(
    ({ type }) => type !== "canceled" && type !== "unassigned",
  );
  const [firstCurrentEffect] = currentEffects;
  const isMixed = effects.some(({ type }) => type !== firstEffect.type);
  return isMixed && firstCurrentEffect
    ? toMessage(
        { ...firstCurrentEffect, type: "updated" },
        currentEffects.length,
      )
    : toMessage(firstEffect, effects.length);
}

/** Queues one notice per affected member other than the actor. `changes` must be sorted by start. */
export async function queueShiftNotices(
  context: CompanyContext,
  changes: ShiftChange[],
): Promise<void> {
  const { actor, now } = context;
  const upcomingChanges = changes.filter(
    ({ before, after }) =>
      after.end > now || (before !== null && before.end > now),
  );
  // After a move between the past and the future, an added or removed member may have had only the past times.
  const upcomingEffects = upcomingChanges
    .flatMap(listEffects)
    .filter(({ type, shift }) => type === "updated" || shift.end > now);
  const effectsByMemberId = groupBy(
    upcomingEffects,
    ({ memberId }) => memberId,
  );
  if (actor !== null && actor.role !== "client") {
    effectsByMemberId.delete(actor.memberId);
  }
  await queueIndividualNotifications(
    context,
    Array.from(effectsByMemberId, ([id, effects]) => ({
      recipient: { type: "member", id },
      message: summarizeEffects(effects),
    })),
  );
}
