import {
  DAY_SECONDS,
  getSecondsBetween,
  MINUTE_SECONDS,
} from "@tidyshift/domain/rules/instants";
import { TRIAL_DAYS, type Plan } from "@tidyshift/domain/schemas/plan";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useMembership } from "../../auth/membership-context";
import { BrandPanel } from "../../ui/BrandPanel";
import { Logo } from "../../ui/Logo";
import { ProgressBar } from "../../ui/ProgressBar";
import { Text } from "../../ui/Text";
import { spacing } from "../../ui/tokens";
import { useNow } from "../../ui/useNow";
import { PlanStatusChip } from "./PlanStatusChip";
import { useDescribePlanDate } from "./useDescribePlanDate";

export function PlanSummary({ plan }: { plan: Plan }): ReactNode {
  const { t } = useTranslation();
  const { company } = useMembership();
  const describePlanDate = useDescribePlanDate("dayMonthYear");
  const detail =
    plan.billingState === "not_configured"
      ? t("plan.free")
      : describePlanDate(plan);

  return (
    <BrandPanel style={styles.panel}>
      <View style={styles.header}>
        <Logo />
        <PlanStatusChip status={plan.status} />
      </View>
      <View>
        <Text variant="title1" color="onBrand" role="heading">
          {t("plan.name")}
        </Text>
        <Text color="onBrandSecondary">{company.name}</Text>
      </View>
      {detail !== undefined && (
        <Text variant="headline" color="accent">
          {detail}
        </Text>
      )}
      {plan.status === "trial" && plan.endsAt !== null && (
        <TrialProgress endsAt={plan.endsAt} />
      )}
    </BrandPanel>
  );
}

function TrialProgress({ endsAt }: { endsAt: string }): ReactNode {
  const { t } = useTranslation();
  const now = useNow(MINUTE_SECONDS);
  const remainingSeconds = Math.max(0, getSecondsBetween(now, endsAt));
  const remainingDays = Math.min(
    TRIAL_DAYS,
    Math.ceil(remainingSeconds / DAY_SECONDS),
  );

  return (
    <View style={styles.progress}>
      <ProgressBar fraction={remainingDays / TRIAL_DAYS} isOnBrand />
      <Text variant="bodySmall" color="onBrandSecondary">
        {t("plan.remainingDays", { count: remainingDays })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md },
  header: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
  },
  progress: { gap: spacing.sm },
});
