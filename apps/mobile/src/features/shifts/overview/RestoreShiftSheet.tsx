import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { BottomSheet } from "../../../ui/BottomSheet";
import { Text } from "../../../ui/Text";
import { OverlapBanner } from "../OverlapBanner";
import { listShiftScopes, ScopeButtons } from "../ScopeButtons";
import { useRestoreShift } from "./overview-queries";
import { useShiftChange, type ShiftSheetProps } from "./useShiftChange";

export function RestoreShiftSheet(props: ShiftSheetProps): ReactNode {
  const { t } = useTranslation();
  const { shift, onClose } = props;
  const { applyChange, pendingScope, overlap } = useShiftChange(
    useRestoreShift(shift.id),
    "restored",
    props,
  );

  return (
    <BottomSheet
      title={t("shifts.restoreTitle")}
      onClose={onClose}
      footer={
        <ScopeButtons
          scopes={listShiftScopes(shift)}
          label={t("shifts.restoreConfirm")}
          pendingScope={pendingScope}
          onSelect={(scope) => applyChange({ scope })}
        />
      }
    >
      <Text color="textSecondary">{t("shifts.restoreMessage")}</Text>
      {overlap && <OverlapBanner overlap={overlap} />}
    </BottomSheet>
  );
}
