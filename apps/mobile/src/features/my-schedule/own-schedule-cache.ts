import type { QueryKey } from "@tanstack/react-query";
import { MAX_PAGE_SIZE } from "@tidyshift/domain/limits";
import {
  addDays,
  getEnclosingRange,
  toLocalDate,
} from "@tidyshift/domain/rules/calendar";
import { getSecondsBetween } from "@tidyshift/domain/rules/instants";
import type { Absence } from "@tidyshift/domain/schemas/absences";
import type { Account, Membership } from "@tidyshift/domain/schemas/account";
import type { Page } from "@tidyshift/domain/schemas/pagination";
import type { Shift } from "@tidyshift/domain/schemas/shifts";
import type { Site } from "@tidyshift/domain/schemas/sites";
import { timeEntrySchema } from "@tidyshift/domain/schemas/time-entries";
import {
  readResponse,
  type ApiClient,
  type ApiResult,
} from "../../api/api-client";
import { measureClockOffsetSeconds } from "../../api/clock-offset";
import { getCompanyQueryKey } from "../../api/company-queries";
import type { ReadCache } from "../../api/query-cache";
import { ACCOUNT_QUERY_KEY } from "../../auth/account-query";
import type { OutboxEvent } from "../../outbox/outbox-events";
import type { Ports } from "../../ports/ports";
import { applyEvent, applyServerEntry } from "./apply-events";
import { SCHEDULE_DAY_COUNT, type OwnSchedule } from "./own-schedule";

// A shift lasts up to 24 hours, and an entry can start 12 hours after it and stay open for another 12.
const RUNNING_SHIFT_LOOKBACK_DAYS = 2;

export function getOwnScheduleKey(membership: Membership): QueryKey {
  return getCompanyQueryKey(membership, ["ownSchedule"]);
}

async function fetchAllPages<Item>(
  requestPage: (page: {
    cursor?: string;
    limit: number;
  }) => Promise<ApiResult<Page<Item>>>,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await readResponse(
      requestPage({ cursor, limit: MAX_PAGE_SIZE }),
    );
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor !== undefined);
  return items;
}

export async function fetchOwnSchedule(
  api: ApiClient,
  { companyId, company, memberId }: Membership,
  clock: Ports["clock"],
  previousOffsetSeconds: number,
): Promise<OwnSchedule> {
  const startedAt = clock.now();
  const path = { companyId };
  const today = toLocalDate(startedAt, company.timezone);
  // From a Monday, so that the week's total is complete.
  const { from } = getEnclosingRange(
    addDays(today, -RUNNING_SHIFT_LOOKBACK_DAYS),
    "week",
  );
  const to = addDays(today, SCHEDULE_DAY_COUNT);

  const damageRequest = api.GET("/v1/companies/{companyId}/damage-reports", {
    params: { path },
  });
  const [shifts, sites, absences, damageReports] = await Promise.all([
    fetchAllPages<Shift>((page) =>
      api.GET("/v1/companies/{companyId}/shifts", {
        params: { path, query: { from, to, cleanerId: memberId, ...page } },
      }),
    ),
    fetchAllPages<Site>((page) =>
      api.GET("/v1/companies/{companyId}/sites", {
        params: { path, query: { cleanerId: memberId, ...page } },
      }),
    ),
    fetchAllPages<Absence>((page) =>
      api.GET("/v1/companies/{companyId}/absences", {
        params: { path, query: { from, memberId, ...page } },
      }),
    ),
    readResponse(damageRequest),
  ]);
  const { response } = await damageRequest;
  const ownReports = damageReports.items.filter(
    ({ reportedBy }) => reportedBy === memberId,
  );
  return {
    shifts,
    sites,
    absences,
    damageReports: ownReports.map(({ id, shiftId, occurredAt }) => ({
      id,
      shiftId,
      occurredAt,
    })),
    clockOffsetSeconds: measureClockOffsetSeconds(
      response,
      {
        start: startedAt,
        end: clock.now(),
      },
      previousOffsetSeconds,
    ),
  };
}

export function addMissingShifts(
  schedule: OwnSchedule,
  shifts: Shift[],
): OwnSchedule {
  const missingShifts = shifts.filter(
    ({ id }) => !schedule.shifts.some((shift) => shift.id === id),
  );
  return {
    ...schedule,
    shifts: [...schedule.shifts, ...missingShifts].sort((first, second) =>
      getSecondsBetween(second.start, first.start),
    ),
  };
}

/** Keeps the saved shifts that have queued events but that the server no longer lists, as after an unassignment. */
export function mergeShiftsWithQueuedEvents(
  schedule: OwnSchedule,
  savedSchedule: OwnSchedule | undefined,
  pendingEvents: OutboxEvent[],
): OwnSchedule {
  return addMissingShifts(
    schedule,
    (savedSchedule?.shifts ?? []).filter(({ id }) =>
      pendingEvents.some(({ shiftId }) => shiftId === id),
    ),
  );
}

/** Puts an event that the server has acknowledged into the saved schedule. */
export async function saveAcknowledgedEvent(
  { queryClient, saveNow }: ReadCache,
  event: OutboxEvent,
  response: unknown,
): Promise<void> {
  const membership = queryClient
    .getQueryData<Account>(ACCOUNT_QUERY_KEY)
    ?.memberships.find(({ companyId }) => companyId === event.companyId);
  const memberId = membership?.memberId;
  if (membership === undefined || memberId === undefined) {
    return;
  }

  const queryKey = getOwnScheduleKey(membership);
  // A refetch that began before the server stored the event would bring back data without it.
  await queryClient.cancelQueries({ queryKey });
  const savedSchedule = queryClient.getQueryData<OwnSchedule>(queryKey);
  if (savedSchedule === undefined) {
    // Without data, the screen would show its skeleton until the outbox is empty.
    void queryClient.refetchQueries({ queryKey });
    return;
  }

  // The response holds only the event's own entry, and a clock-in also closes a forgotten one.
  const schedule = applyEvent(savedSchedule, event, memberId);
  const timeEntry = timeEntrySchema.safeParse(response).data;
  queryClient.setQueryData(
    queryKey,
    timeEntry ? applyServerEntry(schedule, timeEntry) : schedule,
  );
  await saveNow();
}
