// Hermes has only Intl.DateTimeFormat and Intl.NumberFormat, and their formatToParts is unreliable on iOS.
import type { Language } from "@tidyshift/domain/languages";
import type { DateRange } from "@tidyshift/domain/rules/calendar";
import { MINUTE_SECONDS, type Instant } from "@tidyshift/domain/rules/instants";

const DEFAULT_LOCALES: Record<Language, string> = {
  en: "en-GB",
  de: "de-DE",
  fr: "fr-FR",
  es: "es-ES",
  it: "it-IT",
  pt: "pt-PT",
  hr: "hr-HR",
  sl: "sl-SI",
};

const LIST_CONJUNCTIONS: Record<Language, string> = {
  en: "and",
  de: "und",
  fr: "et",
  es: "y",
  it: "e",
  pt: "e",
  hr: "i",
  sl: "in",
};

const DATE_STYLES = {
  /** 13 */
  day: { day: "numeric" },
  /** Wed */
  weekday: { weekday: "short" },
  /** Wed 13 */
  weekdayDay: { weekday: "short", day: "numeric" },
  /** 13 Jan */
  dayMonth: { day: "numeric", month: "short" },
  /** 13 Jan 2027 */
  dayMonthYear: { day: "numeric", month: "short", year: "numeric" },
  /** Wed 13 Jan */
  short: { weekday: "short", day: "numeric", month: "short" },
  /** Wed, 13 Jan 2027 */
  medium: { weekday: "short", day: "numeric", month: "short", year: "numeric" },
  /** Wednesday 13 January */
  long: { weekday: "long", day: "numeric", month: "long" },
  /** Wednesday, 13 January 2027 */
  full: { weekday: "long", day: "numeric", month: "long", year: "numeric" },
  /** January 2027 */
  monthYear: { month: "long", year: "numeric" },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

interface FormatterOptions {
  language: Language;
  timezone: string;
  currency: string;
  /** A regional variant of `language`, such as "en-US". */
  locale?: string;
  /** Defaults to true. */
  uses24HourClock?: boolean;
}

export interface Formatters {
  language: Language;
  locale: string;
  formatDate: (instant: Instant, style: DateStyle) => string;
  /** `localDate` is "YYYY-MM-DD". */
  formatLocalDate: (localDate: string, style: DateStyle) => string;
  /** "11–17 Jan", or with both months or both years where they differ. */
  formatDateRange: (range: DateRange) => string;
  formatTime: (instant: Instant) => string;
  /** `localTime` is "HH:mm". */
  formatLocalTime: (localTime: string) => string;
  formatTimeRange: (start: Instant, end: Instant) => string;
  formatNumber: (value: number, fractionDigits?: number) => string;
  formatDistance: (distanceMeters: number) => string;
  /** `amount` is a decimal string. */
  formatMoney: (amount: string) => string;
  /** Like `formatMoney`, but a whole amount has no decimals. */
  formatShortMoney: (amount: string) => string;
  formatList: (items: string[]) => string;
}

/** Rounds to the nearest minute. */
export function splitDuration(durationSeconds: number): {
  hours: number;
  minutes: number;
} {
  const totalMinutes = Math.round(durationSeconds / MINUTE_SECONDS);
  return { hours: Math.floor(totalMinutes / 60), minutes: totalMinutes % 60 };
}

/** A line cannot break between the two. */
function appendUnit(value: number | string, unit: string): string {
  return `${value}\u00A0${unit}`;
}

/** "3 h 04 min". The unit symbols are the same in all eight languages. */
export function formatDuration(durationSeconds: number): string {
  const { hours, minutes } = splitDuration(durationSeconds);
  if (hours === 0) {
    return appendUnit(minutes, "min");
  }
  const hoursText = appendUnit(hours, "h");
  return minutes === 0
    ? hoursText
    : `${hoursText} ${appendUnit(String(minutes).padStart(2, "0"), "min")}`;
}

/** Constructing an Intl formatter is far slower than using one, so each is built once per set of options. */
function withCache<Options, Result>(
  create: (locale: string, options: Options) => Result,
): (locale: string, options: Options) => Result {
  const cache = new Map<string, Result>();
  return (locale, options) => {
    const key = locale + JSON.stringify(options);
    const result = cache.get(key) ?? create(locale, options);
    cache.set(key, result);
    return result;
  };
}

const getDateFormat = withCache(
  (locale, style: Intl.DateTimeFormatOptions) =>
    new Intl.DateTimeFormat(locale, style),
);
const getNumberFormat = withCache(
  (locale, style: Intl.NumberFormatOptions) =>
    new Intl.NumberFormat(locale, style),
);

export function createFormatters(options: FormatterOptions): Formatters {
  const {
    language,
    timezone,
    currency,
    locale = DEFAULT_LOCALES[language],
    uses24HourClock = true,
  } = options;
  const timeStyle: Intl.DateTimeFormatOptions = uses24HourClock
    ? { hour: "2-digit", minute: "2-digit", hourCycle: "h23" }
    : { hour: "numeric", minute: "2-digit", hourCycle: "h12" };

  function formatTime(instant: Instant): string {
    return getDateFormat(locale, { timeZone: timezone, ...timeStyle }).format(
      new Date(instant),
    );
  }

  function formatLocalDate(localDate: string, style: DateStyle): string {
    return getDateFormat(locale, {
      timeZone: "UTC",
      ...DATE_STYLES[style],
    }).format(new Date(`${localDate}T00:00:00Z`));
  }

  function formatDateRange({ from, to }: DateRange): string {
    const style =
      from.slice(0, 4) === to.slice(0, 4) ? "dayMonth" : "dayMonthYear";
    const endText = formatLocalDate(to, style);
    if (from === to) {
      return endText;
    }
    const isDayBeforeSharedMonth =
      from.slice(0, 7) === to.slice(0, 7) && /^\d+\.? /.test(endText);
    return isDayBeforeSharedMonth
      ? `${formatLocalDate(from, "day")}–${endText}`
      : `${formatLocalDate(from, style)} – ${endText}`;
  }

  function formatNumber(value: number, fractionDigits = 0): string {
    return getNumberFormat(locale, {
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    }).format(value);
  }

  function formatAmount(amount: string, fractionDigits: number): string {
    return getNumberFormat(locale, {
      style: "currency",
      currency,
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    }).format(Number(amount));
  }

  function formatDistance(distanceMeters: number): string {
    if (distanceMeters < 1000) {
      return appendUnit(formatNumber(distanceMeters), "m");
    }
    return appendUnit(
      formatNumber(distanceMeters / 1000, distanceMeters < 100_000 ? 1 : 0),
      "km",
    );
  }

  function formatList(items: string[]): string {
    const parts = [items.slice(0, -1).join(", "), items.at(-1)];
    return parts.filter(Boolean).join(` ${LIST_CONJUNCTIONS[language]} `);
  }

  return {
    language,
    locale,
    formatDate: (instant, style) =>
      getDateFormat(locale, {
        timeZone: timezone,
        ...DATE_STYLES[style],
      }).format(new Date(instant)),
    formatLocalDate,
    formatDateRange,
    formatTime,
    formatLocalTime: (localTime) =>
      getDateFormat(locale, { timeZone: "UTC", ...timeStyle }).format(
        new Date(`2000-01-01T${localTime}:00Z`),
      ),
    formatTimeRange: (start, end) => `${formatTime(start)}–${formatTime(end)}`,
    formatNumber,
    formatDistance,
    formatMoney: (amount) => formatAmount(amount, 2),
    formatShortMoney: (amount) =>
      formatAmount(amount, Number.isInteger(Number(amount)) ? 0 : 2),
    formatList,
  };
}

/** For a date or name that starts a line: most of the languages write weekdays and months in lower case. */
export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
