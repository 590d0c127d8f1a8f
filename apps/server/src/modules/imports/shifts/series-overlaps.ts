import { groupBy } from "@tidyshift/domain/rules/aggregates";
import { toLocalDate } from "@tidyshift/domain/rules/calendar";
import {
  getEarliestInstant,
  getLatestInstant,
  type Interval,
} from "@tidyshift/domain/rules/instants";
import { setImmediate } from "node:timers/promises";
import type { RequestContext } from "../../../http/context";
import { listActiveAssignments } from "../../shifts/assignments.repository";
import type { RowReader } from "../file/row-reader";
import { listExistingMembers } from "../members/member-import.repository";
import type { SeriesPlan } from "./series-plan";

interface PlannedAssignment extends Interval {
  memberId: string;
  /** Undefined for a saved shift that the import does not change. */
  row?: RowReader;
}

function listPlannedAssignments({
  input: { row },
  changes,
}: SeriesPlan): PlannedAssignment[] {
  return changes.flatMap(({ after: { cleanerIds, start, end, isCanceled } }) =>
    isCanceled
      ? []
      : cleanerIds.map((memberId) => ({ memberId, start, end, row })),
  );
}

async function listUnchangedAssignments(
  { transaction, now }: RequestContext,
  plans: SeriesPlan[],
  planned: PlannedAssignment[],
): Promise<PlannedAssignment[]> {
  const changedShiftIds = new Set(
    plans.flatMap(({ changes }) =>
      changes.flatMap(({ before }) => before?.id ?? []),
    ),
  );
  const assignments = await listActiveAssignments(
    transaction,
    [...new Set(planned.map(({ memberId }) => memberId))],
    {
      start: planned.reduce(
        (earliest, { start }) => getEarliestInstant(earliest, start),
        now,
      ),
      end: planned.reduce(
        (latest, { end }) => getLatestInstant(latest, end),
        now,
      ),
    },
  );
  return assignments.filter(({ shiftId }) => !changedShiftIds.has(shiftId));
}

/** Compares each assignment only with the earlier one that ends last: listing all pairs is quadratic in a faulty file. */
function reportMemberOverlaps(
  assignments: PlannedAssignment[],
  memberName: string,
  timezone: string,
): void {
  let latest: PlannedAssignment | undefined;
  for (const current of assignments.sort(
    (first, second) => first.start.getTime() - second.start.getTime(),
  )) {
    if (latest && current.start < latest.end) {
      const [row, otherRow] = [current.row, latest.row].filter(Boolean);
      if (row?.errors.length === 0) {
        row.reportError("cleaners", "shift_overlap", {
          value: memberName,
          otherRow: otherRow?.rowNumber,
          date: toLocalDate(current.start, timezone),
        });
      }
    }
    if (!latest || current.end > latest.end) {
      latest = current;
    }
  }
}

/** Reports each row's first overlap with another row or with the saved schedule. */
export async function reportOverlaps(
  context: RequestContext,
  plans: SeriesPlan[],
): Promise<void> {
  const planned = plans.flatMap(listPlannedAssignments);
  const unchanged = await listUnchangedAssignments(context, plans, planned);
  const assignmentsByMemberId = groupBy(
    [...unchanged, ...planned],
    ({ memberId }) => memberId,
  );

  for (const { id, name } of await listExistingMembers(context)) {
    reportMemberOverlaps(
      assignmentsByMemberId.get(id) ?? [],
      name,
      context.company.timezone,
    );
    await setImmediate();
  }
}
