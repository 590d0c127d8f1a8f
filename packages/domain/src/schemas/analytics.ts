import { z } from "zod";
import { PERIOD_UNITS } from "../rules/report-periods";
import { idSchema, languageSchema, localDateSchema } from "./fields";
import { searchQuerySchema } from "./pagination";
import { reportAmountSchema, reportRangeSchema } from "./reports";

export const FINANCE_SORT_KEYS = ["revenue", "cost", "margin"] as const;

const listQuerySchema = reportRangeSchema.safeExtend({
  ...searchQuerySchema.shape,
  /** By default names ascend and figures descend. */
  direction: z.enum(["asc", "desc"]).optional(),
});

export const memberAnalyticsQuerySchema = listQuerySchema.safeExtend({
  sort: z
    .enum(["name", "workedSeconds", "shiftCount", "cost"])
    .default("workedSeconds"),
});
export type MemberAnalyticsQuery = z.infer<typeof memberAnalyticsQuerySchema>;

export const siteAnalyticsQuerySchema = listQuerySchema.safeExtend({
  sort: z
    .enum([
      "name",
      "workedSeconds",
      "visitCount",
      "averageDurationSeconds",
      ...FINANCE_SORT_KEYS,
    ])
    .default("workedSeconds"),
});
export type SiteAnalyticsQuery = z.infer<typeof siteAnalyticsQuerySchema>;

export const analyticsExportQuerySchema = reportRangeSchema.safeExtend({
  table: z.enum(["sites", "members"]),
  format: z.enum(["csv", "xlsx"]),
  /** Defaults to the company's language. */
  language: languageSchema.optional(),
});
export type AnalyticsExportQuery = z.infer<typeof analyticsExportQuerySchema>;

const revenueFields = {
  revenue: reportAmountSchema,
  /** The visits that `revenue` omits because they have no price. */
  unpricedVisitCount: z.int().optional(),
};

const costFields = {
  cost: reportAmountSchema,
  /** The worked time that `cost` omits because it has no hourly cost. */
  uncostedSeconds: z.int().optional(),
};

export const analyticsSchema = z
  .object({
    totals: z.object({
      workedSeconds: z.int(),
      visitCount: z.int(),
      siteCount: z.int(),
      ...revenueFields,
      ...costFields,
      margin: reportAmountSchema,
    }),
    bucketUnit: z.enum(PERIOD_UNITS),
    series: z.array(
      z.object({
        from: localDateSchema,
        to: localDateSchema,
        workedSeconds: z.int(),
        visitCount: z.int(),
        revenue: reportAmountSchema,
      }),
    ),
  })
  .meta({ id: "Analytics" });
export type Analytics = z.infer<typeof analyticsSchema>;

export const memberAnalyticsSchema = z
  .object({
    memberId: idSchema,
    name: z.string(),
    firstName: z.string(),
    active: z.boolean(),
    shiftCount: z.int(),
    workedSeconds: z.int(),
    ...costFields,
  })
  .meta({ id: "MemberAnalytics" });
export type MemberAnalytics = z.infer<typeof memberAnalyticsSchema>;

export const siteAnalyticsSchema = z
  .object({
    siteId: idSchema,
    name: z.string(),
    /** The site's current client. */
    clientName: z.string(),
    archived: z.boolean(),
    visitCount: z.int(),
    workedSeconds: z.int(),
    /** Both averages are null without a visit. */
    averageDurationSeconds: z.int().nullable(),
    averagePlannedSeconds: z.int().nullable(),
    ...revenueFields,
    ...costFields,
    margin: reportAmountSchema,
    /** The margin is negative, and no missing price could change that. */
    isLossMaking: z.boolean().optional(),
  })
  .meta({ id: "SiteAnalytics" });
export type SiteAnalytics = z.infer<typeof siteAnalyticsSchema>;
