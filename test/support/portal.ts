import { randomUUID } from "node:crypto";
import { withSystemContext } from "@tidyshift/server/http/context";
import { createSharedLinkUrl } from "@tidyshift/server/modules/shared-links/shared-links.service";
import { uploadTestPhoto } from "./photos";
import { completeShift, createCurrentShift, signIn } from "./scenarios";

function buildTimestamps(server, occurredAt) {
  const sentAt = server.clock.now().toISOString();
  return {
    occurredAt: occurredAt ?? sentAt,
    sentAt,
    offlineQueued: occurredAt !== undefined,
  };
}

/** With `occurredAt`, the event is sent as one that was queued offline. */
export function tickItem(
  server,
  cleaner,
  shift,
  label,
  { occurredAt, ...overrides } = {},
) {
  return cleaner.post(`/shifts/${shift.id}/checklist-events`, {
    id: randomUUID(),
    label,
    isDone: true,
    ...buildTimestamps(server, occurredAt),
    ...overrides,
  });
}

/** Uploads a photo unless `photoId` is given. Returns the photo's id. */
export async function addFinishPhoto(
  server,
  cleaner,
  shift,
  { photoId, occurredAt } = {},
) {
  const id = photoId ?? (await uploadTestPhoto(cleaner));
  await cleaner.put(
    `/shifts/${shift.id}/finish-photos/${id}`,
    buildTimestamps(server, occurredAt),
  );
  return id;
}

/** A shift worked from 06:00 to 08:00, with its client's contact signed in. */
export async function createCompletedVisit(server, overrides) {
  const scenario = await createCurrentShift(server, overrides);
  const timeEntry = await completeShift(
    server,
    scenario.cleaner,
    scenario.shift,
  );
  const contact = await signIn(server, scenario.client.contactEmail);
  return { ...scenario, timeEntry, contact };
}

/** `target` is `{ shiftId }` or `{ damageReportId }`. */
export async function createSharedPath(server, { company, client }, target) {
  const url = await withSystemContext(server, company.id, (context) =>
    createSharedLinkUrl(context, server, {
      notificationId: randomUUID(),
      clientId: client.id,
      contactEmail: client.contactEmail,
      target,
    }),
  );
  return new URL(url).pathname;
}
