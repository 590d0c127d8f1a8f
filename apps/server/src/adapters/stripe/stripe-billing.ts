import type { IncomingHttpHeaders } from "node:http";
import {
  addSeconds,
  getLatestInstant,
  HOUR_SECONDS,
} from "@tidyshift/domain/rules/instants";
import { Stripe } from "stripe";
import type { Database } from "../../db/database";
import {
  InvalidWebhookError,
  type Billing,
  type Subscription,
  type SubscriptionOptions,
} from "../../ports/billing";
import type { Clock } from "../../ports/clock";
import {
  findStripeCustomer,
  insertStripeCustomer,
} from "./stripe-customers.repository";
import { selectCurrentSubscription } from "./stripe-subscriptions";

// A request and its one retry must fit in the app's 10 s timeout.
const STRIPE_TIMEOUT_MILLISECONDS = 4000;
// Checkout refuses a trial that ends less than 48 hours ahead.
const MIN_TRIAL_SECONDS = 49 * HOUR_SECONDS;

interface StripeBillingOptions {
  database: Database;
  clock: Clock;
  secretKey: string;
  webhookSecret: string;
  /** The plan's recurring price. */
  priceId: string;
  apiUrl: string;
}

function parseEndpoint(apiUrl: string): Stripe.StripeConfig {
  const { protocol, hostname: host, port } = new URL(apiUrl);
  return protocol === "http:"
    ? { protocol: "http", host, port: port || 80 }
    : { protocol: "https", host, port: port || 443 };
}

/** In Unix seconds. Subscribing during the trial never shortens it. */
function calculateTrialEnd(firstChargeAt: Date, now: Date): number | undefined {
  if (firstChargeAt <= now) {
    return undefined;
  }
  const trialEnd = getLatestInstant(
    firstChargeAt,
    addSeconds(now, MIN_TRIAL_SECONDS),
  );
  return Math.ceil(trialEnd.getTime() / 1000);
}

export function createStripeBilling({
  database,
  clock,
  secretKey,
  webhookSecret,
  priceId,
  apiUrl,
}: StripeBillingOptions): Billing {
  const stripe = new Stripe(secretKey, {
    ...parseEndpoint(apiUrl),
    timeout: STRIPE_TIMEOUT_MILLISECONDS,
    maxNetworkRetries: 1,
    telemetry: false,
  });

  async function findOrCreateCustomerId(
    companyId: string,
    { companyName, email, language }: SubscriptionOptions,
  ): Promise<string> {
    const existingCustomer = await findStripeCustomer(
      database,
      "companyId",
      companyId,
    );
    if (existingCustomer) {
      return existingCustomer.customerId;
    }
    const { id } = await stripe.customers.create({
      name: companyName,
      email,
      preferred_locales: [language],
      metadata: { companyId },
    });
    const customer = await insertStripeCustomer(database, {
      companyId,
      customerId: id,
    });
    return customer.customerId;
  }

  async function findSubscription(
    customerId: string,
  ): Promise<Subscription | null> {
    const { data } = await stripe.subscriptions.list({
      customer: customerId,
      status: "all",
      limit: 100,
    });
    return selectCurrentSubscription(data);
  }

  /** Reuses an open session, so that two browser tabs cannot start two subscriptions. */
  async function findOrCreateCheckoutUrl(
    companyId: string,
    customerId: string,
    { language, firstChargeAt, returnUrl }: SubscriptionOptions,
  ): Promise<string> {
    const openSessions = await stripe.checkout.sessions.list({
      customer: customerId,
      status: "open",
      limit: 1,
    });
    const { id, url } =
      openSessions.data[0] ??
      (await stripe.checkout.sessions.create({
        mode: "subscription",
        customer: customerId,
        client_reference_id: companyId,
        line_items: [{ price: priceId, quantity: 1 }],
        subscription_data: {
          trial_end: calculateTrialEnd(firstChargeAt, clock.now()),
        },
        locale: language,
        success_url: returnUrl,
      }));
    if (url === null) {
      throw new Error(`Checkout session ${id} has no URL`);
    }
    return url;
  }

  function verifyEvent(
    body: Buffer,
    headers: IncomingHttpHeaders,
  ): Stripe.Event {
    try {
      return stripe.webhooks.constructEvent(
        body,
        headers["stripe-signature"] ?? "",
        webhookSecret,
      );
    } catch (cause) {
      throw new InvalidWebhookError(
        "The Stripe-Signature header is missing, too old or not that of the body",
        { cause },
      );
    }
  }

  return {
    async startSubscription(companyId, options) {
      const customerId = await findOrCreateCustomerId(companyId, options);
      const subscription = await findSubscription(customerId);
      if (subscription === null || subscription.status === "canceled") {
        return findOrCreateCheckoutUrl(companyId, customerId, options);
      }
      const { url } = await stripe.billingPortal.sessions.create({
        customer: customerId,
        locale: options.language,
        return_url: options.returnUrl,
      });
      return url;
    },
    async getStatus(companyId) {
      const customer = await findStripeCustomer(
        database,
        "companyId",
        companyId,
      );
      return customer ? findSubscription(customer.customerId) : null;
    },
    async cancelSubscription(companyId) {
      const customer = await findStripeCustomer(
        database,
        "companyId",
        companyId,
      );
      if (customer === undefined) {
        return;
      }
      try {
        // Deleting a customer cancels all of its subscriptions.
        await stripe.customers.del(customer.customerId);
      } catch (error) {
        const isAlreadyDeleted =
          error instanceof Stripe.errors.StripeError &&
          error.code === "resource_missing";
        if (!isAlreadyDeleted) {
          throw error;
        }
      }
    },
    async findWebhookCompanyId(body, headers) {
      const { object } = verifyEvent(body, headers).data;
      if (!("customer" in object) || typeof object.customer !== "string") {
        return null;
      }
      const customer = await findStripeCustomer(
        database,
        "customerId",
        object.customer,
      );
      return customer?.companyId ?? null;
    },
  };
}
