import type { PortalSite } from "@tidyshift/domain/schemas/portal";
import ChevronDownIcon from "lucide-react-native/icons/chevron-down";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { Button } from "../../ui/Button";
import { CheckRow } from "../../ui/CheckRow";
import { FilterChip } from "../../ui/FilterChip";
import { RecordPickerSheet } from "../../ui/RecordPickerSheet";
import { useDisclosure } from "../../ui/useDisclosure";
import { NoPortalSites } from "./NoPortalSites";
import { usePortalSites } from "./portal-queries";

export type SiteFilter = Pick<PortalSite, "id" | "name">;

interface SiteFilterProps {
  /** Undefined for all sites. */
  site: SiteFilter | undefined;
  onChange: (site: SiteFilter | undefined) => void;
}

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

function SiteFilterSheet({
  site,
  onChange,
  onClose,
}: SiteFilterProps & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState("");

  function selectSite(selectedSite: SiteFilter | undefined): void {
    onClose();
    onChange(selectedSite);
  }

  return (
    <RecordPickerSheet
      title={t("tabs.sites")}
      query={usePortalSites(search)}
      search={search}
      onSearch={setSearch}
      renderRow={({ id, name, address }) => (
        <CheckRow
          role="radio"
          title={name}
          subtitle={address}
          isChecked={id === site?.id}
          onPress={() => selectSite({ id, name })}
        />
      )}
      empty={<NoPortalSites />}
      footer={
        <Button
          label={t("portal.sites.showAll")}
          variant="neutral"
          onPress={() => selectSite(undefined)}
        />
      }
      onClose={onClose}
    />
  );
}
