import { isDeepStrictEqual } from "node:util";
import type {
  ActivityAction,
  ActivityDetails,
  ChangedValue,
  FieldChange,
} from "@tidyshift/domain/schemas/activity-details";
import type {
  ActivityEvent,
  ActivityEventQuery,
} from "@tidyshift/domain/schemas/activity-events";
import {
  CHANGED_FIELD_KINDS,
  type ChangedField,
} from "@tidyshift/domain/schemas/activity-fields";
import type { Page } from "@tidyshift/domain/schemas/pagination";
import type { Transaction } from "../../db/database";
import { mapPage } from "../../db/pagination";
import type { ActorType } from "../../db/schema.generated";
import { MANAGING_ROLES, requireRole } from "../../http/authorization";
import type { Actor, CompanyContext, RequestContext } from "../../http/context";
import type { Recipient } from "../notifications/notification-types";
import { toActivityEvent } from "./activity-events.mapper";
import {
  findActivityEventPage,
  insertActivityEvent,
} from "./activity-events.repository";

interface NewActivityEvent {
  action: ActivityAction;
  entityId: string;
  details: ActivityDetails;
  /** A finance event is visible only with finance access. No other event may contain an amount. */
  isFinance?: boolean;
}

export async function listActivityEvents(
  context: RequestContext,
  query: ActivityEventQuery,
): Promise<Page<ActivityEvent>> {
  requireRole(context.actor, MANAGING_ROLES);
  return mapPage(await findActivityEventPage(context, query), toActivityEvent);
}

function toActorColumns(actor: Actor | null): {
  actorType: ActorType;
  actorId?: string;
} {
  if (actor === null) {
    return { actorType: "system" };
  }
  return actor.role === "client"
    ? { actorType: "client", actorId: actor.clientIds[0] }
    : { actorType: "member", actorId: actor.memberId };
}

export async function recordActivityEvent(
  context: CompanyContext,
  { action, entityId, details, isFinance = false }: NewActivityEvent,
): Promise<void> {
  await insertActivityEvent(context.transaction, {
    ...toActorColumns(context.actor),
    action,
    entityId,
    details,
    isFinance,
    at: context.now,
  });
}

/** Records an edit of `record`, unless `changes` is empty. */
export async function recordChanges(
  context: CompanyContext,
  action: ActivityAction,
  record: { id: string; name: string },
  changes: FieldChange[],
): Promise<void> {
  if (changes.length > 0) {
    await recordActivityEvent(context, {
      action,
      entityId: record.id,
      details: { name: record.name, changes },
    });
  }
}

/** The invitee is the actor: a sign-in has no request context of a company. */
export async function recordJoinEvent(
  transaction: Transaction,
  invitee: Recipient,
  name: string,
  now: Date,
): Promise<void> {
  const action: ActivityAction = `${invitee.type}.joined`;
  await insertActivityEvent(transaction, {
    actorType: invitee.type,
    actorId: invitee.id,
    action,
    entityId: invitee.id,
    details: { name },
    isFinance: false,
    at: now,
  });
}

/** Lists the `fields` whose values differ between `before` and `after`. */
export function listChanges<Field extends ChangedField>(
  before: Record<NoInfer<Field>, ChangedValue>,
  after: Record<NoInfer<Field>, ChangedValue>,
  fields: readonly Field[],
): FieldChange[] {
  return fields
    .filter((field) => !isDeepStrictEqual(before[field], after[field]))
    .map((field) =>
      CHANGED_FIELD_KINDS[field] === "omitted"
        ? { field }
        : { field, before: before[field], after: after[field] },
    );
}
