// Decides whose schedules to read. Reading everyone's is too slow in a large company.
import { calculateDistanceMeters } from "@tidyshift/domain/rules/geofence";
import type { Vacancy } from "@tidyshift/domain/rules/substitute-candidates";
import { proposeSubstitutions } from "@tidyshift/domain/rules/substitution";
import type { Coordinates } from "@tidyshift/domain/schemas/fields";
import type { SubstitutionChoice } from "@tidyshift/domain/schemas/substitutions";
import type { CompanyContext } from "../../../http/context";
import { listCandidates, type PlannedSubstitution } from "./proposal.mapper";
import {
  listAssigneeIds,
  listPinnedSites,
  type PinnedSite,
} from "./shortlist.repository";
import {
  getRelevantInterval,
  getWorkedSiteIdsByMemberId,
  listStaff,
} from "./staff.repository";
import type { PlannedVacancy, VacancyBatch } from "./vacancies.service";

/** How many nearby sites each successive shortlist draws on, shared among the vacancies' sites. */
const NEARBY_SITE_BUDGETS = [100, 400];

interface Neighborhood {
  siteIds: string[];
  /** No other site is nearer than this. */
  radiusMeters: number;
}

interface Shortlist {
  memberIds: string[];
  neighborhoodsBySiteId: Map<string, Neighborhood>;
}

function findNeighborhood(
  center: Coordinates,
  sites: PinnedSite[],
  siteCount: number,
): Neighborhood {
  const nearestSites = sites
    .map((site) => ({
      id: site.id,
      meters: calculateDistanceMeters(center, site),
    }))
    .sort((first, second) => first.meters - second.meters)
    .slice(0, siteCount);
  return {
    siteIds: nearestSites.map(({ id }) => id),
    radiusMeters: Math.floor(nearestSites.at(-1)?.meters ?? 0),
  };
}

/** Finds the members who have worked at the vacancies' sites or have a shift near one. A small company needs no shortlist. */
async function findShortlist(
  context: CompanyContext,
  vacancies: Vacancy[],
  siteBudget: number,
): Promise<Shortlist | undefined> {
  const sites = await listPinnedSites(context.transaction);
  if (vacancies.length === 0 || sites.length <= siteBudget) {
    return undefined;
  }

  const siteIds = new Set(vacancies.map(({ siteId }) => siteId));
  const siteCount = Math.ceil(siteBudget / siteIds.size);
  const neighborhoodsBySiteId = new Map(
    sites
      .filter(({ id }) => siteIds.has(id))
      .map((site) => [site.id, findNeighborhood(site, sites, siteCount)]),
  );
  const nearbyMemberIds = await listAssigneeIds(
    context.transaction,
    [...neighborhoodsBySiteId.values()].flatMap(
      (neighborhood) => neighborhood.siteIds,
    ),
    getRelevantInterval(vacancies),
  );
  const workedSiteIds = await getWorkedSiteIdsByMemberId(context, vacancies);
  return {
    memberIds: [...nearbyMemberIds, ...workedSiteIds.keys()],
    neighborhoodsBySiteId,
  };
}

/** True if nobody outside the shortlist ranks above the substitute. */
function isConclusive(
  { vacancy, substitute }: PlannedSubstitution,
  { neighborhoodsBySiteId }: Shortlist,
  choices: SubstitutionChoice[],
): boolean {
  const choice = choices.find(({ shiftId }) => shiftId === vacancy.shiftId);
  if (choice?.substituteId === (substitute?.member.id ?? null)) {
    return true;
  }
  if (!substitute?.isWithinLimit) {
    return false;
  }
  const radiusMeters =
    neighborhoodsBySiteId.get(vacancy.siteId)?.radiusMeters ?? 0;
  return (
    substitute.hasWorkedAtSite ||
    (substitute.distanceMeters ?? Infinity) < radiusMeters
  );
}

async function searchShortlistFirst(
  context: CompanyContext,
  vacancies: PlannedVacancy[],
  choices: SubstitutionChoice[],
): Promise<PlannedSubstitution[]> {
  const chosenIds = choices.flatMap(({ substituteId }) => substituteId ?? []);
  for (const siteBudget of NEARBY_SITE_BUDGETS) {
    const shortlist = await findShortlist(context, vacancies, siteBudget);
    if (shortlist === undefined) {
      break;
    }
    const staff = await listStaff(context, vacancies, [
      ...shortlist.memberIds,
      ...chosenIds,
    ]);
    const substitutions = proposeSubstitutions(vacancies, staff, choices);
    if (
      substitutions.every(
        (item) =>
          isConclusive(item, shortlist, choices) &&
          item.alternatives.length > 0,
      )
    ) {
      return substitutions;
    }
  }
  return proposeSubstitutions(
    vacancies,
    await listStaff(context, vacancies),
    choices,
  );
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
  const substitutions = await searchShortlistFirst(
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
