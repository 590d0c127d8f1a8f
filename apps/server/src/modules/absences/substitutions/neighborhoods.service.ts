import { calculateDistanceMeters } from "@tidyshift/domain/rules/geofence";
import type { Vacancy } from "@tidyshift/domain/rules/substitute-candidates";
import type { Transaction } from "../../../db/database";
import {
  listFreeMemberIds,
  listFreeNearbyMembers,
  listPinnedSites,
  type PinnedSite,
} from "./shortlist.repository";

interface SearchLimits {
  siteCount: number;
  memberCount: number;
}

const FIRST_ROUND_LIMITS: SearchLimits = { siteCount: 40, memberCount: 5 };
const SECOND_ROUND_LIMITS: SearchLimits = { siteCount: 200, memberCount: 10 };
/** Reading this many members is faster than searching sites for the nearest of them. */
const MAX_FREE_MEMBERS_WITHOUT_SEARCH = 80;

interface NearbySite {
  id: string;
  distanceMeters: number;
}

/** All sites with a pin, nearest first. */
type NearbySitesBySiteId = Map<string, NearbySite[]>;

export interface Neighborhood {
  vacancy: Vacancy;
  memberIds: string[];
  /** No other free member has a neighbouring shift nearer than this. Infinity if there is no other. */
  radiusMeters: number;
}

function sortByDistance(center: PinnedSite, sites: PinnedSite[]): NearbySite[] {
  return sites
    .map((site) => ({
      id: site.id,
      distanceMeters: Math.round(calculateDistanceMeters(center, site)),
    }))
    .sort((first, second) => first.distanceMeters - second.distanceMeters);
}

export async function getNearbySites(
  transaction: Transaction,
  vacancies: Vacancy[],
): Promise<NearbySitesBySiteId> {
  const sites = await listPinnedSites(transaction);
  const vacantSiteIds = new Set(vacancies.map(({ siteId }) => siteId));
  return new Map(
    sites
      .filter(({ id }) => vacantSiteIds.has(id))
      .map((site) => [site.id, sortByDistance(site, sites)]),
  );
}

async function searchNearbySites(
  transaction: Transaction,
  vacancies: Vacancy[],
  nearbySites: NearbySitesBySiteId,
  { siteCount, memberCount }: SearchLimits,
): Promise<Neighborhood[]> {
  const searches = vacancies.map((vacancy) => {
    const sites = nearbySites.get(vacancy.siteId) ?? [];
    const siteIds = sites.slice(0, siteCount).map(({ id }) => id);
    return { vacancy, sites, siteIds };
  });
  const allMembers = await listFreeNearbyMembers(
    transaction,
    searches,
    memberCount,
  );
  return searches.map(({ vacancy, sites, siteIds }) => {
    const members = allMembers.filter(
      ({ shiftId }) => shiftId === vacancy.shiftId,
    );
    const searchedSiteCount =
      members.length < memberCount
        ? siteIds.length
        : Math.max(...members.map(({ siteId }) => siteIds.indexOf(siteId))) + 1;
    const nextSite = sites[searchedSiteCount] ?? sites.at(-1);
    return {
      vacancy,
      memberIds: members.map(({ memberId }) => memberId),
      radiusMeters: nextSite?.distanceMeters ?? 0,
    };
  });
}

/** Each round finds more of the members who are free for `vacancies`, and the third finds all of them. */
export async function listNeighborhoods(
  transaction: Transaction,
  vacancies: Vacancy[],
  nearbySites: NearbySitesBySiteId,
  roundIndex: number,
): Promise<Neighborhood[]> {
  if (roundIndex === 0) {
    return searchNearbySites(
      transaction,
      vacancies,
      nearbySites,
      FIRST_ROUND_LIMITS,
    );
  }

  const completeNeighborhoods: Neighborhood[] = [];
  const searchedVacancies: Vacancy[] = [];
  for (const vacancy of vacancies) {
    const memberIds = await listFreeMemberIds(transaction, vacancy);
    if (
      roundIndex === 1 &&
      memberIds.length > MAX_FREE_MEMBERS_WITHOUT_SEARCH
    ) {
      searchedVacancies.push(vacancy);
    } else {
      completeNeighborhoods.push({
        vacancy,
        memberIds,
        radiusMeters: Infinity,
      });
    }
  }
  return completeNeighborhoods.concat(
    await searchNearbySites(
      transaction,
      searchedVacancies,
      nearbySites,
      SECOND_ROUND_LIMITS,
    ),
  );
}
