import type { PortalSite } from "@tidyshift/domain/schemas/portal";
import CalendarIcon from "lucide-react-native/icons/calendar";
import CircleCheckIcon from "lucide-react-native/icons/circle-check";
import CircleDotIcon from "lucide-react-native/icons/circle-dot";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useFormatters } from "../../i18n/FormattersProvider";
import { useStackNavigation } from "../../navigation/routes";
import { IconText } from "../../ui/IconText";
import { Chevron } from "../../ui/ListRow";
import { PagedList } from "../../ui/PagedList";
import { PressableRow } from "../../ui/PressableRow";
import { Screen } from "../../ui/Screen";
import { ListSearchField } from "../../ui/SearchField";
import { Text } from "../../ui/Text";
import { spacing } from "../../ui/tokens";
import { SiteThumbnail } from "../photos/SiteThumbnail";
import { NoPortalSites } from "./NoPortalSites";
import { usePortalSites } from "./portal-queries";
import { PortalHeader } from "./PortalHeader";
import { describePortalSite } from "./site-description";
import { useVisitText } from "./useVisitText";

const MAX_SITES_WITHOUT_SEARCH = 5;

export function PortalSitesScreen(): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState("");
  const allSites = usePortalSites("").data?.items ?? [];
  const sitesQuery = usePortalSites(search);

  return (
    <Screen>
      <PortalHeader title={t("tabs.sites")} />
      {(allSites.length > MAX_SITES_WITHOUT_SEARCH || search !== "") && (
        <ListSearchField
          placeholder={t("common.search")}
          onSearch={setSearch}
        />
      )}
      <PagedList
        query={sitesQuery}
        search={search}
        inset="thumbnail"
        renderRow={(site) => (
          <PortalSiteRow
            site={site}
            description={describePortalSite(site, allSites)}
          />
        )}
        empty={<NoPortalSites />}
      />
    </Screen>
  );
}

/** Opens the site's visits. */
function PortalSiteRow({
  site,
  description,
}: {
  site: PortalSite;
  description: string;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { formatTime } = useFormatters();
  const { describeLastVisit, describeNextVisit } = useVisitText();
  const { id, name, lastVisit, nextVisit } = site;

  return (
    <PressableRow
      style={styles.row}
      onPress={() =>
        navigation.navigate("Tabs", {
          screen: "VisitsTab",
          params: { site: { id, name } },
        })
      }
    >
      <View style={styles.thumbnail}>
        <SiteThumbnail photoId={site.thumbnailPhotoId} />
      </View>
      <View style={styles.content}>
        <Text variant="headline">{name}</Text>
        <Text variant="bodySmall" color="textSecondary">
          {description}
        </Text>
        <View style={styles.visits}>
          {lastVisit && (
            <IconText icon={CircleCheckIcon} color="primary">
              {describeLastVisit(lastVisit)}
            </IconText>
          )}
          {nextVisit?.isInProgress ? (
            <IconText icon={CircleDotIcon} color="primary">
              {describeNextVisit(nextVisit)}
            </IconText>
          ) : (
            <IconText icon={CalendarIcon}>
              {nextVisit
                ? `${describeNextVisit(nextVisit)}, ${formatTime(nextVisit.start)}`
                : t("portal.sites.noNextVisit")}
            </IconText>
          )}
        </View>
      </View>
      <Chevron />
    </PressableRow>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  thumbnail: { alignSelf: "flex-start" },
  content: { flex: 1 },
  visits: { gap: spacing.xs, marginTop: spacing.sm },
});
