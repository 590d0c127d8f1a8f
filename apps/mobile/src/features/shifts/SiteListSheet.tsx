import type { Site } from "@tidyshift/domain/schemas/sites";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { CheckRow } from "../../ui/CheckRow";
import { EmptyState } from "../../ui/EmptyState";
import { RecordPickerSheet } from "../../ui/RecordPickerSheet";
import { SiteThumbnail } from "../photos/SiteThumbnail";
import { useSites } from "../sites/site-queries";

interface SiteListSheetProps {
  role: "radio" | "checkbox";
  selectedIds: string[];
  onPress: (site: Site) => void;
  onClose: () => void;
  footer?: ReactNode;
}

/** Lists the sites that are not archived, for choosing one or several. */
export function SiteListSheet({
  role,
  selectedIds,
  onPress,
  onClose,
  footer,
}: SiteListSheetProps): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState("");

  return (
    <RecordPickerSheet
      title={t(role === "radio" ? "shifts.site" : "tabs.sites")}
      query={useSites(search)}
      search={search}
      onSearch={setSearch}
      renderRow={(site) => (
        <CheckRow
          role={role}
          leading={<SiteThumbnail photoId={site.thumbnailPhotoId} />}
          title={site.name}
          subtitle={site.address}
          isChecked={selectedIds.includes(site.id)}
          onPress={() => onPress(site)}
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
