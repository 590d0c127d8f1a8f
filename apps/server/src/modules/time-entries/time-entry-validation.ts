import {
  findEntryTimesIssue,
  type EntryTimes,
} from "@tidyshift/domain/rules/entry-times";
import type { EntryOverlapDetails } from "@tidyshift/domain/schemas/attendance";
import type { Transaction } from "../../db/database";
import { ApiError, createFieldError } from "../../http/api-error";
import {
  findOverlappingEntry,
  type EntryInterval,
} from "./attendance.repository";

export function requireValidEntryTimes(entry: EntryTimes, now: Date): void {
  const issue = findEntryTimesIssue(entry, now);
  if (issue) {
    throw createFieldError(issue.field, issue.rule);
  }
}

export async function requireNoOverlappingEntry(
  transaction: Transaction,
  entry: EntryInterval,
): Promise<void> {
  const otherEntry = await findOverlappingEntry(transaction, entry);
  if (otherEntry === undefined) {
    return;
  }
  const details: EntryOverlapDetails = {
    timeEntryId: otherEntry.id,
    memberName: otherEntry.memberName,
    siteName: otherEntry.shift.site.name,
    clockInAt: otherEntry.clockInAt.toISOString(),
    clockOutAt: otherEntry.clockOutAt?.toISOString() ?? null,
  };
  throw new ApiError(
    "entry_overlap",
    `The times overlap time entry ${details.timeEntryId} of the same member, which starts at ${details.clockInAt}`,
    details,
  );
}
