import { proposeSubstitutions } from "@tidyshift/domain/rules/substitution";
import type { SubstitutionChoice } from "@tidyshift/domain/schemas/substitutions";
import type { CompanyContext } from "../../../http/context";
import { listCandidates, type PlannedSubstitution } from "./proposal.mapper";
import { countActiveMembers } from "./shortlist.repository";
import { proposeFromShortlist } from "./shortlist.service";
import { listStaff } from "./staff.repository";
import type { PlannedVacancy, VacancyBatch } from "./vacancies.service";

const MAX_MEMBERS_WITHOUT_SHORTLIST = 100;

async function searchWithinHorizon(
  context: CompanyContext,
  vacancies: PlannedVacancy[],
  choices: SubstitutionChoice[],
): Promise<PlannedSubstitution[]> {
  const memberCount = await countActiveMembers(context.transaction);
  if (memberCount > MAX_MEMBERS_WITHOUT_SHORTLIST) {
    return proposeFromShortlist(context, vacancies, choices);
  }
  const staff = await listStaff(context, vacancies);
  return proposeSubstitutions(vacancies, staff, choices);
}

function truncateVacancy(
  vacancy: PlannedVacancy,
  horizon: Date,
): PlannedVacancy {
  const [firstShift, ...laterShifts] = vacancy.shifts;
  return {
    ...vacancy,
    shifts: [
      firstShift,
      ...laterShifts.filter(({ start }) => start < horizon.getTime()),
    ],
  };
}

/** A series can run for two years. Beyond the horizon, only the best candidates up to the horizon are checked. */
export async function searchSubstitutes(
  context: CompanyContext,
  { vacancies, horizon }: VacancyBatch,
  choices: SubstitutionChoice[],
): Promise<PlannedSubstitution[]> {
  const shifts = vacancies.flatMap(({ plannedShifts }) => plannedShifts);
  const substitutions = await searchWithinHorizon(
    context,
    vacancies.map((vacancy) => truncateVacancy(vacancy, horizon)),
    choices,
  );
  if (shifts.every(({ start }) => start < horizon)) {
    return substitutions;
  }

  const candidateIds = substitutions
    .flatMap(listCandidates)
    .map(({ member }) => member.id);
  return proposeSubstitutions(
    vacancies,
    await listStaff(context, vacancies, candidateIds),
    choices,
  );
}
