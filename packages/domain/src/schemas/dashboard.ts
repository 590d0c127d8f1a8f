import { z } from "zod";
import { MAX_PAGE_SIZE } from "../limits";
import { damageSeveritySchema } from "./damage-reports";
import { idSchema, timestampSchema } from "./fields";
import { createPageSchema } from "./pagination";
import { visitRatingSchema } from "./proof-of-service";
import { shiftReferenceSchema } from "./schedule";
import { shiftCleanerSchema, shiftSchema } from "./shifts";
import { timeEntrySchema } from "./time-entries";

const DEFAULT_ATTENTION_LIMIT = 5;

export const dashboardQuerySchema = z.object({
  /** How many items of each kind to return. */
  attentionLimit: z.coerce
    .number()
    .int()
    .min(1)
    .max(MAX_PAGE_SIZE)
    .default(DEFAULT_ATTENTION_LIMIT),
});

const setupProgressSchema = z.object({
  hasSite: z.boolean(),
  hasTeam: z.boolean(),
  hasShift: z.boolean(),
});
export type SetupProgress = z.infer<typeof setupProgressSchema>;

/** The other counts add up to `totalCount`, which omits canceled shifts. */
const dayProgressSchema = z.object({
  totalCount: z.int(),
  completedCount: z.int(),
  inProgressCount: z.int(),
  lateCount: z.int(),
  missedCount: z.int(),
  scheduledCount: z.int(),
});
export type DayProgress = z.infer<typeof dayProgressSchema>;

const dayRevenueSchema = z.object({
  completed: z.string(),
  planned: z.string(),
  /** The shifts that both amounts omit because their site has no price. */
  missingPriceCount: z.int(),
});
export type DayRevenue = z.infer<typeof dayRevenueSchema>;

export interface AttentionList<Item> {
  count: number;
  items: Item[];
}

function createAttentionListSchema<ItemSchema extends z.ZodType>(
  itemSchema: ItemSchema,
): z.ZodObject<{ count: z.ZodInt; items: z.ZodArray<ItemSchema> }> {
  return z.object({ count: z.int(), items: z.array(itemSchema) });
}

const assigneeItemSchema = shiftReferenceSchema.extend({
  cleaner: shiftCleanerSchema.extend({ phone: z.string().nullable() }),
});
export type AssigneeItem = z.infer<typeof assigneeItemSchema>;

const damageItemSchema = z.object({
  id: idSchema,
  siteName: z.string(),
  description: z.string(),
  severity: damageSeveritySchema,
  occurredAt: timestampSchema,
  photoId: idSchema.nullable(),
});

const entryItemSchema = timeEntrySchema
  .pick({
    id: true,
    shiftId: true,
    memberId: true,
    status: true,
    flags: true,
    clockInAt: true,
  })
  .extend({ memberName: z.string(), siteName: z.string() });

const attentionSchema = z.object({
  /** Late and missing cleaners of today's shifts. */
  lateCleaners: createAttentionListSchema(assigneeItemSchema),
  unassignedShifts: createAttentionListSchema(shiftReferenceSchema),
  /** One item per shift and absent cleaner. */
  absentCleanerShifts: createAttentionListSchema(
    assigneeItemSchema.extend({ absenceId: idSchema }),
  ),
  openDamageReports: createAttentionListSchema(damageItemSchema),
  entriesToReview: createAttentionListSchema(entryItemSchema),
  /** Each item refers to the last shift of its series. */
  endingSeries: createAttentionListSchema(
    shiftReferenceSchema.extend({ untilDate: z.iso.date() }),
  ),
  lowRatings: createAttentionListSchema(
    shiftReferenceSchema.extend(visitRatingSchema.shape),
  ),
});
export type Attention = z.infer<typeof attentionSchema>;
export type AttentionKind = keyof Attention;
export type AttentionItem<Kind extends AttentionKind> =
  Attention[Kind]["items"][number];

export const dashboardSchema = z
  .object({
    setup: setupProgressSchema,
    /** Today in the company's time zone. */
    date: z.iso.date(),
    progress: dayProgressSchema,
    /** Shifts that started yesterday and are still in progress. `progress`, `revenue` and `shifts` omit them. */
    overnightShiftCount: z.int(),
    revenue: dayRevenueSchema.optional(),
    attention: attentionSchema,
    /** The first page of `GET /shifts` for `date`. */
    shifts: createPageSchema(shiftSchema),
  })
  .meta({ id: "Dashboard" });
export type Dashboard = z.infer<typeof dashboardSchema>;
