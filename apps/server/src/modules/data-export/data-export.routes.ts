import { z } from "zod";
import {
  companyParamsSchema,
  type RouteDependencies,
  type Router,
} from "../../http/routing";
import { createOwnerLinkUrl } from "../auth/owner-links";
import { EXPORT_LINK } from "./data-export.service";

export function registerDataExportRoutes(
  router: Router,
  dependencies: RouteDependencies,
): void {
  router.post(
    "/companies/:companyId/data-export-link",
    {
      schema: {
        summary:
          "Create a short-lived link that downloads all of the company's data",
        params: companyParamsSchema,
        response: { 200: z.object({ url: z.string() }) },
      },
    },
    (request) =>
      dependencies.withCompany(request, async (context) => ({
        url: await createOwnerLinkUrl(dependencies, context, EXPORT_LINK),
      })),
  );
}
