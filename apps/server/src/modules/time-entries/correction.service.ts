import { isDeepStrictEqual } from "node:util";
import { clipBreaks } from "@tidyshift/domain/rules/breaks";
import {
  getSecondsBetween,
  truncateToSeconds,
} from "@tidyshift/domain/rules/instants";
import type {
  CorrectTimeEntryInput,
  TimeEntryDetail,
} from "@tidyshift/domain/schemas/attendance";
import type { TimeEntryBreak } from "@tidyshift/domain/schemas/time-entries";
import { MANAGING_ROLES, requireRole } from "../../http/authorization";
import type { RequestContext } from "../../http/context";
import { recomputeShiftStatus } from "../shifts/shift-status.service";
import {
  toTimeEntrySnapshot,
  type CorrectableFields,
} from "./attendance.mapper";
import { getTimeEntry } from "./attendance.service";
import { inferBreakEnd, replaceBreaks } from "./breaks.repository";
import { markEntryReviewed } from "./review.service";
import {
  updateTimeEntryRow,
  type TimeEntryRow,
} from "./time-entries.repository";
import { recordTimeEntryChange } from "./time-entry-history";
import { lockTimeEntry } from "./time-entry-lock";
import {
  requireNoOverlappingEntry,
  requireValidEntryTimes,
} from "./time-entry-validation";

function normalizeBreaks(breaks: TimeEntryBreak[]): TimeEntryBreak[] {
  return breaks
    .map(({ id, startAt, endAt }) => ({
      id,
      startAt: truncateToSeconds(startAt).toISOString(),
      endAt: endAt && truncateToSeconds(endAt).toISOString(),
    }))
    .sort((first, second) => getSecondsBetween(second.startAt, first.startAt));
}

/** Returns the stored breaks within the new times. One that ended with the entry does not grow with it. */
function retainBreaks(
  timeEntry: TimeEntryRow,
  newTimes: Pick<CorrectableFields, "clockInAt" | "clockOutAt">,
): TimeEntryBreak[] {
  const { clockOutAt } = timeEntry;
  const breaks = timeEntry.breaks.map(({ id, startAt, endAt }) => {
    const endedWithEntry =
      endAt === null && clockOutAt !== null && new Date(startAt) <= clockOutAt;
    return {
      id,
      startAt,
      endAt: endedWithEntry ? clockOutAt.toISOString() : endAt,
    };
  });
  return clipBreaks({ ...newTimes, breaks });
}

function applyCorrection(
  timeEntry: TimeEntryRow,
  input: CorrectTimeEntryInput,
): CorrectableFields {
  const clockInAt = input.clockInAt
    ? truncateToSeconds(input.clockInAt)
    : timeEntry.clockInAt;
  const clockOutAt = input.clockOutAt
    ? truncateToSeconds(input.clockOutAt)
    : timeEntry.clockOutAt;
  return {
    status: input.status ?? timeEntry.status,
    clockInAt,
    clockOutAt,
    breaks: input.breaks
      ? normalizeBreaks(input.breaks)
      : retainBreaks(timeEntry, { clockInAt, clockOutAt }),
  };
}

/** An entry can be voided whatever times the phone gave it. */
function isVoidOnly({
  status,
  clockInAt,
  clockOutAt,
  breaks,
}: CorrectTimeEntryInput): boolean {
  return status === "voided" && !clockInAt && !clockOutAt && !breaks;
}

async function correctBreaks(
  { transaction, now }: RequestContext,
  timeEntry: TimeEntryRow,
  corrected: CorrectableFields,
): Promise<void> {
  const retainedBreaks = retainBreaks(timeEntry, corrected);
  if (!isDeepStrictEqual(corrected.breaks, retainedBreaks)) {
    await replaceBreaks(transaction, timeEntry.id, corrected.breaks);
    await updateTimeEntryRow(transaction, timeEntry.id, {
      breaksCorrectedAt: now,
    });
  } else if (timeEntry.clockOutAt !== null) {
    await inferBreakEnd(transaction, timeEntry.id, timeEntry.clockOutAt);
  }
}

/** Corrects, approves or voids an entry. Each also counts as its review. */
export async function correctTimeEntry(
  context: RequestContext,
  timeEntryId: string,
  input: CorrectTimeEntryInput,
): Promise<TimeEntryDetail> {
  const { transaction, actor, now } = context;
  requireRole(actor, MANAGING_ROLES);

  const lockedEntry = await lockTimeEntry(transaction, timeEntryId);
  const { timeEntry, shift } = lockedEntry;
  const corrected = applyCorrection(timeEntry, input);
  if (!isVoidOnly(input)) {
    requireValidEntryTimes(corrected, now);
  }
  const before = toTimeEntrySnapshot(timeEntry);
  const after = toTimeEntrySnapshot(corrected);
  if (isDeepStrictEqual(before, after)) {
    await markEntryReviewed(context, lockedEntry, input.editReason);
    return getTimeEntry(context, timeEntryId);
  }
  if (corrected.status === "accepted") {
    await requireNoOverlappingEntry(transaction, {
      ...timeEntry,
      ...corrected,
    });
  }

  await correctBreaks(context, timeEntry, corrected);
  const correctedEntry = await updateTimeEntryRow(transaction, timeEntryId, {
    status: corrected.status,
    clockInAt: corrected.clockInAt,
    ...(after.clockOutAt !== before.clockOutAt && {
      clockOutAt: corrected.clockOutAt,
      clockOutSource: "manager",
      proposedClockOutAt: null,
    }),
    breakSeconds: after.breakSeconds,
    editedBy: actor.memberId,
    editReason: input.editReason,
    reviewedAt: now,
  });
  await recordTimeEntryChange(
    context,
    { ...lockedEntry, timeEntry: correctedEntry },
    { before, changedBy: actor.memberId, reason: input.editReason },
  );
  await recomputeShiftStatus(context, shift);
  return getTimeEntry(context, timeEntryId);
}
