import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useAuth } from "../../auth/auth-context";
import { useOutboxState } from "../../outbox/OutboxProvider";
import { ConfirmSheet } from "../../ui/ConfirmSheet";

/** Confirms a sign-out, with a warning while anything is waiting to be sent. */
export function SignOutSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { signOut } = useAuth();
  const count = useOutboxState().pendingEvents.length;
  if (count === 0) {
    return (
      <ConfirmSheet
        title={t("sync.signOutTitle")}
        message={t("sync.signOutMessage")}
        confirmLabel={t("sync.signOutConfirm")}
        onConfirm={signOut}
        onClose={onClose}
      />
    );
  }
  return (
    <ConfirmSheet
      title={t("sync.waitingCount", { count })}
      message={t("sync.signOutWarning")}
      confirmLabel={t("sync.signOutAnyway")}
      cancelLabel={t("sync.staySignedIn")}
      isDestructive
      onConfirm={signOut}
      onClose={onClose}
    />
  );
}
