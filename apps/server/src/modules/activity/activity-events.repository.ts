import { addDays, toInstant } from "@tidyshift/domain/rules/calendar";
import type {
  ActivityAction,
  ActivityDetails,
} from "@tidyshift/domain/schemas/activity-details";
import type { ActivityEventQuery } from "@tidyshift/domain/schemas/activity-events";
import type { Page } from "@tidyshift/domain/schemas/pagination";
import {
  sql,
  type Expression,
  type Insertable,
  type Selectable,
  type SelectQueryBuilder,
  type SqlBool,
} from "kysely";
import { z } from "zod";
import type { Transaction } from "../../db/database";
import {
  cursorTimeSchema,
  fetchPage,
  type SortOrder,
} from "../../db/pagination";
import type { ActivityEvent, DB } from "../../db/schema.generated";
import { matchSearchText } from "../../db/search";
import type { RequestContext } from "../../http/context";

export interface ActivityEventRow extends Selectable<ActivityEvent> {
  action: ActivityAction;
  details: ActivityDetails;
  actorName: string | null;
  actorFirstName: string | null;
}

const NEWEST_FIRST: SortOrder<ActivityEventRow> = {
  columns: ["activityEvent.at", "activityEvent.id"],
  direction: "desc",
  cursorSchema: z.tuple([cursorTimeSchema, z.string().regex(/^\d{1,18}$/)]),
  getCursorValues: (row) => [row.at, row.id],
};

function selectVisibleEvents({
  transaction,
  actor,
}: RequestContext): SelectQueryBuilder<DB, "activityEvent", ActivityEventRow> {
  const events = transaction
    .selectFrom("activityEvent")
    .selectAll()
    .select([
      sql`coalesce(
        (SELECT name FROM member WHERE member.id = actor_id),
        (SELECT name FROM client WHERE client.id = actor_id)
      )`.as("actorName"),
      sql`(SELECT first_name FROM member WHERE member.id = actor_id)`.as(
        "actorFirstName",
      ),
    ])
    .$castTo<ActivityEventRow>();
  return actor.financeAccess ? events : events.where("isFinance", "=", false);
}

/** The matching actors are looked up once, because a join would look up the actor of every scanned row. */
function matchTextOrActor(word: string): Expression<SqlBool> {
  const matchesName = matchSearchText(["sortName"], word);
  return sql`(${matchSearchText(["searchText"], word)} OR actor_id IN (
    SELECT id FROM member WHERE ${matchesName} UNION ALL SELECT id FROM client WHERE ${matchesName}
  ))`;
}

async function listSearchKeys(
  transaction: Transaction,
  words: string[],
): Promise<string[]> {
  const rows = await transaction
    .selectFrom("activitySearchText")
    .select("searchKey")
    .where((builder) => builder.and(words.map(matchTextOrActor)))
    .execute();
  return rows.map(({ searchKey }) => searchKey);
}

export async function findActivityEventPage(
  context: RequestContext,
  query: ActivityEventQuery,
): Promise<Page<ActivityEventRow>> {
  const { timezone } = context.company;
  let events = selectVisibleEvents(context);
  if (query.actorId !== undefined) {
    events = events.where("actorId", "=", query.actorId);
  }
  if (query.kind === "edits") {
    events = events.where("isEdit", "=", true);
  } else if (query.kind !== undefined) {
    events = events.where("entityType", "=", query.kind);
  }
  if (query.from !== undefined) {
    events = events.where("at", ">=", toInstant(query.from, "00:00", timezone));
  }
  if (query.to !== undefined) {
    const end = toInstant(addDays(query.to, 1), "00:00", timezone);
    events = events.where("at", "<", end);
  }
  const words = query.search?.match(/\S+/g);
  if (words) {
    // Given the keys as values, the planner knows whether to look them up or to scan from the newest event.
    const searchKeys = await listSearchKeys(context.transaction, words);
    events = events.where(
      sql<boolean>`search_key = ANY(${searchKeys}::bigint[])`,
    );
  }
  return fetchPage(events, NEWEST_FIRST, query);
}

export async function insertActivityEvent(
  transaction: Transaction,
  activityEvent: Insertable<ActivityEvent>,
): Promise<void> {
  await transaction.insertInto("activityEvent").values(activityEvent).execute();
}
