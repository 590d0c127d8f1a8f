import CloudOffIcon from "lucide-react-native/icons/cloud-off";
import MapPinIcon from "lucide-react-native/icons/map-pin";
import MapPinOffIcon from "lucide-react-native/icons/map-pin-off";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useFormatters } from "../../../i18n/FormattersProvider";
import { Banner } from "../../../ui/Banner";
import { ListGroup } from "../../../ui/ListGroup";
import { ListRow } from "../../../ui/ListRow";
import { SectionHeader } from "../../../ui/SectionHeader";
import { spacing } from "../../../ui/tokens";
import type { PinEditorProps } from "./PinEditor";

export function AddressNotice({ form, controls }: PinEditorProps): ReactNode {
  const { notice, placePin, selectSuggestion, retryLookup } = controls;
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const pin = useWatch({ control: form.control, name: "pin" });
  const pinPrompt = t(pin ? "sites.lookup.checkPin" : "sites.lookup.placePin");

  switch (notice?.kind) {
    case undefined:
      return null;
    case "notFound":
      return (
        <Banner
          tone="warning"
          icon={MapPinOffIcon}
          title={t("sites.lookup.notFound")}
          message={pinPrompt}
        />
      );
    case "failed":
      return (
        <Banner
          tone="warning"
          icon={CloudOffIcon}
          title={t("sites.lookup.failed")}
          message={pinPrompt}
          action={{ label: t("sites.lookup.retry"), onPress: retryLookup }}
        />
      );
    case "distantMatch":
      return (
        <Banner
          tone="warning"
          icon={MapPinIcon}
          title={t("sites.lookup.distantMatch", {
            distance: formatDistance(notice.distanceMeters),
          })}
          message={t("sites.lookup.pinKept")}
          action={{
            label: t("sites.lookup.movePin"),
            onPress: () => placePin(notice.match),
          }}
        />
      );
    case "suggestions":
      return (
        <View style={styles.suggestions}>
          <SectionHeader
            variant="label"
            title={t("sites.lookup.suggestions")}
          />
          <ListGroup inset="icon">
            {/* Two places can have the same label. */}
            {notice.suggestions.map((suggestion, index) => (
              <ListRow
                key={index}
                icon={MapPinIcon}
                iconColor="primary"
                title={suggestion.label}
                variant="action"
                onPress={() => selectSuggestion(suggestion)}
              />
            ))}
          </ListGroup>
        </View>
      );
  }
}

const styles = StyleSheet.create({
  suggestions: { gap: spacing.md },
});
