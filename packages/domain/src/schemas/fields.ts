import { IANAZone } from "luxon";
import { z } from "zod";
import { LANGUAGES } from "../languages";
import {
  MAX_EMAIL_LENGTH,
  MAX_LONG_TEXT_LENGTH,
  MAX_NAME_LENGTH,
} from "../limits";
import { normalizeUnicode } from "../rules/names";
import { reportRule } from "./validation-rules";

/** PostgreSQL stores neither NUL nor an unpaired surrogate. */
export function removeUnstorableCharacters(text: string): string {
  return text.replaceAll("\0", "").replace(/[\ud800-\udfff]/gu, "");
}

function isStorableText(text: string): boolean {
  return removeUnstorableCharacters(text) === text;
}

function hasSupportedYear(isoText: string): boolean {
  return isoText.startsWith("20");
}

/** An abbreviation is refused, because PostgreSQL reads "CET" as a fixed offset and JavaScript as a zone with summer time. */
function isTimezoneName(name: string): boolean {
  return /^(UTC$|GMT$|[A-Z]\w*\/)/.test(name) && IANAZone.isValidZone(name);
}

const textSchema = z
  .string()
  .trim()
  .overwrite((text) => normalizeUnicode(text, "NFC"))
  .refine(isStorableText, reportRule("invalid_character"));

export const idSchema = z.uuid().toLowerCase();
export const shortTextSchema = textSchema.max(MAX_NAME_LENGTH);
export const nameSchema = shortTextSchema.min(1);
export const longTextSchema = textSchema.max(MAX_LONG_TEXT_LENGTH);
export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1)
  .max(MAX_EMAIL_LENGTH)
  .check(z.email());
export const languageSchema = z.enum(LANGUAGES);
export const currencySchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{3}$/);
export const countrySchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{2}$/);
export const timezoneSchema = nameSchema.refine(
  isTimezoneName,
  reportRule("invalid_timezone"),
);
export const moneySchema = z
  .string()
  .refine(
    (text) => /^\d{1,10}(\.\d{1,2})?$/.test(text),
    reportRule("invalid_amount"),
  );

/** An instant in a response, or one from a phone's clock, which may have been reset to any year. */
export const timestampSchema = z.iso.datetime({ offset: true });
/** An instant that a user chose. */
export const instantSchema = timestampSchema.refine(
  hasSupportedYear,
  reportRule("year_out_of_range"),
);
export const localDateSchema = z.iso
  .date()
  .refine(hasSupportedYear, reportRule("year_out_of_range"));

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

export const coordinatesSchema = z.object({
  lat: latitudeSchema,
  lng: longitudeSchema,
});
export type Coordinates = z.infer<typeof coordinatesSchema>;

export const positionSchema = coordinatesSchema.extend({
  accuracyMeters: z.number().nullish(),
  mocked: z.boolean().optional(),
});
export type Position = z.infer<typeof positionSchema>;

export const dateRangeSchema = z
  .object({ from: localDateSchema, to: localDateSchema })
  .refine(({ from, to }) => from <= to, reportRule("end_before_start", "to"));

export const localTimeSchema = z.iso.time({
  precision: z.TimePrecision.Minute,
});
