import type { Dependencies } from "../../dependencies";
import { withSystemContext, type CompanyContext } from "../../http/context";
import type { Subscription } from "../../ports/billing";
import {
  listChanges,
  recordChanges,
} from "../activity/activity-events.service";
import {
  lockCompany,
  updateCompanyRow,
  type CompanyRow,
} from "../companies/companies.repository";
import { reservePlanVersion } from "./plan.repository";

/** Every company has this on a server without a payment provider. */
const FREE_SUBSCRIPTION: Subscription = {
  status: "active",
  renewsAt: null,
  endsAt: null,
};

function getPlanChanges(
  company: CompanyRow,
  subscription: Subscription | null,
  now: Date,
): Partial<CompanyRow> {
  if (subscription !== null) {
    return {
      planStatus: subscription.status,
      planRenewsAt: subscription.renewsAt,
      planEndsAt: subscription.endsAt,
    };
  }
  const isTrialExpired =
    company.planStatus === "trial" && company.trialEndsAt <= now;
  return isTrialExpired ? { planStatus: "canceled" } : {};
}

async function applySubscription(
  context: CompanyContext,
  subscription: Subscription | null,
  version: number,
): Promise<void> {
  const { transaction, now } = context;
  const company = await lockCompany(transaction, context.company.id);
  if (version < company.planAppliedVersion) {
    return;
  }
  const updatedCompany = await updateCompanyRow(transaction, company.id, {
    ...getPlanChanges(company, subscription, now),
    planAppliedVersion: version,
  });
  await recordChanges(
    context,
    "company.plan_changed",
    company,
    listChanges(company, updatedCompany, ["planStatus"]),
  );
}

/**
 * Copies the payment provider's current state to the company. Nothing else changes a plan's status, so the
 * order and number of webhook events do not matter. Returns false if the provider is unavailable.
 */
export async function syncPlan(
  dependencies: Dependencies,
  companyId: string,
): Promise<boolean> {
  const { database, billing, logger } = dependencies;
  const version = await reservePlanVersion(database, companyId);
  if (version === undefined) {
    return true;
  }

  let subscription: Subscription | null;
  try {
    subscription = billing
      ? await billing.getStatus(companyId)
      : FREE_SUBSCRIPTION;
  } catch (error) {
    logger.error({ err: error, companyId }, "Reading a subscription failed");
    return false;
  }
  await withSystemContext(dependencies, companyId, (context) =>
    applySubscription(context, subscription, version),
  );
  return true;
}
