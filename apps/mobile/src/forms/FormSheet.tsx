import type { ReactNode } from "react";
import { BottomSheet, type BottomSheetProps } from "../ui/BottomSheet";
import { useDisclosure } from "../ui/useDisclosure";
import { DiscardSheet } from "./DiscardSheet";

interface FormSheetProps extends Omit<BottomSheetProps, "onDismissAttempt"> {
  /** While true, dismissing the sheet asks whether to discard the edits. */
  isDirty: boolean;
}

export function FormSheet({
  isDirty,
  children,
  ...props
}: FormSheetProps): ReactNode {
  const discardSheet = useDisclosure();
  return (
    <BottomSheet
      {...props}
      onDismissAttempt={isDirty ? discardSheet.open : undefined}
    >
      {children}
      {discardSheet.isOpen && (
        <DiscardSheet onDiscard={props.onClose} onClose={discardSheet.close} />
      )}
    </BottomSheet>
  );
}
