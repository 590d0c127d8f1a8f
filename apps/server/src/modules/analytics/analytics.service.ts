import { calculateMargin, sumAmounts } from "@tidyshift/domain/rules/amounts";
import type { DateRange } from "@tidyshift/domain/rules/calendar";
import {
  selectBucketUnit,
  splitRange,
} from "@tidyshift/domain/rules/report-periods";
import { sumField } from "@tidyshift/domain/rules/aggregates";
import {
  FINANCE_SORT_KEYS,
  type Analytics,
  type MemberAnalytics,
  type MemberAnalyticsQuery,
  type SiteAnalytics,
  type SiteAnalyticsQuery,
} from "@tidyshift/domain/schemas/analytics";
import type { Page } from "@tidyshift/domain/schemas/pagination";
import { mapPage } from "../../db/pagination";
import {
  MANAGING_ROLES,
  requireFinanceAccess,
  requireRole,
  selectFinanceFields,
} from "../../http/authorization";
import type { Actor, RequestContext } from "../../http/context";
import { findFiguresPage } from "./analytics-lists.repository";
import { toMemberAnalytics, toSiteAnalytics } from "./analytics.mapper";
import {
  listBucketRevenues,
  listWorkFigures,
  selectMemberFigures,
  selectSiteFigures,
} from "./analytics.repository";

export async function getAnalytics(
  context: RequestContext,
  range: DateRange,
): Promise<Analytics> {
  const { actor } = context;
  requireRole(actor, MANAGING_ROLES);

  const bucketUnit = selectBucketUnit(range);
  const buckets = splitRange(range, bucketUnit);
  const bucketRevenues = await listBucketRevenues(context, range, buckets);
  const { siteWork, bucketWork } = await listWorkFigures(
    context,
    range,
    buckets,
  );

  const revenue = sumAmounts(bucketRevenues.map((row) => row.revenue));
  // Cost is rounded per site, so that the total is the sum of the site list.
  const cost = sumAmounts(siteWork.map((row) => row.cost));
  return {
    totals: {
      workedSeconds: sumField(siteWork, "workedSeconds"),
      visitCount: sumField(bucketRevenues, "visitCount"),
      siteCount: siteWork.length,
      ...selectFinanceFields(actor, {
        revenue,
        unpricedVisitCount: sumField(bucketRevenues, "unpricedVisitCount"),
        cost,
        uncostedSeconds: sumField(siteWork, "uncostedSeconds"),
        margin: calculateMargin(revenue, cost),
      }),
    },
    bucketUnit,
    series: buckets.map(({ from, to }, index) => {
      const visits = bucketRevenues.find((row) => row.bucketIndex === index);
      const work = bucketWork.find((row) => row.bucketIndex === index);
      return {
        from,
        to,
        workedSeconds: work?.workedSeconds ?? 0,
        visitCount: visits?.visitCount ?? 0,
        ...selectFinanceFields(actor, {
          revenue: visits ? visits.revenue : "0.00",
        }),
      };
    }),
  };
}

/** The order of the rows, and the cursor, would reveal the amounts. */
function requireSortAccess(actor: Actor, sortKey: string): void {
  if (FINANCE_SORT_KEYS.some((financeKey) => financeKey === sortKey)) {
    requireFinanceAccess(actor, `sort=${sortKey}`);
  }
}

export async function listMemberAnalytics(
  { transaction, company, actor }: RequestContext,
  query: MemberAnalyticsQuery,
): Promise<Page<MemberAnalytics>> {
  requireRole(actor, MANAGING_ROLES);
  requireSortAccess(actor, query.sort);
  const page = await findFiguresPage(
    transaction,
    selectMemberFigures(company, query),
    query,
  );
  return mapPage(page, (row) => toMemberAnalytics(actor, row));
}

export async function listSiteAnalytics(
  { transaction, company, actor }: RequestContext,
  query: SiteAnalyticsQuery,
): Promise<Page<SiteAnalytics>> {
  requireRole(actor, MANAGING_ROLES);
  requireSortAccess(actor, query.sort);
  const page = await findFiguresPage(
    transaction,
    selectSiteFigures(company, query),
    query,
  );
  return mapPage(page, (row) => toSiteAnalytics(actor, row));
}
