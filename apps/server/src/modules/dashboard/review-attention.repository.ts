import { MAX_LOW_RATING_STARS } from "@tidyshift/domain/rules/low-rating";
import type { Attention } from "@tidyshift/domain/schemas/dashboard";
import { sql } from "kysely";
import type { Transaction } from "../../db/database";
import { selectPhotoIds } from "../photos/photos.repository";
import { toShiftReference } from "../schedule/schedule.mapper";
import { fetchAttentionList, selectShiftReferences } from "./attention-list";

export function listOpenDamageReports(
  transaction: Transaction,
  limit: number,
): Promise<Attention["openDamageReports"]> {
  const query = transaction
    .selectFrom("damageReport")
    .innerJoin("site", "site.id", "damageReport.siteId")
    .select([
      "damageReport.id",
      "site.name as siteName",
      "description",
      "severity",
      "occurredAt",
      selectPhotoIds("damageReportId", "damageReport.id").as("photoIds"),
    ])
    .where("status", "=", "open")
    .orderBy("occurredAt", "desc")
    .orderBy("damageReport.id");
  return fetchAttentionList(query, limit, (row) => ({
    id: row.id,
    siteName: row.siteName,
    description: row.description,
    severity: row.severity,
    occurredAt: row.occurredAt.toISOString(),
    photoId: row.photoIds[0] ?? null,
  }));
}

export function listEntriesToReview(
  transaction: Transaction,
  limit: number,
): Promise<Attention["entriesToReview"]> {
  // Unlike joins, these subqueries run only for the returned rows and not for all the counted ones.
  const query = transaction
    .selectFrom("timeEntry")
    .select([
      "id",
      "shiftId",
      "memberId",
      "status",
      "flags",
      "clockInAt",
      sql<string>`(SELECT name FROM member WHERE member.id = time_entry.member_id)`.as(
        "memberName",
      ),
      sql<string>`(
        SELECT site.name FROM shift JOIN site ON site.id = shift.site_id WHERE shift.id = time_entry.shift_id
      )`.as("siteName"),
    ])
    .where("needsReview", "=", true)
    .orderBy("clockInAt", "desc")
    .orderBy("id");
  return fetchAttentionList(query, limit, (row) => ({
    id: row.id,
    shiftId: row.shiftId,
    memberId: row.memberId,
    memberName: row.memberName,
    siteName: row.siteName,
    status: row.status,
    flags: row.flags,
    clockInAt: row.clockInAt.toISOString(),
  }));
}

export function listLowRatings(
  transaction: Transaction,
  limit: number,
): Promise<Attention["lowRatings"]> {
  const query = selectShiftReferences(transaction)
    .innerJoin("visitRating", "visitRating.shiftId", "shift.id")
    .select(["stars", "comment", "ratedAt"])
    .where("stars", "<=", MAX_LOW_RATING_STARS)
    .where("acknowledgedAt", "is", null)
    .orderBy("ratedAt", "desc")
    .orderBy("shift.id");
  return fetchAttentionList(query, limit, (row) => ({
    ...toShiftReference(row),
    stars: row.stars,
    comment: row.comment,
    ratedAt: row.ratedAt.toISOString(),
  }));
}
