import type {
  SubstitutionChoice,
  SubstitutionProposal,
  SubstitutionSource,
} from "@tidyshift/domain/schemas/substitutions";
import { MANAGING_ROLES, requireRole } from "../../../http/authorization";
import type { RequestContext } from "../../../http/context";
import { calculateRevision, toProposalItem } from "./proposal.mapper";
import { searchSubstitutes } from "./substitute-search.service";
import { getVacancyBatch } from "./vacancies.service";
import { getVacantShifts } from "./vacant-shifts.service";

export async function getProposal(
  context: RequestContext,
  source: SubstitutionSource,
  choices: SubstitutionChoice[] = [],
): Promise<SubstitutionProposal> {
  requireRole(context.actor, MANAGING_ROLES);

  const { replacedMember, absence, shifts } = await getVacantShifts(
    context,
    source,
  );
  const batch = await getVacancyBatch(context, source, shifts);
  const substitutions = await searchSubstitutes(context, batch, choices);

  return {
    replacedMemberName: replacedMember?.name ?? null,
    absence: absence ?? null,
    items: substitutions.map((substitution) =>
      toProposalItem(substitution, replacedMember?.id),
    ),
    remainingCount:
      shifts.length -
      batch.vacancies.flatMap(({ plannedShifts }) => plannedShifts).length,
    revision: calculateRevision(substitutions),
  };
}
