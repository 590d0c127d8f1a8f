import { parsePhone } from "@tidyshift/domain/rules/phone";
import { createFieldError } from "./api-error";

/** Returns the E.164 form of a request's phone field, or null if it is empty. */
export function parsePhoneField(
  field: string,
  text: string | null | undefined,
  country: string | null,
): string | null {
  if (!text) {
    return null;
  }
  const phone = parsePhone(text, country);
  if (phone === null) {
    throw createFieldError(field, "invalid_phone");
  }
  return phone;
}
