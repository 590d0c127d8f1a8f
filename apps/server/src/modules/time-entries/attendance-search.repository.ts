import { sql, type Expression, type SqlBool } from "kysely";
import { isAnyOf } from "../../db/conditions";
import type { Transaction } from "../../db/database";
import { matchSearchText } from "../../db/search";

/** The members and the sites whose name contains one word of a search. */
export interface NameMatch {
  memberIds: string[];
  siteIds: string[];
}

/** Returns one match per word. Given the ids as values, the planner can look up a few members' entries by index. */
export async function listNameMatches(
  transaction: Transaction,
  search: string | undefined,
): Promise<NameMatch[]> {
  const matches: NameMatch[] = [];
  for (const word of new Set(search?.match(/\S+/g))) {
    const matchesName = matchSearchText(["sortName"], word);
    matches.push(
      await transaction
        .selectNoFrom([
          sql<
            string[]
          >`to_json(ARRAY(SELECT id FROM member WHERE ${matchesName}))`.as(
            "memberIds",
          ),
          sql<
            string[]
          >`to_json(ARRAY(SELECT id FROM site WHERE ${matchesName}))`.as(
            "siteIds",
          ),
        ])
        .executeTakeFirstOrThrow(),
    );
  }
  return matches;
}

/** The planner removes a branch that is the constant false, but scans the entries for an empty array. */
export function matchMemberOrSite({
  memberIds,
  siteIds,
}: NameMatch): Expression<SqlBool> {
  const isMember =
    memberIds.length > 0
      ? isAnyOf("timeEntry.memberId", memberIds)
      : sql`false`;
  const isSite =
    siteIds.length > 0 ? isAnyOf("timeEntry.shiftSiteId", siteIds) : sql`false`;
  return sql`(${isMember} OR ${isSite})`;
}
