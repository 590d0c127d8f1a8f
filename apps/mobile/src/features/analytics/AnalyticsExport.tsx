import type { DateRange } from "@tidyshift/domain/rules/calendar";
import { Fragment, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormatters } from "../../i18n/FormattersProvider";
import { BottomSheet } from "../../ui/BottomSheet";
import { SectionHeader } from "../../ui/SectionHeader";
import { Text } from "../../ui/Text";
import { useDisclosure } from "../../ui/useDisclosure";
import { ExportButton } from "../reports/ExportButton";
import { FormatList } from "../reports/FormatList";
import { useShareAnalytics, type AnalyticsFile } from "./analytics-queries";

export function AnalyticsExport({ range }: { range: DateRange }): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  const sheet = useDisclosure();
  const { share, isPending } = useShareAnalytics(range);

  function exportFile(file: AnalyticsFile): void {
    sheet.close();
    share(file);
  }

  return (
    <>
      <ExportButton isPending={isPending} onPress={sheet.open} />
      {sheet.isOpen && (
        <BottomSheet title={t("reports.export")} onClose={sheet.close}>
          <Text color="textSecondary">{formatDateRange(range)}</Text>
          {(["sites", "members"] as const).map((table) => (
            <Fragment key={table}>
              <SectionHeader title={t(`analytics.tables.${table}`)} />
              <FormatList
                formats={["xlsx", "csv"]}
                onSelect={(format) => exportFile({ table, format })}
              />
            </Fragment>
          ))}
        </BottomSheet>
      )}
    </>
  );
}
