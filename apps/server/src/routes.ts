import { requireAccessToken } from "./http/authentication";
import type { RouteDependencies, Router } from "./http/routing";
import { registerAbsenceRoutes } from "./modules/absences/absences.routes";
import { registerAccountRoutes } from "./modules/account/account.routes";
import { registerActivityEventRoutes } from "./modules/activity/activity-events.routes";
import { registerAnalyticsRoutes } from "./modules/analytics/analytics.routes";
import { registerAppLinkRoutes } from "./modules/app-links/app-links.routes";
import { registerAuthRoutes } from "./modules/auth/auth.routes";
import { registerPublicBillingRoutes } from "./modules/billing/billing-public.routes";
import { registerBillingRoutes } from "./modules/billing/billing.routes";
import { registerClientRoutes } from "./modules/clients/clients.routes";
import { registerClockingRoutes } from "./modules/clocking/clocking.routes";
import { registerCompanyRoutes } from "./modules/companies/companies.routes";
import { registerDamageReportRoutes } from "./modules/damage-reports/damage-reports.routes";
import { registerDashboardRoutes } from "./modules/dashboard/dashboard.routes";
import { registerDataExportDownloadRoutes } from "./modules/data-export/data-export-download.routes";
import { registerDataExportRoutes } from "./modules/data-export/data-export.routes";
import { registerDeletionPageRoutes } from "./modules/deletion/deletion-page.routes";
import { registerDeletionRoutes } from "./modules/deletion/deletion.routes";
import { registerGeocodingRoutes } from "./modules/geocoding/geocoding.routes";
import { registerHealthRoutes } from "./modules/health/health.routes";
import { registerImportRoutes } from "./modules/imports/imports.routes";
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
      registerAppLinkRoutes,
      registerPublicBillingRoutes,
      registerDataExportDownloadRoutes,
      registerDeletionPageRoutes,
      registerSharedLinkRoutes,
    ],
  },
  {
    prefix: "/v1",
    isPublic: false,
    modules: [
      registerAccountRoutes,
      registerCompanyRoutes,
      registerDeletionRoutes,
      registerDataExportRoutes,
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
      registerAbsenceRoutes,
      registerImportRoutes,
      registerBillingRoutes,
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
