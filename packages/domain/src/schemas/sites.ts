import { z } from "zod";
import {
  MAX_CHECKLIST_ITEMS,
  MAX_GEOFENCE_METERS,
  MAX_SITE_PHOTOS,
  MIN_GEOFENCE_METERS,
} from "../limits";
import { hasNoDuplicates } from "../rules/aggregates";
import {
  idSchema,
  latitudeSchema,
  localDateSchema,
  longitudeSchema,
  longTextSchema,
  moneySchema,
  nameSchema,
} from "./fields";
import { searchQuerySchema } from "./pagination";
import { rateSchema } from "./rates";
import { reportRule } from "./validation-rules";

export const createSiteSchema = z.object({
  id: idSchema,
  clientId: idSchema,
  name: nameSchema,
  address: nameSchema,
  lat: latitudeSchema,
  lng: longitudeSchema,
  geofenceMeters: z
    .int()
    .min(MIN_GEOFENCE_METERS)
    .max(MAX_GEOFENCE_METERS)
    .optional(),
  instructions: longTextSchema.optional(),
  accessNotes: longTextSchema.optional(),
  checklist: z
    .array(nameSchema)
    .max(MAX_CHECKLIST_ITEMS)
    .refine(hasNoDuplicates, reportRule("duplicate_value"))
    .optional(),
  /** The whole list of reference photos, in display order. */
  photoIds: z
    .array(idSchema)
    .max(MAX_SITE_PHOTOS)
    .refine(hasNoDuplicates, reportRule("duplicate_value"))
    .optional(),
  pricePerVisit: moneySchema.nullish(),
  priceEffectiveFrom: localDateSchema.optional(),
});
export type CreateSiteInput = z.infer<typeof createSiteSchema>;

export const updateSiteSchema = createSiteSchema
  .omit({ id: true })
  .partial()
  .refine(
    ({ lat, lng }) => lat === undefined || lng !== undefined,
    reportRule("required", "lng"),
  )
  .refine(
    ({ lat, lng }) => lng === undefined || lat !== undefined,
    reportRule("required", "lat"),
  );
export type UpdateSiteInput = z.infer<typeof updateSiteSchema>;

export const siteQuerySchema = searchQuerySchema.extend({
  archived: z.stringbool().optional(),
  needsPin: z.stringbool().optional(),
  clientId: idSchema.optional(),
  /** The sites where this member has an upcoming or recently ended shift. A cleaner always gets their own. */
  cleanerId: idSchema.optional(),
});
export type SiteQuery = z.infer<typeof siteQuerySchema>;

/** The part of a site that other records embed. It holds no instructions, access notes or price. */
export const siteSummarySchema = z
  .object({
    id: idSchema,
    name: z.string(),
    address: z.string(),
    lat: z.number().nullable(),
    lng: z.number().nullable(),
    geofenceMeters: z.int(),
    /** The first reference photo. Null if there is none or the caller may not read it. */
    thumbnailPhotoId: idSchema.nullable(),
  })
  .meta({ id: "SiteSummary" });
export type SiteSummary = z.infer<typeof siteSummarySchema>;

export const siteSchema = siteSummarySchema
  .extend({
    clientId: idSchema,
    clientName: z.string(),
    instructions: z.string(),
    accessNotes: z.string(),
    checklist: z.array(z.string()),
    photoIds: z.array(idSchema),
    archived: z.boolean(),
    /** Today's price. Absent without finance access. */
    pricePerVisit: z.string().nullish(),
    /** Newest first. Absent in lists and without finance access. */
    priceHistory: z.array(rateSchema).optional(),
    /** The shifts that archiving would cancel. Absent in lists and for cleaners. */
    futureShiftCount: z.int().optional(),
  })
  .meta({ id: "Site" });
export type Site = z.infer<typeof siteSchema>;
