import PhoneIcon from "lucide-react-native/icons/phone";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { StyleProp, ViewStyle } from "react-native";
import { useMembership } from "../../auth/membership-context";
import { Button } from "../../ui/Button";
import { useOpenUrl } from "../../ui/useOpenUrl";

/** Renders nothing if the company has no phone number. */
export function CallOfficeButton({
  style,
}: {
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  const { t } = useTranslation();
  const { phone } = useMembership().company;
  const openUrl = useOpenUrl();
  return (
    phone !== null && (
      <Button
        label={t("mySchedule.callOffice")}
        icon={PhoneIcon}
        variant="neutral"
        size="small"
        style={style}
        onPress={() => openUrl(`tel:${phone}`)}
      />
    )
  );
}
