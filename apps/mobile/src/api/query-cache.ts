import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { MutationCache, QueryCache, QueryClient } from "@tanstack/react-query";
import {
  persistQueryClientSave,
  type PersistedClient,
  type PersistQueryClientOptions,
} from "@tanstack/react-query-persist-client";
import { DAY_SECONDS } from "@tidyshift/domain/rules/instants";
import { ACCOUNT_QUERY_KEY } from "../auth/account-query";
import type { Session } from "../auth/session";
import type { KeyValueStorage } from "../ports/storage";
import { isAccessError, isPermanentRejection } from "./api-error";

/** Increment this when a release needs response fields that an earlier release did not save. */
const CACHE_FORMAT_VERSION = "2";
const MAX_SAVED_QUERY_COUNT = 40;
const STALE_MILLISECONDS = 10_000;
const SAVE_INTERVAL_MILLISECONDS = 1000;

declare module "@tanstack/react-query" {
  interface Register {
    /** By default only the most recently fetched queries are saved on the phone. */
    queryMeta: { persistence?: "always" | "never" };
  }
}

export interface ReadCache {
  queryClient: QueryClient;
  persistOptions: Omit<PersistQueryClientOptions, "queryClient">;
  /** Saves without the usual delay. */
  saveNow: () => Promise<void>;
}

export function getReadCacheKey(userId: string): string {
  return `readCache.${userId}`;
}

function serializeRecentQueries(client: PersistedClient): string {
  const queries = [...client.clientState.queries]
    .sort(
      (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt,
    )
    .filter(
      ({ meta }, index) =>
        index < MAX_SAVED_QUERY_COUNT || meta?.persistence === "always",
    )
    // A query whose last refetch failed still has its data. Its error does not survive JSON.
    .map((query) => ({
      ...query,
      state: {
        ...query.state,
        status: "success",
        error: null,
        fetchFailureReason: null,
        isInvalidated: true,
      },
    }));
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

function createQueryClient(): QueryClient {
  // A refusal may mean that the user's role or membership has changed.
  function handleError(error: Error): void {
    if (isAccessError(error)) {
      void queryClient.invalidateQueries(
        { queryKey: ACCOUNT_QUERY_KEY },
        { cancelRefetch: false },
      );
    }
  }

  const queryClient = new QueryClient({
    queryCache: new QueryCache({
      onError: (error, { queryKey }) =>
        queryKey !== ACCOUNT_QUERY_KEY && handleError(error),
    }),
    mutationCache: new MutationCache({ onError: handleError }),
    defaultOptions: {
      queries: {
        staleTime: STALE_MILLISECONDS,
        gcTime: DAY_SECONDS * 1000,
        retry: (failureCount, error) =>
          failureCount < 1 && !isPermanentRejection(error),
      },
      // These writes need the server's answer, so offline they fail at once instead of waiting.
      mutations: { networkMode: "always" },
    },
  });
  return queryClient;
}

/** One user's server data, saved on the phone so that screens open at once and offline. */
export function createReadCache(
  session: Session,
  storage: KeyValueStorage,
): ReadCache {
  function createPersistOptions(
    throttleTime: number,
  ): ReadCache["persistOptions"] {
    return {
      buster: CACHE_FORMAT_VERSION,
      maxAge: Infinity,
      dehydrateOptions: {
        shouldDehydrateQuery: ({ state, meta }) =>
          state.data !== undefined &&
          !isAccessError(state.error) &&
          meta?.persistence !== "never",
      },
      persister: createAsyncStoragePersister({
        key: getReadCacheKey(session.userId),
        serialize: serializeRecentQueries,
        throttleTime,
        storage: {
          ...storage,
          setItem(key, value) {
            // A throttled save must not bring back what a sign-out has removed.
            if (session.isActive()) {
              storage.setItem(key, value);
            }
          },
        },
      }),
    };
  }

  const queryClient = createQueryClient();
  return {
    queryClient,
    persistOptions: createPersistOptions(SAVE_INTERVAL_MILLISECONDS),
    saveNow: () =>
      persistQueryClientSave({ queryClient, ...createPersistOptions(0) }),
  };
}
