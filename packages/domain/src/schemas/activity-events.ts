import { z } from "zod";
import { ACTIVITY_ACTIONS, activityDetailsSchema } from "./activity-details";
import { idSchema, localDateSchema, timestampSchema } from "./fields";
import { searchQuerySchema } from "./pagination";
import { reportRule } from "./validation-rules";

/** An entity type, or "edits" for the events of any type that list changed fields. */
export const activityKindSchema = z.enum([
  "edits",
  "shift",
  "time_entry",
  "damage_report",
  "site",
  "client",
  "member",
  "absence",
  "company",
]);

export const activityEventQuerySchema = searchQuerySchema
  .extend({
    actorId: idSchema.optional(),
    kind: activityKindSchema.optional(),
    from: localDateSchema.optional(),
    to: localDateSchema.optional(),
  })
  .refine(
    ({ from, to }) => from === undefined || to === undefined || from <= to,
    reportRule("end_before_start", "to"),
  );
export type ActivityEventQuery = z.infer<typeof activityEventQuerySchema>;

export const activityEventSchema = z
  .object({
    id: z.string(),
    at: timestampSchema,
    actorType: z.enum(["member", "client", "system"]),
    /** A member's or a client's id. Null for the system. */
    actorId: idSchema.nullable(),
    /** The actor's current name. Null for the system. */
    actorName: z.string().nullable(),
    /** Null unless the actor is a member. */
    actorFirstName: z.string().nullable(),
    action: z.enum(ACTIVITY_ACTIONS),
    entityType: z.string(),
    entityId: idSchema,
    isFinance: z.boolean(),
    details: activityDetailsSchema,
  })
  .meta({ id: "ActivityEvent" });
export type ActivityEvent = z.infer<typeof activityEventSchema>;
