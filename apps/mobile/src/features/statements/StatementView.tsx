import type { DateRange } from "@tidyshift/domain/rules/calendar";
import type {
  Statement,
  StatementSite,
  StatementTotals,
  StatementVisit,
} from "@tidyshift/domain/schemas/statements";
import { formatDuration } from "@tidyshift/locales/formatters";
import CircleAlertIcon from "lucide-react-native/icons/circle-alert";
import InfoIcon from "lucide-react-native/icons/info";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useFormatters } from "../../i18n/FormattersProvider";
import { TimezoneNote } from "../../i18n/TimezoneNote";
import { Banner } from "../../ui/Banner";
import { ConnectionNotice } from "../../ui/ConnectionNotice";
import { EmptyState } from "../../ui/EmptyState";
import { IconText } from "../../ui/IconText";
import { ListGroupCell } from "../../ui/ListGroup";
import { QueryView } from "../../ui/QueryView";
import { ScreenBody } from "../../ui/ScreenBody";
import { SkeletonBlock, SkeletonList } from "../../ui/Skeleton";
import { radii, spacing } from "../../ui/tokens";
import { ReportList } from "../reports/ReportList";
import { SummaryPanel } from "../reports/SummaryPanel";
import { useStatement } from "./statement-queries";
import { StatementSiteRow, StatementVisitRow } from "./StatementRows";

/** A site's own row, or one of its visits. */
interface StatementItem {
  site: StatementSite;
  visit?: StatementVisit;
}

export function StatementView({
  clientId,
  range,
}: {
  clientId: string;
  range: DateRange;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <QueryView
      query={useStatement(clientId, range)}
      skeleton={
        <>
          <SkeletonBlock height={164} radius={radii.xxl} />
          <SkeletonList rowCount={5} />
        </>
      }
    >
      {(statement) =>
        statement.sites.length === 0 ? (
          <ScreenBody isRefreshable>
            <EmptyState
              illustration="emptySchedule"
              title={t("statements.emptyTitle")}
              message={t("statements.emptyMessage")}
            />
          </ScreenBody>
        ) : (
          <StatementList statement={statement} />
        )
      }
    </QueryView>
  );
}

function StatementList({
  statement: { sites, totals },
}: {
  statement: Statement;
}): ReactNode {
  const { t } = useTranslation();
  const [isExpandedBySiteId, setIsExpandedBySiteId] = useState<
    Record<string, boolean>
  >({});

  function isExpanded({ siteId }: StatementSite): boolean {
    return isExpandedBySiteId[siteId] ?? sites.length === 1;
  }

  function toggleSite(site: StatementSite): void {
    setIsExpandedBySiteId({
      ...isExpandedBySiteId,
      [site.siteId]: !isExpanded(site),
    });
  }

  const items = sites.flatMap((site): StatementItem[] => [
    { site },
    ...(isExpanded(site) ? site.visits.map((visit) => ({ site, visit })) : []),
  ]);

  return (
    <ReportList
      items={items}
      getKey={({ site, visit }) => visit?.shiftId ?? site.siteId}
      renderItem={({ site, visit }, index) => (
        <View style={!visit && styles.site}>
          <ListGroupCell
            isFirst={!visit}
            isLast={items[index + 1]?.site !== site}
          >
            {visit ? (
              <StatementVisitRow visit={visit} />
            ) : (
              <StatementSiteRow
                site={site}
                isExpanded={isExpanded(site)}
                onPress={() => toggleSite(site)}
              />
            )}
          </ListGroupCell>
        </View>
      )}
      header={
        <>
          <ConnectionNotice />
          <StatementSummary totals={totals} siteCount={sites.length} />
        </>
      }
      footer={
        <>
          <IconText icon={InfoIcon}>{t("statements.footnote")}</IconText>
          <TimezoneNote />
        </>
      }
    />
  );
}

/** Leads with the amount if it is known, and otherwise with the number of visits. */
function StatementSummary({
  totals,
  siteCount,
}: {
  totals: StatementTotals;
  siteCount: number;
}): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useFormatters();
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
            { label: t("tabs.sites"), value: formatNumber(siteCount) },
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
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  site: { paddingTop: spacing.md },
});
