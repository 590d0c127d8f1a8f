import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import type { Account } from "@tidyshift/domain/schemas/account";
import { readResponse } from "../api/api-client";
import { NetworkError } from "../api/api-error";
import { useSession } from "./auth-context";
import type { Session } from "./session";

export const ACCOUNT_QUERY_KEY = ["account"];

async function fetchAccount({ api, userId }: Session): Promise<Account> {
  const account = await readResponse(api.GET("/v1/me"));
  // Every start depends on the saved account, so an answer from a Wi-Fi sign-in page must not replace it.
  if (account.id !== userId) {
    throw new NetworkError(`The response is not the account of user ${userId}`);
  }
  return account;
}

export function useAccountQuery(): UseQueryResult<Account> {
  const session = useSession();
  return useQuery({
    queryKey: ACCOUNT_QUERY_KEY,
    queryFn: () => fetchAccount(session),
    meta: { persistence: "always" },
  });
}
