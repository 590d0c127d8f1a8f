import type { PlanStatus } from "@tidyshift/domain/schemas/plan";
import type Stripe from "stripe";
import type { Subscription } from "../../ports/billing";

const PLAN_STATUS_BY_STRIPE_STATUS: Record<string, PlanStatus> = {
  trialing: "trial",
  active: "active",
  past_due: "past_due",
  unpaid: "past_due",
  paused: "past_due",
  canceled: "canceled",
};

/** The first payment has not been made. */
const INCOMPLETE_STATUSES = ["incomplete", "incomplete_expired"];

function toDate(unixSeconds: number | null): Date | null {
  return unixSeconds === null ? null : new Date(unixSeconds * 1000);
}

function toSubscription(subscription: Stripe.Subscription): Subscription {
  const status = PLAN_STATUS_BY_STRIPE_STATUS[subscription.status];
  if (status === undefined) {
    throw new Error(
      `Subscription ${subscription.id} has the unknown status ${subscription.status}`,
    );
  }
  const periodEnd = subscription.items.data[0]?.current_period_end ?? null;
  const scheduledEnd = subscription.cancel_at_period_end
    ? periodEnd
    : subscription.cancel_at;
  const endsAt = toDate(subscription.ended_at ?? scheduledEnd);
  return {
    status,
    renewsAt: endsAt === null ? toDate(periodEnd) : null,
    endsAt,
  };
}

/** `subscriptions` are one customer's, newest first. A running one takes precedence over any that has ended. */
export function selectCurrentSubscription(
  subscriptions: Stripe.Subscription[],
): Subscription | null {
  const completedSubscriptions = subscriptions.filter(
    ({ status }) => !INCOMPLETE_STATUSES.includes(status),
  );
  const currentSubscription =
    completedSubscriptions.find(({ status }) => status !== "canceled") ??
    completedSubscriptions[0];
  return currentSubscription ? toSubscription(currentSubscription) : null;
}
