import { MAX_SHIFT_HOURS } from "@tidyshift/domain/limits";
import { addSeconds, HOUR_SECONDS } from "@tidyshift/domain/rules/instants";
import type { Page, SearchQuery } from "@tidyshift/domain/schemas/pagination";
import type {
  PlannedVisit,
  PortalSite,
} from "@tidyshift/domain/schemas/portal";
import type { SiteSummary } from "@tidyshift/domain/schemas/sites";
import { sql, type Expression, type RawBuilder, type SqlBool } from "kysely";
import { fetchPage, sortByName } from "../../db/pagination";
import { matchSearchText } from "../../db/search";
import type { CompanyContext } from "../../http/context";
import { selectSiteSummary } from "../sites/site-summary";
import { isClientShift } from "./client-shifts";

/** Its instants are in PostgreSQL's JSON format. */
export interface PortalSiteRow extends Pick<
  PortalSite,
  "clientId" | "clientName" | "nextVisit" | "lastVisit"
> {
  summary: SiteSummary;
}

/** Builds a subquery for the first shift that matches `condition` and is running or still ahead. */
function selectNextVisit(
  condition: Expression<SqlBool>,
  now: Date,
): RawBuilder<PlannedVisit | null> {
  // Bounds the index scan. An entry can outlast its shift, but auto-close ends it within another day.
  const earliestStart = addSeconds(now, -2 * MAX_SHIFT_HOURS * HOUR_SECONDS);
  return sql`(
    SELECT json_build_object(
      'siteId', shift.site_id,
      'siteName', (SELECT name FROM site WHERE site.id = shift.site_id),
      'start', shift.start_at, 'end', shift.end_at, 'isInProgress', shift.status = 'in_progress'
    )
    FROM shift
    WHERE ${condition} AND shift.start_at > ${earliestStart}
      AND (shift.status = 'in_progress' OR (shift.status = 'scheduled' AND shift.end_at > ${now}))
    ORDER BY shift.start_at LIMIT 1
  )`;
}

export async function findNextVisit(
  { transaction, now }: CompanyContext,
  clientIds: string[],
  siteId?: string,
): Promise<PlannedVisit | null> {
  // A subquery per client reads the index in order and stops at its first match.
  const candidates = transaction
    .selectFrom("client")
    .select(selectNextVisit(isClientShift(siteId), now).as("nextVisit"))
    .where("client.id", "in", clientIds);
  const { nextVisit } = await transaction
    .selectFrom(candidates.as("candidate"))
    .select("nextVisit")
    .orderBy(sql`(next_visit ->> 'start')::timestamptz`)
    .limit(1)
    .executeTakeFirstOrThrow();
  return nextVisit;
}

export function findPortalSitePage(
  { transaction, now }: CompanyContext,
  clientIds: string[],
  query: SearchQuery,
): Promise<Page<PortalSiteRow>> {
  const isForCurrentClient = isClientShift(sql.ref("listedSite.id"));
  const sites = transaction
    // The subqueries have their own `site`.
    .selectFrom("site as listedSite")
    .innerJoin("client", "client.id", "listedSite.clientId")
    .select([
      "listedSite.id",
      "listedSite.sortName",
      "listedSite.clientId",
      "client.name as clientName",
      selectSiteSummary("listedSite.id").as("summary"),
      selectNextVisit(isForCurrentClient, now).as("nextVisit"),
      sql<PortalSite["lastVisit"]>`(
        SELECT json_build_object('id', shift.id, 'finishedAt', shift.completed_at) FROM shift
        WHERE ${isForCurrentClient} AND shift.completed_at IS NOT NULL
        ORDER BY shift.completed_at DESC LIMIT 1
      )`.as("lastVisit"),
    ])
    .where("listedSite.clientId", "in", clientIds)
    .where("listedSite.archived", "=", false)
    .where(
      matchSearchText(
        ["listedSite.sortName", "listedSite.searchAddress"],
        query.search,
      ),
    );
  return fetchPage(sites, sortByName("listedSite"), query);
}
