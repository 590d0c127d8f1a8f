import { randomUUID } from "node:crypto";
import { offsetPosition } from "@tidyshift/fakes/positions";
import { uploadTestPhoto } from "./photos";

/** Uploads one photo unless `overrides` has `photoIds`. */
export async function createTestDamageReport(
  server,
  reporter,
  shift,
  overrides = {},
) {
  return reporter.post("/damage-reports", {
    id: randomUUID(),
    siteId: shift.siteId,
    shiftId: shift.id,
    photoIds: overrides.photoIds ?? [await uploadTestPhoto(reporter)],
    description:
      "Cracked glass panel. Meeting room 2, already like this when we arrived.",
    severity: "medium",
    position: offsetPosition(shift.site, { accuracyMeters: 8 }),
    occurredAt: server.clock.now().toISOString(),
    ...overrides,
  });
}
