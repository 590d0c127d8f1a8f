import helmet from "@fastify/helmet";
import rateLimit from "@fastify/rate-limit";
import {
  MAX_JSON_BODY_BYTES,
  MAX_REQUESTS_PER_MINUTE,
} from "@tidyshift/domain/limits";
import fastify, { type FastifyBaseLogger, type FastifyInstance } from "fastify";
import { validatorCompiler } from "fastify-type-provider-zod";
import type { Dependencies } from "./dependencies";
import { ApiError } from "./http/api-error";
import { registerAuthentication } from "./http/authentication";
import { handleError, handleUnknownRoute } from "./http/error-handler";
import { acceptEmptyJsonBody } from "./http/json-body";
import { registerOpenApi } from "./http/openapi";
import { createRequestTransactions } from "./http/request-context";
import { createResponseSerializer } from "./http/response-serializer";
import { registerRoutes } from "./routes";

// Fastify sets no limit, so a request that a phone abandoned would hold its connection and upload file.
const RECEIVE_TIMEOUT_MILLISECONDS = 300_000;

interface AppOptions {
  /** Comma-separated addresses or CIDR ranges whose X-Forwarded-For header is trusted. */
  trustedProxies?: string;
}

export async function createApp(
  dependencies: Dependencies,
  options: AppOptions = {},
): Promise<FastifyInstance> {
  const loggerInstance: FastifyBaseLogger = dependencies.logger;
  const app = fastify({
    loggerInstance,
    bodyLimit: MAX_JSON_BODY_BYTES,
    requestTimeout: RECEIVE_TIMEOUT_MILLISECONDS,
    trustProxy: options.trustedProxies ?? false,
    frameworkErrors: handleError,
  });

  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(createResponseSerializer);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(handleUnknownRoute);
  acceptEmptyJsonBody(app);
  // A response in a phone's or a browser's HTTP cache would outlive the user's access.
  app.addHook("onRequest", (_request, reply, done) => {
    void reply.header("cache-control", "no-store");
    done();
  });
  registerAuthentication(app, dependencies);

  // Upgrading requests would break the pages of a server that is reached over plain HTTP.
  await app.register(helmet, {
    contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } },
  });
  await app.register(rateLimit, {
    max: MAX_REQUESTS_PER_MINUTE,
    timeWindow: "1 minute",
    keyGenerator: (request) => request.accessClaims?.userId ?? request.ip,
    errorResponseBuilder: () =>
      new ApiError(
        "rate_limited",
        `The limit is ${MAX_REQUESTS_PER_MINUTE} requests per minute`,
      ),
  });
  await registerOpenApi(app);

  registerRoutes(app, {
    ...dependencies,
    ...createRequestTransactions(dependencies),
  });
  return app;
}
