import type { DamageReport } from "@tidyshift/domain/schemas/damage-reports";
import type { Shift } from "@tidyshift/domain/schemas/shifts";
import ShareIcon from "lucide-react-native/icons/share";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useStackNavigation } from "../../../navigation/routes";
import { Button } from "../../../ui/Button";
import { ListGroup } from "../../../ui/ListGroup";
import { SectionHeader } from "../../../ui/SectionHeader";
import { Text } from "../../../ui/Text";
import { spacing } from "../../../ui/tokens";
import { DamageReportRow } from "../../damage/DamageReportRow";
import { PhotoGrid } from "../../photos/PhotoGrid";
import { useSharePortalPdf } from "../../portal/portal-queries";
import { VisitChecklist } from "../../portal/VisitChecklist";

/** What the cleaners recorded during the visit. */
export function ShiftReport({
  shift,
  damageReports,
}: {
  shift: Shift;
  damageReports: DamageReport[];
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();

  return (
    <>
      {Boolean(shift.finishNote) && (
        <>
          <SectionHeader title={t("shifts.finishNote")} />
          <ListGroup>
            <Text style={styles.note}>{shift.finishNote}</Text>
          </ListGroup>
        </>
      )}
      {damageReports.length > 0 && (
        <>
          <SectionHeader title={t("tabs.damage")} />
          <ListGroup inset="thumbnail">
            {damageReports.map((report) => (
              <DamageReportRow
                key={report.id}
                report={report}
                onPress={() =>
                  navigation.navigate("DamageReportDetail", {
                    damageReportId: report.id,
                  })
                }
              />
            ))}
          </ListGroup>
        </>
      )}
      <VisitChecklist checklist={shift.checklist} />
      {shift.finishPhotoIds.length > 0 && (
        <>
          <SectionHeader title={t("shifts.finishPhotos")} />
          <PhotoGrid photoIds={shift.finishPhotoIds} />
        </>
      )}
      {shift.status === "completed" && <ShareVisitButton shiftId={shift.id} />}
    </>
  );
}

function ShareVisitButton({ shiftId }: { shiftId: string }): ReactNode {
  const { t } = useTranslation();
  const { share, isPending } = useSharePortalPdf("visits", shiftId);

  return (
    <Button
      label={t("shifts.sharePdf")}
      icon={ShareIcon}
      variant="neutral"
      isLoading={isPending}
      onPress={share}
      style={styles.share}
    />
  );
}

const styles = StyleSheet.create({
  note: { padding: spacing.lg },
  share: { marginTop: spacing.sm },
});
