import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { BottomSheet } from "../../../ui/BottomSheet";
import { Button } from "../../../ui/Button";
import { Text } from "../../../ui/Text";
import { listShiftScopes, ScopeButtons } from "../ScopeButtons";
import { useCancelShift } from "./overview-queries";
import { useShiftChange, type ShiftSheetProps } from "./useShiftChange";

export function CancelShiftSheet(props: ShiftSheetProps): ReactNode {
  const { t } = useTranslation();
  const { shift, onClose } = props;
  const { applyChange, pendingScope } = useShiftChange(
    useCancelShift(shift.id),
    "canceled",
    props,
  );

  return (
    <BottomSheet
      title={t("shifts.cancelTitle")}
      onClose={onClose}
      footer={
        <>
          <ScopeButtons
            scopes={listShiftScopes(shift)}
            label={t("shifts.cancelConfirm")}
            isDestructive
            pendingScope={pendingScope}
            onSelect={(scope) => applyChange({ scope })}
          />
          <Button label={t("shifts.keep")} variant="text" onPress={onClose} />
        </>
      }
    >
      <Text color="textSecondary">{t("shifts.cancelMessage")}</Text>
    </BottomSheet>
  );
}
