import { z } from "zod";
import {
  idSchema,
  languageSchema,
  localDateSchema,
  timestampSchema,
} from "./fields";
import { documentFormatSchema, reportAmountSchema } from "./reports";

export const statementQuerySchema = z.object({
  /** "YYYY-MM" */
  month: z.string().regex(/^20\d\d-(0[1-9]|1[0-2])$/),
});

export const statementExportQuerySchema = statementQuerySchema.extend({
  format: documentFormatSchema,
});

const statementTotalsSchema = z.object({
  visitCount: z.int(),
  durationSeconds: z.int(),
  amount: reportAmountSchema,
  /** The visits that `amount` omits because they have no price. */
  unpricedVisitCount: z.int().optional(),
});
export type StatementTotals = z.infer<typeof statementTotalsSchema>;

const statementVisitSchema = z.object({
  shiftId: idSchema,
  /** The local start date of the shift. */
  date: localDateSchema,
  arrivedAt: timestampSchema,
  finishedAt: timestampSchema,
  durationSeconds: z.int(),
  amount: reportAmountSchema,
});
export type StatementVisit = z.infer<typeof statementVisitSchema>;

const statementSiteSchema = z.object({
  siteId: idSchema,
  name: z.string(),
  address: z.string(),
  totals: statementTotalsSchema,
  visits: z.array(statementVisitSchema),
});
export type StatementSite = z.infer<typeof statementSiteSchema>;

export const statementSchema = z
  .object({
    clientId: idSchema,
    clientName: z.string(),
    /** The client's language, in which the statement is exported. */
    language: languageSchema,
    from: localDateSchema,
    to: localDateSchema,
    totals: statementTotalsSchema,
    sites: z.array(statementSiteSchema),
  })
  .meta({ id: "Statement" });
export type Statement = z.infer<typeof statementSchema>;
