import { planSchema } from "@tidyshift/domain/schemas/plan";
import { requireRole } from "../../http/authorization";
import {
  companyParamsSchema,
  noContentSchema,
  type RouteDependencies,
  type Router,
} from "../../http/routing";
import {
  buildBillingLinkEmail,
  refreshPlan,
  requireRefreshedPlan,
  sendBillingLinkEmail,
} from "./billing.service";
import { toPlan } from "./plan.mapper";

export function registerBillingRoutes(
  router: Router,
  dependencies: RouteDependencies,
): void {
  const { withCompany } = dependencies;

  router.get(
    "/plan",
    {
      schema: {
        summary: "Get the company's plan, as the payment provider reports it",
        params: companyParamsSchema,
        response: { 200: planSchema },
      },
    },
    async (request) => {
      await withCompany(request, ({ actor }) => requireRole(actor, ["owner"]));
      const billingState = await refreshPlan(
        dependencies,
        request.params.companyId,
      );
      return withCompany(request, ({ company }) =>
        toPlan(company, billingState),
      );
    },
  );

  router.post(
    "/plan/billing-link",
    {
      schema: {
        summary:
          "Email the calling owner a link to start or manage the subscription",
        params: companyParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      const email = await withCompany(request, (context) =>
        buildBillingLinkEmail(dependencies, context),
      );
      await requireRefreshedPlan(dependencies, request.params.companyId);
      await sendBillingLinkEmail(dependencies, email);
      return reply.status(204).send();
    },
  );
}
