import type { DateRange } from "@tidyshift/domain/rules/calendar";
import type {
  Statement,
  StatementSite,
  StatementVisit,
} from "@tidyshift/domain/schemas/statements";
import InfoIcon from "lucide-react-native/icons/info";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { TimezoneNote } from "../../i18n/TimezoneNote";
import { ConnectionNotice } from "../../ui/ConnectionNotice";
import { EmptyState } from "../../ui/EmptyState";
import { IconText } from "../../ui/IconText";
import { ListGroupCell } from "../../ui/ListGroup";
import { QueryView } from "../../ui/QueryView";
import { ScreenBody } from "../../ui/ScreenBody";
import { SkeletonList } from "../../ui/Skeleton";
import { spacing } from "../../ui/tokens";
import { ReportList } from "../reports/ReportList";
import { SummaryPanelSkeleton } from "../reports/SummaryPanel";
import { useStatement } from "./statement-queries";
import { StatementSiteRow, StatementVisitRow } from "./StatementRows";
import { StatementSummary } from "./StatementSummary";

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
      errorTitle={t("statements.loadError")}
      skeleton={
        <>
          <SummaryPanelSkeleton figureCount={2} />
          <SkeletonList rowCount={5} />
        </>
      }
    >
      {(statement) =>
        statement.sites.length === 0 ? (
          <ScreenBody isRefreshable>
            <ConnectionNotice />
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

function StatementList({ statement }: { statement: Statement }): ReactNode {
  const { t } = useTranslation();
  const [isExpandedBySiteId, setIsExpandedBySiteId] = useState<
    Record<string, boolean>
  >({});

  function isExpanded({ siteId }: StatementSite): boolean {
    return isExpandedBySiteId[siteId] ?? statement.sites.length === 1;
  }

  function toggleSite(site: StatementSite): void {
    setIsExpandedBySiteId({
      ...isExpandedBySiteId,
      [site.siteId]: !isExpanded(site),
    });
  }

  const items = statement.sites.flatMap((site): StatementItem[] => [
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
          <StatementSummary statement={statement} />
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

const styles = StyleSheet.create({
  site: { paddingTop: spacing.md },
});
