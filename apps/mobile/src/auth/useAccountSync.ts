import { useMutation, useQueryClient } from "@tanstack/react-query";
import type { Account } from "@tidyshift/domain/schemas/account";
import { useEffect, useRef } from "react";
import { readResponse } from "../api/api-client";
import { getCompanyQueryKey } from "../api/company-queries";
import { useLanguage } from "../i18n/language";
import { ACCOUNT_QUERY_KEY } from "./account-query";
import { useSession } from "./auth-context";

/** Tells the server the app's language, in which it writes this user's notifications. */
function useLanguageSync(account: Account): void {
  const { api } = useSession();
  const { language } = useLanguage();
  const queryClient = useQueryClient();
  const { mutate: saveLanguage } = useMutation({
    mutationFn: () => readResponse(api.PATCH("/v1/me", { body: { language } })),
    onSuccess: (updatedAccount) =>
      queryClient.setQueryData(ACCOUNT_QUERY_KEY, updatedAccount),
    scope: { id: "language" },
    networkMode: "online",
    retry: 3,
  });

  // Comparing with the last language sent, not the account's, keeps two phones from overwriting each other in turn.
  const syncedLanguageRef = useRef(account.language);
  useEffect(() => {
    if (language !== syncedLanguageRef.current) {
      syncedLanguageRef.current = language;
      saveLanguage();
    }
  }, [language, saveLanguage]);
}

/** Drops the data that was fetched under a membership or a permission that the user no longer has. */
function useRevokedDataRemoval({ memberships }: Account): void {
  const queryClient = useQueryClient();
  useEffect(() => {
    const currentScopes = memberships.map(
      (membership) => getCompanyQueryKey(membership)[1],
    );
    queryClient.removeQueries({
      queryKey: ["company"],
      predicate: ({ queryKey }) => !currentScopes.includes(queryKey[1]),
    });
  }, [memberships, queryClient]);
}

export function useAccountSync(account: Account): void {
  useLanguageSync(account);
  useRevokedDataRemoval(account);
}
