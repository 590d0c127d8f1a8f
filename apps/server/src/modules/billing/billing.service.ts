import { DAY_SECONDS } from "@tidyshift/domain/rules/instants";
import type { Plan } from "@tidyshift/domain/schemas/plan";
import type { Dependencies } from "../../dependencies";
import { ApiError } from "../../http/api-error";
import type { RequestContext } from "../../http/context";
import type { Email } from "../../ports/mailer";
import { renderEmail } from "../../rendering/email";
import { getTranslator } from "../../rendering/localization";
import { createOwnerLinkUrl, type OwnerLinkKind } from "../auth/owner-links";
import { syncPlan } from "./plan-sync.service";

/** The provider's own URLs expire too soon for an email, so this link redirects to a new one. */
export const BILLING_LINK: OwnerLinkKind = {
  path: "/billing",
  audience: "tidyshift-billing",
  lifetimeSeconds: DAY_SECONDS,
};

/** Brings the stored plan up to date where possible, and returns whether it was. */
export async function refreshPlan(
  dependencies: Dependencies,
  companyId: string,
): Promise<Plan["billingState"]> {
  if (dependencies.billing === null) {
    return "not_configured";
  }
  return (await syncPlan(dependencies, companyId))
    ? "available"
    : "unavailable";
}

export async function requireRefreshedPlan(
  dependencies: Dependencies,
  companyId: string,
): Promise<void> {
  const billingState = await refreshPlan(dependencies, companyId);
  if (billingState !== "available") {
    throw new ApiError(
      "billing_unavailable",
      `The payment provider's state is ${billingState}`,
    );
  }
}

export async function buildBillingLinkEmail(
  dependencies: Dependencies,
  context: RequestContext,
): Promise<Email> {
  const url = await createOwnerLinkUrl(dependencies, context, BILLING_LINK);
  const t = getTranslator(context.user.language);
  const companyName = context.company.name;
  return renderEmail(context.user, {
    subject: t("billingLink.subject", { companyName }),
    senderName: "Tidyshift",
    heading: t("billingLink.heading"),
    subheading: companyName,
    paragraphs: [t("billingLink.explanation")],
    action: { label: t("billingLink.action"), url },
    footnote: t("billingLink.footnote"),
  });
}

export async function sendBillingLinkEmail(
  { mailer, logger }: Dependencies,
  email: Email,
): Promise<void> {
  try {
    await mailer.send(email);
  } catch (error) {
    logger.error({ err: error }, "Sending a billing link failed");
    throw new ApiError(
      "billing_unavailable",
      "The mail server did not accept the email",
    );
  }
}
