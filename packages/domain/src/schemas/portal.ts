import { z } from "zod";
import { damageReportQuerySchema, damageReportSchema } from "./damage-reports";
import { idSchema, languageSchema, timestampSchema } from "./fields";
import { createPageSchema, pageQuerySchema } from "./pagination";
import { proofOfServiceSchema, visitRatingSchema } from "./proof-of-service";
import { siteSummarySchema } from "./sites";

export const portalVisitQuerySchema = pageQuerySchema.extend({
  siteId: idSchema.optional(),
});
export type PortalVisitQuery = z.infer<typeof portalVisitQuerySchema>;

export const portalDamageReportQuerySchema = damageReportQuerySchema.omit({
  shiftId: true,
});
export type PortalDamageReportQuery = z.infer<
  typeof portalDamageReportQuerySchema
>;

/** `language` defaults to the caller's. */
export const pdfQuerySchema = z.object({ language: languageSchema.optional() });

export const portalDamageReportSchema = damageReportSchema
  .pick({
    id: true,
    site: true,
    description: true,
    severity: true,
    status: true,
    occurredAt: true,
    reporterFirstName: true,
    lat: true,
    lng: true,
    accuracyMeters: true,
    photoIds: true,
  })
  .meta({ id: "PortalDamageReport" });
export type PortalDamageReport = z.infer<typeof portalDamageReportSchema>;

/** A completed shift as its client sees it. `id` is the shift's. */
const portalVisitSchema = z
  .object({
    id: idSchema,
    site: siteSummarySchema,
    arrivedAt: timestampSchema,
    finishedAt: timestampSchema,
    /** The time that anyone was on site. */
    durationSeconds: z.int(),
    cleanerFirstNames: z.array(z.string()),
    isVerified: z.boolean(),
    ...proofOfServiceSchema.shape,
    damageReportCount: z.int(),
    rating: visitRatingSchema.nullable(),
  })
  .meta({ id: "PortalVisit" });
export type PortalVisit = z.infer<typeof portalVisitSchema>;

export const portalVisitDetailSchema = portalVisitSchema
  .extend({ damageReports: z.array(portalDamageReportSchema) })
  .meta({ id: "PortalVisitDetail" });
export type PortalVisitDetail = z.infer<typeof portalVisitDetailSchema>;

const plannedVisitSchema = z
  .object({
    siteId: idSchema,
    siteName: z.string(),
    start: timestampSchema,
    end: timestampSchema,
    isInProgress: z.boolean(),
  })
  .meta({ id: "PlannedVisit" });
export type PlannedVisit = z.infer<typeof plannedVisitSchema>;

export const portalVisitPageSchema = createPageSchema(portalVisitSchema).extend(
  {
    nextVisit: plannedVisitSchema.nullable(),
  },
);
export type PortalVisitPage = z.infer<typeof portalVisitPageSchema>;

export const portalSiteSchema = siteSummarySchema
  .extend({
    clientId: idSchema,
    clientName: z.string(),
    nextVisit: plannedVisitSchema.nullable(),
    lastVisit: z
      .object({ id: idSchema, finishedAt: timestampSchema })
      .nullable(),
  })
  .meta({ id: "PortalSite" });
export type PortalSite = z.infer<typeof portalSiteSchema>;
