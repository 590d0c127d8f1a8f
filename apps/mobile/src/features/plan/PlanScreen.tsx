import ChartLineIcon from "lucide-react-native/icons/chart-line";
import ClipboardCheckIcon from "lucide-react-native/icons/clipboard-check";
import CloudOffIcon from "lucide-react-native/icons/cloud-off";
import MailIcon from "lucide-react-native/icons/mail";
import MapPinIcon from "lucide-react-native/icons/map-pin";
import UsersIcon from "lucide-react-native/icons/users";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStackNavigation } from "../../navigation/routes";
import { Banner } from "../../ui/Banner";
import { Button } from "../../ui/Button";
import { ListGroup } from "../../ui/ListGroup";
import { ListRow } from "../../ui/ListRow";
import { NavBar } from "../../ui/NavBar";
import { QueryView } from "../../ui/QueryView";
import { Screen } from "../../ui/Screen";
import { ScreenBody } from "../../ui/ScreenBody";
import { SectionHeader } from "../../ui/SectionHeader";
import { SkeletonBlock, SkeletonList } from "../../ui/Skeleton";
import { StickyFooter } from "../../ui/StickyFooter";
import { radii } from "../../ui/tokens";
import { usePlan, useSendBillingLink } from "./plan-queries";
import { PlanStatusBanner } from "./PlanBanner";
import { PlanSummary } from "./PlanSummary";

export function PlanScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const planQuery = usePlan();

  return (
    <Screen>
      <NavBar title={t("plan.title")} onBack={() => navigation.goBack()} />
      <QueryView query={planQuery} skeleton={<PlanSkeleton />}>
        {(plan) => (
          <>
            <ScreenBody isRefreshable>
              {plan.billingState === "unavailable" && (
                <Banner
                  tone="neutral"
                  icon={CloudOffIcon}
                  title={t("errors.billing_unavailable")}
                  message={t("plan.unavailableMessage")}
                  action={{
                    label: t("common.retry"),
                    onPress: () => void planQuery.refetch(),
                  }}
                />
              )}
              <PlanSummary plan={plan} />
              <PlanStatusBanner status={plan.status} />
              <IncludedFeatures />
            </ScreenBody>
            {plan.billingState === "available" && <BillingLinkFooter />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function PlanSkeleton(): ReactNode {
  return (
    <>
      <SkeletonBlock height={188} radius={radii.xxl} />
      <SkeletonList rowCount={4} />
    </>
  );
}

function IncludedFeatures(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t("plan.included")} />
      <ListGroup inset="icon">
        <ListRow
          icon={UsersIcon}
          iconColor="primary"
          title={t("plan.unlimited")}
        />
        <ListRow
          icon={MapPinIcon}
          iconColor="primary"
          title={t("plan.features.clocking")}
        />
        <ListRow
          icon={ClipboardCheckIcon}
          iconColor="primary"
          title={t("plan.features.portal")}
        />
        <ListRow
          icon={ChartLineIcon}
          iconColor="primary"
          title={t("plan.features.reports")}
        />
      </ListGroup>
    </>
  );
}

function BillingLinkFooter(): ReactNode {
  const { t } = useTranslation();
  const sendBillingLink = useSendBillingLink();
  return (
    <StickyFooter>
      <Button
        label={t("plan.sendLink")}
        icon={MailIcon}
        isLoading={sendBillingLink.isPending}
        onPress={() => sendBillingLink.run()}
      />
    </StickyFooter>
  );
}
