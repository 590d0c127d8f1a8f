import type { IncomingHttpHeaders } from "node:http";
import type { Language } from "@tidyshift/domain/languages";
import type { PlanStatus } from "@tidyshift/domain/schemas/plan";

export interface Subscription {
  status: PlanStatus;
  /** The time of the next payment. Null once the subscription is set to end. */
  renewsAt: Date | null;
  endsAt: Date | null;
}

export interface SubscriptionOptions {
  companyName: string;
  email: string;
  language: Language;
  /** A new subscription is first charged at this time, if it is in the future. */
  firstChargeAt: Date;
  returnUrl: string;
}

/** The request was not signed by the payment provider, or is too old. */
export class InvalidWebhookError extends Error {}

/** The payment provider. Call it outside database transactions. */
export interface Billing {
  /** Resolves to the short-lived URL of a page on which the owner subscribes, or manages an existing subscription. */
  startSubscription: (
    companyId: string,
    options: SubscriptionOptions,
  ) => Promise<string>;
  /** Resolves to null if the company has never completed a subscription. */
  getStatus: (companyId: string) => Promise<Subscription | null>;
  /** Takes effect at once. Resolves also if there is no subscription. */
  cancelSubscription: (companyId: string) => Promise<void>;
  /** Resolves to the company whose subscription may have changed, or to null if the event concerns none. */
  findWebhookCompanyId: (
    body: Buffer,
    headers: IncomingHttpHeaders,
  ) => Promise<string | null>;
}
