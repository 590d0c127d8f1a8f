import type { Site } from "@tidyshift/domain/schemas/sites";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormatters } from "../../i18n/FormattersProvider";
import { Button } from "../../ui/Button";
import { CheckRow } from "../../ui/CheckRow";
import { EmptyState } from "../../ui/EmptyState";
import { ValueRow } from "../../ui/FieldRow";
import { ListGroup } from "../../ui/ListGroup";
import { RecordPickerSheet } from "../../ui/RecordPickerSheet";
import { SwitchRow } from "../../ui/SwitchRow";
import { useDisclosure } from "../../ui/useDisclosure";
import { SiteThumbnail } from "../photos/SiteThumbnail";
import { useSites } from "../sites/site-queries";

interface ClosedSitesFieldProps {
  /** Null stands for all sites. */
  siteIds: string[] | null;
  onChange: (siteIds: string[] | null) => void;
}

export function ClosedSitesField({
  siteIds,
  onChange,
}: ClosedSitesFieldProps): ReactNode {
  const { t } = useTranslation();
  const { formatList } = useFormatters();
  const picker = useDisclosure();
  const [chosenSites, setChosenSites] = useState<Site[]>([]);
  const chosenIds = chosenSites.map(({ id }) => id);

  function toggleSite(site: Site): void {
    const sites = chosenIds.includes(site.id)
      ? chosenSites.filter(({ id }) => id !== site.id)
      : [...chosenSites, site];
    setChosenSites(sites);
    onChange(sites.map(({ id }) => id));
  }

  return (
    <>
      <ListGroup>
        <SwitchRow
          title={t("closures.allSites")}
          value={siteIds === null}
          onChange={(isOn) => onChange(isOn ? null : chosenIds)}
        />
        {siteIds !== null && (
          <ValueRow
            label={t("tabs.sites")}
            value={formatList(chosenSites.map(({ name }) => name)) || undefined}
            onPress={picker.open}
          />
        )}
      </ListGroup>
      {picker.isOpen && (
        <SiteChecklistSheet
          checkedIds={chosenIds}
          onToggle={toggleSite}
          onClose={picker.close}
        />
      )}
    </>
  );
}

function SiteChecklistSheet({
  checkedIds,
  onToggle,
  onClose,
}: {
  checkedIds: string[];
  onToggle: (site: Site) => void;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState("");
  return (
    <RecordPickerSheet
      title={t("tabs.sites")}
      query={useSites(search)}
      search={search}
      onSearch={setSearch}
      renderRow={(site) => (
        <CheckRow
          role="checkbox"
          leading={<SiteThumbnail photoId={site.thumbnailPhotoId} />}
          title={site.name}
          subtitle={site.address}
          isChecked={checkedIds.includes(site.id)}
          onPress={() => onToggle(site)}
        />
      )}
      empty={
        <EmptyState
          illustration="emptySites"
          title={t("shifts.noSitesTitle")}
          message={t("shifts.noSitesMessage")}
        />
      }
      footer={<Button label={t("common.done")} onPress={onClose} />}
      onClose={onClose}
    />
  );
}
