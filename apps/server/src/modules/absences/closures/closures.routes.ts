import {
  applyClosureSchema,
  closureCountsSchema,
  closureSchema,
} from "@tidyshift/domain/schemas/closures";
import {
  companyParamsSchema,
  type RouteDependencies,
  type Router,
} from "../../../http/routing";
import { applyClosure, previewClosure } from "./closures.service";

export function registerClosureRoutes(
  router: Router,
  { withCompany }: RouteDependencies,
): void {
  router.post(
    "/closures/preview",
    {
      schema: {
        summary:
          "Count the shifts that a closure would cancel; changes nothing",
        params: companyParamsSchema,
        body: closureSchema,
        response: { 200: closureCountsSchema },
      },
    },
    (request) =>
      withCompany(request, (context) => previewClosure(context, request.body)),
  );

  router.post(
    "/closures",
    {
      schema: {
        summary: "Cancel the shifts that start at some sites in a date range",
        params: companyParamsSchema,
        body: applyClosureSchema,
        response: { 200: closureCountsSchema },
      },
    },
    (request) =>
      withCompany(request, (context) => applyClosure(context, request.body)),
  );
}
