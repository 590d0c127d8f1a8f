import { toLocalDate } from "@tidyshift/domain/rules/calendar";
import type { CountedPage } from "@tidyshift/domain/schemas/pagination";
import type { SiteQuery } from "@tidyshift/domain/schemas/sites";
import {
  sql,
  type Insertable,
  type Selectable,
  type SelectQueryBuilder,
  type Updateable,
} from "kysely";
import type { Transaction } from "../../db/database";
import { fetchCountedPage, sortByName } from "../../db/pagination";
import type { DB, Site } from "../../db/schema.generated";
import { matchSearchText } from "../../db/search";
import type { RequestContext } from "../../http/context";
import { selectPhotoIds } from "../photos/photos.repository";
import { selectRateOn } from "../rates/rates.repository";
import { isEndingAfter, isStarted } from "../shifts/shift-conditions";
import { isSiteAssignedTo, isSiteVisible } from "./site-visibility";

export interface SiteRow extends Selectable<Site> {
  clientName: string;
  photoIds: string[];
  /** Today's price. */
  pricePerVisit: string | null;
}

function selectVisibleSites(
  context: RequestContext,
): SelectQueryBuilder<DB, "site" | "client", SiteRow> {
  const today = toLocalDate(context.now, context.company.timezone);
  return context.transaction
    .selectFrom("site")
    .innerJoin("client", "client.id", "site.clientId")
    .selectAll("site")
    .select([
      "client.name as clientName",
      selectPhotoIds("siteId", "site.id").as("photoIds"),
      selectRateOn("sitePrice", "site.id", today).as("pricePerVisit"),
    ])
    .where(isSiteVisible(context));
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
  query: SiteQuery,
): Promise<CountedPage<SiteRow>> {
  let matchingSites = selectVisibleSites(context).where(
    matchSearchText(
      ["site.sortName", "site.searchAddress", "client.sortName"],
      query.search,
    ),
  );
  if (query.archived !== undefined) {
    matchingSites = matchingSites.where("site.archived", "=", query.archived);
  }
  if (query.needsPin !== undefined) {
    matchingSites = matchingSites.where(
      "site.lat",
      query.needsPin ? "is" : "is not",
      null,
    );
  }
  if (query.clientId !== undefined) {
    matchingSites = matchingSites.where("site.clientId", "=", query.clientId);
  }
  if (query.cleanerId !== undefined) {
    matchingSites = matchingSites.where(
      isSiteAssignedTo(context, query.cleanerId),
    );
  }
  return fetchCountedPage(matchingSites, sortByName("site"), query);
}

/** Counts the shifts that archiving the site would cancel. */
export async function countFutureSiteShifts(
  { transaction, now }: RequestContext,
  siteId: string,
): Promise<number> {
  const { shiftCount } = await transaction
    .selectFrom("shift")
    .select(sql<number>`count(*)::integer`.as("shiftCount"))
    .where("siteId", "=", siteId)
    .where("isCanceled", "=", false)
    .where(isEndingAfter("shift", now))
    .where((builder) => builder.not(isStarted()))
    .executeTakeFirstOrThrow();
  return shiftCount;
}

/** The lock is its own statement, so that the joined columns reflect the transaction that held it before. */
export async function lockVisibleSite(
  context: RequestContext,
  siteId: string,
): Promise<SiteRow | undefined> {
  await context.transaction
    .selectFrom("site")
    .select("id")
    .where("id", "=", siteId)
    .forNoKeyUpdate()
    .execute();
  return findVisibleSite(context, siteId);
}

export async function insertSite(
  transaction: Transaction,
  site: Insertable<Site>,
): Promise<void> {
  await transaction.insertInto("site").values(site).execute();
}

export async function updateSiteRow(
  transaction: Transaction,
  siteId: string,
  changes: Updateable<Site>,
): Promise<void> {
  await transaction
    .updateTable("site")
    .set(changes)
    .where("id", "=", siteId)
    .execute();
}
