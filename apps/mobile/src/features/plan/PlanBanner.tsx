import type { PlanStatus } from "@tidyshift/domain/schemas/plan";
import CreditCardIcon from "lucide-react-native/icons/credit-card";
import type { ComponentProps, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useMembership } from "../../auth/membership-context";
import { Banner } from "../../ui/Banner";
import { useViewPlanAction } from "./useViewPlanAction";

interface PlanStatusBannerProps {
  status: PlanStatus;
  action?: ComponentProps<typeof Banner>["action"];
}

/** Renders nothing unless the plan needs the owner's attention. */
export function PlanStatusBanner({
  status,
  action,
}: PlanStatusBannerProps): ReactNode {
  const { t } = useTranslation();
  if (status === "trial" || status === "active") {
    return null;
  }
  return (
    <Banner
      tone={status === "canceled" ? "danger" : "warning"}
      icon={CreditCardIcon}
      title={t(`plan.notice.${status}.title`)}
      message={t(`plan.notice.${status}.message`)}
      action={action}
    />
  );
}

/** The dashboard's notice, which only owners see. */
export function PlanBanner(): ReactNode {
  const { planStatus } = useMembership().company;
  const action = useViewPlanAction();
  return action && <PlanStatusBanner status={planStatus} action={action} />;
}
