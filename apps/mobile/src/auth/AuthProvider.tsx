import { normalizeInviteCode } from "@tidyshift/domain/rules/invite-code";
import type { Tokens } from "@tidyshift/domain/schemas/auth";
import { useEffect, useEffectEvent, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { toast } from "sonner-native";
import { getReadCacheKey } from "../api/query-cache";
import { usePorts } from "../ports/ports";
import { CrashScreen } from "../ui/ErrorBoundary";
import { AuthContext } from "./auth-context";
import { SELECTED_COMPANY_KEY } from "./membership-context";
import { createSession, type Session } from "./session";
import { startRevocationRetries } from "./session-revocation";
import { loadTokens, removeTokens, saveTokens } from "./token-storage";

export function AuthProvider({ children }: { children: ReactNode }): ReactNode {
  const ports = usePorts();
  const { i18n } = useTranslation();
  const [session, setSession] = useState<Session | null>(null);
  const [restoreStatus, setRestoreStatus] = useState<
    "pending" | "done" | "failed"
  >("pending");
  const [inviteCode, setInviteCode] = useState<string | null>(null);

  function removeUserData({ userId }: Session): void {
    ports.storage.removeItem(getReadCacheKey(userId));
    ports.storage.removeItem(SELECTED_COMPANY_KEY);
    ports.cachedPhotos.removeAll();
  }

  function closeSession(endedSession: Session): void {
    setSession(null);
    void removeTokens(ports);
    void ports.push.unregister();
    removeUserData(endedSession);
  }

  function openSession(tokens: Tokens): void {
    setSession(
      createSession(ports, tokens, (expiredSession) => {
        closeSession(expiredSession);
        toast.info(i18n.t("errors.invalid_refresh_token"));
      }),
    );
  }

  async function signIn(tokens: Tokens, companyId?: string): Promise<void> {
    // An invite link can be opened while someone is signed in.
    if (session) {
      session.end();
      removeUserData(session);
    }
    await saveTokens(ports, tokens);
    if (companyId !== undefined) {
      ports.storage.setItem(SELECTED_COMPANY_KEY, companyId);
    }
    openSession(tokens);
    setInviteCode(null);
  }

  function signOut(): void {
    if (session) {
      session.end();
      closeSession(session);
    }
  }

  const finishRestore = useEffectEvent((tokens: Tokens | null) => {
    if (tokens) {
      openSession(tokens);
    }
    setRestoreStatus("done");
  });

  useEffect(() => {
    if (restoreStatus === "pending") {
      loadTokens(ports)
        .then((tokens) => finishRestore(tokens))
        .catch(() => setRestoreStatus("failed"));
    }
  }, [ports, restoreStatus]);

  useEffect(() => startRevocationRetries(ports), [ports]);

  useEffect(
    () =>
      ports.links.subscribe((url) => {
        if (url.includes("/invite/")) {
          setInviteCode(normalizeInviteCode(url));
        }
      }),
    [ports],
  );

  if (restoreStatus === "failed") {
    return <CrashScreen onRetry={() => setRestoreStatus("pending")} />;
  }
  return (
    restoreStatus === "done" && (
      <AuthContext
        value={{ session, signIn, signOut, inviteCode, setInviteCode }}
      >
        {children}
      </AuthContext>
    )
  );
}
