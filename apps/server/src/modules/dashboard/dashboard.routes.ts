import {
  dashboardQuerySchema,
  dashboardSchema,
} from "@tidyshift/domain/schemas/dashboard";
import {
  companyParamsSchema,
  type RouteDependencies,
  type Router,
} from "../../http/routing";
import { getDashboard } from "./dashboard.service";

export function registerDashboardRoutes(
  router: Router,
  { withCompany }: RouteDependencies,
): void {
  router.get(
    "/dashboard",
    {
      schema: {
        summary: "Get the overview of an owner or manager",
        params: companyParamsSchema,
        querystring: dashboardQuerySchema,
        response: { 200: dashboardSchema },
      },
    },
    (request) =>
      withCompany(request, (context) =>
        getDashboard(context, request.query.attentionLimit),
      ),
  );
}
