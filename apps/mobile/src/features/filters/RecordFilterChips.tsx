import ChevronDownIcon from "lucide-react-native/icons/chevron-down";
import XIcon from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FilterChip } from "../../ui/FilterChip";
import { useDisclosure } from "../../ui/useDisclosure";
import { MemberPickerSheet } from "../shifts/MemberPickerSheet";
import { SitePickerSheet } from "../shifts/SitePickerSheet";
import { useSite } from "../sites/site-queries";
import { useMember } from "../team/member-queries";

interface RecordFilterChipProps {
  selectedId: string | undefined;
  onChange: (id: string | undefined) => void;
}

interface SelectedChipProps {
  id: string;
  onClear: () => void;
}

export function MemberFilterChip({
  selectedId,
  onChange,
}: RecordFilterChipProps): ReactNode {
  const { t } = useTranslation();
  const picker = useDisclosure();

  if (selectedId !== undefined) {
    return (
      <SelectedMemberChip id={selectedId} onClear={() => onChange(undefined)} />
    );
  }
  return (
    <>
      <FilterChip
        label={t("filters.everyone")}
        trailingIcon={ChevronDownIcon}
        onPress={picker.open}
      />
      {picker.isOpen && (
        <MemberPickerSheet
          title={t("filters.person")}
          selectedId={undefined}
          onSelect={({ id }) => onChange(id)}
          onClose={picker.close}
        />
      )}
    </>
  );
}

function SelectedMemberChip({ id, onClear }: SelectedChipProps): ReactNode {
  const { t } = useTranslation();
  const member = useMember(id).data;

  return (
    <FilterChip
      label={member?.name ?? t("filters.person")}
      trailingIcon={XIcon}
      isSelected
      onPress={onClear}
    />
  );
}

export function SiteFilterChip({
  selectedId,
  onChange,
}: RecordFilterChipProps): ReactNode {
  const { t } = useTranslation();
  const picker = useDisclosure();

  if (selectedId !== undefined) {
    return (
      <SelectedSiteChip id={selectedId} onClear={() => onChange(undefined)} />
    );
  }
  return (
    <>
      <FilterChip
        label={t("filters.allSites")}
        trailingIcon={ChevronDownIcon}
        onPress={picker.open}
      />
      {picker.isOpen && (
        <SitePickerSheet
          selectedId={undefined}
          onSelect={({ id }) => onChange(id)}
          onClose={picker.close}
        />
      )}
    </>
  );
}

function SelectedSiteChip({ id, onClear }: SelectedChipProps): ReactNode {
  const { t } = useTranslation();
  const site = useSite(id).data;

  return (
    <FilterChip
      label={site?.name ?? t("shifts.site")}
      trailingIcon={XIcon}
      isSelected
      onPress={onClear}
    />
  );
}
