import type {
  ProposalItem,
  SubstituteCandidate,
} from "@tidyshift/domain/schemas/substitutions";

export function countShifts(items: ProposalItem[]): number {
  return items.reduce((sum, { shiftCount }) => sum + shiftCount, 0);
}

export function findSubstitute({
  candidates,
  substituteId,
}: ProposalItem): SubstituteCandidate | undefined {
  return candidates.find(({ memberId }) => memberId === substituteId);
}

/** Each person once, in the order of their first shift. */
export function listSubstitutes(items: ProposalItem[]): SubstituteCandidate[] {
  const substitutes = items.flatMap((item) => findSubstitute(item) ?? []);
  return [
    ...new Map(
      substitutes.map((substitute) => [substitute.memberId, substitute]),
    ).values(),
  ];
}
