import type { DamageStatus } from "@tidyshift/domain/schemas/damage-reports";
import { capitalizeText } from "@tidyshift/locales/formatters";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormatters } from "../../i18n/FormattersProvider";
import { useStackNavigation } from "../../navigation/routes";
import { EmptyState } from "../../ui/EmptyState";
import { FilterChip, FilterRow } from "../../ui/FilterChip";
import { PagedList } from "../../ui/PagedList";
import { Screen } from "../../ui/Screen";
import { DamageReportRow } from "../damage/DamageReportRow";
import { usePortalDamageReports } from "./portal-queries";
import { PortalHeader } from "./PortalHeader";
import { SiteFilterChip } from "./SiteFilterChip";
import type { SiteFilter } from "./SiteFilterSheet";

const STATUS_FILTERS = [undefined, "open", "resolved"] as const;

export function PortalDamageReportsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { formatDate } = useFormatters();
  const [site, setSite] = useState<SiteFilter>();
  const [status, setStatus] = useState<DamageStatus>();
  const reportsQuery = usePortalDamageReports({ siteId: site?.id, status });
  const isFiltered = site !== undefined || status !== undefined;
  const hasNoReports = !isFiltered && reportsQuery.data?.items.length === 0;

  return (
    <Screen>
      <PortalHeader
        title={t("tabs.damage")}
        action={
          !hasNoReports && <SiteFilterChip site={site} onChange={setSite} />
        }
      />
      {!hasNoReports && (
        <FilterRow>
          {STATUS_FILTERS.map((value) => (
            <FilterChip
              key={value ?? "all"}
              label={t(value ? `damage.status.${value}` : "portal.damage.all")}
              isSelected={value === status}
              onPress={() => setStatus(value)}
            />
          ))}
        </FilterRow>
      )}
      <PagedList
        query={reportsQuery}
        errorTitle={t("damage.loadError")}
        inset="thumbnail"
        getSection={({ occurredAt }) => ({
          title: capitalizeText(formatDate(occurredAt, "monthYear")),
        })}
        renderRow={(report) => (
          <DamageReportRow
            report={report}
            onPress={() =>
              navigation.navigate("PortalDamageReport", {
                damageReportId: report.id,
              })
            }
          />
        )}
        empty={
          isFiltered ? (
            <EmptyState
              illustration="noResults"
              title={t("portal.damage.noMatchTitle")}
              message={t("portal.damage.noMatchMessage")}
            />
          ) : (
            <EmptyState
              illustration="emptyDamage"
              title={t("portal.damage.emptyTitle")}
              message={t("portal.damage.emptyMessage")}
            />
          )
        }
      />
    </Screen>
  );
}
