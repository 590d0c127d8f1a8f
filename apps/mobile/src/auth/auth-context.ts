import type { Tokens } from "@tidyshift/domain/schemas/auth";
import { createContext } from "react";
import { useRequiredContext } from "../useRequiredContext";
import type { Session } from "./session";

export interface Auth {
  /** Null while nobody is signed in. */
  session: Session | null;
  /** Opens the company `companyId`, or else the user's first. */
  signIn: (tokens: Tokens, companyId?: string) => Promise<void>;
  /** Removes the tokens and the saved server data. Queued events stay for the user's next sign-in. */
  signOut: () => void;
  /** The code to prefill in the Accept invite screen, or null while that screen is closed. */
  inviteCode: string | null;
  setInviteCode: (inviteCode: string | null) => void;
}

export const AuthContext = createContext<Auth | null>(null);

export function useAuth(): Auth {
  return useRequiredContext(AuthContext, "AuthProvider");
}

export function useSession(): Session {
  const { session } = useAuth();
  if (session === null) {
    throw new Error("useSession requires a signed-in user");
  }
  return session;
}
