import {
  clientSchema,
  createClientSchema,
  updateClientSchema,
} from "@tidyshift/domain/schemas/clients";
import {
  createCountedPageSchema,
  searchQuerySchema,
} from "@tidyshift/domain/schemas/pagination";
import {
  companyParamsSchema,
  noContentSchema,
  recordParamsSchema,
  type RouteDependencies,
  type Router,
} from "../../http/routing";
import {
  createClient,
  deleteClient,
  getClient,
  inviteClientContact,
  listClients,
  updateClient,
} from "./clients.service";

export function registerClientRoutes(
  router: Router,
  { withCompany }: RouteDependencies,
): void {
  router.get(
    "/clients",
    {
      schema: {
        summary: "List clients by name",
        params: companyParamsSchema,
        querystring: searchQuerySchema,
        response: { 200: createCountedPageSchema(clientSchema) },
      },
    },
    (request) =>
      withCompany(request, (context) => listClients(context, request.query)),
  );

  router.post(
    "/clients",
    {
      schema: {
        summary:
          "Create a client and invite its contact if the portal is enabled",
        params: companyParamsSchema,
        body: createClientSchema,
        response: { 200: clientSchema },
      },
    },
    (request) =>
      withCompany(request, (context) => createClient(context, request.body)),
  );

  router.get(
    "/clients/:id",
    {
      schema: {
        summary: "Get a client",
        params: recordParamsSchema,
        response: { 200: clientSchema },
      },
    },
    (request) =>
      withCompany(request, (context) => getClient(context, request.params.id)),
  );

  router.patch(
    "/clients/:id",
    {
      schema: {
        summary: "Change a client",
        params: recordParamsSchema,
        body: updateClientSchema,
        response: { 200: clientSchema },
      },
    },
    (request) =>
      withCompany(request, (context) =>
        updateClient(context, request.params.id, request.body),
      ),
  );

  router.post(
    "/clients/:id/invite",
    {
      schema: {
        summary: "Send or resend the portal invite",
        params: recordParamsSchema,
        response: { 200: clientSchema },
      },
    },
    (request) =>
      withCompany(request, (context) =>
        inviteClientContact(context, request.params.id),
      ),
  );

  router.delete(
    "/clients/:id",
    {
      schema: {
        summary: "Delete a client that has no unarchived site",
        params: recordParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await withCompany(request, (context) =>
        deleteClient(context, request.params.id),
      );
      return reply.status(204).send();
    },
  );
}
