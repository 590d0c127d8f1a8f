import {
  attendancePageSchema,
  attendanceQuerySchema,
  correctTimeEntrySchema,
  createTimeEntrySchema,
  timeEntryDetailSchema,
} from "@tidyshift/domain/schemas/attendance";
import {
  companyParamsSchema,
  recordParamsSchema,
  type RouteDependencies,
  type Router,
} from "../../http/routing";
import { getTimeEntry, listTimeEntries } from "./attendance.service";
import { correctTimeEntry } from "./correction.service";
import { createManualEntry } from "./manual-entry.service";
import { reviewTimeEntry } from "./review.service";

export function registerTimeEntryRoutes(
  router: Router,
  { withCompany }: RouteDependencies,
): void {
  router.get(
    "/time-entries",
    {
      schema: {
        summary:
          "List time entries, flagged ones first; a cleaner gets only their own",
        params: companyParamsSchema,
        querystring: attendanceQuerySchema,
        response: { 200: attendancePageSchema },
      },
    },
    (request) =>
      withCompany(request, (context) =>
        listTimeEntries(context, request.query),
      ),
  );

  router.post(
    "/time-entries",
    {
      schema: {
        summary: "Add a manual time entry",
        params: companyParamsSchema,
        body: createTimeEntrySchema,
        response: { 200: timeEntryDetailSchema },
      },
    },
    (request) =>
      withCompany(request, (context) =>
        createManualEntry(context, request.body),
      ),
  );

  router.get(
    "/time-entries/:id",
    {
      schema: {
        summary: "Get a time entry with its history",
        params: recordParamsSchema,
        response: { 200: timeEntryDetailSchema },
      },
    },
    (request) =>
      withCompany(request, (context) =>
        getTimeEntry(context, request.params.id),
      ),
  );

  router.patch(
    "/time-entries/:id",
    {
      schema: {
        summary: "Correct, approve or void a time entry",
        params: recordParamsSchema,
        body: correctTimeEntrySchema,
        response: { 200: timeEntryDetailSchema },
      },
    },
    (request) =>
      withCompany(request, (context) =>
        correctTimeEntry(context, request.params.id, request.body),
      ),
  );

  router.post(
    "/time-entries/:id/review",
    {
      schema: {
        summary: "Mark a flagged time entry as reviewed",
        params: recordParamsSchema,
        response: { 200: timeEntryDetailSchema },
      },
    },
    (request) =>
      withCompany(request, (context) =>
        reviewTimeEntry(context, request.params.id),
      ),
  );
}
