import type { Site } from "@tidyshift/domain/schemas/sites";
import type { ReactNode } from "react";
import { SiteListSheet } from "./SiteListSheet";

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
  return (
    <SiteListSheet
      role="radio"
      selectedIds={selectedId === undefined ? [] : [selectedId]}
      onPress={(site) => {
        onClose();
        onSelect(site);
      }}
      footer={footer}
      onClose={onClose}
    />
  );
}
