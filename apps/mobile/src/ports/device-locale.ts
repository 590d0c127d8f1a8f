export interface DeviceLocale {
  /** BCP 47 tags in the user's order of preference. */
  languageTags: string[];
  country: string | null;
  currency: string | null;
  timezone: string | null;
  uses24HourClock: boolean;
}
