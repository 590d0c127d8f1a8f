import type { CreateSessionInput } from "@tidyshift/domain/schemas/auth";
import { useMemo } from "react";
import { createApiClient, readResponse } from "../../api/api-client";
import { useAuth } from "../../auth/auth-context";
import { useLanguage } from "../../i18n/language";
import { usePorts } from "../../ports/ports";

interface SignInRequests {
  requestCode: (email: string) => Promise<void>;
  signInWithCode: (input: CreateSessionInput) => Promise<void>;
  signInWithInvite: (input: { inviteCode: string }) => Promise<void>;
}

export function useSignInRequests(): SignInRequests {
  const { http } = usePorts();
  const { signIn } = useAuth();
  const { language } = useLanguage();
  const api = useMemo(() => createApiClient(http), [http]);
  return {
    async requestCode(email) {
      await readResponse(
        api.POST("/v1/auth/codes", { body: { email, language } }),
      );
    },
    signInWithCode: async (body) =>
      signIn(await readResponse(api.POST("/v1/auth/sessions", { body }))),
    async signInWithInvite(body) {
      const { companyId, ...tokens } = await readResponse(
        api.POST("/v1/auth/invites/accept", { body }),
      );
      await signIn(tokens, companyId);
    },
  };
}
