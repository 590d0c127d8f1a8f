import PhoneIcon from "lucide-react-native/icons/phone";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "./IconButton";
import { useOpenUrl } from "./useOpenUrl";

/** A NavBar action that dials `phone`. Without a number it renders nothing. */
export function CallButton({ phone }: { phone: string | null }): ReactNode {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  return (
    phone !== null && (
      <IconButton
        icon={PhoneIcon}
        label={t("team.call")}
        onPress={() => openUrl(`tel:${phone}`)}
      />
    )
  );
}
