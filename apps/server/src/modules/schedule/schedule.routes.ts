import { createPageSchema } from "@tidyshift/domain/schemas/pagination";
import {
  availabilityQuerySchema,
  cleanerScheduleSchema,
  memberAvailabilitySchema,
  scheduleBlockSchema,
  scheduleQuerySchema,
  scheduleRangeSchema,
  scheduleSummarySchema,
  siteScheduleSchema,
  unassignedShiftQuerySchema,
} from "@tidyshift/domain/schemas/schedule";
import {
  companyParamsSchema,
  type RouteDependencies,
  type Router,
} from "../../http/routing";
import {
  getScheduleSummary,
  listCleanerSchedules,
  listMemberAvailability,
  listSiteSchedules,
  listUnassignedShifts,
} from "./schedule.service";

export function registerScheduleRoutes(
  router: Router,
  { withCompany }: RouteDependencies,
): void {
  router.get(
    "/schedule/cleaners",
    {
      schema: {
        summary: "List cleaners, each with their shifts of up to 7 days",
        params: companyParamsSchema,
        querystring: scheduleQuerySchema,
        response: { 200: createPageSchema(cleanerScheduleSchema) },
      },
    },
    (request) =>
      withCompany(request, (context) =>
        listCleanerSchedules(context, request.query),
      ),
  );

  router.get(
    "/schedule/sites",
    {
      schema: {
        summary: "List sites, each with its shifts of up to 7 days",
        params: companyParamsSchema,
        querystring: scheduleQuerySchema,
        response: { 200: createPageSchema(siteScheduleSchema) },
      },
    },
    (request) =>
      withCompany(request, (context) =>
        listSiteSchedules(context, request.query),
      ),
  );

  router.get(
    "/schedule/unassigned",
    {
      schema: {
        summary: "List the shifts that have no cleaner",
        params: companyParamsSchema,
        querystring: unassignedShiftQuerySchema,
        response: { 200: createPageSchema(scheduleBlockSchema) },
      },
    },
    (request) =>
      withCompany(request, (context) =>
        listUnassignedShifts(context, request.query),
      ),
  );

  router.get(
    "/schedule/summary",
    {
      schema: {
        summary: "Count the shifts on each of up to 7 days",
        params: companyParamsSchema,
        querystring: scheduleRangeSchema,
        response: { 200: scheduleSummarySchema },
      },
    },
    (request) =>
      withCompany(request, (context) =>
        getScheduleSummary(context, request.query),
      ),
  );

  router.get(
    "/schedule/availability",
    {
      schema: {
        summary:
          "List active members, each with their shifts and absences in an interval",
        params: companyParamsSchema,
        querystring: availabilityQuerySchema,
        response: { 200: createPageSchema(memberAvailabilitySchema) },
      },
    },
    (request) =>
      withCompany(request, (context) =>
        listMemberAvailability(context, request.query),
      ),
  );
}
