import type { PortalSite } from "@tidyshift/domain/schemas/portal";
import CalendarIcon from "lucide-react-native/icons/calendar";
import CircleCheckIcon from "lucide-react-native/icons/circle-check";
import CircleDotIcon from "lucide-react-native/icons/circle-dot";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useFormatters } from "../../i18n/FormattersProvider";
import { useStackNavigation } from "../../navigation/routes";
import { IconText } from "../../ui/IconText";
import { Chevron } from "../../ui/ListRow";
import { PressableRow } from "../../ui/PressableRow";
import { Text } from "../../ui/Text";
import { spacing } from "../../ui/tokens";
import { SiteThumbnail } from "../photos/SiteThumbnail";
import { useVisitText } from "./useVisitText";

/** Opens the site's visits. */
export function PortalSiteRow({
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
      <View style={styles.heading}>
        <SiteThumbnail photoId={site.thumbnailPhotoId} />
        <View style={styles.titles}>
          <Text variant="headline">{name}</Text>
          <Text variant="bodySmall" color="textSecondary">
            {description}
          </Text>
        </View>
        <Chevron />
      </View>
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
    </PressableRow>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "column",
    alignItems: "stretch",
    paddingVertical: spacing.lg,
  },
  heading: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  titles: { flex: 1 },
  visits: { gap: spacing.xs },
});
