import type { Insertable } from "kysely";
import type { Transaction } from "../../db/database";
import type { ActivityEvent } from "../../db/schema.generated";

export async function insertActivityEvent(
  transaction: Transaction,
  activityEvent: Insertable<ActivityEvent>,
): Promise<void> {
  await transaction.insertInto("activityEvent").values(activityEvent).execute();
}
