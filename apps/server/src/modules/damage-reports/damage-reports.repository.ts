import type {
  DamageReportPage,
  DamageReportQuery,
  DamageStatus,
} from "@tidyshift/domain/schemas/damage-reports";
import type { Page } from "@tidyshift/domain/schemas/pagination";
import type { SiteSummary } from "@tidyshift/domain/schemas/sites";
import {
  sql,
  type Insertable,
  type Selectable,
  type SelectQueryBuilder,
} from "kysely";
import type { Transaction } from "../../db/database";
import { fetchPage, sortByTime } from "../../db/pagination";
import type { DamageReport, DB } from "../../db/schema.generated";
import { selectPhotoIds } from "../photos/photos.repository";
import { selectSiteSummary } from "../sites/site-summary";

export interface DamageReportRow extends Selectable<DamageReport> {
  site: SiteSummary;
  reporter: { name: string; firstName: string };
  photoIds: string[];
}

interface DamageReportCriteria extends DamageReportQuery {
  reportedBy: string | undefined;
}

type DamageReportSelect = SelectQueryBuilder<
  DB,
  "damageReport",
  DamageReportRow
>;

/** Selects every report of the company. The caller restricts them to those that the actor may see. */
export function selectDamageReports(
  transaction: Transaction,
): DamageReportSelect {
  return transaction
    .selectFrom("damageReport")
    .selectAll("damageReport")
    .select([
      selectSiteSummary("damageReport.siteId").as("site"),
      selectPhotoIds("damageReportId", "damageReport.id").as("photoIds"),
      sql<DamageReportRow["reporter"]>`(
        SELECT json_build_object('name', name, 'firstName', first_name)
        FROM member WHERE member.id = damage_report.reported_by
      )`.as("reporter"),
    ]);
}

function selectMatchingReports(
  transaction: Transaction,
  criteria: DamageReportCriteria,
): DamageReportSelect {
  let query = selectDamageReports(transaction);
  for (const column of ["status", "siteId", "shiftId", "reportedBy"] as const) {
    const value = criteria[column];
    if (value !== undefined) {
      query = query.where(column, "=", value);
    }
  }
  return query;
}

export function findDamageReport(
  transaction: Transaction,
  damageReportId: string,
): Promise<DamageReportRow | undefined> {
  return selectDamageReports(transaction)
    .where("id", "=", damageReportId)
    .executeTakeFirst();
}

export function findDamageReportPage(
  transaction: Transaction,
  criteria: DamageReportCriteria,
): Promise<Page<DamageReportRow>> {
  return fetchPage(
    selectMatchingReports(transaction, criteria),
    sortByTime("damageReport", "occurredAt", "desc"),
    criteria,
  );
}

export function countDamageReportsByStatus(
  transaction: Transaction,
  criteria: DamageReportCriteria,
): Promise<DamageReportPage["counts"]> {
  return selectMatchingReports(transaction, { ...criteria, status: undefined })
    .clearSelect()
    .select([
      sql<number>`count(*) FILTER (WHERE status = 'open')::integer`.as("open"),
      sql<number>`count(*) FILTER (WHERE status = 'resolved')::integer`.as(
        "resolved",
      ),
    ])
    .executeTakeFirstOrThrow();
}

/** Unlike `findVisibleSite`, this does not depend on the current access of the actor. */
export async function findSiteClientId(
  transaction: Transaction,
  siteId: string,
): Promise<string | undefined> {
  const site = await transaction
    .selectFrom("site")
    .select("clientId")
    .where("id", "=", siteId)
    .executeTakeFirst();
  return site?.clientId;
}

/** Canceled shifts and ended assignments count too, because the phone may not have known of the change. */
export async function hasAssignmentAtSite(
  transaction: Transaction,
  memberId: string,
  siteId: string,
  endingAfter: Date,
): Promise<boolean> {
  const assignment = await transaction
    .selectFrom("shiftAssignment")
    .innerJoin("shift", "shift.id", "shiftAssignment.shiftId")
    .select("shift.id")
    .where("shiftAssignment.memberId", "=", memberId)
    .where("shiftAssignment.endAt", ">", endingAfter)
    .where("shift.siteId", "=", siteId)
    .limit(1)
    .executeTakeFirst();
  return assignment !== undefined;
}

export async function insertDamageReport(
  transaction: Transaction,
  damageReport: Insertable<DamageReport>,
): Promise<void> {
  await transaction.insertInto("damageReport").values(damageReport).execute();
}

/** Returns false if no row changed. */
export async function updateDamageStatus(
  transaction: Transaction,
  damageReportId: string,
  status: DamageStatus,
): Promise<boolean> {
  const { numUpdatedRows } = await transaction
    .updateTable("damageReport")
    .set({ status })
    .where("id", "=", damageReportId)
    .where("status", "<>", status)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}
