import { createPageSchema } from "@tidyshift/domain/schemas/pagination";
import {
  createShiftSchema,
  shiftQuerySchema,
  shiftSchema,
} from "@tidyshift/domain/schemas/shifts";
import {
  companyParamsSchema,
  recordParamsSchema,
  type RouteDependencies,
  type Router,
} from "../../http/routing";
import { createShift, getShift, listShifts } from "./shifts.service";

export function registerShiftRoutes(
  router: Router,
  { withCompany }: RouteDependencies,
): void {
  router.get(
    "/shifts",
    {
      schema: {
        summary:
          "List the shifts that start in a date range; a cleaner gets only their own",
        params: companyParamsSchema,
        querystring: shiftQuerySchema,
        response: { 200: createPageSchema(shiftSchema) },
      },
    },
    (request) =>
      withCompany(request, (context) => listShifts(context, request.query)),
  );

  router.post(
    "/shifts",
    {
      schema: {
        summary: "Create a shift",
        params: companyParamsSchema,
        body: createShiftSchema,
        response: { 200: shiftSchema },
      },
    },
    (request) =>
      withCompany(request, (context) => createShift(context, request.body)),
  );

  router.get(
    "/shifts/:id",
    {
      schema: {
        summary: "Get a shift",
        params: recordParamsSchema,
        response: { 200: shiftSchema },
      },
    },
    (request) =>
      withCompany(request, (context) => getShift(context, request.params.id)),
  );
}
