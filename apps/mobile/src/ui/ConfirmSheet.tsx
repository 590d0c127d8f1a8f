interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

export function ConfirmSheet({ title, message, confirmLabel, cancelLabel, isDestructive = false, isLoading, onConfirm, onClose }: ConfirmSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <BottomSheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button label={confirmLabel} variant={isDestructive ? "danger" : "primary"} isLoading={isLoading} onPress={onConfirm} />
          <Button label={cancelLabel ?? t("common.cancel")} variant="text" onPress={onClose} />
        </>
      }
    >
      <Text color="textSecondary">{message}</Text>
    </BottomSheet>
  );
}
