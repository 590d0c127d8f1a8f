import { ApiError } from "../../http/api-error";
import {
  noContentSchema,
  type RouteDependencies,
  type Router,
} from "../../http/routing";
import { InvalidWebhookError } from "../../ports/billing";
import { requireRefreshedPlan } from "./billing.service";

function rethrowAsApiError(error: unknown): never {
  throw error instanceof InvalidWebhookError
    ? new ApiError("unauthenticated", error.message)
    : error;
}

/** `router` must be a scope of its own, because its body parser is replaced: the signature covers the raw bytes. */
export function registerBillingWebhookRoute(
  router: Router,
  dependencies: RouteDependencies,
): void {
  router.removeAllContentTypeParsers();
  router.addContentTypeParser(
    "application/json",
    { parseAs: "buffer" },
    (_request, body, done) => done(null, body),
  );

  router.post(
    "/billing/webhook",
    {
      schema: {
        summary: "Receive a signed event from the payment provider",
        response: { 204: noContentSchema },
      },
    },
    async ({ body, headers }, reply) => {
      if (dependencies.billing === null) {
        throw new ApiError("not_found", "No payment provider is configured");
      }
      const companyId = await dependencies.billing
        .findWebhookCompanyId(
          Buffer.isBuffer(body) ? body : Buffer.alloc(0),
          headers,
        )
        .catch(rethrowAsApiError);
      if (companyId !== null) {
        // A failure answers 503, so that the provider sends the event again.
        await requireRefreshedPlan(dependencies, companyId);
      }
      return reply.status(204).send();
    },
  );
}
