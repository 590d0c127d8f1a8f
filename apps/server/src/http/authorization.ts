import type { EventTime } from "@tidyshift/domain/rules/event-time";
import type { Role } from "@tidyshift/domain/schemas/account";
import { ApiError, createNotFoundError } from "./api-error";
import type {
  Actor,
  ClientActor,
  MemberActor,
  RequestContext,
} from "./context";

export const MANAGING_ROLES = ["owner", "manager"] as const;

export function requireRole(
  actor: Actor,
  roles: readonly MemberActor["role"][],
): asserts actor is MemberActor;
export function requireRole(
  actor: Actor,
  roles: readonly ["client"],
): asserts actor is ClientActor;
export function requireRole(actor: Actor, roles: readonly Role[]): void {
  if (!roles.includes(actor.role)) {
    throw new ApiError(
      "forbidden",
      `This operation requires the role ${roles.join(" or ")}, not ${actor.role}`,
    );
  }
}

/** A deactivated member may deliver only the events that were queued before the deactivation. */
export function requireActiveAt(
  { actor, company }: RequestContext,
  eventTime: EventTime,
): void {
  if (actor.role === "client" || actor.deactivatedAt === null) {
    return;
  }
  if (!eventTime.isQueued || eventTime.at > actor.deactivatedAt) {
    throw createNotFoundError("company", company.id);
  }
}

export function requireFinanceAccess(actor: Actor, fieldName: string): void {
  if (!actor.financeAccess) {
    throw new ApiError(
      "finance_access_required",
      `${fieldName} requires finance access`,
    );
  }
}

/** Every amount enters a response through this function, so its key is absent without finance access. */
export function selectFinanceFields<Fields extends object>(
  actor: Actor,
  fields: Fields,
): Partial<Fields> {
  return actor.financeAccess ? fields : {};
}
