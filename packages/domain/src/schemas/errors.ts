import { z } from "zod";

/** Every error code of the API, with its HTTP status. The app translates the code. */
export const ERROR_STATUS_BY_CODE = {
  validation_failed: 400,
  unauthenticated: 401,
  invalid_code: 401,
  code_expired: 401,
  invalid_invite: 401,
  invalid_refresh_token: 401,
  forbidden: 403,
  finance_access_required: 403,
  not_found: 404,
  id_conflict: 409,
  email_in_use: 409,
  already_joined: 409,
  last_owner: 409,
  client_has_sites: 409,
  client_deleted: 409,
  shift_overlap: 409,
  shift_started: 409,
  shift_canceled: 409,
  schedule_changed: 409,
  entry_overlap: 409,
  absence_overlap: 409,
  payload_too_large: 413,
  unsupported_media_type: 415,
  invalid_photo: 422,
  photo_too_large: 422,
  photo_unavailable: 422,
  too_many_photos: 422,
  export_too_large: 422,
  portal_disabled: 422,
  plan_canceled: 422,
  confirmation_mismatch: 422,
  invalid_import_file: 422,
  not_a_series: 422,
  member_inactive: 422,
  site_archived: 422,
  outside_clock_in_window: 422,
  reason_required: 422,
  rate_limited: 429,
  too_many_codes: 429,
  too_many_attempts: 429,
  too_many_invites: 429,
  internal_error: 500,
  service_unavailable: 503,
  email_unavailable: 503,
  billing_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS_BY_CODE;

export function isErrorCode(code: string): code is ErrorCode {
  return Object.hasOwn(ERROR_STATUS_BY_CODE, code);
}

export const errorResponseSchema = z
  .object({
    // A string, because a newer server may send a code that an installed app does not know.
    code: z.string(),
    message: z.string(),
    details: z.record(z.string(), z.unknown()).optional(),
  })
  .meta({ id: "ErrorResponse" });
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
