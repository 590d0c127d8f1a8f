import {
  analyticsExportQuerySchema,
  analyticsSchema,
  memberAnalyticsQuerySchema,
  memberAnalyticsSchema,
  siteAnalyticsQuerySchema,
  siteAnalyticsSchema,
} from "@tidyshift/domain/schemas/analytics";
import { createPageSchema } from "@tidyshift/domain/schemas/pagination";
import { reportRangeSchema } from "@tidyshift/domain/schemas/reports";
import { createFileResponseSchema, sendFile } from "../../http/file-response";
import {
  companyParamsSchema,
  type RouteDependencies,
  type Router,
} from "../../http/routing";
import {
  loadAnalyticsExport,
  renderAnalyticsExport,
} from "./analytics-export.service";
import {
  getAnalytics,
  listMemberAnalytics,
  listSiteAnalytics,
} from "./analytics.service";

export function registerAnalyticsRoutes(
  router: Router,
  { withCompany }: RouteDependencies,
): void {
  router.get(
    "/analytics",
    {
      schema: {
        summary: "Get the totals and the trend of a date range",
        params: companyParamsSchema,
        querystring: reportRangeSchema,
        response: { 200: analyticsSchema },
      },
    },
    (request) =>
      withCompany(request, (context) => getAnalytics(context, request.query)),
  );

  router.get(
    "/analytics/members",
    {
      schema: {
        summary: "List the hours and cost of each member who worked",
        params: companyParamsSchema,
        querystring: memberAnalyticsQuerySchema,
        response: { 200: createPageSchema(memberAnalyticsSchema) },
      },
    },
    (request) =>
      withCompany(request, (context) =>
        listMemberAnalytics(context, request.query),
      ),
  );

  router.get(
    "/analytics/sites",
    {
      schema: {
        summary:
          "List the visits, durations and amounts of each site with work",
        params: companyParamsSchema,
        querystring: siteAnalyticsQuerySchema,
        response: { 200: createPageSchema(siteAnalyticsSchema) },
      },
    },
    (request) =>
      withCompany(request, (context) =>
        listSiteAnalytics(context, request.query),
      ),
  );

  router.get(
    "/analytics/export",
    {
      schema: {
        summary: "Download the site or member table",
        params: companyParamsSchema,
        querystring: analyticsExportQuerySchema,
        response: { 200: createFileResponseSchema(["csv", "xlsx"]) },
      },
    },
    async (request, reply) => {
      const analyticsExport = await withCompany(request, (context) =>
        loadAnalyticsExport(context, request.query),
      );
      return sendFile(
        reply,
        await renderAnalyticsExport(analyticsExport, request.query),
      );
    },
  );
}
