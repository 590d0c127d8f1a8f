import type { CompanyContext } from "../../http/context";
import { lockMembers } from "../members/members.repository";
import type { ShiftChange } from "./planned-shift";
import { requireSchedulableSites } from "./shift-validation";

/** True if the change moves a missed shift to the future. */
function isRescheduling({ before, after }: ShiftChange, now: Date): boolean {
  return (
    before !== null && !before.isStarted && before.end <= now && after.end > now
  );
}

/**
 * Archiving, a change of client and deactivation skip the shifts that are over. A missed shift that moves to the
 * future therefore needs an unarchived site, takes that site's current client and loses its deactivated cleaners.
 */
export async function refreshRescheduledShifts(
  { transaction, now }: CompanyContext,
  changes: ShiftChange[],
): Promise<ShiftChange[]> {
  const shifts = changes
    .filter((change) => isRescheduling(change, now))
    .map(({ after }) => after);
  if (shifts.length === 0) {
    return changes;
  }

  const getSite = await requireSchedulableSites(
    transaction,
    shifts.map(({ site }) => site.id),
  );
  const members = await lockMembers(
    transaction,
    shifts.flatMap(({ cleanerIds }) => cleanerIds),
  );
  const activeMemberIds = members
    .filter(({ deactivatedAt }) => deactivatedAt === null)
    .map(({ id }) => id);

  return changes.map((change) => {
    if (!isRescheduling(change, now)) {
      return change;
    }
    const { before, after } = change;
    const site = getSite(after.site.id);
    const cleanerIds = after.cleanerIds.filter((id) =>
      activeMemberIds.includes(id),
    );
    return { before, after: { ...after, site, cleanerIds } };
  });
}
