import {
  isSupportedCountry,
  parsePhoneNumberFromString,
} from "libphonenumber-js";

/** Returns the E.164 form, or null if `text` is not a phone number. A national number is read as one of `country`. */
export function parsePhone(
  text: string,
  country: string | null,
): string | null {
  const defaultCountry =
    country !== null && isSupportedCountry(country) ? country : undefined;
  const phoneNumber = parsePhoneNumberFromString(text, defaultCountry);
  return phoneNumber?.isValid() ? phoneNumber.number : null;
}

/** Groups the digits of an E.164 number for display: "+385 91 555 0142". */
export function formatPhone(phone: string): string {
  return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
}
