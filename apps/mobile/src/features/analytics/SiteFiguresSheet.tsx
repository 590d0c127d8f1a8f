import { formatDuration } from "@tidyshift/locales/formatters";
import BriefcaseIcon from "lucide-react-native/icons/briefcase";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormatters } from "../../i18n/FormattersProvider";
import { BottomSheet } from "../../ui/BottomSheet";
import { Button } from "../../ui/Button";
import { IconText } from "../../ui/IconText";
import { ListGroup } from "../../ui/ListGroup";
import { ListRow } from "../../ui/ListRow";
import { MissingRatesBanner } from "./MissingRatesBanner";
import type { SiteFigures } from "./useSiteColumns";

interface SiteFiguresSheetProps {
  figures: SiteFigures;
  onOpenSite: (siteId: string) => void;
  onClose: () => void;
}

/** Every figure of one table row, not rounded. */
export function SiteFiguresSheet({
  figures,
  onOpenSite,
  onClose,
}: SiteFiguresSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useFormatters();
  const {
    siteId,
    clientName,
    averageDurationSeconds = null,
    averagePlannedSeconds = null,
  } = figures;

  function formatAmount(amount: string | null | undefined): string {
    return typeof amount === "string"
      ? formatMoney(amount)
      : t("analytics.unknown");
  }

  return (
    <BottomSheet
      title={figures.name}
      footer={
        siteId && (
          <Button
            label={t("analytics.openSite")}
            variant="neutral"
            onPress={() => onOpenSite(siteId)}
          />
        )
      }
      onClose={onClose}
    >
      {clientName !== undefined && (
        <IconText icon={BriefcaseIcon}>{clientName}</IconText>
      )}
      <MissingRatesBanner figures={figures} />
      {figures.revenue !== undefined && (
        <ListGroup isOutlined>
          {(["revenue", "cost", "margin"] as const).map((field) => (
            <ListRow
              key={field}
              title={t(`analytics.${field}`)}
              value={formatAmount(figures[field])}
            />
          ))}
        </ListGroup>
      )}
      <ListGroup isOutlined>
        <ListRow
          title={t("reports.visits")}
          value={formatNumber(figures.visitCount)}
        />
        <ListRow
          title={t("reports.hoursWorked")}
          value={formatDuration(figures.workedSeconds)}
        />
        {averageDurationSeconds !== null && (
          <ListRow
            title={t("analytics.averageDuration")}
            value={formatDuration(averageDurationSeconds)}
          />
        )}
        {averagePlannedSeconds !== null && (
          <ListRow
            title={t("analytics.plannedDuration")}
            value={formatDuration(averagePlannedSeconds)}
          />
        )}
      </ListGroup>
    </BottomSheet>
  );
}
