import type { FastifyRequest } from "fastify";
import {
  pino,
  type DestinationStream,
  type LevelWithSilent,
  type Logger,
} from "pino";

/** Logs the route pattern instead of the URL, which can hold an invite code or a search text. */
function serializeRequest(request: FastifyRequest): object {
  return { method: request.method, route: request.routeOptions.url };
}

/** Omits other properties: a PostgreSQL error's `detail` repeats the values of the failing row. */
function serializeError(error: Error & { code?: string }): object {
  return {
    type: error.name,
    code: error.code,
    message: error.message,
    stack: error.stack,
  };
}

export function createLogger(
  level: LevelWithSilent,
  destination?: DestinationStream,
): Logger {
  return pino(
    { level, serializers: { req: serializeRequest, err: serializeError } },
    destination,
  );
}
