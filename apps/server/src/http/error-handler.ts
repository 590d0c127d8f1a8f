import {
  ERROR_STATUS_BY_CODE,
  type ErrorResponse,
} from "@tidyshift/domain/schemas/errors";
import {
  isValidationRule,
  VALIDATION_RULE_MESSAGES,
} from "@tidyshift/domain/schemas/validation-rules";
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import {
  hasZodFastifySchemaValidationErrors,
  type ZodFastifySchemaValidationError,
} from "fastify-type-provider-zod";
import { isPrimaryKeyViolation, isTransientError } from "../db/database-errors";
import { ApiError, createValidationError, type FieldIssue } from "./api-error";

const MAX_REPORTED_ISSUE_COUNT = 20;

function toFieldIssue({
  instancePath,
  message,
  params,
}: ZodFastifySchemaValidationError): FieldIssue {
  const field = instancePath.slice(1).replaceAll("/", ".") || "body";
  const { rule } = (params.params ?? {}) as { rule?: unknown };
  if (isValidationRule(rule)) {
    return { field, rule, message: VALIDATION_RULE_MESSAGES[rule] };
  }
  return { field, message: message ?? "is invalid" };
}

function toApiError(error: FastifyError, request: FastifyRequest): ApiError {
  const { statusCode = 500, message } = error;
  if (error instanceof ApiError) {
    return error;
  }
  if (hasZodFastifySchemaValidationErrors(error)) {
    return createValidationError(
      error.validation.slice(0, MAX_REPORTED_ISSUE_COUNT).map(toFieldIssue),
    );
  }
  if (statusCode === 413) {
    return new ApiError(
      "payload_too_large",
      `The request body exceeds ${request.routeOptions.bodyLimit} bytes`,
    );
  }
  if (statusCode === 415) {
    return new ApiError("unsupported_media_type", message);
  }
  if (statusCode < 500) {
    return new ApiError("validation_failed", message);
  }
  if (isPrimaryKeyViolation(error)) {
    return new ApiError("id_conflict", "id is already used by another record");
  }
  if (isTransientError(error)) {
    return new ApiError(
      "service_unavailable",
      "A service that the server depends on is unavailable",
    );
  }
  return new ApiError(
    "internal_error",
    `Internal error in request ${request.id}`,
  );
}

export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { code, message, details } = toApiError(error, request);
  const status = ERROR_STATUS_BY_CODE[code];
  if (status >= 500) {
    request.log.error({ err: error }, "Request failed");
  }
  const response: ErrorResponse = { code, message, details };
  void reply.status(status).type("application/json").send(response);
}

export function handleUnknownRoute(request: FastifyRequest): never {
  throw new ApiError(
    "not_found",
    `No route matches ${request.method} ${request.url}`,
  );
}
