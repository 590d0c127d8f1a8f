import {
  createPageSchema,
  searchQuerySchema,
} from "@tidyshift/domain/schemas/pagination";
import { createSiteSchema, siteSchema } from "@tidyshift/domain/schemas/sites";
import {
  companyParamsSchema,
  recordParamsSchema,
  type RouteDependencies,
  type Router,
} from "../../http/routing";
import { createSite, getSite, listSites } from "./sites.service";

export function registerSiteRoutes(
  router: Router,
  { withCompany }: RouteDependencies,
): void {
  router.get(
    "/sites",
    {
      schema: {
        summary: "List sites by name",
        params: companyParamsSchema,
        querystring: searchQuerySchema,
        response: { 200: createPageSchema(siteSchema) },
      },
    },
    (request) =>
      withCompany(request, (context) => listSites(context, request.query)),
  );

  router.post(
    "/sites",
    {
      schema: {
        summary: "Create a site",
        params: companyParamsSchema,
        body: createSiteSchema,
        response: { 200: siteSchema },
      },
    },
    (request) =>
      withCompany(request, (context) => createSite(context, request.body)),
  );

  router.get(
    "/sites/:id",
    {
      schema: {
        summary: "Get a site",
        params: recordParamsSchema,
        response: { 200: siteSchema },
      },
    },
    (request) =>
      withCompany(request, (context) => getSite(context, request.params.id)),
  );
}
