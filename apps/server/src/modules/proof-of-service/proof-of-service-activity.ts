import type { ActivityAction } from "@tidyshift/domain/schemas/activity-details";
import type { CompanyContext } from "../../http/context";
import { recordActivityEvent } from "../activity/activity-events.service";
import type { ShiftRow } from "../shifts/shifts.repository";

export function recordProofOfServiceActivity(
  context: CompanyContext,
  action: ActivityAction,
  shift: ShiftRow,
): Promise<void> {
  return recordActivityEvent(context, {
    action,
    entityId: shift.id,
    details: {
      siteName: shift.site.name,
      shiftStart: shift.startAt.toISOString(),
    },
  });
}
