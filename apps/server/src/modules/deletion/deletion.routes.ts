import {
  deleteAccountQuerySchema,
  deleteCompanyQuerySchema,
  deletionBlockersSchema,
} from "@tidyshift/domain/schemas/deletion";
import {
  companyParamsSchema,
  noContentSchema,
  type RouteDependencies,
  type Router,
} from "../../http/routing";
import { deleteAccount, getDeletionBlockers } from "./delete-account.service";
import { deleteCompany } from "./delete-company.service";

export function registerDeletionRoutes(
  router: Router,
  { withUser, withCompany }: RouteDependencies,
): void {
  router.delete(
    "/companies/:companyId",
    {
      schema: {
        summary: "Delete a company and all of its data",
        params: companyParamsSchema,
        querystring: deleteCompanyQuerySchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await withCompany(request, (context) =>
        deleteCompany(context, request.query.confirmationName),
      );
      return reply.status(204).send();
    },
  );

  router.get(
    "/me/deletion-blockers",
    {
      schema: {
        summary:
          "List what prevents the deletion of the signed-in user's account",
        response: { 200: deletionBlockersSchema },
      },
    },
    (request) => withUser(request, getDeletionBlockers),
  );

  router.delete(
    "/me",
    {
      schema: {
        summary: "Delete the signed-in user's account",
        querystring: deleteAccountQuerySchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await withUser(request, (context) =>
        deleteAccount(context, request.query.confirmationEmail),
      );
      return reply.status(204).send();
    },
  );
}
