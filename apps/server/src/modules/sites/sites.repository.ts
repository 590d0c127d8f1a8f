import { addSeconds, DAY_SECONDS } from "@tidyshift/domain/rules/instants";
import type { Page, SearchQuery } from "@tidyshift/domain/schemas/pagination";
import type { Insertable, Selectable, SelectQueryBuilder } from "kysely";
import type { Transaction } from "../../db/database";
import { fetchPage, sortByName } from "../../db/pagination";
import type { DB, Site } from "../../db/schema.generated";
import { matchSearchText } from "../../db/search";
import type { RequestContext } from "../../http/context";
import { selectAssignedSiteIds } from "../shifts/assignments.repository";

const CLEANER_ACCESS_AFTER_SHIFT_SECONDS = DAY_SECONDS;

export type SiteRow = Selectable<Site>;

/** A cleaner sees a site only while they have an upcoming or recently ended shift there. */
function selectVisibleSites({
  transaction,
  actor,
  now,
}: RequestContext): SelectQueryBuilder<DB, "site", SiteRow> {
  const sites = transaction.selectFrom("site").selectAll("site");
  if (actor.role !== "cleaner") {
    return sites;
  }
  const endingAfter = addSeconds(now, -CLEANER_ACCESS_AFTER_SHIFT_SECONDS);
  return sites.where(
    "site.id",
    "in",
    selectAssignedSiteIds(transaction, actor.memberId, endingAfter),
  );
}

export function findVisibleSite(
  context: RequestContext,
  siteId: string,
): Promise<SiteRow | undefined> {
  return selectVisibleSites(context)
    .where("site.id", "=", siteId)
    .executeTakeFirst();
}

export function findVisibleSitePage(
  context: RequestContext,
  query: SearchQuery,
): Promise<Page<SiteRow>> {
  const matchingSites = selectVisibleSites(context).where(
    matchSearchText(["site.sortName", "site.searchAddress"], query.search),
  );
  return fetchPage(matchingSites, sortByName("site"), query);
}

export function insertSite(
  transaction: Transaction,
  site: Insertable<Site>,
): Promise<SiteRow> {
  return transaction
    .insertInto("site")
    .values(site)
    .returningAll()
    .executeTakeFirstOrThrow();
}
