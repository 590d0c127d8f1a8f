import { useTranslation } from "react-i18next";
import { useMembership } from "../../auth/membership-context";
import { useStackNavigation } from "../../navigation/routes";

/** A banner's link to the plan. Undefined unless the user is an owner. */
export function useViewPlanAction():
  { label: string; onPress: () => void } | undefined {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { role } = useMembership();
  return role === "owner"
    ? { label: t("plan.view"), onPress: () => navigation.navigate("Plan") }
    : undefined;
}
