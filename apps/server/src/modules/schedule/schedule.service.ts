import {
  getEnclosingRange,
  toInterval,
  toLocalDate,
  type DateRange,
} from "@tidyshift/domain/rules/calendar";
import {
  getSecondsBetween,
  type Interval,
} from "@tidyshift/domain/rules/instants";
import type { Page } from "@tidyshift/domain/schemas/pagination";
import type {
  AvailabilityQuery,
  CleanerSchedule,
  MemberAvailability,
  ScheduleBlock,
  ScheduleQuery,
  ScheduleSummary,
  SiteSchedule,
} from "@tidyshift/domain/schemas/schedule";
import { mapPage } from "../../db/pagination";
import { MANAGING_ROLES, requireRole } from "../../http/authorization";
import type { RequestContext } from "../../http/context";
import { listActiveAssignments } from "../shifts/assignments.repository";
import {
  findActiveMemberPage,
  findScheduleMemberPage,
  findScheduleSitePage,
} from "./schedule-rows.repository";
import {
  toScheduleBlock,
  toScheduleMember,
  toShiftReference,
} from "./schedule.mapper";
import {
  countShiftsByDate,
  findUnassignedBlockPage,
  listMemberBlocks,
  listSiteBlocks,
  type BlockRow,
} from "./schedule.repository";

/** A shift counts wholly on its start date. */
function sumSecondsStartingIn(shifts: Interval[], range: Interval): number {
  const seconds = shifts
    .filter(({ start }) => start >= range.start && start < range.end)
    .reduce((sum, { start, end }) => sum + getSecondsBetween(start, end), 0);
  return Math.round(seconds);
}

function sumPlannedSeconds(blocks: BlockRow[], range: Interval): number {
  const shifts = blocks
    .filter(({ isCanceled }) => !isCanceled)
    .map(({ startAt, endAt }) => ({ start: startAt, end: endAt }));
  return sumSecondsStartingIn(shifts, range);
}

/** A crew's shift is in the group of each of its members. */
function groupBlocksByMember(blocks: BlockRow[]): Map<string, BlockRow[]> {
  const blocksByMemberId = new Map<string, BlockRow[]>();
  for (const block of blocks) {
    for (const { id } of block.cleaners) {
      const memberBlocks = blocksByMemberId.get(id) ?? [];
      memberBlocks.push(block);
      blocksByMemberId.set(id, memberBlocks);
    }
  }
  return blocksByMemberId;
}

export async function listCleanerSchedules(
  context: RequestContext,
  query: ScheduleQuery,
): Promise<Page<CleanerSchedule>> {
  const { transaction, company, actor, now } = context;
  requireRole(actor, MANAGING_ROLES);

  const interval = toInterval(query, company.timezone);
  const page = await findScheduleMemberPage(transaction, interval, query);
  const memberIds = page.items.map(({ id }) => id);
  const blocksByMemberId = groupBlocksByMember(
    await listMemberBlocks(context, memberIds, interval),
  );
  return mapPage(page, (member) => {
    const blocks = blocksByMemberId.get(member.id) ?? [];
    return {
      ...toScheduleMember(member),
      active: member.deactivatedAt === null,
      plannedSeconds: sumPlannedSeconds(blocks, interval),
      blocks: blocks.map((block) => toScheduleBlock(block, now)),
    };
  });
}

export async function listSiteSchedules(
  context: RequestContext,
  query: ScheduleQuery,
): Promise<Page<SiteSchedule>> {
  const { transaction, company, actor, now } = context;
  requireRole(actor, MANAGING_ROLES);

  const interval = toInterval(query, company.timezone);
  const page = await findScheduleSitePage(transaction, interval, query);
  const siteIds = page.items.map(({ id }) => id);
  const pageBlocks = await listSiteBlocks(context, siteIds, interval);
  return mapPage(page, ({ id, name, archived }) => {
    const blocks = pageBlocks.filter(({ siteId }) => siteId === id);
    return {
      id,
      name,
      archived,
      plannedSeconds: sumPlannedSeconds(blocks, interval),
      blocks: blocks.map((block) => toScheduleBlock(block, now)),
    };
  });
}

export async function listUnassignedShifts(
  context: RequestContext,
  query: ScheduleQuery,
): Promise<Page<ScheduleBlock>> {
  requireRole(context.actor, MANAGING_ROLES);

  const interval = toInterval(query, context.company.timezone);
  const page = await findUnassignedBlockPage(context, interval, query);
  return mapPage(page, (block) => toScheduleBlock(block, context.now));
}

export async function getScheduleSummary(
  context: RequestContext,
  range: DateRange,
): Promise<ScheduleSummary> {
  requireRole(context.actor, MANAGING_ROLES);

  return { days: await countShiftsByDate(context, range) };
}

export async function listMemberAvailability(
  context: RequestContext,
  query: AvailabilityQuery,
): Promise<Page<MemberAvailability>> {
  const { transaction, company, actor } = context;
  requireRole(actor, MANAGING_ROLES);

  const start = new Date(query.start);
  const end = new Date(query.end);
  const date = toLocalDate(start, company.timezone);
  const week = toInterval(getEnclosingRange(date, "week"), company.timezone);
  const page = await findActiveMemberPage(transaction, date, query);
  const memberIds = page.items.map(({ id }) => id);
  const assignments = await listActiveAssignments(transaction, memberIds, week);
  const blocksByMemberId = groupBlocksByMember(
    await listMemberBlocks(context, memberIds, { start, end }),
  );
  return mapPage(page, (member) => ({
    ...toScheduleMember(member),
    weekPlannedSeconds: sumSecondsStartingIn(
      assignments.filter(
        ({ memberId, shiftId }) =>
          memberId === member.id && shiftId !== query.excludeShiftId,
      ),
      week,
    ),
    overlappingShifts: (blocksByMemberId.get(member.id) ?? [])
      .filter(
        ({ id, isCanceled }) => id !== query.excludeShiftId && !isCanceled,
      )
      .map(toShiftReference),
  }));
}
