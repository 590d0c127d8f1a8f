import {
  errorResponseSchema,
  isErrorCode,
  type ErrorCode,
} from "@tidyshift/domain/schemas/errors";
import type { TFunction } from "i18next";

/** The server answered with an error. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: string;
  readonly details: unknown;

  /** `body` is not in the API's error format if a proxy answered. */
  constructor(status: number, body: unknown) {
    const response = errorResponseSchema.safeParse(body).data;
    super(response?.message ?? `The server answered with status ${status}`);
    this.status = status;
    this.code = response?.code ?? "service_unavailable";
    this.details = response?.details;
  }
}

/** No answer arrived. The server may or may not have processed the request. */
export class NetworkError extends Error {}

export function hasErrorCode(
  error: unknown,
  ...codes: ErrorCode[]
): error is ApiError {
  return error instanceof ApiError && codes.some((code) => code === error.code);
}

/** True if the user may not, or may no longer, see what was requested. */
export function isAccessError(error: unknown): boolean {
  return hasErrorCode(
    error,
    "forbidden",
    "finance_access_required",
    "not_found",
  );
}

/** True if the API itself refused the request, so that sending it again cannot help. */
export function isPermanentRejection(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    error.code !== "service_unavailable" &&
    error.status < 500 &&
    ![401, 408, 429].includes(error.status)
  );
}

export function describeErrorCode(t: TFunction, code: string): string {
  return t(`errors.${isErrorCode(code) ? code : "internal_error"}`);
}

export function describeError(t: TFunction, error: unknown): string {
  if (error instanceof NetworkError) {
    return t("errors.network");
  }
  return describeErrorCode(
    t,
    error instanceof ApiError ? error.code : "internal_error",
  );
}
