import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import type { PlannedVisit } from "@tidyshift/domain/schemas/portal";
import CalendarIcon from "lucide-react-native/icons/calendar";
import CircleDotIcon from "lucide-react-native/icons/circle-dot";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { ListQuery } from "../../api/company-queries";
import { useFormatters } from "../../i18n/FormattersProvider";
import { TimezoneNote } from "../../i18n/TimezoneNote";
import type { TabRoutes } from "../../navigation/routes";
import { EmptyState } from "../../ui/EmptyState";
import { IconTile } from "../../ui/IconTile";
import { ListGroup } from "../../ui/ListGroup";
import { ListRow } from "../../ui/ListRow";
import { QueryView } from "../../ui/QueryView";
import { Screen } from "../../ui/Screen";
import { SkeletonBlock, SkeletonList } from "../../ui/Skeleton";
import { radii, spacing } from "../../ui/tokens";
import { LastVisitCard } from "./LastVisitCard";
import { usePortalVisits } from "./portal-queries";
import { PortalHeader } from "./PortalHeader";
import { SiteFilterChip } from "./SiteFilterChip";
import { useVisitText } from "./useVisitText";
import { VisitHistory } from "./VisitHistory";

function omitFirstItem<Item>(query: ListQuery<Item>): ListQuery<Item> {
  return query.data
    ? { ...query, data: { items: query.data.items.slice(1) } }
    : query;
}

export function PortalVisitsScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabRoutes, "VisitsTab">): ReactNode {
  const { t } = useTranslation();
  const site = route.params?.site;
  const visitsQuery = usePortalVisits(site?.id);
  const lastVisit = visitsQuery.data?.items[0];
  const nextVisit = visitsQuery.data?.firstPage?.nextVisit;

  return (
    <Screen>
      <PortalHeader
        title={t("tabs.visits")}
        action={
          <SiteFilterChip
            site={site}
            onChange={(newSite) => navigation.setParams({ site: newSite })}
          />
        }
      />
      <QueryView
        query={visitsQuery}
        errorTitle={t("portal.loadError")}
        skeleton={<VisitsSkeleton />}
      >
        {() => (
          <VisitHistory
            key={site?.id}
            query={omitFirstItem(visitsQuery)}
            header={
              <View style={styles.header}>
                {lastVisit && <LastVisitCard visit={lastVisit} />}
                {nextVisit && (
                  <NextVisitCard
                    visit={nextVisit}
                    onPress={() => navigation.navigate("PortalSitesTab")}
                  />
                )}
                <TimezoneNote />
              </View>
            }
            empty={
              lastVisit === undefined && (
                <EmptyState
                  illustration="emptySchedule"
                  title={t("portal.visits.emptyTitle")}
                  message={t("portal.visits.emptyMessage")}
                />
              )
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}

function NextVisitCard({
  visit,
  onPress,
}: {
  visit: PlannedVisit;
  onPress: () => void;
}): ReactNode {
  const { formatTimeRange } = useFormatters();
  const { describeNextVisit } = useVisitText();
  return (
    <ListGroup>
      <ListRow
        leading={
          visit.isInProgress ? (
            <IconTile icon={CircleDotIcon} tone="active" />
          ) : (
            <IconTile icon={CalendarIcon} tone="neutral" />
          )
        }
        title={describeNextVisit(visit)}
        subtitle={[visit.siteName, formatTimeRange(visit.start, visit.end)]}
        onPress={onPress}
      />
    </ListGroup>
  );
}

function VisitsSkeleton(): ReactNode {
  return (
    <>
      <SkeletonBlock height={200} radius={radii.xxl} />
      <SkeletonBlock height={64} radius={radii.lg} />
      <SkeletonList rowCount={4} />
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.xs },
});
