import { toLocalDate } from "@tidyshift/domain/rules/calendar";
import { MINUTE_SECONDS } from "@tidyshift/domain/rules/instants";
import type { RequestContext } from "../../http/context";
import { recordActivityEvent } from "../activity/activity-events.service";
import type { OwnerLinkKind } from "../auth/owner-links";
import type { ExportRequest } from "./export-archive";

/** The download must start within the lifetime, and may then take any time. */
export const EXPORT_LINK: OwnerLinkKind = {
  path: "/data-export",
  audience: "tidyshift-data-export",
  lifetimeSeconds: 5 * MINUTE_SECONDS,
};

export async function startExport(
  context: RequestContext,
): Promise<ExportRequest & { baseName: string }> {
  const { company, user, now } = context;
  await recordActivityEvent(context, {
    action: "company.exported",
    entityId: company.id,
    details: { name: company.name },
  });
  return {
    companyId: company.id,
    language: user.language,
    baseName: `${company.name} ${toLocalDate(now, company.timezone)}`,
  };
}
