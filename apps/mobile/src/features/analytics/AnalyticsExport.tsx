import type { DateRange } from "@tidyshift/domain/rules/calendar";
import { Fragment, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormatters } from "../../i18n/FormattersProvider";
import { SectionHeader } from "../../ui/SectionHeader";
import { ExportAction } from "../reports/ExportAction";
import { FormatList } from "../reports/FormatList";
import { useShareAnalytics } from "./analytics-queries";

export function AnalyticsExport({ range }: { range: DateRange }): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  const sharing = useShareAnalytics(range);

  return (
    <ExportAction description={formatDateRange(range)} sharing={sharing}>
      {(exportFile) =>
        (["sites", "members"] as const).map((table) => (
          <Fragment key={table}>
            <SectionHeader title={t(`analytics.tables.${table}`)} />
            <FormatList
              formats={["xlsx", "csv"]}
              onSelect={(format) => exportFile({ table, format })}
            />
          </Fragment>
        ))
      }
    </ExportAction>
  );
}
