import { createHash } from "node:crypto";
import { getIsoWeekday } from "@tidyshift/domain/rules/calendar";
import { sumCoveredSeconds } from "@tidyshift/domain/rules/instants";
import type { Candidate } from "@tidyshift/domain/rules/substitute-candidates";
import type { Substitution } from "@tidyshift/domain/rules/substitution";
import type {
  ProposalItem,
  SubstituteCandidate,
} from "@tidyshift/domain/schemas/substitutions";
import type { PlannedShift } from "../../shifts/planned-shift";
import type { NamedStaffMember } from "./staff.repository";
import type { PlannedVacancy } from "./vacancies.service";

export type PlannedSubstitution = Substitution<
  NamedStaffMember,
  PlannedVacancy
>;

function toSubstituteCandidate(
  candidate: Candidate<NamedStaffMember>,
): SubstituteCandidate {
  const { member, previousShift, nextShift } = candidate;
  return {
    memberId: member.id,
    name: member.name,
    firstName: member.firstName,
    hasJoined: member.hasJoined,
    isWithinLimit: candidate.isWithinLimit,
    hasWorkedAtSite: candidate.hasWorkedAtSite,
    distanceMeters: candidate.distanceMeters,
    weekSeconds: candidate.weekSeconds,
    weeklyLimitSeconds: member.weeklyLimitSeconds,
    freeFrom: previousShift ? new Date(previousShift.end).toISOString() : null,
    freeUntil: nextShift ? new Date(nextShift.start).toISOString() : null,
  };
}

function toSeries(shifts: PlannedShift[]): ProposalItem["series"] {
  const dates = shifts.flatMap(({ occurrenceDate }) => occurrenceDate ?? []);
  const lastDate = dates.at(-1);
  if (shifts.length === 1 || lastDate === undefined) {
    return null;
  }
  return { weekdays: [...new Set(dates.map(getIsoWeekday))].sort(), lastDate };
}

export function listCandidates({
  substitute,
  alternatives,
}: Substitution<NamedStaffMember>): Candidate<NamedStaffMember>[] {
  return substitute ? [substitute, ...alternatives] : alternatives;
}

export function toProposalItem(
  substitution: PlannedSubstitution,
  replacedMemberId: string | undefined,
): ProposalItem {
  const shifts = substitution.vacancy.plannedShifts;
  const [{ id, site, start, end, cleanerIds }] = shifts;
  return {
    shiftId: id,
    siteName: site.name,
    start: start.toISOString(),
    end: end.toISOString(),
    shiftCount: shifts.length,
    plannedSeconds: Math.round(sumCoveredSeconds(shifts)),
    series: toSeries(shifts),
    hasTeammates: cleanerIds.some((memberId) => memberId !== replacedMemberId),
    isStarted: shifts.some(({ isStarted }) => isStarted),
    substituteId: substitution.substitute?.member.id ?? null,
    lacksTravelTime: substitution.lacksTravelTime,
    candidates: listCandidates(substitution).map(toSubstituteCandidate),
  };
}

/** A digest of what a manager approves: the shifts, their substitutes and the warnings about those. */
export function calculateRevision(
  substitutions: PlannedSubstitution[],
): string {
  const approvedFacts = substitutions.map(
    ({ vacancy, substitute, lacksTravelTime }) => [
      vacancy.plannedShifts.map(({ id, site, start, end, cleanerIds }) => [
        id,
        site.id,
        start,
        end,
        [...cleanerIds].sort(),
      ]),
      substitute?.member.id,
      substitute?.isWithinLimit,
      lacksTravelTime,
    ],
  );
  return createHash("sha256")
    .update(JSON.stringify(approvedFacts))
    .digest("base64url");
}
