import type { DamageReport } from "@tidyshift/domain/schemas/damage-reports";
import CalendarIcon from "lucide-react-native/icons/calendar";
import CheckIcon from "lucide-react-native/icons/check";
import RotateCcwIcon from "lucide-react-native/icons/rotate-ccw";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStackNavigation, type ScreenProps } from "../../navigation/routes";
import { Button } from "../../ui/Button";
import { ConnectionNotice } from "../../ui/ConnectionNotice";
import { ListGroup } from "../../ui/ListGroup";
import { ListRow } from "../../ui/ListRow";
import { NavBar } from "../../ui/NavBar";
import { QueryView } from "../../ui/QueryView";
import { Screen } from "../../ui/Screen";
import { ScreenBody } from "../../ui/ScreenBody";
import { StickyFooter } from "../../ui/StickyFooter";
import { SharePdfButton } from "../portal/SharePdfButton";
import { useDamageReport, useSetDamageStatus } from "./damage-queries";
import { DamageReportSkeleton, DamageReportView } from "./DamageReportView";

export function DamageReportDetailScreen({
  route,
  navigation,
}: ScreenProps<"DamageReportDetail">): ReactNode {
  const { t } = useTranslation();
  const { damageReportId } = route.params;
  const query = useDamageReport(damageReportId);

  return (
    <Screen>
      <NavBar
        title={t("damage.detailTitle")}
        action={
          query.data && (
            <SharePdfButton collection="damage-reports" id={damageReportId} />
          )
        }
        onBack={() => navigation.goBack()}
      />
      <QueryView query={query} skeleton={<DamageReportSkeleton />}>
        {(report) => <LoadedDamageReport report={report} />}
      </QueryView>
    </Screen>
  );
}

function LoadedDamageReport({ report }: { report: DamageReport }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const statusAction = useSetDamageStatus(report.id);
  const { shiftId } = report;

  return (
    <>
      <ScreenBody isRefreshable>
        <ConnectionNotice />
        <DamageReportView report={report} />
        {shiftId !== null && (
          <ListGroup>
            <ListRow
              icon={CalendarIcon}
              title={t("attendance.viewShift")}
              onPress={() => navigation.navigate("ShiftOverview", { shiftId })}
            />
          </ListGroup>
        )}
      </ScreenBody>
      <StickyFooter>
        {report.status === "open" ? (
          <Button
            label={t("damage.resolve")}
            icon={CheckIcon}
            isLoading={statusAction.isPending}
            onPress={() => statusAction.run("resolved")}
          />
        ) : (
          <Button
            label={t("damage.reopen")}
            icon={RotateCcwIcon}
            variant="neutral"
            isLoading={statusAction.isPending}
            onPress={() => statusAction.run("open")}
          />
        )}
      </StickyFooter>
    </>
  );
}
