import type { TFunction } from "i18next";
import {
  createContext,
  useEffect,
  useState,
  useSyncExternalStore,
  type ReactNode,
} from "react";
import { useTranslation } from "react-i18next";
import { toast } from "sonner-native";
import { describeErrorCode } from "../api/api-error";
import type { ReadCache } from "../api/query-cache";
import { reloadChangedData } from "../api/reload-changed-data";
import { useSession } from "../auth/auth-context";
import { saveAcknowledgedEvent } from "../features/my-schedule/own-schedule-cache";
import { usePorts } from "../ports/ports";
import { useRequiredContext } from "../useRequiredContext";
import { createOutbox, type Outbox, type OutboxState } from "./outbox";
import { sendEvent } from "./send-event";

const OutboxContext = createContext<Outbox | null>(null);

function announceChanges(
  t: TFunction,
  before: OutboxState,
  after: OutboxState,
): void {
  const newRejection = after.rejectedEvents
    .slice(before.rejectedEvents.length)
    .at(-1);
  if (newRejection) {
    toast.error(
      t("sync.rejectedToast", {
        event: t(`sync.events.${newRejection.event.type}`),
        cause: describeErrorCode(t, newRejection.errorCode),
      }),
    );
  } else if (
    before.isDelayed &&
    !after.isDelayed &&
    after.rejectedEvents.length === 0
  ) {
    toast.success(t("sync.allSent"));
  }
}

export function OutboxProvider({
  readCache,
  children,
}: {
  readCache: ReadCache;
  children: ReactNode;
}): ReactNode {
  const { i18n } = useTranslation();
  const ports = usePorts();
  const session = useSession();
  const [outbox] = useState(() =>
    createOutbox({
      storage: ports.storage,
      userId: session.userId,
      // The event leaves the outbox only after the saved schedule contains it, so a running timer survives any restart.
      sendEvent: async (event) =>
        saveAcknowledgedEvent(
          readCache,
          event,
          await sendEvent(ports, session, event),
        ),
    }),
  );

  useEffect(() => outbox.start(), [outbox]);

  useEffect(() => {
    let previousState = outbox.getState();
    return outbox.subscribe(() => {
      const state = outbox.getState();
      announceChanges(i18n.t, previousState, state);
      if (
        previousState.pendingEvents.length > 0 &&
        state.pendingEvents.length === 0
      ) {
        void reloadChangedData(readCache.queryClient, {
          queryKey: ["company"],
        });
      }
      previousState = state;
    });
  }, [i18n, outbox, readCache]);

  return <OutboxContext value={outbox}>{children}</OutboxContext>;
}

export function useOutbox(): Outbox {
  return useRequiredContext(OutboxContext, "OutboxProvider");
}

export function useOutboxState(): OutboxState {
  const { subscribe, getState } = useOutbox();
  return useSyncExternalStore(subscribe, getState);
}
