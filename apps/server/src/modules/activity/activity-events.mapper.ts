import type { ActivityEvent } from "@tidyshift/domain/schemas/activity-events";
import type { ActivityEventRow } from "./activity-events.repository";

export function toActivityEvent(row: ActivityEventRow): ActivityEvent {
  return {
    id: row.id,
    at: row.at.toISOString(),
    actorType: row.actorType,
    actorId: row.actorId,
    actorName: row.actorName,
    actorFirstName: row.actorFirstName,
    action: row.action,
    entityType: row.entityType,
    entityId: row.entityId,
    isFinance: row.isFinance,
    details: row.details,
  };
}
