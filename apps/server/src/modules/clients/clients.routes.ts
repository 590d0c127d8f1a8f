import {
  clientSchema,
  createClientSchema,
} from "@tidyshift/domain/schemas/clients";
import {
  createPageSchema,
  searchQuerySchema,
} from "@tidyshift/domain/schemas/pagination";
import {
  companyParamsSchema,
  recordParamsSchema,
  type RouteDependencies,
  type Router,
} from "../../http/routing";
import { createClient, getClient, listClients } from "./clients.service";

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
        response: { 200: createPageSchema(clientSchema) },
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
}
