import type {
  ChangedShift,
  Shift,
  ShiftOverlapDetails,
  ShiftScope,
} from "@tidyshift/domain/schemas/shifts";
import { useTranslation } from "react-i18next";
import { toast } from "sonner-native";
import { useErrorToast } from "../../../api/useErrorToast";
import { usePorts } from "../../../ports/ports";
import { findShiftOverlap } from "../shift-overlap";
import { describeShiftChange, type ShiftChangeKind } from "../shift-messages";
import type { ScopedRequest, ShiftMutation } from "../shift-queries";

export interface ShiftSheetProps {
  shift: Shift;
  /** Receives another occurrence if an edit of the series removed this one. */
  onChanged?: (shift: ChangedShift) => void;
  onClose: () => void;
}

interface ShiftChange<Variables> {
  applyChange: (variables: Variables) => void;
  pendingScope: ShiftScope | undefined;
  overlap: ShiftOverlapDetails | undefined;
  /** The scope of the attempt that caused `overlap`. */
  refusedScope: ShiftScope | undefined;
  /** Removes the overlap, or the toast whose retry would send the previous choice. */
  clearFailure: () => void;
}

/** Runs a sheet's change. An overlap keeps the sheet open for its banner; any other result shows in a toast. */
export function useShiftChange<Variables extends ScopedRequest>(
  mutation: ShiftMutation<Variables>,
  kind: ShiftChangeKind,
  { onChanged, onClose }: ShiftSheetProps,
): ShiftChange<Variables> {
  const { t } = useTranslation();
  const { haptics } = usePorts();
  const showErrorToast = useErrorToast();
  const overlap = findShiftOverlap(mutation.error);

  function clearFailure(): void {
    if (mutation.isError) {
      mutation.reset();
      toast.dismiss();
    }
  }

  async function applyChange(variables: Variables): Promise<void> {
    toast.dismiss();
    try {
      const result = await mutation.mutateAsync(variables);
      haptics.play("success");
      onClose();
      onChanged?.(result);
      toast.success(describeShiftChange(t, kind, result));
    } catch (error) {
      if (findShiftOverlap(error)) {
        haptics.play("error");
      } else {
        showErrorToast(error, () => void applyChange(variables));
      }
    }
  }

  return {
    applyChange: (variables) => void applyChange(variables),
    pendingScope: mutation.isPending ? mutation.variables.scope : undefined,
    overlap,
    refusedScope: overlap && mutation.variables?.scope,
    clearFailure,
  };
}
