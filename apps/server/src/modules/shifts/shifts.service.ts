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
import { findShiftPage, findVisibleShift } from "./shifts.repository";

export async function listShifts(
  context: RequestContext,
  query: ShiftQuery,
): Promise<Page<Shift>> {
  const { transaction, company, actor, now } = context;
  requireRole(actor, MEMBER_ROLES);

  const startingIn = toInterval(query, company.timezone);
  const memberId = actor.role === "cleaner" ? actor.memberId : query.cleanerId;
  const isOwnCurrentSchedule =
    memberId === actor.memberId &&
    startingIn.start <= now &&
    now < startingIn.end;
  const page = await findShiftPage(context, {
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
  context: RequestContext,
  shiftId: string,
): Promise<Shift> {
  const { transaction, actor, now } = context;
  requireRole(actor, MEMBER_ROLES);

  const shift = await findVisibleShift(context, shiftId);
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
