import { deriveShiftState } from "@tidyshift/domain/rules/shift-status";
import { summarizeVisit } from "@tidyshift/domain/rules/visit-summary";
import type { ShiftStatus } from "@tidyshift/domain/schemas/shifts";
import type { CompanyContext } from "../../http/context";
import { findClient } from "../clients/clients.repository";
import { queueNotifications } from "../notifications/notification-queue";
import { listOptedInManagers } from "../notifications/preferences.repository";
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
  const recipients = await listOptedInManagers(
    context.transaction,
    "cleaning_finished",
  );
  if (client?.portalEnabled) {
    recipients.push({ type: "client", id: client.id });
  }

  await queueNotifications(context, recipients, {
    kind: "cleaning_finished",
    payload: {
      shiftId: shift.id,
      siteName: shift.site.name,
      siteAddress: shift.site.address,
      ...summarizeVisit(entries, completedAt),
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
