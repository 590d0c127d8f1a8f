import ChevronDownIcon from "lucide-react-native/icons/chevron-down";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { FilterChip } from "../../ui/FilterChip";
import { useDisclosure } from "../../ui/useDisclosure";
import { usePortalSites } from "./portal-queries";
import { SiteFilterSheet, type SiteFilterProps } from "./SiteFilterSheet";

/** Hidden for a client with a single site. */
export function SiteFilterChip(props: SiteFilterProps): ReactNode {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const { width: windowWidth } = useWindowDimensions();
  const siteCount = usePortalSites("").data?.items.length ?? 0;

  if (siteCount < 2 && props.site === undefined) {
    return null;
  }
  return (
    <View style={{ maxWidth: windowWidth / 2 }}>
      <FilterChip
        label={props.site?.name ?? t("portal.sites.all")}
        isSelected={props.site !== undefined}
        trailingIcon={ChevronDownIcon}
        onPress={sheet.open}
      />
      {sheet.isOpen && <SiteFilterSheet {...props} onClose={sheet.close} />}
    </View>
  );
}
