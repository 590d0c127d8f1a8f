export const ACCOUNT_QUERY_KEY = ["account"];

export function useAccountQuery(): UseQueryResult<Account> {
  const { api } = useSession();
  return useQuery({ queryKey: ACCOUNT_QUERY_KEY, queryFn: () => readResponse(api.GET("/v1/me")), meta: { persistence: "always" } });
}
