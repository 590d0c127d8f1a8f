import pg from "pg";

// SQLSTATE classes: connection exception, transaction rollback, insufficient resources, operator intervention.
const TRANSIENT_SQLSTATE = /^(08|40|53|57)/;
const NETWORK_ERROR_CODES = new Set<unknown>([
  "ECONNREFUSED",
  "ECONNRESET",
  "EPIPE",
  "ETIMEDOUT",
  "ENOTFOUND",
  "EAI_AGAIN",
]);
// pg reports these conditions as plain errors without a code.
const CONNECTION_ERROR_MESSAGE =
  /^Connection terminated|timeout exceeded when trying to connect|is not queryable/;

/** True if the same request may succeed later: a lost connection, a statement timeout or a deadlock. */
export function isTransientError(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) {
    return TRANSIENT_SQLSTATE.test(error.code ?? "");
  }
  if (!(error instanceof Error)) {
    return false;
  }
  return (
    ("code" in error && NETWORK_ERROR_CODES.has(error.code)) ||
    CONNECTION_ERROR_MESSAGE.test(error.message)
  );
}

/** A create reaches this when its client-generated id belongs to a record that the caller cannot see. */
export function isPrimaryKeyViolation(error: unknown): boolean {
  return (
    error instanceof pg.DatabaseError &&
    error.constraint?.endsWith("_pkey") === true
  );
}

export function isInvalidParameterValue(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.code === "22023";
}
