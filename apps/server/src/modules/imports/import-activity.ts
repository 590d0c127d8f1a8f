import type { ActivityAction } from "@tidyshift/domain/schemas/activity-details";
import type { RequestContext } from "../../http/context";
import { recordActivityEvent } from "../activity/activity-events.service";

/** Records one event for all `records`, about the first. Without records it does nothing. */
export async function recordImportActivity(
  context: RequestContext,
  action: ActivityAction,
  records: { id: string; name: string }[],
): Promise<void> {
  const [firstRecord] = records;
  if (firstRecord === undefined) {
    return;
  }
  await recordActivityEvent(context, {
    action,
    entityId: firstRecord.id,
    isFinance:
      action === "site.price_changed" || action === "member.cost_changed",
    details: {
      name: firstRecord.name,
      recordCount: records.length > 1 ? records.length : undefined,
    },
  });
}
