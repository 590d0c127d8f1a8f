import {
  absenceQuerySchema,
  absenceSchema,
  createAbsenceSchema,
  updateAbsenceSchema,
} from "@tidyshift/domain/schemas/absences";
import { createPageSchema } from "@tidyshift/domain/schemas/pagination";
import {
  companyParamsSchema,
  noContentSchema,
  recordParamsSchema,
  type RouteDependencies,
  type Router,
} from "../../http/routing";
import {
  createAbsence,
  deleteAbsence,
  getAbsence,
  listAbsences,
  updateAbsence,
} from "./absences.service";
import { registerClosureRoutes } from "./closures/closures.routes";
import { registerSubstitutionRoutes } from "./substitutions/substitutions.routes";

export function registerAbsenceRoutes(
  router: Router,
  dependencies: RouteDependencies,
): void {
  const { withCompany } = dependencies;

  router.get(
    "/absences",
    {
      schema: {
        summary: "List absences by first day; a cleaner gets only their own",
        params: companyParamsSchema,
        querystring: absenceQuerySchema,
        response: { 200: createPageSchema(absenceSchema) },
      },
    },
    (request) =>
      withCompany(request, (context) => listAbsences(context, request.query)),
  );

  router.post(
    "/absences",
    {
      schema: {
        summary: "Record an absence; a cleaner can only report themselves sick",
        params: companyParamsSchema,
        body: createAbsenceSchema,
        response: { 200: absenceSchema },
      },
    },
    (request) =>
      withCompany(request, (context) => createAbsence(context, request.body)),
  );

  router.get(
    "/absences/:id",
    {
      schema: {
        summary: "Get an absence",
        params: recordParamsSchema,
        response: { 200: absenceSchema },
      },
    },
    (request) =>
      withCompany(request, (context) => getAbsence(context, request.params.id)),
  );

  router.patch(
    "/absences/:id",
    {
      schema: {
        summary: "Change an absence's kind or dates",
        params: recordParamsSchema,
        body: updateAbsenceSchema,
        response: { 200: absenceSchema },
      },
    },
    (request) =>
      withCompany(request, (context) =>
        updateAbsence(context, request.params.id, request.body),
      ),
  );

  router.delete(
    "/absences/:id",
    {
      schema: {
        summary: "Remove an absence",
        params: recordParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await withCompany(request, (context) =>
        deleteAbsence(context, request.params.id),
      );
      return reply.status(204).send();
    },
  );

  registerSubstitutionRoutes(router, dependencies);
  registerClosureRoutes(router, dependencies);
}
