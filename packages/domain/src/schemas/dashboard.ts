import { z } from "zod";

const setupProgressSchema = z.object({
  hasSite: z.boolean(),
  hasTeam: z.boolean(),
  hasShift: z.boolean(),
});
export type SetupProgress = z.infer<typeof setupProgressSchema>;

export const dashboardSchema = z
  .object({ setup: setupProgressSchema })
  .meta({ id: "Dashboard" });
export type Dashboard = z.infer<typeof dashboardSchema>;
