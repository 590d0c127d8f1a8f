import { createPageSchema } from "@tidyshift/domain/schemas/pagination";
import { extendSeriesSchema } from "@tidyshift/domain/schemas/recurrence";
import {
  changedShiftSchema,
  createShiftSchema,
  shiftQuerySchema,
  shiftSchema,
  shiftScopeQuerySchema,
  updateShiftSchema,
} from "@tidyshift/domain/schemas/shifts";
import {
  companyParamsSchema,
  recordParamsSchema,
  type RouteDependencies,
  type Router,
} from "../../http/routing";
import { cancelShift, restoreShift } from "./cancel-shifts.service";
import { createShift } from "./create-shifts.service";
import { extendSeries } from "./series.service";
import { getShift, listShifts } from "./shifts.service";
import { updateShift } from "./update-shift.service";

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
        summary: "Create a shift or a series; returns the first shift",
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

  router.patch(
    "/shifts/:id",
    {
      schema: {
        summary: "Edit a shift, or it and all future occurrences",
        params: recordParamsSchema,
        querystring: shiftScopeQuerySchema,
        body: updateShiftSchema,
        response: { 200: changedShiftSchema },
      },
    },
    (request) =>
      withCompany(request, (context) =>
        updateShift(
          context,
          request.params.id,
          request.query.scope,
          request.body,
        ),
      ),
  );

  router.post(
    "/shifts/:id/cancel",
    {
      schema: {
        summary: "Cancel a shift, or it and all future occurrences",
        params: recordParamsSchema,
        querystring: shiftScopeQuerySchema,
        response: { 200: changedShiftSchema },
      },
    },
    (request) =>
      withCompany(request, (context) =>
        cancelShift(context, request.params.id, request.query.scope),
      ),
  );

  router.post(
    "/shifts/:id/restore",
    {
      schema: {
        summary: "Restore a canceled shift, or it and all future occurrences",
        params: recordParamsSchema,
        querystring: shiftScopeQuerySchema,
        response: { 200: changedShiftSchema },
      },
    },
    (request) =>
      withCompany(request, (context) =>
        restoreShift(context, request.params.id, request.query.scope),
      ),
  );

  router.post(
    "/shifts/:id/extend",
    {
      schema: {
        summary: "Extend a shift's series to a later date",
        params: recordParamsSchema,
        body: extendSeriesSchema,
        response: { 200: changedShiftSchema },
      },
    },
    (request) =>
      withCompany(request, (context) =>
        extendSeries(context, request.params.id, request.body.untilDate),
      ),
  );
}
