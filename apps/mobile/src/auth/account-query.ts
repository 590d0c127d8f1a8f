import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import type { Account } from "@tidyshift/domain/schemas/account";
import { readResponse } from "../api/api-client";
import { useSession } from "./auth-context";

export const ACCOUNT_QUERY_KEY = ["account"];

export function useAccountQuery(): UseQueryResult<Account> {
  const { api } = useSession();
  return useQuery({
    queryKey: ACCOUNT_QUERY_KEY,
    queryFn: () => readResponse(api.GET("/v1/me")),
    meta: { persistence: "always" },
  });
}
