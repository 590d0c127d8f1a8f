import type { Language } from "@tidyshift/domain/languages";
import { toInterval, type DateRange } from "@tidyshift/domain/rules/calendar";
import { sql } from "kysely";
import { isAnyOf } from "../../db/conditions";
import type { Transaction } from "../../db/database";
import type { CompanyContext } from "../../http/context";
import { selectRateOn } from "../rates/rates.repository";

export interface StatementVisitRow {
  shiftId: string;
  siteId: string;
  date: string;
  arrivedAt: Date;
  finishedAt: Date;
  durationSeconds: number;
  price: string | null;
}

/** Includes a deleted client, whose last month may still have to be invoiced. */
export function findStatementClient(
  transaction: Transaction,
  clientId: string,
): Promise<{ name: string; language: Language } | undefined> {
  return transaction
    .selectFrom("client")
    .select(["name", "language"])
    .where("id", "=", clientId)
    .executeTakeFirst();
}

export function listClientVisits(
  { transaction, company }: CompanyContext,
  clientId: string,
  range: DateRange,
): Promise<StatementVisitRow[]> {
  const { start, end } = toInterval(range, company.timezone);
  const localDate = sql<string>`(shift.start_at AT TIME ZONE ${company.timezone})::date`;
  return (
    transaction
      .selectFrom("shift")
      // The limit keeps the planner from scanning every visit of the company for a large client.
      .crossJoinLateral((builder) =>
        builder
          .selectFrom("shiftVisit")
          .select(["shiftId", "arrivedAt", "finishedAt", "durationSeconds"])
          .whereRef("shiftId", "=", "shift.id")
          .limit(1)
          .as("visit"),
      )
      .select([
        "shiftId",
        "shift.siteId",
        "arrivedAt",
        "finishedAt",
        "durationSeconds",
        localDate.as("date"),
        selectRateOn("sitePrice", "shift.siteId", localDate).as("price"),
      ])
      .where("shift.clientId", "=", clientId)
      .where("shift.startAt", ">=", start)
      .where("shift.startAt", "<", end)
      .orderBy("shift.startAt")
      .orderBy("shift.id")
      .execute()
  );
}

export function listSitesByName(
  transaction: Transaction,
  siteIds: string[],
): Promise<{ id: string; name: string; address: string }[]> {
  return transaction
    .selectFrom("site")
    .select(["id", "name", "address"])
    .where(isAnyOf("id", siteIds))
    .orderBy("sortName")
    .orderBy("id")
    .execute();
}
