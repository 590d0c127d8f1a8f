import { toInterval, toLocalDate } from "@tidyshift/domain/rules/calendar";
import {
  addSeconds,
  DAY_SECONDS,
  getLatestInstant,
  getSecondsBetween,
} from "@tidyshift/domain/rules/instants";
import {
  findFreeDelaySeconds,
  getOverlapSeconds,
  listOverlaps,
  type Assignment,
  type Overlap,
} from "@tidyshift/domain/rules/overlap";
import type { ShiftOverlapDetails } from "@tidyshift/domain/schemas/shifts";
import type { Transaction } from "../../db/database";
import { ApiError, requireRecord } from "../../http/api-error";
import type { CompanyContext } from "../../http/context";
import { findMember } from "../members/members.repository";
import { listActiveAssignments } from "./assignments.repository";
import type { PlannedShift } from "./planned-shift";
import { findShift } from "./shifts.repository";

const FREE_TIME_SEARCH_SECONDS = DAY_SECONDS;

function toAssignments({
  id,
  cleanerIds,
  start,
  end,
}: PlannedShift): Assignment[] {
  return cleanerIds.map((memberId) => ({ shiftId: id, memberId, start, end }));
}

/** Lists the other shifts of the cleaners of `shifts`, far enough ahead to search for a free time. */
async function listOtherAssignments(
  transaction: Transaction,
  shifts: PlannedShift[],
  earliestStart: Date,
): Promise<Assignment[]> {
  const shiftIds = new Set(shifts.map(({ id }) => id));
  const memberIds = new Set(shifts.flatMap(({ cleanerIds }) => cleanerIds));
  const latestEnd = shifts.reduce(
    (latest, { end }) => getLatestInstant(latest, end),
    earliestStart,
  );
  const assignments = await listActiveAssignments(transaction, [...memberIds], {
    start: earliestStart,
    end: addSeconds(latestEnd, FREE_TIME_SEARCH_SECONDS),
  });
  return assignments.filter(({ shiftId }) => !shiftIds.has(shiftId));
}

function getSecondsUntilMidnight(instant: Date, timezone: string): number {
  const date = toLocalDate(instant, timezone);
  const day = toInterval({ from: date, to: date }, timezone);
  return getSecondsBetween(instant, day.end);
}

async function getOverlapNames(
  transaction: Transaction,
  { other }: Overlap,
  unsavedShifts: PlannedShift[],
): Promise<{ memberName: string; siteName: string }> {
  const member = await findMember(transaction, other.memberId);
  const shift =
    unsavedShifts.find(({ id }) => id === other.shiftId) ??
    (await findShift(transaction, other.shiftId));
  return {
    memberName: requireRecord(member, "member", other.memberId).name,
    siteName: requireRecord(shift, "shift", other.shiftId).site.name,
  };
}

/** Checks `shifts`, which must be sorted by start and not canceled, against each other and the saved schedule. */
export async function requireNoOverlap(
  { transaction, company }: CompanyContext,
  shifts: PlannedShift[],
): Promise<void> {
  const [firstShift] = shifts;
  if (firstShift === undefined) {
    return;
  }
  const requested = shifts.flatMap(toAssignments);
  const existing = await listOtherAssignments(
    transaction,
    shifts,
    firstShift.start,
  );
  const overlaps = listOverlaps(requested, existing);
  const [firstOverlap] = overlaps;
  if (firstOverlap === undefined) {
    return;
  }

  // A series that moved past midnight would fall on other weekdays.
  const limitSeconds =
    shifts.length === 1
      ? FREE_TIME_SEARCH_SECONDS
      : getSecondsUntilMidnight(firstShift.start, company.timezone);
  const delaySeconds = findFreeDelaySeconds(requested, existing, limitSeconds);
  const conflicts = overlaps.map((overlap) => overlap.requested);
  const details: ShiftOverlapDetails = {
    ...(await getOverlapNames(transaction, firstOverlap, shifts)),
    memberId: firstOverlap.other.memberId,
    shiftId: firstOverlap.other.shiftId,
    start: firstOverlap.other.start.toISOString(),
    end: firstOverlap.other.end.toISOString(),
    overlapSeconds: Math.ceil(getOverlapSeconds(firstOverlap)),
    memberIds: [...new Set(conflicts.map(({ memberId }) => memberId))],
    conflictCount: new Set(conflicts.map(({ shiftId }) => shiftId)).size,
    shiftCount: shifts.length,
    nextFreeTime:
      delaySeconds === null
        ? null
        : {
            start: addSeconds(firstShift.start, delaySeconds).toISOString(),
            end: addSeconds(firstShift.end, delaySeconds).toISOString(),
          },
  };
  throw new ApiError(
    "shift_overlap",
    `${details.memberName} already has shift ${details.shiftId} from ${details.start} to ${details.end}`,
    details,
  );
}
