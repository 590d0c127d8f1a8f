import type { Page } from "@tidyshift/domain/schemas/pagination";
import type { PortalVisitQuery } from "@tidyshift/domain/schemas/portal";
import type { SiteSummary } from "@tidyshift/domain/schemas/sites";
import type { TimeEntry } from "@tidyshift/domain/schemas/time-entries";
import { sql, type NotNull, type SelectQueryBuilder } from "kysely";
import { isAnyOf } from "../../db/conditions";
import type { Transaction } from "../../db/database";
import { fetchPage, limitToPage, sortByTime } from "../../db/pagination";
import type { DB } from "../../db/schema.generated";
import {
  selectProofOfService,
  type ProofOfServiceRow,
} from "../proof-of-service/proof-of-service-columns";
import { selectSiteSummary } from "../sites/site-summary";
import { isClientShift } from "./client-shifts";

type VisitEntry = Pick<
  TimeEntry,
  "memberId" | "status" | "flags" | "editedBy" | "clockInAt" | "clockOutAt"
> & { firstName: string };

export interface VisitRow {
  id: string;
  clientId: string;
  completedAt: Date;
  site: SiteSummary;
  acceptedEntries: VisitEntry[];
  proofOfService: ProofOfServiceRow;
  damageReportCount: number;
}

function selectVisits(
  transaction: Transaction,
): SelectQueryBuilder<DB, "shift", VisitRow> {
  return transaction
    .selectFrom("shift")
    .select([
      "shift.id",
      "shift.clientId",
      "shift.completedAt",
      selectSiteSummary("shift.siteId").as("site"),
      selectProofOfService().as("proofOfService"),
      sql<VisitEntry[]>`(
        SELECT json_agg(
          json_build_object(
            'memberId', member.id, 'firstName', member.first_name, 'status', entry.status, 'flags', entry.flags,
            'editedBy', entry.edited_by, 'clockInAt', entry.clock_in_at, 'clockOutAt', entry.clock_out_at
          ) ORDER BY entry.clock_in_at, member.sort_name
        )
        FROM time_entry AS entry JOIN member ON member.id = entry.member_id
        WHERE entry.shift_id = shift.id AND entry.status = 'accepted'
      )`.as("acceptedEntries"),
      sql<number>`(
        SELECT count(*)::integer FROM damage_report
        WHERE damage_report.shift_id = shift.id AND damage_report.client_id = shift.client_id
      )`.as("damageReportCount"),
    ])
    .where("shift.completedAt", "is not", null)
    .$narrowType<{ completedAt: NotNull }>();
}

export function findVisit(
  transaction: Transaction,
  shiftId: string,
): Promise<VisitRow | undefined> {
  return selectVisits(transaction)
    .where("shift.id", "=", shiftId)
    .executeTakeFirst();
}

/** Reads one page of ids per client from the index and merges them, so no client's whole history is sorted. */
export async function findVisitPage(
  transaction: Transaction,
  clientIds: string[],
  query: PortalVisitQuery,
): Promise<Page<VisitRow>> {
  const visits = transaction
    .selectFrom("client")
    .crossJoinLateral((builder) => {
      const clientVisits = builder
        .selectFrom("shift")
        .select(["shift.id", "shift.completedAt"])
        .where(isClientShift(query.siteId))
        .where("shift.completedAt", "is not", null)
        .$narrowType<{ completedAt: NotNull }>();
      return limitToPage(
        clientVisits,
        sortByTime("shift", "completedAt", "desc"),
        query,
      ).as("visit");
    })
    .selectAll("visit")
    .where("client.id", "in", clientIds);
  const page = await fetchPage(
    visits,
    sortByTime("visit", "completedAt", "desc"),
    query,
  );

  const shiftIds = page.items.map(({ id }) => id);
  const items = await selectVisits(transaction)
    .where(isAnyOf("shift.id", shiftIds))
    .orderBy("shift.completedAt", "desc")
    .orderBy("shift.id", "desc")
    .execute();
  return { items, nextCursor: page.nextCursor };
}
