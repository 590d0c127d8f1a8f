import { toLocalDate } from "@tidyshift/domain/rules/calendar";
import type { MemberQuery } from "@tidyshift/domain/schemas/members";
import type { Page } from "@tidyshift/domain/schemas/pagination";
import type {
  Insertable,
  Selectable,
  SelectQueryBuilder,
  Updateable,
} from "kysely";
import { isAnyOf } from "../../db/conditions";
import type { Transaction } from "../../db/database";
import { fetchPage, sortByName } from "../../db/pagination";
import type { DB, Member } from "../../db/schema.generated";
import { matchSearchText } from "../../db/search";
import type { CompanyContext } from "../../http/context";
import { selectInvitedAt } from "../invites/invites.repository";
import { selectRateOn } from "../rates/rates.repository";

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
): Promise<Page<MemberDetailRow>> {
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
  return fetchPage(matchingMembers, sortByName("member"), query);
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
