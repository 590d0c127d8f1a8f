import {
  acceptedInviteSchema,
  acceptInviteSchema,
  createSessionSchema,
  refreshTokenSchema,
  requestCodeSchema,
  tokensSchema,
} from "@tidyshift/domain/schemas/auth";
import {
  noContentSchema,
  type RouteDependencies,
  type Router,
} from "../../http/routing";
import { signInWithCode, signInWithInvite } from "./auth.service";
import { refreshSession, revokeSession } from "./sessions.service";
import { sendSignInCode } from "./sign-in-codes.service";

export function registerAuthRoutes(
  router: Router,
  dependencies: RouteDependencies,
): void {
  router.post(
    "/v1/auth/codes",
    {
      schema: {
        summary: "Email a one-time code",
        body: requestCodeSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await sendSignInCode(dependencies, request.body);
      return reply.status(204).send();
    },
  );

  router.post(
    "/v1/auth/sessions",
    {
      schema: {
        summary: "Sign in with a one-time code",
        body: createSessionSchema,
        response: { 200: tokensSchema },
      },
    },
    (request) => signInWithCode(dependencies, request.body),
  );

  router.post(
    "/v1/auth/invites/accept",
    {
      schema: {
        summary: "Sign in with an invite code",
        body: acceptInviteSchema,
        response: { 200: acceptedInviteSchema },
      },
    },
    (request) => signInWithInvite(dependencies, request.body.inviteCode),
  );

  router.post(
    "/v1/auth/refresh",
    {
      schema: {
        summary: "Exchange a refresh token for new tokens",
        body: refreshTokenSchema,
        response: { 200: tokensSchema },
      },
    },
    (request) => refreshSession(dependencies, request.body.refreshToken),
  );

  router.post(
    "/v1/auth/sign-out",
    {
      schema: {
        summary: "Revoke a session",
        body: refreshTokenSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await revokeSession(dependencies, request.body.refreshToken);
      return reply.status(204).send();
    },
  );
}
