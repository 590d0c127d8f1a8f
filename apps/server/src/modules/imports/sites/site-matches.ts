import type { ExistingSite } from "./site-import.repository";

/** An archived site matches a name only if no other site does. */
export function preferUnarchived(sites: ExistingSite[]): ExistingSite[] {
  const unarchivedSites = sites.filter(({ archived }) => !archived);
  return unarchivedSites.length > 0 ? unarchivedSites : sites.slice(0, 1);
}
