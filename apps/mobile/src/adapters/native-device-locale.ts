import { getCalendars, getLocales } from "expo-localization";
import type { DeviceLocale } from "../ports/device-locale";

export function getNativeDeviceLocale(): DeviceLocale {
  const locales = getLocales();
  const [calendar] = getCalendars();
  return {
    languageTags: locales.map(({ languageTag }) => languageTag),
    country: locales[0].regionCode,
    currency: locales[0].currencyCode,
    timezone: calendar.timeZone,
    uses24HourClock: calendar.uses24hourClock ?? true,
  };
}
