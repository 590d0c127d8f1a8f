import type { Site } from "@tidyshift/domain/schemas/sites";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { CheckRow } from "../../ui/CheckRow";
import { EmptyState } from "../../ui/EmptyState";
import { RecordPickerSheet } from "../../ui/RecordPickerSheet";
import { SiteThumbnail } from "../photos/SiteThumbnail";
import { useSites } from "../sites/site-queries";

interface SitePickerSheetProps {
  selectedId: string | undefined;
  onSelect: (site: Site) => void;
  onClose: () => void;
  footer?: ReactNode;
}

/** Picks one site that is not archived. */
export function SitePickerSheet({
  selectedId,
  onSelect,
  onClose,
  footer,
}: SitePickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState("");

  return (
    <RecordPickerSheet
      title={t("shifts.site")}
      query={useSites(search)}
      search={search}
      onSearch={setSearch}
      renderRow={(site) => (
        <CheckRow
          role="radio"
          leading={<SiteThumbnail photoId={site.thumbnailPhotoId} />}
          title={site.name}
          subtitle={site.address}
          isChecked={site.id === selectedId}
          onPress={() => {
            onClose();
            onSelect(site);
          }}
        />
      )}
      empty={
        <EmptyState
          illustration="emptySites"
          title={t("shifts.noSitesTitle")}
          message={t("shifts.noSitesMessage")}
        />
      }
      footer={footer}
      onClose={onClose}
    />
  );
}
