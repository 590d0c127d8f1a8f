import { toLocalDate, type DateRange } from "@tidyshift/domain/rules/calendar";
import { toCoordinates } from "@tidyshift/domain/rules/geofence";
import {
  addSeconds,
  DAY_SECONDS,
  type Interval,
} from "@tidyshift/domain/rules/instants";
import type {
  LocatedShift,
  StaffMember,
  Vacancy,
} from "@tidyshift/domain/rules/substitute-candidates";
import { sql } from "kysely";
import { isAnyOf } from "../../../db/conditions";
import type { CompanyContext } from "../../../http/context";
import { selectActiveAssignments } from "../../shifts/assignments.repository";
import { isOverlapping } from "../../shifts/shift-conditions";

const SITE_HISTORY_SECONDS = 365 * DAY_SECONDS;

export interface NamedStaffMember extends StaffMember {
  name: string;
  firstName: string;
  hasJoined: boolean;
}

type ShiftTuple = [
  start: number,
  end: number,
  lat: number | null,
  lng: number | null,
];

/** Covers the vacancies' weeks, and the day before and after each shift for its neighbours. */
function getRelevantInterval(vacancies: Vacancy[]): Interval {
  const marginMilliseconds = DAY_SECONDS * 1000;
  const times = vacancies.flatMap(({ shifts, weeks }) => [
    shifts[0].start - marginMilliseconds,
    Math.max(...shifts.map(({ end }) => end)) + marginMilliseconds,
    ...weeks.flatMap(({ start, end }) => [start, end]),
  ]);
  return {
    start: new Date(Math.min(...times)),
    end: new Date(Math.max(...times)),
  };
}

/** One JSON array of numbers per member, because the driver is slow to parse tens of thousands of rows. */
async function getShiftsByMemberId(
  { transaction }: CompanyContext,
  interval: Interval,
  memberIds: string[],
): Promise<Map<string, LocatedShift[]>> {
  const rows = await selectActiveAssignments(transaction)
    // LIMIT keeps this an index lookup. With a plain join, the planner scans every shift even for a few members.
    .crossJoinLateral((builder) =>
      builder
        .selectFrom("shift")
        .select("siteId")
        .whereRef("shift.id", "=", "shiftAssignment.shiftId")
        .limit(1)
        .as("shift"),
    )
    .innerJoin("site", "site.id", "shift.siteId")
    .select([
      "shiftAssignment.memberId",
      sql<ShiftTuple[]>`to_json(array_agg(ARRAY[
        round(date_part('epoch', start_at) * 1000), round(date_part('epoch', end_at) * 1000), site.lat, site.lng
      ]))`.as("shifts"),
    ])
    .where(isAnyOf("shiftAssignment.memberId", memberIds))
    .where(isOverlapping("shiftAssignment", interval))
    .groupBy("shiftAssignment.memberId")
    .execute();
  return new Map(
    rows.map(({ memberId, shifts }) => [
      memberId,
      shifts
        .map(([start, end, lat, lng]) => ({
          start,
          end,
          position: toCoordinates({ lat, lng }),
        }))
        .sort((first, second) => first.start - second.start),
    ]),
  );
}

export async function getWorkedSiteIdsByMemberId(
  { transaction, now }: CompanyContext,
  vacancies: Vacancy[],
): Promise<Map<string, string[]>> {
  const siteIds = [...new Set(vacancies.map(({ siteId }) => siteId))];
  const rows = await transaction
    .selectFrom("shiftWork")
    .select([
      "memberId",
      sql<string[]>`json_agg(DISTINCT site_id)`.as("siteIds"),
    ])
    .where(isAnyOf("siteId", siteIds))
    .where("shiftStartAt", ">=", addSeconds(now, -SITE_HISTORY_SECONDS))
    .groupBy("memberId")
    .execute();
  return new Map(rows.map((row) => [row.memberId, row.siteIds]));
}

/** Lists the active members by name, or those among `memberIds`, with what decides who can take `vacancies`. */
export async function listStaff(
  context: CompanyContext,
  vacancies: Vacancy[],
  memberIds?: string[],
  loadedWorkedSiteIds?: Map<string, string[]>,
): Promise<NamedStaffMember[]> {
  if (vacancies.length === 0) {
    return [];
  }
  const interval = getRelevantInterval(vacancies);
  let query = context.transaction
    .selectFrom("member")
    .select([
      "id",
      "name",
      "firstName",
      "weeklyLimitSeconds",
      sql<boolean>`role = 'cleaner'`.as("isCleaner"),
      sql<boolean>`auth_user_id IS NOT NULL`.as("hasJoined"),
      sql<DateRange[]>`(
        SELECT coalesce(json_agg(json_build_object('from', from_date, 'to', to_date)), '[]') FROM absence
        WHERE member_id = member.id AND to_date >= ${toLocalDate(interval.start, context.company.timezone)}
      )`.as("absences"),
    ])
    .where("deactivatedAt", "is", null)
    .orderBy("sortName")
    .orderBy("id");
  if (memberIds !== undefined) {
    query = query.where(isAnyOf("id", memberIds));
  }

  const members = await query.execute();
  const shifts = await getShiftsByMemberId(
    context,
    interval,
    members.map(({ id }) => id),
  );
  const workedSiteIds =
    loadedWorkedSiteIds ??
    (await getWorkedSiteIdsByMemberId(context, vacancies));
  return members.map((member) => ({
    ...member,
    shifts: shifts.get(member.id) ?? [],
    workedSiteIds: workedSiteIds.get(member.id) ?? [],
  }));
}
