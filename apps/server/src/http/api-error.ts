import type { ErrorCode } from "@tidyshift/domain/schemas/errors";
import {
  VALIDATION_RULE_MESSAGES,
  type ValidationRule,
} from "@tidyshift/domain/schemas/validation-rules";

/** An expected failure. It rolls the request's transaction back and becomes the error response. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly details?: Record<string, unknown>;

  constructor(
    code: ErrorCode,
    message: string,
    details?: Record<string, unknown>,
  ) {
    super(message);
    this.code = code;
    this.details = details;
  }
}

export interface FieldIssue {
  field: string;
  message: string;
  rule?: ValidationRule;
}

export function createValidationError(issues: FieldIssue[]): ApiError {
  const message = issues
    .map((issue) => `${issue.field}: ${issue.message}`)
    .join("; ");
  return new ApiError("validation_failed", message, { issues });
}

export function createFieldError(
  field: string,
  rule: ValidationRule,
): ApiError {
  return createValidationError([
    { field, rule, message: VALIDATION_RULE_MESSAGES[rule] },
  ]);
}

/** A record that the caller may not see gets the same answer as one that does not exist. */
export function createNotFoundError(entityType: string, id: string): ApiError {
  return new ApiError("not_found", `No ${entityType} with id ${id}`);
}

export function requireRecord<Row>(
  row: Row | undefined,
  entityType: string,
  id: string,
): Row {
  if (row === undefined) {
    throw createNotFoundError(entityType, id);
  }
  return row;
}
