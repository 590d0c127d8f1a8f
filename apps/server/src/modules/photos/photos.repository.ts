import {
  sql,
  type Expression,
  type Insertable,
  type RawBuilder,
  type Selectable,
  type SqlBool,
} from "kysely";
import { isAnyOf } from "../../db/conditions";
import type { Database, Transaction } from "../../db/database";
import type { Photo } from "../../db/schema.generated";

export type PhotoRow = Selectable<Photo>;

/** The record that photos are attached to. */
export type PhotoTarget =
  { siteId: string } | { shiftId: string } | { damageReportId: string };

const IS_UNATTACHED = sql<boolean>`num_nonnulls(site_id, shift_id, damage_report_id) = 0`;

function isAttachedTo(target: PhotoTarget): Expression<SqlBool> {
  if ("siteId" in target) {
    return sql`photo.site_id = ${target.siteId}`;
  }
  return "shiftId" in target
    ? sql`photo.shift_id = ${target.shiftId}`
    : sql`photo.damage_report_id = ${target.damageReportId}`;
}

/** Builds a subquery for a record's ordered photo ids, such as `selectPhotoIds("siteId", "site.id")`. */
export function selectPhotoIds(
  targetColumn: "siteId" | "shiftId" | "damageReportId",
  recordIdColumn: string,
): RawBuilder<string[]> {
  return sql`ARRAY(
    SELECT photo.id FROM photo
    WHERE ${sql.ref(`photo.${targetColumn}`)} = ${sql.ref(recordIdColumn)} AND photo.removed_at IS NULL
    ORDER BY photo.sort_index
  )`;
}

export function listAttachedPhotos(
  transaction: Transaction,
  target: PhotoTarget,
): Promise<PhotoRow[]> {
  return transaction
    .selectFrom("photo")
    .selectAll()
    .where(isAttachedTo(target))
    .where("removedAt", "is", null)
    .orderBy("sortIndex")
    .execute();
}

export function listPhotosById(
  transaction: Transaction,
  photoIds: string[],
): Promise<PhotoRow[]> {
  return transaction
    .selectFrom("photo")
    .selectAll()
    .where(isAnyOf("id", photoIds))
    .orderBy("sortIndex")
    .execute();
}

/** Also finds a removed photo. */
export function findPhoto(
  transaction: Transaction,
  photoId: string,
): Promise<PhotoRow | undefined> {
  return transaction
    .selectFrom("photo")
    .selectAll()
    .where("id", "=", photoId)
    .executeTakeFirst();
}

export function findDamageReportParties(
  transaction: Transaction,
  damageReportId: string,
): Promise<{ clientId: string; reportedBy: string }> {
  return transaction
    .selectFrom("damageReport")
    .select(["clientId", "reportedBy"])
    .where("id", "=", damageReportId)
    .executeTakeFirstOrThrow();
}

export async function insertPhoto(
  transaction: Transaction,
  photo: Insertable<Photo>,
): Promise<void> {
  await transaction.insertInto("photo").values(photo).execute();
}

export function updateLastUploadTime(
  transaction: Transaction,
  photoId: string,
  lastUploadedAt: Date,
): Promise<PhotoRow | undefined> {
  return transaction
    .updateTable("photo")
    .set({ lastUploadedAt })
    .where("id", "=", photoId)
    .returningAll()
    .executeTakeFirst();
}

/** Deletes at most one photo, of any company. Skips one that is being attached or uploaded again. */
export function deleteUnattachedPhoto(
  database: Database,
  uploadedBefore: Date,
): Promise<PhotoRow | undefined> {
  return database
    .deleteFrom("photo")
    .where("id", "=", (query) =>
      query
        .selectFrom("photo")
        .select("id")
        .where(IS_UNATTACHED)
        .where("lastUploadedAt", "<", uploadedBefore)
        .limit(1)
        .forUpdate()
        .skipLocked(),
    )
    .returningAll()
    .executeTakeFirst();
}

/**
 * Attaches those of `photoIds` that already belong to `target` or are unattached uploads of `uploaderId`,
 * in the order given, and returns their ids. Of two concurrent updates of a photo, only the first matches it.
 */
export async function updatePhotoAttachments(
  transaction: Transaction,
  target: PhotoTarget,
  photoIds: string[],
  uploaderId: string,
): Promise<string[]> {
  const rows = await transaction
    .updateTable("photo")
    .set({
      ...target,
      sortIndex: sql`array_position(${photoIds}::uuid[], id)`,
      removedAt: null,
    })
    .where(isAnyOf("id", photoIds))
    .where(
      sql<boolean>`(${isAttachedTo(target)} OR (uploaded_by = ${uploaderId} AND ${IS_UNATTACHED}))`,
    )
    .returning("id")
    .execute();
  return rows.map(({ id }) => id);
}

export async function markOtherSitePhotosRemoved(
  transaction: Transaction,
  siteId: string,
  keptPhotoIds: string[],
  removedAt: Date,
): Promise<void> {
  await transaction
    .updateTable("photo")
    .set({ removedAt })
    .where("siteId", "=", siteId)
    .where("removedAt", "is", null)
    .where((builder) => builder.not(isAnyOf("id", keptPhotoIds)))
    .execute();
}

export async function markPhotoRemoved(
  transaction: Transaction,
  photoId: string,
  removedAt: Date,
): Promise<void> {
  await transaction
    .updateTable("photo")
    .set({ removedAt })
    .where("id", "=", photoId)
    .execute();
}
