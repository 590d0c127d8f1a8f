import CreditCardIcon from "lucide-react-native/icons/credit-card";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useMembership } from "../../auth/membership-context";
import { useStackNavigation } from "../../navigation/routes";
import { Icon } from "../../ui/Icon";
import { ListGroup } from "../../ui/ListGroup";
import { ListRow } from "../../ui/ListRow";
import { Logo } from "../../ui/Logo";
import { SectionHeader } from "../../ui/SectionHeader";
import { usePlan } from "./plan-queries";
import { PlanStatusChip } from "./PlanStatusChip";
import { useDescribePlanDate } from "./useDescribePlanDate";

/** The Plan section of Settings. It renders nothing for anyone but an owner. */
export function PlanSettings(): ReactNode {
  return useMembership().role === "owner" && <PlanRows />;
}

function PlanRows(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { company } = useMembership();
  const { data: plan } = usePlan();
  const describePlanDate = useDescribePlanDate("dayMonth");

  return (
    <>
      <SectionHeader title={t("plan.title")} />
      <ListGroup inset="avatar">
        <ListRow
          leading={<Logo />}
          title={t("plan.name")}
          subtitle={t("plan.unlimited")}
          badge={<PlanStatusChip status={company.planStatus} />}
        />
        <ListRow
          leading={
            <View style={styles.icon}>
              <Icon icon={CreditCardIcon} />
            </View>
          }
          title={t("plan.billing")}
          value={plan && describePlanDate(plan)}
          onPress={() => navigation.navigate("Plan")}
        />
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  // As wide as the logo above it.
  icon: { width: 40, alignItems: "center" },
});
