import { z } from "zod";
import { MAX_GEOFENCE_METERS, MIN_GEOFENCE_METERS } from "../limits";
import {
  idSchema,
  latitudeSchema,
  longitudeSchema,
  longTextSchema,
  nameSchema,
} from "./fields";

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
});
export type CreateSiteInput = z.infer<typeof createSiteSchema>;

/** The part of a site that other records embed. It holds no instructions, access notes or price. */
export const siteSummarySchema = z
  .object({
    id: idSchema,
    name: z.string(),
    address: z.string(),
    lat: z.number().nullable(),
    lng: z.number().nullable(),
    geofenceMeters: z.int(),
  })
  .meta({ id: "SiteSummary" });
export type SiteSummary = z.infer<typeof siteSummarySchema>;

export const siteSchema = siteSummarySchema
  .extend({
    clientId: idSchema,
    instructions: z.string(),
    accessNotes: z.string(),
    archived: z.boolean(),
  })
  .meta({ id: "Site" });
export type Site = z.infer<typeof siteSchema>;
