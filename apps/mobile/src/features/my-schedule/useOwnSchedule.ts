import { useQuery, useQueryClient } from "@tanstack/react-query";
import { MINUTE_SECONDS } from "@tidyshift/domain/rules/instants";
import { useMemo } from "react";
import { useSession } from "../../auth/auth-context";
import { useMembership } from "../../auth/membership-context";
import type { Session } from "../../auth/session";
import { useOutbox, useOutboxState } from "../../outbox/OutboxProvider";
import { usePorts, type Ports } from "../../ports/ports";
import type { QueryState } from "../../ui/QueryView";
import { loadPhoto } from "../photos/photo-transfer";
import { applyEvent } from "./apply-events";
import type { OwnSchedule } from "./own-schedule";
import {
  fetchOwnSchedule,
  getOwnScheduleKey,
  mergeShiftsWithQueuedEvents,
} from "./own-schedule-cache";

const REFETCH_INTERVAL_MILLISECONDS = 5 * MINUTE_SECONDS * 1000;

async function prefetchSitePhotos(
  ports: Ports,
  session: Session,
  companyId: string,
  { sites }: OwnSchedule,
): Promise<void> {
  for (const photoId of sites.flatMap(({ photoIds }) => photoIds)) {
    // The next refetch tries a failed download again.
    await loadPhoto(ports, session, { companyId, photoId }, "full").catch(
      () => undefined,
    );
  }
}

/** The user's saved schedule with the queued events applied, so that neither a refetch nor a restart stops a timer. */
export function useOwnSchedule(
  refetchInterval = REFETCH_INTERVAL_MILLISECONDS,
): QueryState<OwnSchedule> {
  const ports = usePorts();
  const session = useSession();
  const membership = useMembership();
  const queryClient = useQueryClient();
  const outbox = useOutbox();
  const { pendingEvents } = useOutboxState();
  const { companyId, memberId = "" } = membership;
  const queryKey = getOwnScheduleKey(membership);

  const {
    data: savedSchedule,
    error,
    errorUpdatedAt,
    isPaused,
    refetch,
  } = useQuery({
    queryKey,
    async queryFn() {
      const schedule = await fetchOwnSchedule(
        session.api,
        membership,
        ports.clock,
        queryClient.getQueryData<OwnSchedule>(queryKey)?.clockOffsetSeconds ??
          0,
      );
      void prefetchSitePhotos(ports, session, companyId, schedule);
      return mergeShiftsWithQueuedEvents(
        schedule,
        queryClient.getQueryData(queryKey),
        outbox.getState().pendingEvents,
      );
    },
    refetchInterval,
    gcTime: Infinity,
    meta: { persistence: "always" },
  });

  const data = useMemo(
    () =>
      savedSchedule &&
      pendingEvents
        .filter((event) => event.companyId === companyId)
        .reduce(
          (schedule, event) => applyEvent(schedule, event, memberId),
          savedSchedule,
        ),
    [savedSchedule, pendingEvents, companyId, memberId],
  );
  return { data, error, errorUpdatedAt, isPaused, refetch };
}
