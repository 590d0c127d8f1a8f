import {
  createMemberSchema,
  memberSchema,
} from "@tidyshift/domain/schemas/members";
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
import { createMember, getMember, listMembers } from "./members.service";

export function registerMemberRoutes(
  router: Router,
  { withCompany }: RouteDependencies,
): void {
  router.get(
    "/members",
    {
      schema: {
        summary: "List members by name",
        params: companyParamsSchema,
        querystring: searchQuerySchema,
        response: { 200: createPageSchema(memberSchema) },
      },
    },
    (request) =>
      withCompany(request, (context) => listMembers(context, request.query)),
  );

  router.post(
    "/members",
    {
      schema: {
        summary: "Create a member and email their invite",
        params: companyParamsSchema,
        body: createMemberSchema,
        response: { 200: memberSchema },
      },
    },
    (request) =>
      withCompany(request, (context) => createMember(context, request.body)),
  );

  router.get(
    "/members/:id",
    {
      schema: {
        summary: "Get a member",
        params: recordParamsSchema,
        response: { 200: memberSchema },
      },
    },
    (request) =>
      withCompany(request, (context) => getMember(context, request.params.id)),
  );
}
