import type { Page, SearchQuery } from "@tidyshift/domain/schemas/pagination";
import type { Insertable, Selectable, Updateable } from "kysely";
import { isAnyOf } from "../../db/conditions";
import type { Transaction } from "../../db/database";
import { fetchPage, sortByName } from "../../db/pagination";
import type { Member } from "../../db/schema.generated";
import { matchSearchText } from "../../db/search";

export type MemberRow = Selectable<Member>;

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

export function findMemberPage(
  transaction: Transaction,
  query: SearchQuery,
): Promise<Page<MemberRow>> {
  const matchingMembers = transaction
    .selectFrom("member")
    .selectAll()
    .where(matchSearchText(["member.sortName", "member.email"], query.search));
  return fetchPage(matchingMembers, sortByName("member"), query);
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
