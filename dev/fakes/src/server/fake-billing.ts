import { addSeconds, DAY_SECONDS } from "@tidyshift/domain/rules/instants";
import type { PlanStatus } from "@tidyshift/domain/schemas/plan";
import {
  InvalidWebhookError,
  type Billing,
  type Subscription,
} from "@tidyshift/server/ports/billing";
import type { Clock } from "@tidyshift/server/ports/clock";

const PERIOD_SECONDS = 30 * DAY_SECONDS;

export interface FakeBilling extends Billing {
  /** The server learns of the change when it next synchronizes the plan. */
  setStatus: (companyId: string, status: PlanStatus) => void;
  /** While false, every call to the provider rejects. */
  isAvailable: boolean;
}

/** Its checkout has no page: following the billing link pays at once. */
export function createFakeBilling(clock: Clock): FakeBilling {
  const subscriptions = new Map<string, Subscription>();

  function requireAvailability(): Promise<void> {
    return billing.isAvailable
      ? Promise.resolve()
      : Promise.reject(new Error("FakeBilling.isAvailable is false"));
  }

  function setStatus(companyId: string, status: PlanStatus): void {
    const now = clock.now();
    subscriptions.set(
      companyId,
      status === "canceled"
        ? { status, renewsAt: null, endsAt: now }
        : { status, renewsAt: addSeconds(now, PERIOD_SECONDS), endsAt: null },
    );
  }

  const billing: FakeBilling = {
    isAvailable: true,
    setStatus,
    async startSubscription(companyId, { returnUrl }) {
      await requireAvailability();
      setStatus(companyId, "active");
      return returnUrl;
    },
    async getStatus(companyId) {
      await requireAvailability();
      return subscriptions.get(companyId) ?? null;
    },
    async cancelSubscription(companyId) {
      await requireAvailability();
      setStatus(companyId, "canceled");
    },
    findWebhookCompanyId: () =>
      Promise.reject(
        new InvalidWebhookError("FakeBilling sends no webhook events"),
      ),
  };
  return billing;
}
