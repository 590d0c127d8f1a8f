import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { MemberPickerSheet } from "../shifts/MemberPickerSheet";
import { SitePickerSheet } from "../shifts/SitePickerSheet";
import { useSite } from "../sites/site-queries";
import { useMember } from "../team/member-queries";
import { ActiveFilterChip, PickerChip } from "./PickerChip";

interface RecordFilterChipProps {
  selectedId: string | undefined;
  onChange: (id: string | undefined) => void;
}

interface ActiveRecordChipProps {
  id: string;
  onClear: () => void;
}

export function MemberFilterChip({
  selectedId,
  onChange,
}: RecordFilterChipProps): ReactNode {
  const { t } = useTranslation();
  return selectedId === undefined ? (
    <PickerChip
      label={t("filters.everyone")}
      renderSheet={(onClose) => (
        <MemberPickerSheet
          title={t("filters.person")}
          selectedId={undefined}
          onSelect={({ id }) => onChange(id)}
          onClose={onClose}
        />
      )}
    />
  ) : (
    <ActiveMemberChip id={selectedId} onClear={() => onChange(undefined)} />
  );
}

function ActiveMemberChip({ id, onClear }: ActiveRecordChipProps): ReactNode {
  const { t } = useTranslation();
  const label = useMember(id).data?.name ?? t("filters.person");
  return <ActiveFilterChip label={label} onClear={onClear} />;
}

export function SiteFilterChip({
  selectedId,
  onChange,
}: RecordFilterChipProps): ReactNode {
  const { t } = useTranslation();
  return selectedId === undefined ? (
    <PickerChip
      label={t("filters.allSites")}
      renderSheet={(onClose) => (
        <SitePickerSheet
          selectedId={undefined}
          onSelect={({ id }) => onChange(id)}
          onClose={onClose}
        />
      )}
    />
  ) : (
    <ActiveSiteChip id={selectedId} onClear={() => onChange(undefined)} />
  );
}

function ActiveSiteChip({ id, onClear }: ActiveRecordChipProps): ReactNode {
  const { t } = useTranslation();
  const label = useSite(id).data?.name ?? t("shifts.site");
  return <ActiveFilterChip label={label} onClear={onClear} />;
}
