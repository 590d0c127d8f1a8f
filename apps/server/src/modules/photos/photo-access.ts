import { createNotFoundError } from "../../http/api-error";
import type { RequestContext } from "../../http/context";
import { findShift } from "../shifts/shifts.repository";
import { findVisibleSite } from "../sites/sites.repository";
import {
  findDamageReportParties,
  findPhoto,
  type PhotoRow,
} from "./photos.repository";

async function canReadSitePhotos(
  context: RequestContext,
  siteId: string,
): Promise<boolean> {
  return (
    context.actor.role !== "client" &&
    (await findVisibleSite(context, siteId)) !== undefined
  );
}

async function canReadFinishPhotos(
  { transaction, actor }: RequestContext,
  shiftId: string,
): Promise<boolean> {
  switch (actor.role) {
    case "owner":
    case "manager":
      return true;
    case "cleaner":
      return (
        (await findShift(transaction, shiftId, actor.memberId)) !== undefined
      );
    case "client": {
      const shift = await findShift(transaction, shiftId);
      return (
        shift?.status === "completed" &&
        actor.clientIds.includes(shift.clientId)
      );
    }
  }
}

async function canReadDamagePhotos(
  { transaction, actor }: RequestContext,
  damageReportId: string,
): Promise<boolean> {
  if (actor.role === "owner" || actor.role === "manager") {
    return true;
  }
  const { clientId, reportedBy } = await findDamageReportParties(
    transaction,
    damageReportId,
  );
  return actor.role === "client"
    ? actor.clientIds.includes(clientId)
    : actor.memberId === reportedBy;
}

async function canReadPhoto(
  context: RequestContext,
  photo: PhotoRow,
): Promise<boolean> {
  const { actor } = context;
  if (photo.removedAt !== null) {
    return false;
  }
  if (photo.siteId !== null) {
    return canReadSitePhotos(context, photo.siteId);
  }
  if (photo.shiftId !== null) {
    return canReadFinishPhotos(context, photo.shiftId);
  }
  if (photo.damageReportId !== null) {
    return canReadDamagePhotos(context, photo.damageReportId);
  }
  return actor.role !== "client" && actor.memberId === photo.uploadedBy;
}

/** A photo is authorized like the record that it is attached to. Until then only its uploader can read it. */
export async function getVisiblePhoto(
  context: RequestContext,
  photoId: string,
): Promise<PhotoRow> {
  const photo = await findPhoto(context.transaction, photoId);
  if (photo === undefined || !(await canReadPhoto(context, photo))) {
    throw createNotFoundError("photo", photoId);
  }
  return photo;
}
