import { z } from "zod";
import { dateRangeSchema, idSchema } from "./fields";

export const MAX_CLOSURE_SHIFTS = 10_000;
const MAX_CLOSURE_SITES = 10_000;

export const closureSchema = dateRangeSchema.safeExtend({
  /** Null stands for all sites. */
  siteIds: z.array(idSchema).min(1).max(MAX_CLOSURE_SITES).nullable(),
});
export type Closure = z.infer<typeof closureSchema>;

export const applyClosureSchema = closureSchema.safeExtend({
  /** The `shiftCount` of the preview. Nothing is canceled if the count has changed since. */
  expectedShiftCount: z.int().optional(),
});
export type ApplyClosureInput = z.infer<typeof applyClosureSchema>;

export const closureCountsSchema = z
  .object({
    /** The shifts that the closure cancels. */
    shiftCount: z.int(),
    /** The shifts that stay because work on them has started. */
    startedCount: z.int(),
  })
  .meta({ id: "ClosureCounts" });
export type ClosureCounts = z.infer<typeof closureCountsSchema>;
