import {
  createPageSchema,
  searchQuerySchema,
} from "@tidyshift/domain/schemas/pagination";
import {
  portalDamageReportQuerySchema,
  portalDamageReportSchema,
  portalSiteSchema,
  portalVisitDetailSchema,
  portalVisitPageSchema,
  portalVisitQuerySchema,
} from "@tidyshift/domain/schemas/portal";
import { rateVisitSchema } from "@tidyshift/domain/schemas/proof-of-service";
import {
  companyParamsSchema,
  recordParamsSchema,
  type RouteDependencies,
  type Router,
} from "../../http/routing";
import { rateVisit } from "../proof-of-service/ratings.service";
import { registerPdfRoutes } from "./portal-pdf.routes";
import {
  getPortalDamageReport,
  getPortalVisit,
  listPortalDamageReports,
  listPortalSites,
  listPortalVisits,
} from "./portal.service";

export function registerPortalRoutes(
  router: Router,
  dependencies: RouteDependencies,
): void {
  const { withCompany } = dependencies;
  registerPdfRoutes(router, dependencies);

  router.get(
    "/portal/sites",
    {
      schema: {
        summary: "List the client's sites with their next and last visit",
        params: companyParamsSchema,
        querystring: searchQuerySchema,
        response: { 200: createPageSchema(portalSiteSchema) },
      },
    },
    (request) =>
      withCompany(request, (context) =>
        listPortalSites(context, request.query),
      ),
  );

  router.get(
    "/portal/visits",
    {
      schema: {
        summary:
          "List the client's completed visits, newest first, with the next planned one",
        params: companyParamsSchema,
        querystring: portalVisitQuerySchema,
        response: { 200: portalVisitPageSchema },
      },
    },
    (request) =>
      withCompany(request, (context) =>
        listPortalVisits(context, request.query),
      ),
  );

  router.get(
    "/portal/visits/:id",
    {
      schema: {
        summary: "Get a completed visit as its client sees it",
        params: recordParamsSchema,
        response: { 200: portalVisitDetailSchema },
      },
    },
    (request) =>
      withCompany(request, (context) =>
        getPortalVisit(context, request.params.id),
      ),
  );

  router.put(
    "/portal/visits/:id/rating",
    {
      schema: {
        summary: "Rate a visit, replacing an earlier rating",
        params: recordParamsSchema,
        body: rateVisitSchema,
        response: { 200: portalVisitDetailSchema },
      },
    },
    (request) =>
      withCompany(request, async (context) => {
        await rateVisit(context, request.params.id, request.body);
        return getPortalVisit(context, request.params.id);
      }),
  );

  router.get(
    "/portal/damage-reports",
    {
      schema: {
        summary: "List the client's damage reports, newest first",
        params: companyParamsSchema,
        querystring: portalDamageReportQuerySchema,
        response: { 200: createPageSchema(portalDamageReportSchema) },
      },
    },
    (request) =>
      withCompany(request, (context) =>
        listPortalDamageReports(context, request.query),
      ),
  );

  router.get(
    "/portal/damage-reports/:id",
    {
      schema: {
        summary: "Get a damage report as its client sees it",
        params: recordParamsSchema,
        response: { 200: portalDamageReportSchema },
      },
    },
    (request) =>
      withCompany(request, (context) =>
        getPortalDamageReport(context, request.params.id),
      ),
  );
}
