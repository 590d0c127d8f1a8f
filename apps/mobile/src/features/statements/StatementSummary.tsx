import type { Statement } from "@tidyshift/domain/schemas/statements";
import { formatDuration } from "@tidyshift/locales/formatters";
import CircleAlertIcon from "lucide-react-native/icons/circle-alert";
import { type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormatters } from "../../i18n/FormattersProvider";
import { Banner } from "../../ui/Banner";
import { SummaryPanel } from "../reports/SummaryPanel";
import { useMissingRateAction } from "../reports/useMissingRateAction";

/** Leads with the amount if it is known, and otherwise with the number of visits. */
export function StatementSummary({
  statement: { totals, sites },
}: {
  statement: Statement;
}): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useFormatters();
  const missingRateAction = useMissingRateAction(
    sites.map((site) => ({ ...site, ...site.totals })),
  );
  const { amount, unpricedVisitCount = 0 } = totals;
  const visits = {
    label: t("reports.visits"),
    value: formatNumber(totals.visitCount),
  };
  const duration = {
    label: t("statements.timeOnSite"),
    value: formatDuration(totals.durationSeconds),
  };

  return (
    <>
      {typeof amount === "string" ? (
        <SummaryPanel
          label={t("statements.amount")}
          value={formatMoney(amount)}
          figures={[visits, duration]}
        />
      ) : (
        <SummaryPanel
          {...visits}
          figures={[
            { label: t("tabs.sites"), value: formatNumber(sites.length) },
            duration,
          ]}
        />
      )}
      {unpricedVisitCount > 0 && (
        <Banner
          tone="warning"
          icon={CircleAlertIcon}
          title={t("reports.noPrice")}
          message={t("statements.unpricedVisits", {
            count: unpricedVisitCount,
          })}
          action={missingRateAction}
        />
      )}
    </>
  );
}
