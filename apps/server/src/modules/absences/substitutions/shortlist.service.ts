// Reading every member's schedule is too slow in a large company, so the search starts with the likeliest substitutes.
import { proposeSubstitutions } from "@tidyshift/domain/rules/substitution";
import type { SubstitutionChoice } from "@tidyshift/domain/schemas/substitutions";
import type { CompanyContext } from "../../../http/context";
import {
  getNearbySites,
  listNeighborhoods,
  type Neighborhood,
} from "./neighborhoods.service";
import type { PlannedSubstitution } from "./proposal.mapper";
import {
  getWorkedSiteIdsByMemberId,
  listStaff,
  type NamedStaffMember,
} from "./staff.repository";
import type { PlannedVacancy } from "./vacancies.service";

/** True if the caller has decided the vacancy, or nobody outside the shortlist can rank above its substitute. */
function isConclusive(
  { vacancy, substitute }: PlannedSubstitution,
  neighborhoods: Neighborhood[],
  choices: SubstitutionChoice[],
): boolean {
  const choice = choices.find(({ shiftId }) => shiftId === vacancy.shiftId);
  if (choice?.substituteId === (substitute?.member.id ?? null)) {
    return true;
  }
  const radiusMeters =
    neighborhoods.findLast((neighborhood) => neighborhood.vacancy === vacancy)
      ?.radiusMeters ?? 0;
  if (radiusMeters === Infinity) {
    return true;
  }
  if (!substitute?.isWithinLimit) {
    return false;
  }
  const distanceMeters = substitute.distanceMeters ?? Infinity;
  return substitute.hasWorkedAtSite || distanceMeters < radiusMeters;
}

/**
 * Proposes from the chosen members, those who have worked at the sites and the nearest free ones.
 * Widens the search for each vacancy for which someone else might be the better substitute.
 */
export async function proposeFromShortlist(
  context: CompanyContext,
  vacancies: PlannedVacancy[],
  choices: SubstitutionChoice[],
): Promise<PlannedSubstitution[]> {
  const nearbySites = await getNearbySites(context.transaction, vacancies);
  const workedSiteIds = await getWorkedSiteIdsByMemberId(context, vacancies);
  const neighborhoods: Neighborhood[] = [];
  const staff: NamedStaffMember[] = [];
  let inconclusiveVacancies = vacancies;

  for (let roundIndex = 0; ; roundIndex += 1) {
    neighborhoods.push(
      ...(await listNeighborhoods(
        context.transaction,
        inconclusiveVacancies,
        nearbySites,
        roundIndex,
      )),
    );
    const loadedIds = new Set(staff.map(({ id }) => id));
    const newMemberIds = [
      ...choices.flatMap(({ substituteId }) => substituteId ?? []),
      ...workedSiteIds.keys(),
      ...neighborhoods.flatMap(({ memberIds }) => memberIds),
    ].filter((id) => !loadedIds.has(id));
    staff.push(
      ...(await listStaff(context, vacancies, newMemberIds, workedSiteIds)),
    );

    const substitutions = proposeSubstitutions(vacancies, staff, choices);
    inconclusiveVacancies = substitutions
      .filter(
        (substitution) => !isConclusive(substitution, neighborhoods, choices),
      )
      .map(({ vacancy }) => vacancy);
    if (inconclusiveVacancies.length === 0) {
      return substitutions;
    }
  }
}
