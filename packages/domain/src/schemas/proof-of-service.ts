import { z } from "zod";
import {
  idSchema,
  longTextSchema,
  nameSchema,
  timestampSchema,
} from "./fields";
import { deviceTimestampsSchema } from "./time-entries";

/** An item is identified by its label, which stays valid when the site's checklist is reordered. */
const checklistItemSchema = z
  .object({ label: z.string(), isDone: z.boolean() })
  .meta({ id: "ChecklistItem" });

export const checklistEventSchema = deviceTimestampsSchema.extend({
  id: idSchema,
  label: nameSchema,
  isDone: z.boolean(),
});
export type ChecklistEventInput = z.infer<typeof checklistEventSchema>;

export const proofOfServiceSchema = z.object({
  /** The site's checklist as it was when the visit began. */
  checklist: z.array(checklistItemSchema),
  finishPhotoIds: z.array(idSchema),
});
export type ProofOfService = z.infer<typeof proofOfServiceSchema>;

export const MAX_RATING_STARS = 5;

export const rateVisitSchema = z.object({
  stars: z.int().min(1).max(MAX_RATING_STARS),
  comment: longTextSchema.optional(),
});
export type RateVisitInput = z.infer<typeof rateVisitSchema>;

export const visitRatingSchema = z
  .object({ stars: z.int(), comment: z.string(), ratedAt: timestampSchema })
  .meta({ id: "VisitRating" });

export const shiftRatingSchema = visitRatingSchema
  .extend({ acknowledgedAt: timestampSchema.nullable() })
  .meta({ id: "ShiftRating" });
export type ShiftRating = z.infer<typeof shiftRatingSchema>;
