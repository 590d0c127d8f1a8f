import {
  appliedSubstitutionsSchema,
  applySubstitutionsSchema,
  previewSubstitutionsSchema,
  proposalSchema,
} from "@tidyshift/domain/schemas/substitutions";
import {
  companyParamsSchema,
  recordParamsSchema,
  type RouteDependencies,
  type Router,
} from "../../../http/routing";
import { applySubstitutions } from "./apply-substitutions.service";
import { getProposal } from "./proposal.service";

export function registerSubstitutionRoutes(
  router: Router,
  { withCompany }: RouteDependencies,
): void {
  router.get(
    "/absences/:id/substitutions",
    {
      schema: {
        summary: "Propose a substitute for each shift of an absence",
        params: recordParamsSchema,
        response: { 200: proposalSchema },
      },
    },
    (request) =>
      withCompany(request, (context) =>
        getProposal(context, { absenceId: request.params.id }),
      ),
  );

  router.post(
    "/absences/:id/substitutions",
    {
      schema: {
        summary: "Apply substitutions for an absence, whole or not at all",
        params: recordParamsSchema,
        body: applySubstitutionsSchema.omit({ source: true }),
        response: { 200: appliedSubstitutionsSchema },
      },
    },
    (request) =>
      withCompany(request, (context) =>
        applySubstitutions(context, {
          ...request.body,
          source: { absenceId: request.params.id },
        }),
      ),
  );

  router.post(
    "/substitutions/preview",
    {
      schema: {
        summary:
          "Propose substitutes for an absence, a shift or a handover, around the caller's choices; changes nothing",
        params: companyParamsSchema,
        body: previewSubstitutionsSchema,
        response: { 200: proposalSchema },
      },
    },
    (request) =>
      withCompany(request, (context) =>
        getProposal(context, request.body.source, request.body.items),
      ),
  );

  router.post(
    "/substitutions",
    {
      schema: {
        summary:
          "Apply substitutions for an absence, a shift or a handover, whole or not at all",
        params: companyParamsSchema,
        body: applySubstitutionsSchema,
        response: { 200: appliedSubstitutionsSchema },
      },
    },
    (request) =>
      withCompany(request, (context) =>
        applySubstitutions(context, request.body),
      ),
  );
}
