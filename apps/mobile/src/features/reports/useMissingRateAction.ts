import { useTranslation } from "react-i18next";
import { useStackNavigation } from "../../navigation/routes";

export interface MissingRateAction {
  label: string;
  onPress: () => void;
}

/** Opens the form of the first site without a price, or else of the first member without an hourly cost. */
export function useMissingRateAction(
  sites: { siteId: string; name: string; unpricedVisitCount?: number }[],
  members: { memberId: string; name: string; uncostedSeconds?: number }[] = [],
): MissingRateAction | undefined {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const site = sites.find(
    ({ unpricedVisitCount = 0 }) => unpricedVisitCount > 0,
  );
  const member = members.find(({ uncostedSeconds = 0 }) => uncostedSeconds > 0);

  if (site) {
    return {
      label: t("reports.setPrice", { name: site.name }),
      onPress: () => navigation.navigate("SiteForm", { siteId: site.siteId }),
    };
  }
  return (
    member && {
      label: t("analytics.setHourlyCost", { name: member.name }),
      onPress: () =>
        navigation.navigate("MemberForm", { memberId: member.memberId }),
    }
  );
}
