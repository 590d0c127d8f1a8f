import PhoneIcon from "lucide-react-native/icons/phone";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useMembership } from "../../auth/membership-context";
import { Button } from "../../ui/Button";
import { useOpenUrl } from "../../ui/useOpenUrl";

/** Renders nothing if the company has no phone number. */
export function CallCompanyButton({
  variant,
}: {
  variant: "primary" | "neutral";
}): ReactNode {
  const { t } = useTranslation();
  const { name: companyName, phone } = useMembership().company;
  const openUrl = useOpenUrl();
  return (
    phone !== null && (
      <Button
        label={t("portal.damage.call", { companyName })}
        icon={PhoneIcon}
        variant={variant}
        onPress={() => openUrl(`tel:${phone}`)}
      />
    )
  );
}
