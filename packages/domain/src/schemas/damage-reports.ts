import { z } from "zod";
import { MAX_DAMAGE_PHOTOS } from "../limits";
import { hasNoDuplicates } from "../rules/aggregates";
import {
  idSchema,
  longTextSchema,
  positionSchema,
  timestampSchema,
} from "./fields";
import { createPageSchema, pageQuerySchema } from "./pagination";
import { siteSummarySchema } from "./sites";
import { reportRule } from "./validation-rules";

export const damageSeveritySchema = z.enum(["low", "medium", "high"]);

const damageStatusSchema = z.enum(["open", "resolved"]);
export type DamageStatus = z.infer<typeof damageStatusSchema>;

export const createDamageReportSchema = z.object({
  id: idSchema,
  siteId: idSchema,
  shiftId: idSchema.nullish(),
  photoIds: z
    .array(idSchema)
    .min(1)
    .max(MAX_DAMAGE_PHOTOS)
    .refine(hasNoDuplicates, reportRule("duplicate_value")),
  description: longTextSchema.min(1),
  severity: damageSeveritySchema,
  position: positionSchema.nullable(),
  occurredAt: timestampSchema,
  /** Defaults to the server's time. */
  sentAt: timestampSchema.optional(),
  offlineQueued: z.boolean().optional(),
});
export type CreateDamageReportInput = z.infer<typeof createDamageReportSchema>;

export const updateDamageReportSchema = z.object({
  status: damageStatusSchema,
});

export const damageReportQuerySchema = pageQuerySchema.extend({
  status: damageStatusSchema.optional(),
  siteId: idSchema.optional(),
  shiftId: idSchema.optional(),
});
export type DamageReportQuery = z.infer<typeof damageReportQuerySchema>;

export const damageReportSchema = z
  .object({
    id: idSchema,
    companyId: idSchema,
    siteId: idSchema,
    site: siteSummarySchema,
    shiftId: idSchema.nullable(),
    reportedBy: idSchema,
    reporterName: z.string(),
    reporterFirstName: z.string(),
    photoIds: z.array(idSchema),
    /** Paths on this server, in the order of `photoIds`. They require the access token. */
    photoUrls: z.array(z.string()),
    description: z.string(),
    severity: damageSeveritySchema,
    status: damageStatusSchema,
    lat: z.number().nullable(),
    lng: z.number().nullable(),
    accuracyMeters: z.number().nullable(),
    occurredAt: timestampSchema,
    offlineQueued: z.boolean(),
  })
  .meta({ id: "DamageReport" });
export type DamageReport = z.infer<typeof damageReportSchema>;

export const damageReportPageSchema = createPageSchema(
  damageReportSchema,
).extend({
  /** How many reports each value of `status` lists. */
  counts: z.object({ open: z.int(), resolved: z.int() }),
});
export type DamageReportPage = z.infer<typeof damageReportPageSchema>;
