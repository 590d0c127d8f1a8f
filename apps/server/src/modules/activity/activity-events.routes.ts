import {
  activityEventQuerySchema,
  activityEventSchema,
} from "@tidyshift/domain/schemas/activity-events";
import { createPageSchema } from "@tidyshift/domain/schemas/pagination";
import {
  companyParamsSchema,
  type RouteDependencies,
  type Router,
} from "../../http/routing";
import { listActivityEvents } from "./activity-events.service";

export function registerActivityEventRoutes(
  router: Router,
  { withCompany }: RouteDependencies,
): void {
  router.get(
    "/activity-events",
    {
      schema: {
        summary: "List activity events, newest first",
        params: companyParamsSchema,
        querystring: activityEventQuerySchema,
        response: { 200: createPageSchema(activityEventSchema) },
      },
    },
    (request) =>
      withCompany(request, (context) =>
        listActivityEvents(context, request.query),
      ),
  );
}
