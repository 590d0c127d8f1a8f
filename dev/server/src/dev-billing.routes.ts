import { planStatusSchema } from "@tidyshift/domain/schemas/plan";
import {
  companyParamsSchema,
  type Router,
} from "@tidyshift/server/http/routing";
import { syncPlan } from "@tidyshift/server/modules/billing/plan-sync.service";
import { z } from "zod";
import type { DevDependencies } from "./dev-dependencies";
import { DEV_ROUTE_SCHEMA } from "./dev-route-schema";

/** The routes with which the dev panel controls the fake payment provider. */
export function registerDevBillingRoutes(
  router: Router,
  dependencies: DevDependencies,
): void {
  const { database, billing } = dependencies;
  if (billing === null) {
    return;
  }

  router.get("/dev/billing", { schema: DEV_ROUTE_SCHEMA }, async () => ({
    isAvailable: billing.isAvailable,
    companies: await database
      .selectFrom("company")
      .select(["id", "name", "planStatus"])
      .where("deletedAt", "is", null)
      .orderBy("createdAt")
      .execute(),
  }));

  router.post(
    "/dev/billing/availability",
    {
      schema: {
        ...DEV_ROUTE_SCHEMA,
        body: z.object({ isAvailable: z.boolean() }),
      },
    },
    ({ body }) => {
      billing.isAvailable = body.isAvailable;
      return body;
    },
  );

  router.post(
    "/dev/billing/status",
    {
      schema: {
        ...DEV_ROUTE_SCHEMA,
        body: companyParamsSchema.extend({ status: planStatusSchema }),
      },
    },
    async ({ body }) => {
      billing.setStatus(body.companyId, body.status);
      await syncPlan(dependencies, body.companyId);
      return body;
    },
  );
}
