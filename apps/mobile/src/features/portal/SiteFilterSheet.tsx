import type { PortalSite } from "@tidyshift/domain/schemas/portal";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../ui/Button";
import { CheckRow } from "../../ui/CheckRow";
import { OptionSheet } from "../../ui/OptionSheet";
import { RecordPickerSheet } from "../../ui/RecordPickerSheet";
import { NoPortalSites } from "./NoPortalSites";
import { usePortalSites } from "./portal-queries";
import { describePortalSite } from "./site-description";

const ALL_SITES_VALUE = "all";

export type SiteFilter = Pick<PortalSite, "id" | "name">;

export interface SiteFilterProps {
  /** Undefined for all sites. */
  site: SiteFilter | undefined;
  onChange: (site: SiteFilter | undefined) => void;
}

/** Lists the sites as options if they fit in one page, and otherwise searches them on the server. */
export function SiteFilterSheet({
  site,
  onChange,
  onClose,
}: SiteFilterProps & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState("");
  const { data, hasNextPage } = usePortalSites("");
  const [isPaged] = useState(hasNextPage);
  const searchQuery = usePortalSites(search);
  const allSites = data?.items ?? [];

  function selectSite(selectedSite: SiteFilter | undefined): void {
    onClose();
    onChange(selectedSite && { id: selectedSite.id, name: selectedSite.name });
  }

  if (!isPaged) {
    return (
      <OptionSheet
        title={t("tabs.sites")}
        options={[
          { value: ALL_SITES_VALUE, label: t("portal.sites.all") },
          ...allSites.map((option) => ({
            value: option.id,
            label: option.name,
            description: describePortalSite(option, allSites),
          })),
        ]}
        value={site?.id ?? ALL_SITES_VALUE}
        onChange={(siteId) =>
          selectSite(allSites.find(({ id }) => id === siteId))
        }
        onClose={onClose}
      />
    );
  }
  return (
    <RecordPickerSheet
      title={t("tabs.sites")}
      query={searchQuery}
      search={search}
      onSearch={setSearch}
      renderRow={(option) => (
        <CheckRow
          role="radio"
          title={option.name}
          subtitle={describePortalSite(option, allSites)}
          isChecked={option.id === site?.id}
          onPress={() => selectSite(option)}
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
