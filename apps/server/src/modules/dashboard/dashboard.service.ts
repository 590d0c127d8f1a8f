import type { Dashboard } from "@tidyshift/domain/schemas/dashboard";
import { MANAGING_ROLES, requireRole } from "../../http/authorization";
import type { RequestContext } from "../../http/context";
import { getSetupProgress } from "./dashboard.repository";

export async function getDashboard(
  context: RequestContext,
): Promise<Dashboard> {
  requireRole(context.actor, MANAGING_ROLES);
  return { setup: await getSetupProgress(context.transaction) };
}
