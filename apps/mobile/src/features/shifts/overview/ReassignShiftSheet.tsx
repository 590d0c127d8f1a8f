import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { CleanerPickerSheet } from "../CleanerPickerSheet";
import { OverlapBanner } from "../OverlapBanner";
import { listShiftScopes, ScopeButtons } from "../ScopeButtons";
import { useUpdateShift } from "../shift-queries";
import { useShiftChange, type ShiftSheetProps } from "./useShiftChange";

interface ReassignShiftSheetProps extends ShiftSheetProps {
  /** The member of a crew to replace. Without it, the chosen person becomes the only cleaner. */
  replacedCleaner?: { id: string; firstName: string };
}

export function ReassignShiftSheet(props: ReassignShiftSheetProps): ReactNode {
  const { t } = useTranslation();
  const { shift, replacedCleaner, onClose } = props;
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const { applyChange, pendingScope, refusedScope, overlap, clearFailure } =
    useShiftChange(useUpdateShift(shift.id), "updated", props);
  const remainingIds = replacedCleaner
    ? shift.cleanerIds.filter((id) => id !== replacedCleaner.id)
    : [];

  return (
    <CleanerPickerSheet
      title={
        replacedCleaner
          ? t("shifts.replaceCleaner", { name: replacedCleaner.firstName })
          : t("shifts.assignTitle")
      }
      interval={{ start: shift.start, end: shift.end }}
      role="radio"
      selectedIds={selectedIds}
      assignedIds={shift.cleanerIds}
      onPress={({ id }) => {
        clearFailure();
        setSelectedIds([id]);
      }}
      footer={
        <>
          {overlap && <OverlapBanner overlap={overlap} />}
          <ScopeButtons
            scopes={listShiftScopes(shift)}
            label={t("shifts.assignConfirm")}
            isDisabled={selectedIds.length === 0}
            pendingScope={pendingScope}
            refusedScope={refusedScope}
            onSelect={(scope) =>
              applyChange({
                scope,
                cleanerIds: [...remainingIds, ...selectedIds],
              })
            }
          />
        </>
      }
      onClose={onClose}
    />
  );
}
