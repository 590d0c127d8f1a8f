import { toInterval } from "@tidyshift/domain/rules/calendar";
import { MEMBER_ROLES } from "@tidyshift/domain/schemas/members";
import type { Page } from "@tidyshift/domain/schemas/pagination";
import type { Shift, ShiftQuery } from "@tidyshift/domain/schemas/shifts";
import { mapPage } from "../../db/pagination";
import { requireRecord } from "../../http/api-error";
import { requireRole } from "../../http/authorization";
import type { RequestContext } from "../../http/context";
import { listMemberEntriesOfShifts } from "../time-entries/time-entries.repository";
import { toShift } from "./shifts.mapper";
import { findShift, findShiftPage } from "./shifts.repository";

export async function listShifts(
  { transaction, company, actor, now }: RequestContext,
  query: ShiftQuery,
): Promise<Page<Shift>> {
  requireRole(actor, MEMBER_ROLES);

  const startingIn = toInterval(query, company.timezone);
  const memberId = actor.role === "cleaner" ? actor.memberId : query.cleanerId;
  const isOwnCurrentSchedule =
    memberId === actor.memberId &&
    startingIn.start <= now &&
    now < startingIn.end;
  const page = await findShiftPage(transaction, {
    startingIn,
    siteId: query.siteId,
    memberId,
    runningAt: isOwnCurrentSchedule ? now : undefined,
    limit: query.limit,
    cursor: query.cursor,
  });
  const ownTimeEntries = await listMemberEntriesOfShifts(
    transaction,
    actor.memberId,
    page.items.map(({ id }) => id),
  );
  return mapPage(page, (shift) => toShift(shift, actor, ownTimeEntries, now));
}

export async function getShift(
  { transaction, actor, now }: RequestContext,
  shiftId: string,
): Promise<Shift> {
  requireRole(actor, MEMBER_ROLES);

  const shift = await findShift(
    transaction,
    shiftId,
    actor.role === "cleaner" ? actor.memberId : undefined,
  );
  const ownTimeEntries = await listMemberEntriesOfShifts(
    transaction,
    actor.memberId,
    [shiftId],
  );
  return toShift(
    requireRecord(shift, "shift", shiftId),
    actor,
    ownTimeEntries,
    now,
  );
}
