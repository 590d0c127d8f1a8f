import KeyRoundIcon from "lucide-react-native/icons/key-round";
import LocateOffIcon from "lucide-react-native/icons/locate-off";
import MessageCircleIcon from "lucide-react-native/icons/message-circle";
import SprayCanIcon from "lucide-react-native/icons/spray-can";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { OptionTile, OptionTileGroup } from "../../ui/OptionTile";
import { SectionHeader } from "../../ui/SectionHeader";

const REASON_ICONS = {
  keys: KeyRoundIcon,
  supplies: SprayCanIcon,
  gps: LocateOffIcon,
  other: MessageCircleIcon,
};
const REASON_KINDS = ["keys", "supplies", "gps", "other"] as const;

export type ReasonKind = (typeof REASON_KINDS)[number];

export function ReasonPicker({
  value,
  onChange,
}: {
  value: ReasonKind | undefined;
  onChange: (kind: ReasonKind) => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader
        variant="label"
        title={t("clockInReason.reason")}
        detail={t("common.required")}
      />
      <OptionTileGroup>
        {REASON_KINDS.map((kind) => (
          <OptionTile
            key={kind}
            label={t(`clockInReason.kinds.${kind}`)}
            icon={REASON_ICONS[kind]}
            isSelected={kind === value}
            onPress={() => onChange(kind)}
          />
        ))}
      </OptionTileGroup>
    </>
  );
}
