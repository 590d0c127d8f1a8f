import { buildAccountRoutes } from "./routes/account-routes";
import { buildDirectoryRoutes } from "./routes/directory-routes";
import { buildReportRoutes } from "./routes/report-routes";
import { buildScheduleRoutes } from "./routes/schedule-routes";
import { buildVisitRoutes } from "./routes/visit-routes";

/**
 * Maps each route to `[the callers who may use it, a valid request]`. "~" stands for /v1/companies/{companyId}.
 * `params` fills the path with the ids of `records`, and `query` may be a list, for a route that is called once with each.
 */
export function buildRouteTable(records) {
  return {
    ...buildAccountRoutes(records),
    ...buildDirectoryRoutes(records),
    ...buildScheduleRoutes(records),
    ...buildVisitRoutes(records),
    ...buildReportRoutes(records),
  };
}
