// Reading every member's schedule is too slow in a large company, so the search starts with the likeliest substitutes.
import { calculateDistanceMeters } from "@tidyshift/domain/rules/geofence";
import type { Vacancy } from "@tidyshift/domain/rules/substitute-candidates";
import { proposeSubstitutions } from "@tidyshift/domain/rules/substitution";
import type { SubstitutionChoice } from "@tidyshift/domain/schemas/substitutions";
import type { Transaction } from "../../../db/database";
import type { CompanyContext } from "../../../http/context";
import type { PlannedSubstitution } from "./proposal.mapper";
import {
  listFreeMemberIds,
  listFreeNearbyMembers,
  listPinnedSites,
  type PinnedSite,
} from "./shortlist.repository";
import {
  getWorkedSiteIdsByMemberId,
  listStaff,
  type NamedStaffMember,
} from "./staff.repository";
import type { PlannedVacancy } from "./vacancies.service";

const NEARBY_SITE_COUNT = 200;
/** How many nearby members each round looks for, per vacancy that is still inconclusive. Later rounds take every free member. */
const MEMBER_LIMITS = [5, 20];

interface NearbySite {
  id: string;
  distanceMeters: number;
}

/** Nearest first. */
type NearbySitesBySiteId = Map<string, NearbySite[]>;

interface Neighborhood {
  vacancy: Vacancy;
  memberIds: string[];
  /** No other free member works nearer than this that day. Infinity if there is no other. */
  radiusMeters: number;
}

function listNearestSites(
  center: PinnedSite,
  sites: PinnedSite[],
): NearbySite[] {
  return sites
    .map((site) => ({
      id: site.id,
      distanceMeters: Math.round(calculateDistanceMeters(center, site)),
    }))
    .sort((first, second) => first.distanceMeters - second.distanceMeters)
    .slice(0, NEARBY_SITE_COUNT);
}

async function getNearbySites(
  transaction: Transaction,
  vacancies: Vacancy[],
): Promise<NearbySitesBySiteId> {
  const sites = await listPinnedSites(transaction);
  const vacantSiteIds = new Set(vacancies.map(({ siteId }) => siteId));
  return new Map(
    sites
      .filter(({ id }) => vacantSiteIds.has(id))
      .map((site) => [site.id, listNearestSites(site, sites)]),
  );
}

async function listNeighborhoods(
  transaction: Transaction,
  vacancies: Vacancy[],
  nearbySites: NearbySitesBySiteId,
  memberLimit: number | undefined,
): Promise<Neighborhood[]> {
  if (memberLimit === undefined) {
    const memberIds = await listFreeMemberIds(transaction, vacancies);
    return vacancies.map((vacancy) => ({
      vacancy,
      memberIds,
      radiusMeters: Infinity,
    }));
  }

  const searches = vacancies.map((vacancy) => {
    const sites = nearbySites.get(vacancy.siteId) ?? [];
    return { vacancy, sites, siteIds: sites.map(({ id }) => id) };
  });
  const allMembers = await listFreeNearbyMembers(
    transaction,
    searches,
    memberLimit,
  );
  return searches.map(({ vacancy, sites }) => {
    const members = allMembers.filter(
      ({ shiftId }) => shiftId === vacancy.shiftId,
    );
    const lastSearchedSite =
      members.length < memberLimit
        ? sites.at(-1)
        : sites.findLast(({ id }) =>
            members.some(({ siteId }) => siteId === id),
          );
    return {
      vacancy,
      memberIds: members.map(({ memberId }) => memberId),
      radiusMeters: lastSearchedSite?.distanceMeters ?? 0,
    };
  });
}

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
        MEMBER_LIMITS[roundIndex],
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
