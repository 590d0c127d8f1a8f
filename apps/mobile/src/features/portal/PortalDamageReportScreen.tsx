import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useMembership } from "../../auth/membership-context";
import type { ScreenProps } from "../../navigation/routes";
import { NavBar } from "../../ui/NavBar";
import { QueryView } from "../../ui/QueryView";
import { Screen } from "../../ui/Screen";
import { ScreenBody } from "../../ui/ScreenBody";
import { StickyFooter } from "../../ui/StickyFooter";
import {
  DamageReportSkeleton,
  DamageReportView,
} from "../damage/DamageReportView";
import { CallCompanyButton } from "./CallCompanyButton";
import { usePortalDamageReport } from "./portal-queries";
import { SharePdfButton } from "./SharePdfButton";

export function PortalDamageReportScreen({
  route,
  navigation,
}: ScreenProps<"PortalDamageReport">): ReactNode {
  const { t } = useTranslation();
  const { phone } = useMembership().company;
  const { damageReportId } = route.params;
  const reportQuery = usePortalDamageReport(damageReportId);

  return (
    <Screen>
      <NavBar
        title={t("damage.detailTitle")}
        action={
          reportQuery.data && (
            <SharePdfButton collection="damage-reports" id={damageReportId} />
          )
        }
        onBack={() => navigation.goBack()}
      />
      <QueryView query={reportQuery} skeleton={<DamageReportSkeleton />}>
        {(report) => (
          <>
            <ScreenBody isRefreshable>
              <DamageReportView report={report} />
            </ScreenBody>
            {phone !== null && (
              <StickyFooter>
                <CallCompanyButton variant="primary" />
              </StickyFooter>
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
