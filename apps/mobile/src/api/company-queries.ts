import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import type { Membership } from "@tidyshift/domain/schemas/account";
import type { Page } from "@tidyshift/domain/schemas/pagination";
import { useSession } from "../auth/auth-context";
import { useMembership } from "../auth/membership-context";
import { readResponse, type ApiClient, type ApiResult } from "./api-client";
import { reloadChangedData } from "./reload-changed-data";
import { useErrorToast } from "./useErrorToast";

export interface CompanyApi {
  api: ApiClient;
  companyId: string;
}

interface CompanyQueryOptions {
  enabled?: boolean;
  refetchInterval?: number | false;
  persistence?: "always" | "never";
  /** Shows the previous key's data while the next loads, as when a search text changes. */
  keepsPreviousData?: boolean;
}

/** The part of an infinite query that lists use. */
export type ListQuery<Item> = UseInfiniteQueryResult<{ items: Item[] }>;

/** `firstPage` carries what the server sends beside the items, such as counts. */
export type PagedQuery<ResponsePage extends Page<unknown>> =
  UseInfiniteQueryResult<{
    items: ResponsePage["items"];
    firstPage: ResponsePage | undefined;
  }>;

/** The key starts with the user's permissions, so data that was fetched under others is never shown. */
export function getCompanyQueryKey(
  { companyId, role, financeAccess }: Membership,
  key: QueryKey = [],
): QueryKey {
  return ["company", `${companyId}:${role}:${String(financeAccess)}`, ...key];
}

export function useCompanyApi(): CompanyApi {
  return { api: useSession().api, companyId: useMembership().companyId };
}

function useSharedOptions(
  key: QueryKey,
  { persistence, keepsPreviousData = false, ...options }: CompanyQueryOptions,
): Pick<CompanyQueryOptions, "enabled" | "refetchInterval"> & {
  queryKey: QueryKey;
  meta: Pick<CompanyQueryOptions, "persistence">;
  placeholderData: <Data>(
    previousData: Data,
    previousQuery?: { queryKey: QueryKey },
  ) => Data | undefined;
} {
  const queryKey = getCompanyQueryKey(useMembership(), key);
  return {
    ...options,
    queryKey,
    meta: { persistence },
    placeholderData: (previousData, previousQuery) =>
      keepsPreviousData && previousQuery?.queryKey[1] === queryKey[1]
        ? previousData
        : undefined,
  };
}

export function useCompanyQuery<Data>(
  key: QueryKey,
  request: (companyApi: CompanyApi) => Promise<ApiResult<Data>>,
  options: CompanyQueryOptions = {},
): UseQueryResult<Data> {
  const companyApi = useCompanyApi();
  return useQuery<Data>({
    ...useSharedOptions(key, options),
    queryFn: () => readResponse(request(companyApi)),
  });
}

export function useCompanyList<ResponsePage extends Page<unknown>>(
  key: QueryKey,
  requestPage: (
    companyApi: CompanyApi,
    cursor: string | undefined,
  ) => Promise<ApiResult<ResponsePage>>,
  options: CompanyQueryOptions = {},
): PagedQuery<ResponsePage> {
  const companyApi = useCompanyApi();
  return useInfiniteQuery({
    ...useSharedOptions(key, options),
    queryFn: ({ pageParam }) =>
      readResponse(requestPage(companyApi, pageParam ?? undefined)),
    initialPageParam: null as string | null,
    getNextPageParam: (lastPage: ResponsePage) => lastPage.nextCursor,
    select: combinePages<ResponsePage>,
  });
}

function combinePages<ResponsePage extends Page<unknown>>({
  pages,
}: {
  pages: ResponsePage[];
}): { items: ResponsePage["items"]; firstPage: ResponsePage | undefined } {
  return { items: pages.flatMap(({ items }) => items), firstPage: pages[0] };
}

/** The options of a list that has a search field. */
export function getSearchOptions(search: string): CompanyQueryOptions {
  return {
    keepsPreviousData: true,
    persistence: search === "" ? undefined : "never",
  };
}

/** A write that needs the server's answer. On success every query of the company is refetched. */
export function useCompanyMutation<Data, Variables = void>(
  request: (
    companyApi: CompanyApi,
    variables: Variables,
  ) => Promise<ApiResult<Data>>,
): UseMutationResult<Data, Error, Variables> {
  const companyApi = useCompanyApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (variables: Variables) =>
      readResponse(request(companyApi, variables)),
    // The account is included, because it holds the company's settings and the user's own name and role.
    onSuccess: () => void reloadChangedData(queryClient),
  });
}

/** Like `useCompanyMutation`, for a button outside a form: a failure shows a toast with a retry. */
export function useCompanyAction<Data, Variables = void>(
  request: (
    companyApi: CompanyApi,
    variables: Variables,
  ) => Promise<ApiResult<Data>>,
  onSuccess?: (data: Data) => void,
): CompanyAction<Variables> {
  const showErrorToast = useErrorToast();
  const { mutateAsync, isPending, isSuccess } = useCompanyMutation(request);

  function runAction(variables: Variables): void {
    mutateAsync(variables).then(onSuccess, (error: unknown) =>
      showErrorToast(error, () => runAction(variables)),
    );
  }
  return { run: runAction, isPending, isSuccess };
}

export interface CompanyAction<Variables = void> {
  run: (variables: Variables) => void;
  isPending: boolean;
  isSuccess: boolean;
}
