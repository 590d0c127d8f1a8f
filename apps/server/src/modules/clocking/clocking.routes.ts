import { idSchema } from "@tidyshift/domain/schemas/fields";
import {
  clockInSchema,
  clockOutSchema,
  deviceTimestampsSchema,
  startBreakSchema,
  timeEntrySchema,
} from "@tidyshift/domain/schemas/time-entries";
import {
  recordParamsSchema,
  type RouteDependencies,
  type Router,
} from "../../http/routing";
import { endBreak, startBreak } from "./breaks.service";
import { clockIn } from "./clock-in.service";
import { clockOut } from "./clock-out.service";

export function registerClockingRoutes(
  router: Router,
  { withCompanyForSync }: RouteDependencies,
): void {
  router.post(
    "/shifts/:id/clock-in",
    {
      schema: {
        summary: "Clock in to a shift",
        params: recordParamsSchema,
        body: clockInSchema,
        response: { 200: timeEntrySchema },
      },
    },
    (request) =>
      withCompanyForSync(request, (context) =>
        clockIn(context, request.params.id, request.body),
      ),
  );

  router.post(
    "/time-entries/:id/clock-out",
    {
      schema: {
        summary: "Clock out of a time entry",
        params: recordParamsSchema,
        body: clockOutSchema,
        response: { 200: timeEntrySchema },
      },
    },
    (request) =>
      withCompanyForSync(request, (context) =>
        clockOut(context, request.params.id, request.body),
      ),
  );

  router.post(
    "/time-entries/:id/breaks",
    {
      schema: {
        summary: "Start a break",
        params: recordParamsSchema,
        body: startBreakSchema,
        response: { 200: timeEntrySchema },
      },
    },
    (request) =>
      withCompanyForSync(request, (context) =>
        startBreak(context, request.params.id, request.body),
      ),
  );

  router.post(
    "/time-entries/:id/breaks/:breakId/end",
    {
      schema: {
        summary: "End a break",
        params: recordParamsSchema.extend({ breakId: idSchema }),
        body: deviceTimestampsSchema,
        response: { 200: timeEntrySchema },
      },
    },
    (request) =>
      withCompanyForSync(request, (context) =>
        endBreak(
          context,
          request.params.id,
          request.params.breakId,
          request.body,
        ),
      ),
  );
}
