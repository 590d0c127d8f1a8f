import type { RouteDependencies, Router } from "../../http/routing";
import { sendOwnerLinkPage } from "../auth/owner-link.page";
import { ownerLinkQuerySchema, withOwnerLink } from "../auth/owner-links";
import { registerBillingWebhookRoute } from "./billing-webhook.routes";
import { BILLING_LINK } from "./billing.service";

const RETURN_PATH = "/billing/done";

export function registerPublicBillingRoutes(
  router: Router,
  dependencies: RouteDependencies,
): void {
  const { billing, publicUrl } = dependencies;

  router.get(
    BILLING_LINK.path,
    {
      exposeHeadRoute: false,
      schema: {
        summary: "Redirect an emailed billing link to the payment provider",
        querystring: ownerLinkQuerySchema,
      },
    },
    async (request, reply) => {
      const owner = await withOwnerLink(
        dependencies,
        BILLING_LINK,
        request.query.token,
        ({ user, company }) => ({ user, company }),
      );
      if (owner === undefined || billing === null) {
        return sendOwnerLinkPage(reply, "invalidLink");
      }

      let providerUrl: string;
      try {
        providerUrl = await billing.startSubscription(owner.company.id, {
          companyName: owner.company.name,
          email: owner.user.email,
          language: owner.user.language,
          firstChargeAt: owner.company.trialEndsAt,
          returnUrl: `${publicUrl}${RETURN_PATH}`,
        });
      } catch (error) {
        request.log.error({ err: error }, "Starting a subscription failed");
        return sendOwnerLinkPage(reply, "billingUnavailable");
      }
      return reply.redirect(providerUrl, 303);
    },
  );

  router.get(
    RETURN_PATH,
    {
      schema: { summary: "Show the page that the payment provider returns to" },
    },
    (_request, reply) => sendOwnerLinkPage(reply, "billingDone"),
  );

  void router.register((scope, _options, done) => {
    registerBillingWebhookRoute(scope, dependencies);
    done();
  });
}
