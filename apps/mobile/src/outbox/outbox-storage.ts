import { hydrate, QueryClient } from "@tanstack/react-query";
import {
  persistQueryClientSave,
  type PersistedClient,
} from "@tanstack/react-query-persist-client";
import type { KeyValueStorage } from "../ports/storage";

const OUTBOX_FORMAT_VERSION = 1;

export interface OutboxStorage {
  /** Throws if the storage cannot be read, and leaves the stored events as they are. */
  restore: () => void;
  /** Writes before it returns its promise, which rejects if the write failed. */
  save: () => Promise<void>;
}

/** The library's own restore is not used, because it deletes the stored data when that is old or fails to load. */
export function createOutboxStorage(
  storage: KeyValueStorage,
  userId: string,
  queryClient: QueryClient,
): OutboxStorage {
  const key = `outbox.v${OUTBOX_FORMAT_VERSION}.${userId}`;
  return {
    restore() {
      const savedClient = storage.getItem(key);
      if (savedClient !== null) {
        hydrate(
          queryClient,
          (JSON.parse(savedClient) as PersistedClient).clientState,
        );
      }
    },
    save: () =>
      persistQueryClientSave({
        queryClient,
        // The default keeps only paused mutations, which would lose one that is in flight or being retried.
        dehydrateOptions: {
          shouldDehydrateMutation: ({ state }) => state.status !== "success",
        },
        persister: {
          persistClient: (client) =>
            storage.setItem(key, JSON.stringify(client)),
          restoreClient: () => undefined,
          removeClient: () => undefined,
        },
      }),
  };
}
