import { z } from "zod";
import { timestampSchema } from "./fields";

export const TRIAL_DAYS = 30;

export const planStatusSchema = z.enum([
  "trial",
  "active",
  "past_due",
  "canceled",
]);
export type PlanStatus = z.infer<typeof planStatusSchema>;

export const planSchema = z
  .object({
    status: planStatusSchema,
    /** The time of the next payment. */
    renewsAt: timestampSchema.nullable(),
    /** When a trial or a canceled subscription ends or ended. Null while `renewsAt` is set. */
    endsAt: timestampSchema.nullable(),
    /** While the payment provider is unavailable, the other fields hold the last known state. */
    billingState: z.enum(["available", "unavailable", "not_configured"]),
  })
  .meta({ id: "Plan" });
export type Plan = z.infer<typeof planSchema>;
