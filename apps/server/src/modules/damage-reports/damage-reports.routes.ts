import {
  createDamageReportSchema,
  damageReportPageSchema,
  damageReportQuerySchema,
  damageReportSchema,
  updateDamageReportSchema,
} from "@tidyshift/domain/schemas/damage-reports";
import {
  companyParamsSchema,
  recordParamsSchema,
  type RouteDependencies,
  type Router,
} from "../../http/routing";
import { createDamageReport } from "./create-damage-report.service";
import {
  getDamageReport,
  listDamageReports,
  setDamageStatus,
} from "./damage-reports.service";

export function registerDamageReportRoutes(
  router: Router,
  { withCompany, withCompanyForSync }: RouteDependencies,
): void {
  router.get(
    "/damage-reports",
    {
      schema: {
        summary:
          "List damage reports, newest first; a cleaner gets only their own",
        params: companyParamsSchema,
        querystring: damageReportQuerySchema,
        response: { 200: damageReportPageSchema },
      },
    },
    (request) =>
      withCompany(request, (context) =>
        listDamageReports(context, request.query),
      ),
  );

  router.post(
    "/damage-reports",
    {
      schema: {
        summary: "Report damage",
        params: companyParamsSchema,
        body: createDamageReportSchema,
        response: { 200: damageReportSchema },
      },
    },
    (request) =>
      withCompanyForSync(request, (context) =>
        createDamageReport(context, request.body),
      ),
  );

  router.get(
    "/damage-reports/:id",
    {
      schema: {
        summary: "Get a damage report",
        params: recordParamsSchema,
        response: { 200: damageReportSchema },
      },
    },
    (request) =>
      withCompany(request, (context) =>
        getDamageReport(context, request.params.id),
      ),
  );

  router.patch(
    "/damage-reports/:id",
    {
      schema: {
        summary: "Resolve or reopen a damage report",
        params: recordParamsSchema,
        body: updateDamageReportSchema,
        response: { 200: damageReportSchema },
      },
    },
    (request) =>
      withCompany(request, (context) =>
        setDamageStatus(context, request.params.id, request.body.status),
      ),
  );
}
