import { idSchema } from "@tidyshift/domain/schemas/fields";
import { createPageSchema } from "@tidyshift/domain/schemas/pagination";
import { reportRangeSchema } from "@tidyshift/domain/schemas/reports";
import {
  timesheetExportQuerySchema,
  timesheetListQuerySchema,
  timesheetSchema,
  timesheetSummarySchema,
} from "@tidyshift/domain/schemas/timesheets";
import { createFileResponseSchema, sendFile } from "../../http/file-response";
import {
  companyParamsSchema,
  type RouteDependencies,
  type Router,
} from "../../http/routing";
import { queueReport, queueTeamExport } from "../../rendering/document-queues";
import {
  loadMemberExport,
  loadTeamExport,
  renderTimesheetExport,
} from "./timesheet-export.service";
import { getTimesheet, listTimesheetSummaries } from "./timesheets.service";

const memberParamsSchema = companyParamsSchema.extend({ memberId: idSchema });

export function registerTimesheetRoutes(
  router: Router,
  { withCompany }: RouteDependencies,
): void {
  router.get(
    "/timesheets",
    {
      schema: {
        summary: "List each member's timesheet totals by name",
        params: companyParamsSchema,
        querystring: timesheetListQuerySchema,
        response: { 200: createPageSchema(timesheetSummarySchema) },
      },
    },
    (request) =>
      withCompany(request, (context) =>
        listTimesheetSummaries(context, request.query),
      ),
  );

  router.get(
    "/timesheets/export",
    {
      schema: {
        summary: "Download the whole team's timesheets",
        params: companyParamsSchema,
        querystring: timesheetExportQuerySchema,
        response: { 200: createFileResponseSchema(["pdf", "xlsx"]) },
      },
    },
    async (request, reply) => {
      const { query } = request;
      const file = await queueTeamExport(async () => {
        const teamExport = await withCompany(request, (context) =>
          loadTeamExport(context, query),
        );
        return renderTimesheetExport(teamExport, query.format);
      });
      return sendFile(reply, file);
    },
  );

  router.get(
    "/timesheets/:memberId",
    {
      schema: {
        summary: "Get a member's timesheet. A cleaner gets only their own",
        params: memberParamsSchema,
        querystring: reportRangeSchema,
        response: { 200: timesheetSchema },
      },
    },
    (request) =>
      withCompany(request, (context) =>
        getTimesheet(context, request.params.memberId, request.query),
      ),
  );

  router.get(
    "/timesheets/:memberId/export",
    {
      schema: {
        summary: "Download a member's timesheet. A cleaner gets only their own",
        params: memberParamsSchema,
        querystring: timesheetExportQuerySchema,
        response: { 200: createFileResponseSchema(["pdf", "xlsx"]) },
      },
    },
    async (request, reply) => {
      const { params, query } = request;
      const file = await queueReport(async () => {
        const memberExport = await withCompany(request, (context) =>
          loadMemberExport(context, params.memberId, query),
        );
        return renderTimesheetExport(memberExport, query.format);
      });
      return sendFile(reply, file);
    },
  );
}
