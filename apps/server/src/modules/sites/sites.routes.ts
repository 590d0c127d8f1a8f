import { createCountedPageSchema } from "@tidyshift/domain/schemas/pagination";
import {
  createSiteSchema,
  siteQuerySchema,
  siteSchema,
  updateSiteSchema,
} from "@tidyshift/domain/schemas/sites";
import {
  companyParamsSchema,
  recordParamsSchema,
  type RouteDependencies,
  type Router,
} from "../../http/routing";
import { archiveSite, restoreSite } from "./site-archive.service";
import { createSite, getSite, listSites, updateSite } from "./sites.service";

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
        querystring: siteQuerySchema,
        response: { 200: createCountedPageSchema(siteSchema) },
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

  router.patch(
    "/sites/:id",
    {
      schema: {
        summary: "Change a site",
        params: recordParamsSchema,
        body: updateSiteSchema,
        response: { 200: siteSchema },
      },
    },
    (request) =>
      withCompany(request, (context) =>
        updateSite(context, request.params.id, request.body),
      ),
  );

  router.delete(
    "/sites/:id",
    {
      schema: {
        summary: "Archive a site and cancel its future shifts",
        params: recordParamsSchema,
        response: { 200: siteSchema },
      },
    },
    (request) =>
      withCompany(request, (context) =>
        archiveSite(context, request.params.id),
      ),
  );

  router.post(
    "/sites/:id/restore",
    {
      schema: {
        summary: "Restore an archived site",
        params: recordParamsSchema,
        response: { 200: siteSchema },
      },
    },
    (request) =>
      withCompany(request, (context) =>
        restoreSite(context, request.params.id),
      ),
  );
}
