import {
  createMemberSchema,
  memberQuerySchema,
  memberSchema,
  updateMemberSchema,
} from "@tidyshift/domain/schemas/members";
import { createCountedPageSchema } from "@tidyshift/domain/schemas/pagination";
import {
  companyParamsSchema,
  recordParamsSchema,
  type RouteDependencies,
  type Router,
} from "../../http/routing";
import {
  deactivateMember,
  inviteMember,
  reactivateMember,
} from "./member-access.service";
import {
  createMember,
  getMember,
  listMembers,
  updateMember,
} from "./members.service";
import { registerProfileRoutes } from "./profile.routes";

export function registerMemberRoutes(
  router: Router,
  dependencies: RouteDependencies,
): void {
  const { withCompany } = dependencies;
  registerProfileRoutes(router, dependencies);

  router.get(
    "/members",
    {
      schema: {
        summary: "List members by name",
        params: companyParamsSchema,
        querystring: memberQuerySchema,
        response: { 200: createCountedPageSchema(memberSchema) },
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

  router.patch(
    "/members/:id",
    {
      schema: {
        summary: "Change a member",
        params: recordParamsSchema,
        body: updateMemberSchema,
        response: { 200: memberSchema },
      },
    },
    (request) =>
      withCompany(request, (context) =>
        updateMember(context, request.params.id, request.body),
      ),
  );

  router.delete(
    "/members/:id",
    {
      schema: {
        summary: "Deactivate a member and take them off future shifts",
        params: recordParamsSchema,
        response: { 200: memberSchema },
      },
    },
    (request) =>
      withCompany(request, (context) =>
        deactivateMember(context, request.params.id),
      ),
  );

  router.post(
    "/members/:id/reactivate",
    {
      schema: {
        summary: "Reactivate a member",
        params: recordParamsSchema,
        response: { 200: memberSchema },
      },
    },
    (request) =>
      withCompany(request, (context) =>
        reactivateMember(context, request.params.id),
      ),
  );

  router.post(
    "/members/:id/invite",
    {
      schema: {
        summary: "Send or resend a member's invite",
        params: recordParamsSchema,
        response: { 200: memberSchema },
      },
    },
    (request) =>
      withCompany(request, (context) =>
        inviteMember(context, request.params.id),
      ),
  );
}
