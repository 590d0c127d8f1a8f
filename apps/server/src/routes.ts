import { requireAccessToken } from "./http/authentication";
import type { RouteDependencies, Router } from "./http/routing";
import { registerAccountRoutes } from "./modules/account/account.routes";
import { registerActivityEventRoutes } from "./modules/activity/activity-events.routes";
import { registerAnalyticsRoutes } from "./modules/analytics/analytics.routes";
import { registerAuthRoutes } from "./modules/auth/auth.routes";
import { registerClientRoutes } from "./modules/clients/clients.routes";
import { registerClockingRoutes } from "./modules/clocking/clocking.routes";
import { registerCompanyRoutes } from "./modules/companies/companies.routes";
import { registerDamageReportRoutes } from "./modules/damage-reports/damage-reports.routes";
import { registerDashboardRoutes } from "./modules/dashboard/dashboard.routes";
import { registerGeocodingRoutes } from "./modules/geocoding/geocoding.routes";
import { registerHealthRoutes } from "./modules/health/health.routes";
import { registerInviteRoutes } from "./modules/invites/invites.routes";
import { registerMemberRoutes } from "./modules/members/members.routes";
import { registerNotificationRoutes } from "./modules/notifications/notifications.routes";
import { registerPhotoRoutes } from "./modules/photos/photos.routes";
import { registerPortalRoutes } from "./modules/portal/portal.routes";
import { registerProofOfServiceRoutes } from "./modules/proof-of-service/proof-of-service.routes";
import { registerScheduleRoutes } from "./modules/schedule/schedule.routes";
import { registerSharedLinkRoutes } from "./modules/shared-links/shared-links.routes";
import { registerShiftRoutes } from "./modules/shifts/shifts.routes";
import { registerSiteRoutes } from "./modules/sites/sites.routes";
import { registerStatementRoutes } from "./modules/statements/statements.routes";
import { registerTimeEntryRoutes } from "./modules/time-entries/time-entries.routes";
import { registerTimesheetRoutes } from "./modules/timesheets/timesheets.routes";

type RegisterModule = (router: Router, dependencies: RouteDependencies) => void;

interface RouteGroup {
  prefix: string;
  isPublic: boolean;
  modules: RegisterModule[];
}

const ROUTE_GROUPS: RouteGroup[] = [
  {
    prefix: "",
    isPublic: true,
    modules: [
      registerHealthRoutes,
      registerAuthRoutes,
      registerInviteRoutes,
      registerSharedLinkRoutes,
    ],
  },
  {
    prefix: "/v1",
    isPublic: false,
    modules: [
      registerAccountRoutes,
      registerCompanyRoutes,
      registerNotificationRoutes,
    ],
  },
  {
    prefix: "/v1/companies/:companyId",
    isPublic: false,
    modules: [
      registerClientRoutes,
      registerSiteRoutes,
      registerGeocodingRoutes,
      registerMemberRoutes,
      registerShiftRoutes,
      registerClockingRoutes,
      registerDashboardRoutes,
      registerPhotoRoutes,
      registerActivityEventRoutes,
      registerScheduleRoutes,
      registerTimeEntryRoutes,
      registerDamageReportRoutes,
      registerAnalyticsRoutes,
      registerTimesheetRoutes,
      registerStatementRoutes,
      registerPortalRoutes,
      registerProofOfServiceRoutes,
    ],
  },
];

export function registerRoutes(
  app: Router,
  dependencies: RouteDependencies,
): void {
  for (const { prefix, isPublic, modules } of ROUTE_GROUPS) {
    void app.register(
      (router, _options, done) => {
        if (!isPublic) {
          requireAccessToken(router);
        }
        for (const registerModule of modules) {
          registerModule(router, dependencies);
        }
        done();
      },
      { prefix },
    );
  }
}
