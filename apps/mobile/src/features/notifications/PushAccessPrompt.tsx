import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useSession } from "../../auth/auth-context";
import { useMembership } from "../../auth/membership-context";
import type { StackRoutes } from "../../navigation/routes";
import { usePorts } from "../../ports/ports";
import { ConfirmSheet } from "../../ui/ConfirmSheet";
import { usePushAccess } from "./usePushAccess";

/** A user who has opened one of these has something to be notified about. */
const RECORD_SCREENS = new Set<keyof StackRoutes | undefined>([
  "MyShift",
  "ShiftOverview",
  "DamageReportDetail",
  "PortalVisit",
  "PortalDamageReport",
]);

/** Explains notifications ahead of the system's prompt: once per user, on their return from a record to the tabs. */
export function PushAccessPrompt({
  screenName,
}: {
  screenName: keyof StackRoutes | undefined;
}): ReactNode {
  const { t } = useTranslation();
  const { storage } = usePorts();
  const { role } = useMembership();
  const { canRequestAccess, requestAccess } = usePushAccess();
  const storageKey = `hasAnsweredPushPrompt.${useSession().userId}`;
  const [hasAnswered, setHasAnswered] = useState(
    () => storage.getItem(storageKey) !== null,
  );
  const [hasOpenedRecord, setHasOpenedRecord] = useState(false);
  if (!hasOpenedRecord && RECORD_SCREENS.has(screenName)) {
    setHasOpenedRecord(true);
  }

  function closePrompt(): void {
    setHasAnswered(true);
    storage.setItem(storageKey, "true");
  }

  if (
    hasAnswered ||
    !canRequestAccess ||
    !hasOpenedRecord ||
    screenName !== "Tabs"
  ) {
    return null;
  }
  return (
    <ConfirmSheet
      title={t("notifications.prompt.title")}
      message={t(`notifications.prompt.${role === "owner" ? "manager" : role}`)}
      confirmLabel={t("notifications.turnOn")}
      cancelLabel={t("notifications.prompt.decline")}
      onConfirm={() => {
        closePrompt();
        requestAccess();
      }}
      onClose={closePrompt}
    />
  );
}
