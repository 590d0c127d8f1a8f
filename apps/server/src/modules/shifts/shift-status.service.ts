import {
  getEarliestInstant,
  sumCoveredSeconds,
} from "@tidyshift/domain/rules/instants";
import { deriveShiftState } from "@tidyshift/domain/rules/shift-status";
import type { ShiftStatus } from "@tidyshift/domain/schemas/shifts";
import type { CompanyContext } from "../../http/context";
import { findClient } from "../clients/clients.repository";
import { queueNotifications } from "../notifications/notification-queue";
import {
  listAcceptedShiftEntries,
  type ShiftEntryRow,
} from "../time-entries/time-entries.repository";
import { updateShiftRow, type ShiftRow } from "./shifts.repository";

/** An automatic end time is an estimate, so the client is not told about it until a manager has reviewed it. */
function hasConfirmedEnd({
  clockOutSource,
  reviewedAt,
}: ShiftEntryRow): boolean {
  return clockOutSource !== "auto_close" || reviewedAt !== null;
}

function joinFinishNotes(entries: ShiftEntryRow[]): string | null {
  return (
    entries.flatMap(({ finishNote }) => finishNote ?? []).join("\n\n") || null
  );
}

async function queueFinishNotice(
  context: CompanyContext,
  shift: ShiftRow,
  entries: ShiftEntryRow[],
  completedAt: Date,
): Promise<void> {
  const client = await findClient(context.transaction, shift.clientId);
  if (!client?.portalEnabled) {
    return;
  }

  const intervals = entries.map(({ clockInAt, clockOutAt }) => ({
    start: clockInAt,
    end: clockOutAt ?? completedAt,
  }));
  const firstNamesByMemberId = new Map(
    entries.map(({ memberId, firstName }) => [memberId, firstName]),
  );
  await queueNotifications(context, [{ type: "client", id: client.id }], {
    kind: "cleaning_finished",
    payload: {
      shiftId: shift.id,
      siteName: shift.site.name,
      siteAddress: shift.site.address,
      arrivedAt: getEarliestInstant(
        ...intervals.map(({ start }) => start),
      ).toISOString(),
      finishedAt: completedAt.toISOString(),
      durationSeconds: sumCoveredSeconds(intervals),
      cleanerFirstNames: [...firstNamesByMemberId.values()],
    },
  });
}

/**
 * Stores the status that follows from the shift's time entries, and queues the finish notice on the
 * first confirmed completion. `shift` must have been locked with `lockShifts` in this transaction.
 */
export async function recomputeShiftStatus(
  context: CompanyContext,
  shift: ShiftRow,
): Promise<ShiftStatus> {
  const { transaction, now } = context;
  const entries = await listAcceptedShiftEntries(transaction, shift.id);
  const { status, completedAt } = deriveShiftState(
    { end: shift.endAt, isCanceled: shift.isCanceled },
    entries,
    now,
  );
  const isFirstConfirmedCompletion =
    completedAt !== null &&
    shift.finishConfirmedAt === null &&
    entries.every(hasConfirmedEnd);

  await updateShiftRow(transaction, shift.id, {
    status,
    completedAt,
    finishNote: joinFinishNotes(entries),
    finishConfirmedAt: isFirstConfirmedCompletion ? now : undefined,
  });
  if (isFirstConfirmedCompletion) {
    await queueFinishNotice(context, shift, entries, completedAt);
  }
  return status;
}
