import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmSheet } from "../ui/ConfirmSheet";

export function DiscardSheet({
  onDiscard,
  onClose,
}: {
  onDiscard: () => void;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      title={t("common.discardTitle")}
      message={t("common.discardMessage")}
      confirmLabel={t("common.discard")}
      cancelLabel={t("common.keepEditing")}
      isDestructive
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}
