import { toInterval, type DateRange } from "@tidyshift/domain/rules/calendar";
import type { Page } from "@tidyshift/domain/schemas/pagination";
import type {
  Timesheet,
  TimesheetListQuery,
  TimesheetSummary,
} from "@tidyshift/domain/schemas/timesheets";
import { createNotFoundError, requireRecord } from "../../http/api-error";
import { MANAGING_ROLES, requireRole } from "../../http/authorization";
import type { RequestContext } from "../../http/context";
import { findMember } from "../members/members.repository";
import {
  loadHistories,
  loadMemberTimesheet,
  loadTimesheetSummaries,
} from "./timesheet-loading";
import { toTimesheet } from "./timesheets.mapper";
import { findTeamPage } from "./timesheets.repository";

export async function getTimesheet(
  context: RequestContext,
  memberId: string,
  range: DateRange,
): Promise<Timesheet> {
  const { transaction, actor } = context;
  requireRole(actor, [...MANAGING_ROLES, "cleaner"]);
  if (actor.role === "cleaner" && actor.memberId !== memberId) {
    throw createNotFoundError("member", memberId);
  }

  const member = requireRecord(
    await findMember(transaction, memberId),
    "member",
    memberId,
  );
  const timesheet = await loadMemberTimesheet(context, member, range);
  const getHistory = await loadHistories(transaction, actor, [timesheet]);
  return toTimesheet(timesheet, getHistory);
}

export async function listTimesheetSummaries(
  context: RequestContext,
  query: TimesheetListQuery,
): Promise<Page<TimesheetSummary>> {
  requireRole(context.actor, MANAGING_ROLES);

  const { start } = toInterval(query, context.company.timezone);
  const page = await findTeamPage(context.transaction, start, query);
  return {
    items: await loadTimesheetSummaries(context, page.items, query),
    nextCursor: page.nextCursor,
  };
}
