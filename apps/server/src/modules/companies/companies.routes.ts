import {
  companySchema,
  createCompanySchema,
  updateCompanySchema,
} from "@tidyshift/domain/schemas/companies";
import {
  companyParamsSchema,
  type RouteDependencies,
  type Router,
} from "../../http/routing";
import { toCompany } from "./companies.mapper";
import { createCompany, updateCompany } from "./companies.service";

export function registerCompanyRoutes(
  router: Router,
  { withUser, withCompany, billing }: RouteDependencies,
): void {
  router.post(
    "/companies",
    {
      schema: {
        summary: "Create a company with the signed-in user as its owner",
        body: createCompanySchema,
        response: { 200: companySchema },
      },
    },
    (request) =>
      withUser(request, (context) =>
        createCompany(context, request.body, billing ? "trial" : "active"),
      ),
  );

  router.get(
    "/companies/:companyId",
    {
      schema: {
        summary: "Get a company",
        params: companyParamsSchema,
        response: { 200: companySchema },
      },
    },
    (request) => withCompany(request, (context) => toCompany(context.company)),
  );

  router.patch(
    "/companies/:companyId",
    {
      schema: {
        summary: "Change a company's details and settings",
        params: companyParamsSchema,
        body: updateCompanySchema,
        response: { 200: companySchema },
      },
    },
    (request) =>
      withCompany(request, (context) => updateCompany(context, request.body)),
  );
}
