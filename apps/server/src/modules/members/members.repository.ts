import { toLocalDate } from "@tidyshift/domain/rules/calendar";
import type { MemberQuery } from "@tidyshift/domain/schemas/members";
import type { CountedPage } from "@tidyshift/domain/schemas/pagination";
import {
  sql,
  type Insertable,
  type Selectable,
  type SelectQueryBuilder,
  type Updateable,
} from "kysely";
import { isAnyOf } from "../../db/conditions";
import type { Transaction } from "../../db/database";
import { fetchCountedPage, sortByName } from "../../db/pagination";
import type { DB, Member } from "../../db/schema.generated";
import { matchSearchText } from "../../db/search";
import type { CompanyContext } from "../../http/context";
import { selectInvitedAt } from "../invites/invites.repository";
import { selectRateOn } from "../rates/rates.repository";
import { hasAssigneeEntry, isEndingAfter } from "../shifts/shift-conditions";

export type MemberRow = Selectable<Member>;

export interface MemberDetailRow extends MemberRow {
  invitedAt: Date | null;
  /** Today's cost. */
  hourlyCost: string | null;
}

export function findMember(
  transaction: Transaction,
  memberId: string,
): Promise<MemberRow | undefined> {
  return transaction
    .selectFrom("member")
    .selectAll()
    .where("id", "=", memberId)
    .executeTakeFirst();
}

function selectMemberDetails({
  transaction,
  company,
  now,
}: CompanyContext): SelectQueryBuilder<DB, "member", MemberDetailRow> {
  const today = toLocalDate(now, company.timezone);
  return transaction
    .selectFrom("member")
    .selectAll("member")
    .select([
      selectInvitedAt("member").as("invitedAt"),
      selectRateOn("memberCost", "member.id", today).as("hourlyCost"),
    ]);
}

export function findMemberDetails(
  context: CompanyContext,
  memberId: string,
): Promise<MemberDetailRow | undefined> {
  return selectMemberDetails(context)
    .where("member.id", "=", memberId)
    .executeTakeFirst();
}

export function findMemberPage(
  context: CompanyContext,
  query: MemberQuery,
): Promise<CountedPage<MemberDetailRow>> {
  let matchingMembers = selectMemberDetails(context).where(
    matchSearchText(["member.sortName", "member.email"], query.search),
  );
  if (query.active !== undefined) {
    matchingMembers = matchingMembers.where(
      "member.deactivatedAt",
      query.active ? "is" : "is not",
      null,
    );
  }
  if (query.role !== undefined) {
    matchingMembers = matchingMembers.where("member.role", "=", query.role);
  }
  return fetchCountedPage(matchingMembers, sortByName("member"), query);
}

/** Counts the shifts, other than canceled ones, that deactivation would take the member off. */
export async function countFutureMemberShifts(
  { transaction, now }: CompanyContext,
  memberId: string,
): Promise<number> {
  const { shiftCount } = await transaction
    .selectFrom("shiftAssignment")
    .select(sql<number>`count(*)::integer`.as("shiftCount"))
    .where("memberId", "=", memberId)
    .where("unassignedAt", "is", null)
    .where("isCanceled", "=", false)
    .where(isEndingAfter("shiftAssignment", now))
    .where((builder) => builder.not(hasAssigneeEntry()))
    .executeTakeFirstOrThrow();
  return shiftCount;
}

/** Active owners only. */
export async function listJoinedOwnerIds(
  transaction: Transaction,
): Promise<string[]> {
  const owners = await transaction
    .selectFrom("member")
    .select("id")
    .where("role", "=", "owner")
    .where("deactivatedAt", "is", null)
    .where("authUserId", "is not", null)
    .execute();
  return owners.map(({ id }) => id);
}

/**
 * Every write to a member's assignments or time entries starts here, before any shift is locked.
 * Locking in id order prevents deadlocks between writes that involve several members.
 */
export function lockMembers(
  transaction: Transaction,
  memberIds: string[],
): Promise<MemberRow[]> {
  return transaction
    .selectFrom("member")
    .selectAll()
    .where(isAnyOf("id", memberIds))
    .orderBy("id")
    .forNoKeyUpdate()
    .execute();
}

export function insertMember(
  transaction: Transaction,
  member: Insertable<Member>,
): Promise<MemberRow> {
  return transaction
    .insertInto("member")
    .values(member)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function updateMemberRow(
  transaction: Transaction,
  memberId: string,
  changes: Updateable<Member>,
): Promise<MemberRow> {
  return transaction
    .updateTable("member")
    .set(changes)
    .where("id", "=", memberId)
    .returningAll()
    .executeTakeFirstOrThrow();
}
