import type { DamageStatus } from "@tidyshift/domain/schemas/damage-reports";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormatters } from "../../i18n/FormattersProvider";
import type { ScreenProps } from "../../navigation/routes";
import { EmptyState } from "../../ui/EmptyState";
import { FilterChip, FilterRow } from "../../ui/FilterChip";
import { NavBar } from "../../ui/NavBar";
import { PagedList } from "../../ui/PagedList";
import { Screen } from "../../ui/Screen";
import { SiteFilterChip } from "../filters/RecordFilterChips";
import { SavedListNotice } from "../filters/SavedListNotice";
import { useDamageReports } from "./damage-queries";
import { DamageReportRow } from "./DamageReportRow";

const STATUSES = ["open", "resolved"] as const;

export function DamageReportsScreen({
  navigation,
}: ScreenProps<"DamageReports">): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const [status, setStatus] = useState<DamageStatus>("open");
  const [siteId, setSiteId] = useState<string>();
  const query = useDamageReports(status, siteId);
  const counts = query.data?.firstPage?.counts;

  function getFilterLabel(filterStatus: DamageStatus): string {
    const name = t(`damage.filters.${filterStatus}`);
    return counts ? `${name} ${formatNumber(counts[filterStatus])}` : name;
  }

  return (
    <Screen>
      <NavBar
        title={t("more.damageReports")}
        onBack={() => navigation.goBack()}
      />
      <FilterRow>
        {STATUSES.map((filterStatus) => (
          <FilterChip
            key={filterStatus}
            label={getFilterLabel(filterStatus)}
            isSelected={filterStatus === status}
            onPress={() => setStatus(filterStatus)}
          />
        ))}
        <SiteFilterChip selectedId={siteId} onChange={setSiteId} />
      </FilterRow>
      <SavedListNotice query={query} />
      <PagedList
        key={[status, siteId].join()}
        query={query}
        errorTitle={t("damage.loadError")}
        inset="thumbnail"
        renderRow={(report) => (
          <DamageReportRow
            report={report}
            onPress={() =>
              navigation.navigate("DamageReportDetail", {
                damageReportId: report.id,
              })
            }
          />
        )}
        empty={
          <EmptyState
            illustration="emptyDamage"
            title={t(`damage.empty.${status}.title`)}
            message={t(`damage.empty.${status}.message`)}
          />
        }
      />
    </Screen>
  );
}
