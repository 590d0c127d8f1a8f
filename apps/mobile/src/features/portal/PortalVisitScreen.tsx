import { getDamageTitle } from "@tidyshift/domain/rules/damage-title";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormatters } from "../../i18n/FormattersProvider";
import { TimezoneNote } from "../../i18n/TimezoneNote";
import type { ScreenProps } from "../../navigation/routes";
import { ListGroup } from "../../ui/ListGroup";
import { ListRow } from "../../ui/ListRow";
import { NavBar } from "../../ui/NavBar";
import { QueryView } from "../../ui/QueryView";
import { Screen } from "../../ui/Screen";
import { ScreenBody } from "../../ui/ScreenBody";
import { SkeletonBlock } from "../../ui/Skeleton";
import { radii } from "../../ui/tokens";
import { DamageStatusChip } from "../damage/DamageStatusChip";
import { PhotoGrid } from "../photos/PhotoGrid";
import { SiteThumbnail } from "../photos/SiteThumbnail";
import { CallCompanyButton } from "./CallCompanyButton";
import { usePortalVisit } from "./portal-queries";
import { RatingFooter } from "./RatingFooter";
import { SharePdfButton } from "./SharePdfButton";
import { VisitChecklist } from "./VisitChecklist";
import { VisitSiteCard } from "./VisitSiteCard";
import { VisitSummary } from "./VisitSummary";

export function PortalVisitScreen({
  route,
  navigation,
}: ScreenProps<"PortalVisit">): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { shiftId } = route.params;
  const visitQuery = usePortalVisit(shiftId);

  return (
    <Screen>
      <NavBar
        title={t("portal.visit.title")}
        action={
          visitQuery.data && <SharePdfButton collection="visits" id={shiftId} />
        }
        onBack={() => navigation.goBack()}
      />
      <QueryView query={visitQuery} skeleton={<VisitSkeleton />}>
        {(visit) => (
          <>
            <ScreenBody isRefreshable>
              <VisitSummary visit={visit} />
              {visit.finishPhotoIds.length > 0 && (
                <PhotoGrid photoIds={visit.finishPhotoIds} />
              )}
              <VisitChecklist checklist={visit.checklist} />
              {visit.damageReports.length > 0 && (
                <ListGroup inset="thumbnail">
                  {visit.damageReports.map((report) => (
                    <ListRow
                      key={report.id}
                      leading={<SiteThumbnail photoId={report.photoIds[0]} />}
                      title={getDamageTitle(report.description)}
                      subtitle={t("portal.visit.reportedAt", {
                        time: formatTime(report.occurredAt),
                      })}
                      badge={<DamageStatusChip status={report.status} />}
                      onPress={() =>
                        navigation.navigate("PortalDamageReport", {
                          damageReportId: report.id,
                        })
                      }
                    />
                  ))}
                </ListGroup>
              )}
              <VisitSiteCard site={visit.site} />
              <CallCompanyButton variant="neutral" />
              <TimezoneNote />
            </ScreenBody>
            <RatingFooter visit={visit} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function VisitSkeleton(): ReactNode {
  return (
    <>
      <SkeletonBlock width="60%" height={32} />
      <SkeletonBlock width="75%" height={12} />
      <SkeletonBlock height={104} radius={radii.lg} />
      <SkeletonBlock height={112} radius={radii.lg} />
      <SkeletonBlock height={208} radius={radii.lg} />
    </>
  );
}
