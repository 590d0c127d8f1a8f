import type { FastifyInstance, FastifyRequest } from "fastify";
import type { Dependencies } from "../dependencies";
import {
  verifyAccessToken,
  type AccessClaims,
} from "../modules/auth/access-token";
import { ApiError } from "./api-error";

declare module "fastify" {
  interface FastifyRequest {
    /** Null if the request has no valid access token. */
    accessClaims: AccessClaims | null;
  }
}

/** Reads the access token of every request, so that the rate limit can count per user. */
export function registerAuthentication(
  app: FastifyInstance,
  { authKeys, clock }: Dependencies,
): void {
  app.decorateRequest("accessClaims", null);
  app.addHook("onRequest", async (request) => {
    const accessToken = /^Bearer (.+)$/i.exec(
      request.headers.authorization ?? "",
    )?.[1];
    if (accessToken !== undefined) {
      request.accessClaims = await verifyAccessToken(
        authKeys,
        accessToken,
        clock.now(),
      );
    }
  });
}

export function requireAccessClaims(request: FastifyRequest): AccessClaims {
  if (request.accessClaims === null) {
    throw new ApiError(
      "unauthenticated",
      "The Authorization header has no valid access token",
    );
  }
  return request.accessClaims;
}

/** Makes every route of `scope` answer 401 before its body is read, and documents that in OpenAPI. */
export function requireAccessToken(scope: FastifyInstance): void {
  scope.addHook("onRoute", (route) => {
    route.schema = { ...route.schema, security: [{ accessToken: [] }] };
  });
  scope.addHook("preParsing", (request, _reply, payload, done) => {
    requireAccessClaims(request);
    done(null, payload);
  });
}
