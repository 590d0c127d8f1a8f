import type { Site } from "@tidyshift/domain/schemas/sites";
import MapPinOffIcon from "lucide-react-native/icons/map-pin-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useFormatters } from "../../i18n/FormattersProvider";
import { useStackNavigation } from "../../navigation/routes";
import { Chevron } from "../../ui/ListRow";
import { PressableRow } from "../../ui/PressableRow";
import { StatusChip } from "../../ui/StatusChip";
import { Text } from "../../ui/Text";
import { spacing } from "../../ui/tokens";
import { SiteThumbnail } from "../photos/SiteThumbnail";

/** Opens the site's form. */
export function SiteRow({ site }: { site: Site }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { formatShortMoney } = useFormatters();
  return (
    <PressableRow
      onPress={() => navigation.navigate("SiteForm", { siteId: site.id })}
    >
      <SiteThumbnail photoId={site.thumbnailPhotoId} />
      <View style={styles.content}>
        <View style={styles.line}>
          <View style={styles.content}>
            <Text variant="headline">{site.name}</Text>
            <Text variant="bodySmall" color="textSecondary">
              {site.address}
            </Text>
          </View>
          {site.pricePerVisit ? (
            <Text variant="label" isTabular>
              {formatShortMoney(site.pricePerVisit)}
            </Text>
          ) : null}
          <Chevron />
        </View>
        {site.lat === null && (
          <View style={styles.chip}>
            <StatusChip
              label={t("sites.noPin")}
              icon={MapPinOffIcon}
              tone="warning"
            />
          </View>
        )}
      </View>
    </PressableRow>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  line: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  chip: { flexDirection: "row", marginTop: spacing.xs },
});
