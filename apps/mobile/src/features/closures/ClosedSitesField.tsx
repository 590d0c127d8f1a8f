import type { Site } from "@tidyshift/domain/schemas/sites";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormatters } from "../../i18n/FormattersProvider";
import { Button } from "../../ui/Button";
import { ValueRow } from "../../ui/FieldRow";
import { ListGroup } from "../../ui/ListGroup";
import { SwitchRow } from "../../ui/SwitchRow";
import { useDisclosure } from "../../ui/useDisclosure";
import { SiteListSheet } from "../shifts/SiteListSheet";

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
        <SiteListSheet
          role="checkbox"
          selectedIds={chosenIds}
          onPress={toggleSite}
          footer={<Button label={t("common.done")} onPress={picker.close} />}
          onClose={picker.close}
        />
      )}
    </>
  );
}
