import { z } from "zod";

/** A rate applies from `effectiveFrom` until the next one. */
export const rateSchema = z
  .object({
    /** Null on the first rate, which covers all earlier work. */
    effectiveFrom: z.iso.date().nullable(),
    /** Null means unknown. */
    amount: z.string().nullable(),
  })
  .meta({ id: "Rate" });
export type Rate = z.infer<typeof rateSchema>;
