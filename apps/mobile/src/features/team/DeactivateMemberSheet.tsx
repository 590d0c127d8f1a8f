import type { Member } from "@tidyshift/domain/schemas/members";
import CalendarXIcon from "lucide-react-native/icons/calendar-x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { toast } from "sonner-native";
import { useStackNavigation } from "../../navigation/routes";
import { Banner } from "../../ui/Banner";
import { BottomSheet } from "../../ui/BottomSheet";
import { Button } from "../../ui/Button";
import { Text } from "../../ui/Text";
import { useDeactivateMember } from "./member-queries";

export function DeactivateMemberSheet({
  member: { id, name, futureShiftCount = 0 },
  onClose,
}: {
  member: Member;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const deactivateAction = useDeactivateMember(id, () => {
    onClose();
    toast.success(t("team.deactivated"));
  });

  function openHandover(): void {
    onClose();
    navigation.navigate("FindCover", { leavingMemberId: id });
  }

  return (
    <BottomSheet
      title={t("team.deactivateTitle", { name })}
      onClose={onClose}
      footer={
        <>
          <Button
            label={t("team.deactivateConfirm")}
            variant="danger"
            isLoading={deactivateAction.isPending}
            onPress={deactivateAction.run}
          />
          <Button label={t("common.cancel")} variant="text" onPress={onClose} />
        </>
      }
    >
      <Text color="textSecondary">{t("team.deactivateMessage")}</Text>
      {futureShiftCount > 0 && (
        <Banner
          tone="warning"
          icon={CalendarXIcon}
          title={t("team.deactivateShifts", { count: futureShiftCount })}
          action={{ label: t("cover.handOver"), onPress: openHandover }}
        />
      )}
    </BottomSheet>
  );
}
